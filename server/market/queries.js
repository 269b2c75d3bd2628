import { DAYS_SOLD_IN_GRID, DAYS_UNTIL_STALE } from "../../domain/listings.js";
import { searchableTexts } from "../../domain/textbooks.js";
import { listingIsPublished, listingIsVisible, notBlockedBy } from "../access/visibility.js";
import { empty, sql } from "../db/index.js";
import { searchVector } from "../db/search.js";
import { listingJson } from "./listingJson.js";

const isOnSale = sql`(listings.status = 'active' AND ${listingIsPublished(null)})`;
const isStale = sql`(${isOnSale} AND confirmed_at <= now() - make_interval(days => ${DAYS_UNTIL_STALE}))`;

const oneListing = async (db, statement) => (await db.row(statement))?.listing;

export const findListing = (db, viewer, id) =>
  oneListing(db, sql`SELECT ${listingJson} AS listing FROM listings WHERE id = ${id} AND ${listingIsVisible(viewer)}`);

export const findByClientId = (db, sellerId, clientId) =>
  oneListing(
    db,
    sql`SELECT ${listingJson} AS listing FROM listings WHERE seller_id = ${sellerId} AND client_id = ${clientId}`,
  );

/** Rows of `{ listing, unsold, stale }`: unsold ones first, then newest first. */
export const listOwnListings = (db, sellerId, { cursor, limit }) =>
  db.rows(sql`
    SELECT ${listingJson} AS listing, status = 'active' AS unsold, ${isStale} AS stale FROM listings
    WHERE seller_id = ${sellerId} AND status <> 'deleted'
      ${cursor ? sql`AND (status = 'active', created_at, id) < (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : empty}
    ORDER BY unsold DESC, created_at DESC, id DESC LIMIT ${limit + 1}`);

/** Hidden listings count, since a moderator may bring them back. */
export async function countActiveListings(db, sellerId) {
  const { count } = await db.row(
    sql`SELECT count(*) FROM listings WHERE seller_id = ${sellerId} AND status = 'active'`,
  );
  return count;
}

const CONTENT_COLUMNS = sql`
  title, description, category, price_cents, condition, photo_keys, pickup_place, course_code, isbn, search`;

const contentOf = (listing) => sql`
  ${listing.title}, ${listing.description}, ${listing.category}, ${listing.priceCents}, ${listing.condition},
  ${listing.photoKeys}, ${listing.pickupPlace}, ${listing.courseCode}, ${listing.isbn},
  ${searchVector(...searchableTexts(listing))}`;

export const insertListing = (tx, sellerId, listing) =>
  oneListing(
    tx,
    sql`
    INSERT INTO listings (seller_id, client_id, ${CONTENT_COLUMNS})
    VALUES (${sellerId}, ${listing.clientId}, ${contentOf(listing)})
    RETURNING ${listingJson} AS listing`,
  );

/** Undefined if the listing is hidden. Any change also tells us that the seller still stands behind it. */
export const updateListing = (tx, listing) =>
  oneListing(
    tx,
    sql`
    UPDATE listings SET (${CONTENT_COLUMNS}) = (${contentOf(listing)}),
      status = ${listing.status}, reserved = ${listing.reserved},
      sold_at = CASE WHEN ${listing.status === "sold"} THEN coalesce(sold_at, now()) END,
      updated_at = now(), confirmed_at = now(), seller_asked = false, archived = false
    WHERE id = ${listing.id} AND NOT hidden
    RETURNING ${listingJson} AS listing`,
  );

export const confirmListing = (tx, id) =>
  tx.run(sql`UPDATE listings SET confirmed_at = now(), seller_asked = false WHERE id = ${id}`);

/** The row stays, with its title, for the threads and reports that point at it. */
export const markDeleted = (tx, id) =>
  tx.run(sql`
    UPDATE listings SET status = 'deleted', reserved = false, description = '', photo_keys = '{}',
      pickup_place = NULL, search = '', updated_at = now()
    WHERE id = ${id}`);

/** Only someone who has listed something has a page. A ban or a block takes it away with their listings. */
export const findSeller = (db, viewer, id) =>
  db.row(sql`
    SELECT users.id, display_name AS "displayName", users.created_at AS "joinedAt",
      count(*) FILTER (WHERE ${isOnSale}) AS "activeCount",
      count(*) FILTER (WHERE status = 'sold' AND NOT hidden) AS "soldCount"
    FROM users JOIN listings ON listings.seller_id = users.id
    WHERE users.id = ${id} AND NOT users.banned AND ${notBlockedBy(viewer, sql`users.id`)}
    GROUP BY users.id`);

/** Marks the stale listings that nobody has been asked about, and gives their titles by seller. */
export const claimStaleListings = (tx) =>
  tx.rows(sql`
    WITH claimed AS (
      UPDATE listings SET seller_asked = true WHERE NOT seller_asked AND ${isStale}
      RETURNING seller_id, title, created_at)
    SELECT seller_id AS "sellerId", array_agg(title ORDER BY created_at) AS titles FROM claimed GROUP BY seller_id`);

export const archiveOldSales = (db) =>
  db.run(sql`
    UPDATE listings SET archived = true
    WHERE NOT archived AND sold_at < now() - make_interval(days => ${DAYS_SOLD_IN_GRID + 1})`);

export const forgetUnusedWords = (db) =>
  db.transaction(async (tx) => {
    // Waits for listings that are being written, whose trigger may have found a word here and counts on it.
    await tx.run(sql`LOCK listing_words IN SHARE ROW EXCLUSIVE MODE`);
    return tx.run(sql`
      DELETE FROM listing_words WHERE hash IN (
        SELECT hash FROM listing_words
        EXCEPT SELECT hashtextextended(word, 0) FROM ts_stat('SELECT search FROM listings'))`);
  });
