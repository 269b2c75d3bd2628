import * as z from "zod";
import { id } from "../../domain/schemas/fields.js";
import { reportSchema } from "../../domain/schemas/moderation.js";
import { wholeList } from "../http/paging.js";
import { invalid, orNotFound } from "../http/refusals.js";
import { moderatorRoutes } from "./moderatorRoutes.js";
import { deleteBlock, insertBlock, listBlocks } from "./queries/blocks.js";
import { fileReport } from "./reports.js";

export function moderationRoutes(context) {
  const { db } = context;

  return [
    {
      method: "POST",
      path: "/reports",
      summary: "Report a student's event, a listing or a person to the moderators",
      access: "account",
      rateLimit: { count: 60, seconds: 3600, message: "You’ve sent a lot of reports. Try again in an hour." },
      body: reportSchema,
      status: 201,
      handle: ({ viewer, body }) => fileReport(db, viewer, body),
    },
    {
      method: "GET",
      path: "/blocks",
      summary: "The people you have blocked, latest first",
      access: "account",
      handle: async ({ viewer }) => wholeList(await listBlocks(db, viewer.id)),
    },
    {
      method: "POST",
      path: "/blocks",
      summary: "Block a person: their posts and messages are hidden from you, and neither can message the other",
      access: "account",
      rateLimit: { count: 100, seconds: 3600 },
      body: z.object({ blockedId: id }),
      status: 201,
      async handle({ viewer, body }) {
        if (body.blockedId === viewer.id) throw invalid({ blockedId: "You can’t block yourself." });
        return insertBlock(db, viewer.id, body.blockedId).then(orNotFound("person"));
      },
    },
    {
      method: "DELETE",
      path: "/blocks/:userId",
      summary: "Unblock a person",
      access: "account",
      params: z.object({ userId: id }),
      async handle({ viewer, params }) {
        await deleteBlock(db, viewer.id, params.userId);
      },
    },
    ...moderatorRoutes(context),
  ];
}
