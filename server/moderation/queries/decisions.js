import { empty, sql } from "../../db/index.js";
import { lockName } from "../../db/locks.js";
import { personJson } from "./people.js";

const DECISION = sql`id, action, target_type AS "targetType", target_id AS "targetId", title, reason, category`;
const WITH_AUTHOR = sql`${DECISION}, author_id AS "authorId", kept_address AS "keptAddress"`;

const logEntries = sql`
  SELECT ${DECISION}, ${personJson(sql`author_id`)} AS author, ${personJson(sql`moderator_id`)} AS moderator,
    created_at AS "createdAt", undone_at AS "undoneAt", ${personJson(sql`undone_by`)} AS "undoneBy"
  FROM decisions`;

/** Decisions are few, so they are made one at a time across all processes. */
export const awaitTurnToDecide = (tx) => lockName(tx, "moderation decisions");

export const insertDecision = (tx, moderator, action, target, reason = null) =>
  tx.row(sql`
    INSERT INTO decisions (moderator_id, action, reason, target_type, target_id, title, author_id, kept_address)
    VALUES (${moderator.id}, ${action}, ${reason}, ${target.targetType}, ${target.targetId}, ${target.title},
      ${target.authorId}, ${target.keptAddress ?? null})
    RETURNING ${WITH_AUTHOR}`);

/** Resolves to the decision, or to nothing unless it was standing. */
export const markUndone = (tx, moderator, id) =>
  tx.row(sql`
    UPDATE decisions SET undone_at = now(), undone_by = ${moderator.id} WHERE id = ${id} AND undone_at IS NULL
    RETURNING ${WITH_AUTHOR}`);

export const findLogEntry = (db, id) => db.row(sql`${logEntries} WHERE id = ${id}`);

export const listLogEntries = (db, { action, cursor, limit }) =>
  db.rows(sql`
    ${logEntries} WHERE ${action?.length ? sql`action = ANY(${action})` : sql`true`}
      ${cursor ? sql`AND (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
