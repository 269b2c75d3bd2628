import * as z from "zod";
import { SEARCH_MAX_LENGTH } from "../search.js";

// Otherwise zod tries `new Function`, which the web app's content security policy forbids.
z.config({ jitless: true });

// PostgreSQL stores neither NUL nor half a surrogate pair, and direction overrides let text pose as other text.
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}|[\u202a-\u202e\u2066-\u2069\u200b\ufeff]/gu;

function boundedText(label, { min = 0, max }, tidy) {
  const required = `${label} is required.`;
  // Lengths count what PostgreSQL counts, so an emoji is one character and not two.
  const lengthOf = (text) => [...text].length;
  return z
    .string({ error: required })
    .overwrite((text) => tidy(text.replace(UNPRINTABLE, "")).trim())
    .refine((text) => lengthOf(text) >= min, min > 1 ? `${label} needs at least ${min} characters.` : required)
    .refine((text) => lengthOf(text) <= max, `${label} can have at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

/** One line of a person's text, such as `line("Title", { min: 3, max: 80 })`. */
export const line = (label, bounds) => boundedText(label, bounds, (text) => text.replace(/\s+/g, " "));

/** A person's text that keeps its line breaks. */
export const paragraph = (label, bounds) => boundedText(label, bounds, (text) => text);

export const id = z.guid({ error: "That is not a valid id." }).toLowerCase();

/** Chosen by the client, so that sending the same thing twice makes one row. */
export const clientId = z.string("clientId takes 1 to 100 letters, digits or marks.").regex(/^[\x21-\x7e]{1,100}$/);

const inKnownYears = (text) => text >= "1970" && text < "2200";

export const calendarDate = z.iso
  .date({ error: "Use a date such as 2027-01-31." })
  .refine(inKnownYears, "That date is too far away.");

/** Rewritten in UTC, since PostgreSQL refuses some offsets and fractions that ISO 8601 allows. */
export const instant = z
  .string("Choose a date and time.")
  .overwrite((text) => text.replace(/T\d\d:\d\d(?!:)/, "$&:00"))
  .check(z.iso.datetime({ offset: true, error: "Choose a date and time." }))
  .refine(inKnownYears, "That date is too far away.")
  .overwrite((text) => new Date(text).toJSON() ?? text);

export const webAddress = z
  .url({ protocol: /^https?$/, error: "Use a full web address that starts with https://." })
  .max(2000, "That address is too long.")
  .refine((address) => !/[\s\p{Cc}\p{Cs}]/u.test(address), "A web address has no spaces.");

export const searchText = line("Search", { max: SEARCH_MAX_LENGTH });

/** A query value such as `category=sports,clubs`. */
export const commaList = (values, error) =>
  z
    .string({ error })
    .transform((text) => text.split(",").filter(Boolean))
    .pipe(z.array(z.enum(values, { error })));
