import * as z from "zod";
import {
  CONDITIONS,
  formatPrice,
  LISTING_CATEGORIES,
  LISTING_LIMITS,
  MAX_PRICE_CENTS,
  narrowsListings,
} from "../listings.js";
import { parseCourseCode, parseIsbn } from "../textbooks.js";
import { clientId, id, line, paragraph, searchText } from "./fields.js";

const { photos } = LISTING_LIMITS;
const PRICE_RANGE = `Enter a price from $0 to ${formatPrice(MAX_PRICE_CENTS)}, such as 15 or 19.99.`;
const NO_PHOTO = "Add at least one photo.";

const category = z.enum(LISTING_CATEGORIES, { error: "Choose a category." });

/** Text that `parse` must understand, unless it is left blank. */
const blankOrParsed = (parse, error) =>
  z
    .string({ error })
    .max(40, error)
    .refine((text) => text.trim() === "" || parse(text) !== null, error)
    .transform((text) => parse(text))
    .nullish();

const listingFields = z.object({
  photoKeys: z
    .array(id, { error: NO_PHOTO })
    .min(photos.min, NO_PHOTO)
    .max(photos.max, `A listing can have at most ${photos.max} photos.`)
    .refine((keys) => new Set(keys).size === keys.length, "Each photo can be used once."),
  title: line("Title", LISTING_LIMITS.title),
  category,
  priceCents: z.int({ error: PRICE_RANGE }).min(0, PRICE_RANGE).max(MAX_PRICE_CENTS, PRICE_RANGE),
  condition: z.enum(CONDITIONS, { error: "Choose a condition." }),
  description: paragraph("Description", LISTING_LIMITS.description).optional(),
  pickupPlace: line("Pickup place", LISTING_LIMITS.pickupPlace)
    .transform((place) => place || null)
    .nullish(),
  courseCode: blankOrParsed(parseCourseCode, "Use a course code such as CHEM 101."),
  isbn: blankOrParsed(parseIsbn, "That is not a valid ISBN. Check the 10 or 13 digits by the barcode."),
});

export const newListingSchema = listingFields.extend({ clientId: clientId.nullish() });

export const listingChangesSchema = listingFields
  .extend({
    status: z.enum(["active", "sold"], { error: 'Status can be set to "active" or "sold".' }),
    reserved: z.boolean({ error: "Reserved is true or false." }),
  })
  .partial();

export const savedSearchSchema = z
  .object({
    q: searchText.default(""),
    categories: z
      .array(category, { error: "Choose categories from the list." })
      .overwrite((chosen) => [...new Set(chosen)].sort())
      .default([]),
    free: z.boolean({ error: "Free is true or false." }).default(false),
  })
  .refine(narrowsListings, { path: ["q"], error: "Type a search or choose a filter first." });
