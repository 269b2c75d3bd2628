// The grid's filters and order, for the listings that a phone has saved. The server does the same in SQL.
import { searchItems, searchWords } from "./search.js";
import { joinIsbn, searchableTexts } from "./textbooks.js";
import { DAYS_SOLD_IN_GRID } from "./listings.js";
import { DAY, toMillis } from "./time.js";

const PRICE_DIRECTIONS = { price_asc: 1, price_desc: -1 };
const knownWords = new WeakMap();

function wordsOf(listing) {
  if (!knownWords.has(listing)) knownWords.set(listing, searchWords(...searchableTexts(listing)));
  return knownWords.get(listing);
}

const descending = (first, second) => (first < second) - (first > second);

/** A comparison for `Array.sort`: active before sold, then by price if asked, then newest first. */
export const inGridOrder = (sort) => (first, second) =>
  descending(first.status === "active", second.status === "active") ||
  (first.priceCents - second.priceCents) * (PRICE_DIRECTIONS[sort] ?? 0) ||
  descending(first.createdAt + first.id, second.createdAt + second.id);

export function filterListings(listings, { q = "", categories = [], free, sellerId, sort }, now) {
  const fitting = listings.filter(
    (listing) =>
      (listing.status === "active" || toMillis(now) - toMillis(listing.soldAt) < DAYS_SOLD_IN_GRID * DAY) &&
      (categories.length === 0 || categories.includes(listing.category)) &&
      (!free || listing.priceCents === 0) &&
      (!sellerId || listing.sellerId === sellerId),
  );
  return searchItems(fitting, joinIsbn(q), wordsOf).sort(inGridOrder(sort));
}
