import { sql } from "../../db/index.js";

const BLOCK = sql`
  blocker_id AS "blockerId", blocked_id AS "blockedId", created_at AS "createdAt",
  (SELECT display_name FROM users WHERE id = blocked_id) AS "displayName"`;

export const listBlocks = (db, blockerId) =>
  db.rows(sql`SELECT ${BLOCK} FROM blocks WHERE blocker_id = ${blockerId} ORDER BY created_at DESC, blocked_id`);

/** Resolves to the block, new or standing, or to nothing if there is no such person. */
export const insertBlock = (db, blockerId, blockedId) =>
  db.row(sql`
    INSERT INTO blocks (blocker_id, blocked_id) SELECT ${blockerId}, id FROM users WHERE id = ${blockedId}
    ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at RETURNING ${BLOCK}`);

export const deleteBlock = (db, blockerId, blockedId) =>
  db.run(sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
