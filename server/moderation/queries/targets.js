import { eventIsVisible, listingIsVisible } from "../../access/visibility.js";
import { sql } from "../../db/index.js";

const CONTENT_TABLES = { event: sql`events`, listing: sql`listings` };

const COPY_OF = {
  event: (viewer, { targetId }) => sql`
    SELECT submitter_id AS "authorId", title, description, location, starts_at AS start, link_url AS "linkUrl",
      array_remove(ARRAY[photo_key::text], NULL) AS "photoKeys"
    FROM events WHERE id = ${targetId} AND ${eventIsVisible(viewer)}`,

  listing: (viewer, { targetId }) => sql`
    SELECT seller_id AS "authorId", title, description, category, condition, price_cents AS "priceCents",
      pickup_place AS "pickupPlace", course_code AS "courseCode", isbn, photo_keys::text[] AS "photoKeys"
    FROM listings WHERE id = ${targetId} AND ${listingIsVisible(viewer)}`,

  // lastSeq is the reported person's own, so a reporter cannot make a dismissed thread new by writing in it.
  user: (viewer, { targetId, threadId = null }) => sql`
    SELECT id AS "authorId", display_name AS "displayName", ${threadId}::uuid AS "threadId",
      (SELECT max(seq) FROM messages WHERE thread_id = ${threadId} AND sender_id = users.id) AS "lastSeq"
    FROM users WHERE id = ${targetId}`,
};

/** Resolves to `authorId` and the fields that a report keeps, or to nothing if the viewer may not see the target. */
export const findTarget = (db, viewer, report) => db.row(COPY_OF[report.targetType](viewer, report));

/** A block does not matter here: someone who blocks first can still report. */
export const findThreadBetween = (db, threadId, people) =>
  db.row(sql`SELECT id FROM threads WHERE id = ${threadId} AND ARRAY[buyer_id, seller_id] @> ${people}::uuid[]`);

/** Content stays hidden for as long as any hide or ban over it stands. */
export async function applyStandingHides(tx, { targetType, targetId }) {
  if (targetType === "user") return;
  await tx.run(sql`
    UPDATE ${CONTENT_TABLES[targetType]} SET hidden_by_moderator = EXISTS (
      SELECT FROM decisions WHERE target_id = ${targetId} AND action IN ('hide', 'ban') AND undone_at IS NULL)
    WHERE id = ${targetId}`);
}
