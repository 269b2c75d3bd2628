import { LRUCache } from "lru-cache";
import { MAX_NEW_MATCHES } from "../../domain/listings.js";
import { joinIsbn } from "../../domain/textbooks.js";
import { HOUR } from "../../domain/time.js";
import { listingIsListed } from "../access/visibility.js";
import { empty, join, raw, sql } from "../db/index.js";
import { searchRows } from "../db/search.js";
import { listingJson } from "./listingJson.js";

// Sorting this many matches costs about as much as finding a page of them among 25,000 listings read in order.
export const MANY_MATCHES = 800;

// Only a hint for speed: either way of searching gives the same rows.
const commonSearches = new LRUCache({ max: 5000, ttl: HOUR });

export const gridPosition = (listing) => [
  listing.status === "active",
  listing.priceCents,
  listing.createdAt,
  listing.id,
];

/**
 * The parts of a grid statement. Each order follows one of the table's indexes. A value inside a subquery is unknown
 * to the planner, which then keeps one plan instead of planning each call.
 */
function gridClauses(viewer, { categories, free, sellerId, sort, cursor, limit }) {
  const [active, price, createdAt, id] = cursor ?? [];
  const byPrice = { price_asc: { "-price_cents": -price }, price_desc: { price_cents: price } }[sort];
  const keys = { "status = 'active'": active, ...(!free && byPrice), created_at: createdAt, id };
  const columns = Object.keys(keys);
  return {
    filters: sql`NOT archived AND ${listingIsListed(viewer)}
      ${categories?.length ? sql`AND category = ANY((SELECT ${categories}::text[])::text[])` : empty}
      ${free ? sql`AND price_cents = 0` : empty}
      ${sellerId ? sql`AND seller_id = ${sellerId}` : empty}
      ${cursor ? sql`AND (${raw(columns.join(", "))}) < (${join(Object.values(keys))})` : empty}`,
    order: raw(`ORDER BY ${columns.map((column) => `${column} DESC`).join(", ")}`),
    pageLimit: sql`LIMIT (SELECT ${limit + 1}::integer)`,
  };
}

// coalesce keeps the planner off the word index.
const readInOrder = (db, columns, matches, { filters, order, pageLimit }) =>
  db.rows(sql`
    SELECT ${columns} FROM (
      SELECT * FROM listings WHERE coalesce(${matches}, false) AND ${filters} ${order} ${pageLimit}
    ) AS listings ${order}`);

const sortFirstMatches = (db, columns, matches, { filters, order, pageLimit }) =>
  db.rows(sql`
    SELECT ${columns}, found FROM (
      SELECT place, count(*) OVER ()::integer AS found FROM (
        SELECT ctid AS place, status, price_cents, created_at, id FROM listings
        WHERE ${matches} AND ${filters} LIMIT ${raw(MANY_MATCHES)}
      ) AS first_matches ${order} ${pageLimit}
    ) AS page JOIN listings ON listings.ctid = page.place ${order}`);

/** Keeps only the near spellings that some listing has used. Null if that leaves nothing new to try. */
async function keepKnownSpellings(db, terms) {
  const guesses = terms.flatMap(({ prefix, spellings }) => [...spellings].filter((word) => !word.startsWith(prefix)));
  if (guesses.length === 0) return terms;
  const { known } = await db.row(sql`
    SELECT array_agg(word) AS known FROM string_to_table(${guesses.join(" ")}, ' ') AS word
    WHERE (SELECT true FROM listing_words WHERE hash = hashtextextended(word, 0) LIMIT 1)`);
  return known && terms.map((term) => ({ ...term, spellings: known.filter((word) => term.spellings.has(word)) }));
}

/**
 * Rare words are best found in the word index and then sorted; common ones by reading listings in order until the
 * page is full. The planner can only guess which a search is, and a wrong guess reads the whole table. So a search
 * is taken for rare until it has shown too many matches.
 */
function findInGrid(db, columns, viewer, query) {
  const clauses = gridClauses(viewer, query);
  async function find(matches) {
    const search = matches.values.join();
    if (search && !query.sellerId && !commonSearches.get(search)) {
      const rows = await sortFirstMatches(db, columns, matches, clauses);
      if (rows[0]?.found !== MANY_MATCHES) return rows;
      commonSearches.set(search, true);
    }
    return readInOrder(db, columns, matches, clauses);
  }
  return searchRows(sql`listings.search`, joinIsbn(query.q ?? ""), find, (terms) => keepKnownSpellings(db, terms));
}

/** Up to `limit + 1` listings for `{ q, categories, free, sellerId, sort, cursor, limit }`. */
export async function listGrid(db, viewer, query) {
  const rows = await findInGrid(db, sql`${listingJson} AS listing`, viewer, query);
  return rows.map((row) => row.listing);
}

/** How many of the listings that a search shows were put on sale, by other people, after `seenAt`. */
export async function countNewMatches(db, viewer, { q, categories, free, seenAt }) {
  const isNew = sql`status = 'active' AND created_at > ${seenAt} AND seller_id <> ${viewer.id} AS "isNew"`;
  const rows = await findInGrid(db, isNew, viewer, { q, categories, free, limit: MAX_NEW_MATCHES });
  return Math.min(rows.filter((row) => row.isNew).length, MAX_NEW_MATCHES);
}
