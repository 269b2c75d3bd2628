import * as z from "zod";
import { FeedError } from "../FeedError.js";
import { readStamp } from "./wallClock.js";

// A mistyped detail costs only that detail, never the event.
export const optionalText = z.string().optional().catch(undefined);
export const optionalId = z.union([z.string(), z.number().transform(String)]).catch("");
export const listOf = (item) => z.array(item).catch([]);
export const rowOf = (shape) => z.preprocess((row) => (row?.constructor === Object ? row : {}), z.object(shape));

/** Parses a vendor's answer, whose envelope must fit the schema. */
export function readEnvelope(text, schema, vendor) {
  let body;
  try {
    body = JSON.parse(text);
  } catch {
    throw new FeedError(`The feed is not ${vendor} JSON: it is cut short or in another format.`);
  }
  const { data, error } = schema.safeParse(body);
  if (error) {
    const field = error.issues[0].path.join(".") || "the outer object";
    throw new FeedError(`The feed is not ${vendor} JSON: ${field} is missing or of the wrong kind.`);
  }
  return data;
}

/** A row's start and end as stamps. Refuses a row that cannot be identified or placed in time. */
export function readTimes({ id, start = "", end = "" }, timeZone) {
  if (!id) throw new FeedError("it has no id");
  const times = { start: readStamp(start, timeZone), end: readStamp(end, timeZone) };
  if (!times.start) throw new FeedError("it has no valid start");
  return times;
}
