import * as z from "zod";
import { EVENT_CATEGORIES } from "../../domain/categories.js";
import { webAddress } from "../../domain/schemas/fields.js";
import { sourceIdentity } from "./sourceIdentity.js";

export const EVENT_FORMATS = ["ics", "localist", "engage"];
export const EVENT_SOURCE_TYPES = ["campus", "athletics"];

const oneOf = (values) => z.enum(values, { error: `Use one of ${values.join(", ")}.` });

/** A web address as a browser shows it, which would otherwise pass for a file's path. */
export const lacksScheme = (address) =>
  /^(?:[a-z\d-]+\.)+(?:edu|com|org|net|(?:edu|ac)\.[a-z]{2}|ca)(?:[/?]|$)/i.test(address);

function isReadable({ url, format }) {
  const isFile = !/^(?:[a-z][a-z+.-]+:|https?\/)/i.test(url) && !lacksScheme(url);
  return isFile ? format === "ics" : /^(https?|webcal):\/\/\S+$/i.test(url) && URL.canParse(url);
}

export const eventSourceSchema = z
  .strictObject({
    ...sourceIdentity,
    type: oneOf(EVENT_SOURCE_TYPES).optional(),
    format: oneOf(EVENT_FORMATS),
    url: z.string().trim().min(1, "Give the feed's address."),
    pageUrl: webAddress.optional(),
    categories: z.record(z.string(), oneOf(EVENT_CATEGORIES)).optional(),
    defaultCategory: oneOf(EVENT_CATEGORIES).optional(),
  })
  .refine(isReadable, { path: ["url"], error: "Use a full web address that starts with https://." });
