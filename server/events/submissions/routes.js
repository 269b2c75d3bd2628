import * as z from "zod";
import { MAX_PENDING_SUBMISSIONS } from "../../../domain/events.js";
import { submissionSchema } from "../../../domain/schemas/events.js";
import { id, instant } from "../../../domain/schemas/fields.js";
import { createWordFilter } from "../../access/blockedWords.js";
import { inTurn } from "../../access/inTurn.js";
import { pageQuery, toPage } from "../../http/paging.js";
import { conflict, forbidden, orNotFound } from "../../http/refusals.js";
import { attachPhotos } from "../../media/queries.js";
import { findEvent } from "../queries.js";
import { deletePendingSubmission, insertSubmission, listSubmissions, submissionsSoFar } from "./queries.js";

const TOO_MANY = `You already have ${MAX_PENDING_SUBMISSIONS} events waiting for review. Withdraw one or wait for a decision.`;

async function submit(tx, viewer, submission) {
  const { pending, repeatedId } = await submissionsSoFar(tx, viewer.id, submission.clientId);
  if (repeatedId) return findEvent(tx, viewer, repeatedId);
  if (pending >= MAX_PENDING_SUBMISSIONS) throw conflict("too_many_pending", TOO_MANY);

  const { id: eventId } = await insertSubmission(tx, viewer.id, submission);
  if (submission.photoKey) await attachPhotos(tx, viewer.id, { eventId }, [submission.photoKey]);
  return findEvent(tx, viewer, eventId);
}

async function withdraw(db, viewer, eventId) {
  if (await deletePendingSubmission(db, viewer.id, eventId)) return;
  const event = await findEvent(db, viewer, eventId).then(orNotFound("event"));
  if (event.submitterId !== viewer.id) throw forbidden("Only the person who submitted an event can withdraw it.");
  throw conflict("already_reviewed", "This event has already been reviewed, so it can’t be withdrawn.");
}

export function submissionRoutes({ db, settings }) {
  const refuseBlockedWords = createWordFilter(settings.blockedWords);
  return [
    {
      method: "POST",
      path: "/events",
      summary: `Submits an event for review. At most ${MAX_PENDING_SUBMISSIONS} of yours can wait at a time`,
      access: "account",
      rateLimit: { count: 100, seconds: 3600 },
      status: 201,
      body: submissionSchema,
      handle({ viewer, body }) {
        refuseBlockedWords({ title: body.title, description: body.description, location: body.location });
        return inTurn(db, viewer, (tx) => submit(tx, viewer, body));
      },
    },
    {
      method: "DELETE",
      path: "/events/:id",
      summary: "Withdraws a submission of yours that is still pending",
      access: "account",
      params: z.object({ id }),
      handle: ({ viewer, params }) => withdraw(db, viewer, params.id),
    },
    {
      method: "GET",
      path: "/me/submissions",
      summary: "Your submitted events with their status, newest first",
      access: "account",
      query: z.object(pageQuery([instant, id])),
      async handle({ viewer, query }) {
        return toPage(await listSubmissions(db, viewer.id, query), query.limit, (event) => [event.createdAt, event.id]);
      },
    },
  ];
}
