// Who may see what, as SQL conditions on the unaliased tables. A viewer is null for a guest.
// "Listed" is what belongs in the shared lists; "visible" adds what an owner or a moderator may open.
import { DAYS_SOLD_IN_GRID } from "../../domain/listings.js";
import { raw, sql } from "../db/index.js";

export const isModerator = (viewer) => viewer?.role === "moderator" && !viewer.banned;

/** A viewer's `blockedIds`, for a query to select. */
export const idsBlockedBy = (userId) => sql`ARRAY(SELECT blocked_id::text FROM blocks WHERE blocker_id = ${userId})`;

// IS NOT TRUE keeps rows that have no author, such as imported events.
export const notBlockedBy = (viewer, author) =>
  viewer?.blockedIds.length ? sql`(${author} = ANY(${viewer.blockedIds}::uuid[])) IS NOT TRUE` : sql`true`;

function orPrivileged(viewer, owner, published) {
  if (isModerator(viewer)) return sql`true`;
  return viewer ? sql`(${published} OR ${owner} IS NOT DISTINCT FROM ${viewer.id})` : published;
}

const eventIsPublished = (viewer) =>
  sql`(events.status = 'approved' AND NOT events.hidden AND ${notBlockedBy(viewer, sql`events.submitter_id`)})`;

export const eventIsListed = (viewer) =>
  sql`(${eventIsPublished(viewer)} AND NOT events.cancelled AND events.duplicate_of IS NULL)`;

export const eventIsVisible = (viewer) => orPrivileged(viewer, sql`events.submitter_id`, eventIsPublished(viewer));

export const listingIsPublished = (viewer) => sql`(
  listings.status <> 'deleted' AND NOT listings.hidden AND ${notBlockedBy(viewer, sql`listings.seller_id`)}
  AND NOT EXISTS (SELECT FROM users AS barred WHERE barred.id = listings.seller_id AND barred.banned))`;

const soldLately = raw(`listings.sold_at > now() - interval '${DAYS_SOLD_IN_GRID} days'`);

export const listingIsListed = (viewer) =>
  sql`(${listingIsPublished(viewer)} AND (listings.status = 'active' OR ${soldLately}))`;

export const listingIsVisible = (viewer) =>
  sql`(listings.status <> 'deleted' AND ${orPrivileged(viewer, sql`listings.seller_id`, listingIsPublished(viewer))})`;

/** Only its two people see a thread, moderators not excepted. */
export const threadIsVisible = (viewer) => sql`(
  (threads.buyer_id = ${viewer.id} AND ${notBlockedBy(viewer, sql`threads.seller_id`)})
  OR (threads.seller_id = ${viewer.id} AND ${notBlockedBy(viewer, sql`threads.buyer_id`)}))`;

export const photoIsVisible = (viewer) => sql`(
  media.owner_id IS NOT DISTINCT FROM ${viewer?.id ?? null}
  OR EXISTS (SELECT FROM listings WHERE listings.id = media.listing_id AND ${listingIsVisible(viewer)})
  OR EXISTS (SELECT FROM events WHERE events.id = media.event_id AND ${eventIsVisible(viewer)}))`;
