import { randomUUID } from "expo-crypto";
import { formatPrice, isTextbook, parsePrice } from "../../../../../domain/listings";
import { DAY } from "../../../../../domain/time";

// `priceCents` holds the price as it was typed, so that the schema's and the server's errors find its field.
const BLANK = {
  photoKeys: [],
  title: "",
  category: "",
  priceCents: "",
  condition: "",
  description: "",
  pickupPlace: "",
  courseCode: "",
  isbn: "",
};

export const valuesOf = (listing) => ({
  ...Object.fromEntries(Object.entries(BLANK).map(([name, blank]) => [name, listing[name] ?? blank])),
  priceCents: formatPrice(listing.priceCents),
});

export const toListing = (values) => ({
  ...values,
  priceCents: parsePrice(values.priceCents),
  ...(!isTextbook(values) && { courseCode: null, isbn: null }),
});

export const hasContent = ({ photoKeys, title, priceCents, description }) =>
  photoKeys.length > 0 || (title + priceCents + description).trim() !== "";

export const newDraft = (carriedOver) => ({ clientId: randomUUID(), values: { ...BLANK, ...carriedOver } });

/** The server drops a photo that has gone unused for a day. */
export function resumeDraft({ clientId, values, savedAt }) {
  const lostPhotos = values?.photoKeys?.length > 0 && Date.now() - savedAt > DAY;
  return { clientId, values: { ...BLANK, ...values, ...(lostPhotos && { photoKeys: [] }) }, resumed: true, lostPhotos };
}
