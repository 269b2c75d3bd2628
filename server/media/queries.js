import { photoIsVisible } from "../access/visibility.js";
import { sql } from "../db/index.js";
import { invalid } from "../http/refusals.js";

const BYTES_OF = { full: sql`photo`, thumb: sql`thumbnail`, none: sql`NULL` };

export const insertPhoto = (db, ownerId, { photo, thumbnail }) =>
  db.row(sql`INSERT INTO media (owner_id, photo, thumbnail) VALUES (${ownerId}, ${photo}, ${thumbnail}) RETURNING key`);

/** `size` is "full", "thumb", or "none" to ask only whether the viewer may see it. */
export const findPhoto = (db, viewer, key, size) =>
  db.row(sql`
    SELECT ${BYTES_OF[size]} AS bytes, ${viewer ? photoIsVisible(null) : sql`true`} AS "isPublic"
    FROM media WHERE key = ${key} AND ${photoIsVisible(viewer)}`);

/**
 * Makes `keys` the photos of one listing or event, and deletes any others that it had.
 * Each must be the owner's, and either unused or already this thing's.
 */
export async function attachPhotos(tx, ownerId, { listingId = null, eventId = null }, keys) {
  const isAttached = listingId ? sql`listing_id = ${listingId}` : sql`event_id = ${eventId}`;
  const claimed = await tx.run(sql`
    WITH dropped AS (DELETE FROM media WHERE ${isAttached} AND key <> ALL(${keys}::uuid[]))
    UPDATE media SET listing_id = ${listingId}, event_id = ${eventId}
    WHERE key = ANY(${keys}::uuid[]) AND owner_id = ${ownerId}
      AND (${isAttached} OR (listing_id IS NULL AND event_id IS NULL))`);
  if (claimed === keys.length) return;
  throw invalid({
    [listingId ? "photoKeys" : "photoKey"]: "A photo has expired or is already in use. Remove it and add it again.",
  });
}

export const deleteUnusedPhotos = (db) =>
  db.run(sql`
    DELETE FROM media WHERE listing_id IS NULL AND event_id IS NULL AND created_at < now() - interval '24 hours'`);
