import * as z from "zod";
import { seq } from "../../domain/schemas/chat.js";
import { id, instant } from "../../domain/schemas/fields.js";
import { pageQuery, toPage } from "../http/paging.js";
import { orNotFound } from "../http/refusals.js";
import { openThread } from "./conversations.js";
import { mailRoutes } from "./mailRoutes.js";
import { listMessages, markRead } from "./queries/messages.js";
import { findThread, listThreads } from "./queries/threads.js";

const threadPath = z.object({ id });
const seqInQuery = z.preprocess(Number, seq).optional();

const messagesQuery = z.object({
  after: seqInQuery.describe("Only messages with a higher seq."),
  before: seqInQuery.describe("Only messages with a lower seq."),
  order: z.enum(["oldest", "newest"], "order is oldest or newest.").default("oldest"),
  ...pageQuery([seq], { defaultLimit: 100 }),
});

export function chatRoutes(context) {
  const { db } = context;

  const requireThread = ({ viewer, params }) => findThread(db, viewer, params.id).then(orNotFound("conversation"));

  return [
    {
      method: "GET",
      path: "/threads",
      summary: "Your threads with their unread counts, latest activity first",
      access: "account",
      query: z.object(pageQuery([instant, id])),
      handle: async ({ viewer, query }) =>
        toPage(await listThreads(db, viewer, query), query.limit, (thread) => [thread.lastMessageAt, thread.id]),
    },
    {
      method: "POST",
      path: "/threads",
      summary: "Your thread with a listing's seller, new or standing",
      access: "account",
      rateLimit: { count: 200, seconds: 3600, message: "You've contacted a lot of sellers. Try again later." },
      body: z.object({ listingId: id }),
      handle: ({ viewer, body }) => openThread(db, viewer, body.listingId),
    },
    {
      method: "GET",
      path: "/threads/:id",
      summary: "One of your threads",
      access: "account",
      params: threadPath,
      handle: requireThread,
    },
    {
      method: "GET",
      path: "/threads/:id/messages",
      summary: "A thread's messages, in seq order",
      access: "account",
      params: threadPath,
      query: messagesQuery,
      async handle({ query, ...call }) {
        const thread = await requireThread(call);
        return toPage(await listMessages(db, thread.id, query), query.limit, (message) => [message.seq]);
      },
    },
    {
      method: "PUT",
      path: "/threads/:id/read",
      summary: "Marks a thread's messages as read, up to a seq",
      access: "account",
      params: threadPath,
      body: z.object({ seq }),
      async handle({ body, ...call }) {
        const thread = await requireThread(call);
        await markRead(db, call.viewer, thread.id, Math.min(body.seq, thread.lastSeq));
      },
    },
    ...mailRoutes(context),
  ];
}
