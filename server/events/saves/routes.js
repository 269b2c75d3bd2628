import * as z from "zod";
import { id } from "../../../domain/schemas/fields.js";
import { notFound } from "../../http/refusals.js";
import { startPageQuery, toStartPage } from "../paging.js";
import { listSavedEvents, saveEvent, unsaveEvent } from "./queries.js";

const savedEvent = { path: "/saves/:eventId", access: "account", params: z.object({ eventId: id }) };

export const saveRoutes = ({ db }) => [
  {
    ...savedEvent,
    method: "PUT",
    summary: "Saves an event. Saving it again changes nothing",
    async handle({ viewer, params }) {
      if (!(await saveEvent(db, viewer, params.eventId))) throw notFound("event");
    },
  },
  {
    ...savedEvent,
    method: "DELETE",
    summary: "Takes an event out of your saved events",
    async handle({ viewer, params }) {
      await unsaveEvent(db, viewer, params.eventId);
    },
  },
  {
    method: "GET",
    path: "/saves",
    summary: "Your saved events that have not ended, by start, canceled ones included",
    access: "account",
    query: z.object(startPageQuery),
    handle: async ({ viewer, query }) => toStartPage(await listSavedEvents(db, viewer, query), query),
  },
];
