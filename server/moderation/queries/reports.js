import { empty, sql } from "../../db/index.js";
import { personJson } from "./people.js";

const REPORT = sql`
  id, target_type AS "targetType", target_id AS "targetId", reason, note, status, created_at AS "createdAt"`;
const OWN_REPORT = sql`${REPORT}, reporter_id AS "reporterId",
  (SELECT json_build_object('id', id, 'displayName', display_name) FROM users WHERE id = author_id) AS author`;

/** This person's report on the target as it is now, if they have made one. */
export const findSameReport = (tx, { reporterId, targetId, copy }) =>
  tx.row(sql`
    SELECT id, status FROM reports
    WHERE reporter_id = ${reporterId} AND target_id = ${targetId} AND copy = ${JSON.stringify(copy)}`);

export const insertReport = (tx, { reporterId, targetType, targetId, authorId, reason, note, copy }) =>
  tx.row(sql`
    INSERT INTO reports (reporter_id, target_type, target_id, author_id, reason, note, copy)
    VALUES (${reporterId}, ${targetType}, ${targetId}, ${authorId}, ${reason}, ${note}, ${JSON.stringify(copy)})
    RETURNING ${OWN_REPORT}`);

export const amendReport = (tx, id, { reason, note }) =>
  tx.row(
    sql`UPDATE reports SET reason = ${reason}, note = coalesce(${note}, note) WHERE id = ${id} RETURNING ${OWN_REPORT}`,
  );

export const keepMessages = (tx, reportId, messages) =>
  tx.run(sql`
    INSERT INTO reported_messages (report_id, seq, sender_id, body, sent_at)
    SELECT ${reportId}, * FROM jsonb_to_recordset(${JSON.stringify(messages)})
      AS kept (seq integer, "senderId" uuid, body text, "sentAt" timestamptz)`);

export const listKeptMessages = (db, reportIds) =>
  db.rows(sql`
    SELECT report_id AS "reportId", seq, sender_id AS "senderId", body, sent_at AS "sentAt"
    FROM reported_messages WHERE report_id = ANY(${reportIds}::uuid[]) ORDER BY seq`);

/** The reports on one target come together, and the target that has waited longest comes first. */
export const listOpenReports = (db, moderator, { cursor, limit }) =>
  db.rows(sql`
    WITH queue AS (
      SELECT min(created_at) OVER (PARTITION BY target_id) AS waiting_since, target_id, created_at, id
      FROM reports WHERE status = 'open'
    ), page AS (
      SELECT * FROM queue
      ${cursor ? sql`WHERE (waiting_since, target_id, created_at, id) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]}, ${cursor[3]})` : empty}
      ORDER BY waiting_since, target_id, created_at, id LIMIT ${limit + 1}
    )
    SELECT ${REPORT}, waiting_since AS "waitingSince", copy, ${personJson(sql`author_id`)} AS author,
      named_reporter_id AS "reporterId", ${personJson(sql`named_reporter_id`)} AS reporter,
      ARRAY(
        SELECT key::text FROM jsonb_array_elements_text(copy -> 'photoKeys') WITH ORDINALITY AS kept (photo_key, place)
        JOIN media ON key = photo_key::uuid ORDER BY place) AS "photoKeys",
      CASE coalesce(
        (SELECT hidden FROM events WHERE events.id = target_id),
        (SELECT hidden FROM listings WHERE listings.id = target_id AND listings.status <> 'deleted'),
        (SELECT false FROM users WHERE users.id = target_id)
      ) WHEN true THEN 'hidden' WHEN false THEN 'visible' ELSE 'deleted' END AS "targetState"
    FROM page JOIN reports USING (id, target_id, created_at),
      -- A moderator is not told who reported them.
      LATERAL (SELECT CASE WHEN author_id IS DISTINCT FROM ${moderator.id} THEN reporter_id END) AS told (named_reporter_id)
    ORDER BY waiting_since, target_id, created_at, id`);

/** The report's target, as the target of a decision. */
export const findReportedTarget = (tx, reportId) =>
  tx.row(sql`
    SELECT target_type AS "targetType", target_id AS "targetId", author_id AS "authorId",
      kept_address AS "keptAddress", copy ->> 'title' AS title, status = 'open' AS "awaitsReview"
    FROM reports WHERE id = ${reportId}`);

export const closeReports = (tx, { id, action, targetId }) =>
  tx.run(sql`
    UPDATE reports SET status = ${action === "dismiss" ? "dismissed" : "actioned"}, decision_id = ${id}
    WHERE target_id = ${targetId} AND status = 'open'`);

export const reopenReports = (tx, decision) =>
  tx.run(sql`UPDATE reports SET status = 'open', decision_id = NULL WHERE decision_id = ${decision.id}`);
