import * as z from "zod";
import { REJECT_REASON_LIMITS, REPORT_NOTE_LIMITS, REPORT_REASONS, REPORT_TARGET_TYPES } from "../moderation.js";
import { id, paragraph } from "./fields.js";

export const reportSchema = z
  .object({
    targetType: z.enum(REPORT_TARGET_TYPES, { error: "You can report an event, a listing or a user." }),
    targetId: id,
    reason: z.enum(REPORT_REASONS, { error: "Choose a reason." }),
    note: paragraph("The note", REPORT_NOTE_LIMITS).nullish(),
    threadId: id.nullish().describe("The thread whose last messages go with a report on a user."),
  })
  .refine(({ targetType, threadId }) => !threadId || targetType === "user", {
    path: ["threadId"],
    error: "Only a report on a person can include a conversation.",
  });

export const rejectionSchema = z.object({ reason: paragraph("A reason", REJECT_REASON_LIMITS) });
