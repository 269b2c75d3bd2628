import { DELETED_USER_NAME } from "../../../domain/account.js";
import { listingIsPublished, listingIsVisible, threadIsVisible } from "../../access/visibility.js";
import { empty, sql } from "../../db/index.js";

export const otherPersonId = (personId) =>
  sql`CASE WHEN threads.buyer_id = ${personId} THEN threads.seller_id ELSE threads.buyer_id END`;

export const blockBetween = (one, another) => sql`(
  EXISTS (SELECT FROM blocks WHERE blocker_id = ${one} AND blocked_id = ${another})
  OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${another} AND blocked_id = ${one}))`;

/** A key of CLOSED_NOTICES, or null while the thread takes messages. */
export const closedReason = sql`CASE
  WHEN threads.buyer_id IS NULL OR threads.seller_id IS NULL THEN 'account_deleted'
  WHEN (SELECT status <> 'deleted' FROM listings WHERE id = threads.listing_id) IS NOT TRUE THEN 'listing_deleted'
  WHEN ${blockBetween(sql`threads.buyer_id`, sql`threads.seller_id`)} THEN 'blocked' END`;

const visibleThreads = (viewer) => sql`
  SELECT id, listing_id AS "listingId", buyer_id AS "buyerId", seller_id AS "sellerId",
    last_message_at AS "lastMessageAt", last_seq AS "lastSeq", ${closedReason} AS "closedReason",
    (SELECT json_build_object('id', id, 'displayName', display_name)
      FROM users WHERE id = ${otherPersonId(viewer.id)}) AS "otherUser",
    (SELECT json_build_object(
        'id', id, 'title', title, 'priceCents', price_cents, 'photoKey', photo_keys[1],
        'status', CASE WHEN hidden THEN 'hidden' ELSE status END, 'reserved', reserved)
      FROM listings WHERE id = threads.listing_id AND ${listingIsVisible(viewer)}) AS listing,
    (SELECT json_build_object('senderId', sender_id, 'body', left(body, 120))
      FROM messages WHERE thread_id = threads.id ORDER BY seq DESC LIMIT 1) AS "lastMessage",
    (SELECT count(*) FROM messages WHERE thread_id = threads.id AND unread_by = ${viewer.id}) AS "unreadCount"
  FROM threads WHERE ${threadIsVisible(viewer)}`;

const DELETED_USER = { id: null, displayName: DELETED_USER_NAME };

const toThread = (row) =>
  row && { ...row, closed: row.closedReason !== null, otherUser: row.otherUser ?? DELETED_USER };

export const findThread = async (db, viewer, id) =>
  toThread(await db.row(sql`${visibleThreads(viewer)} AND id = ${id}`));

export const findThreadAsBuyer = async (db, viewer, listingId) =>
  toThread(await db.row(sql`${visibleThreads(viewer)} AND listing_id = ${listingId} AND buyer_id = ${viewer.id}`));

export async function listThreads(db, viewer, { cursor, limit }) {
  const rows = await db.rows(sql`
    ${visibleThreads(viewer)} ${cursor ? sql`AND (last_message_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY last_message_at DESC, id DESC LIMIT ${limit + 1}`);
  return rows.map(toThread);
}

export const findListingToAskAbout = (db, viewer, listingId) =>
  db.row(sql`
    SELECT id, seller_id AS "sellerId", status, ${blockBetween(viewer.id, sql`seller_id`)} AS blocked
    FROM listings WHERE id = ${listingId} AND ${listingIsPublished(viewer)}`);

export const insertThread = (db, buyer, listing) =>
  db.run(sql`
    INSERT INTO threads (listing_id, buyer_id, seller_id) VALUES (${listing.id}, ${buyer.id}, ${listing.sellerId})
    ON CONFLICT DO NOTHING`);

/** A message locks its thread before its people, so whatever deletes a person must too, or they would deadlock. */
export const lockThreadsOf = (tx, userId) =>
  tx.run(sql`SELECT FROM threads WHERE ${userId} IN (buyer_id, seller_id) ORDER BY id FOR UPDATE`);

export const deleteDesertedThreads = (db) =>
  db.run(sql`DELETE FROM threads WHERE buyer_id IS NULL AND seller_id IS NULL`);
