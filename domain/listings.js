export const LISTING_CATEGORY_LABELS = {
  textbooks: "Textbooks",
  furniture: "Furniture",
  electronics: "Electronics",
  tickets: "Tickets",
  clothing: "Clothing",
};
export const LISTING_CATEGORIES = Object.keys(LISTING_CATEGORY_LABELS);

export const CONDITION_LABELS = { new: "New", like_new: "Like new", good: "Good", fair: "Fair" };
export const CONDITIONS = Object.keys(CONDITION_LABELS);

export const LISTING_SORT_LABELS = { newest: "Newest", price_asc: "Lowest price", price_desc: "Highest price" };
export const LISTING_SORTS = Object.keys(LISTING_SORT_LABELS);

export const LISTING_LIMITS = {
  title: { min: 3, max: 80 },
  description: { max: 1000 },
  pickupPlace: { max: 80 },
  photos: { min: 1, max: 6 },
};
export const MAX_PRICE_CENTS = 10_000_00;
export const MAX_ACTIVE_LISTINGS = 20;
export const DAYS_SOLD_IN_GRID = 7;
export const DAYS_UNTIL_STALE = 30;
export const MAX_SAVED_SEARCHES = 20;
export const MAX_NEW_MATCHES = 99;

const MARKS = { sold: "Sold", hidden: "Hidden" };

/** The word that a listing is badged with, if any. */
export const markOf = ({ status, reserved }) => MARKS[status] ?? (reserved ? "Reserved" : null);

/** Only these listings keep a course code and an ISBN. */
export const isTextbook = ({ category }) => category === "textbooks";

// A comma before three digits groups thousands. Before one or two it is the decimal mark, the only one on some keypads.
const PRICE = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2})|,(\d{1,2}))?$/;

/** The cents in a typed price such as "19.99", "$1,200", "12.5" or "free", or null if it is not a price. */
export function parsePrice(text) {
  const amount = text.trim().replace(/^\$\s*|\s*\$$/, "");
  if (amount.toLowerCase() === "free") return 0;
  const match = /\d/.test(amount) && amount.match(PRICE);
  if (!match) return null;
  const [, dollars, afterPoint, afterComma] = match;
  return Number(dollars.replaceAll(",", "")) * 100 + Number((afterPoint ?? afterComma ?? "").padEnd(2, "0"));
}

/** "Free", "$1,200" or "$12.50", which `parsePrice` reads back. */
export function formatPrice(cents) {
  if (cents === 0) return "Free";
  const dollars = String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, ",");
  return cents % 100 === 0 ? `$${dollars}` : `$${dollars}.${String(cents % 100).padStart(2, "0")}`;
}

/** Those of a listing's `fields` that differ from what they were `before`. */
export const changedFields = (fields, before) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => String(value ?? "") !== String(before[name] ?? "")),
  );

export const narrowsListings = ({ q, categories, free }) => q.trim() !== "" || categories.length > 0 || free;
