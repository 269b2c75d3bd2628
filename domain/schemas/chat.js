import * as z from "zod";
import { MESSAGE_MAX_LENGTH } from "../chat.js";
import { clientId, id, paragraph } from "./fields.js";

const seqError = "A message's seq is a whole number from 0.";

export const seq = z.int32(seqError).min(0, seqError);

export const sendFrameSchema = z.object({
  type: z.literal("message:send", "That kind of frame is not known."),
  threadId: id,
  body: paragraph("A message", { min: 1, max: MESSAGE_MAX_LENGTH }),
  clientId: clientId.nullable().default(null),
});
