import { sql } from "../../db/index.js";
import { eventColumns } from "../../events/columns.js";
import { pagedByStart } from "../../events/paging.js";
import { personJson } from "./people.js";

export const awaitsReview = sql`(events.status = 'pending' AND NOT events.hidden_by_moderator)`;

export const listPendingEvents = (db, page) =>
  db.rows(sql`
    SELECT ${eventColumns}, photo_key AS "photoKey", created_at AS "createdAt",
      ${personJson(sql`submitter_id`)} AS submitter
    FROM events WHERE ${awaitsReview} ${pagedByStart(page)}`);

/** The event as the target of a decision. */
export const lockEvent = (tx, id) =>
  tx.row(sql`
    SELECT 'event' AS "targetType", id AS "targetId", submitter_id AS "authorId", title,
      ${awaitsReview} AS "awaitsReview", hidden_by_moderator AS "hiddenByModerator"
    FROM events WHERE id = ${id} FOR NO KEY UPDATE`);

/** Resolves to the event, or to nothing if it has been deleted. */
export const setReviewStatus = (tx, id, status, reason = null) =>
  tx.row(sql`
    UPDATE events SET status = ${status}, reject_reason = ${reason}, updated_at = now() WHERE id = ${id}
    RETURNING id, title, status, reject_reason AS "rejectReason", submitter_id AS "submitterId"`);
