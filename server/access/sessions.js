import DataLoader from "dataloader";
import { sql } from "../db/index.js";
import { hashSecret, newToken } from "./secrets.js";
import { idsBlockedBy } from "./visibility.js";

const sessionIsLive = sql`(
  sessions.last_used_at > now() - interval '30 days' AND sessions.created_at > now() - interval '180 days')`;

/** Resolves to the new session's token. Only its hash is stored. */
export async function createSession(db, userId) {
  const token = newToken();
  await db.run(sql`INSERT INTO sessions (token_hash, user_id) VALUES (${hashSecret(token)}, ${userId})`);
  return token;
}

export const deleteSession = (db, id) => db.run(sql`DELETE FROM sessions WHERE id = ${id}`);

export const deleteSessionsOf = (db, userId) => db.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);

export const deleteExpiredSessions = (db) => db.run(sql`DELETE FROM sessions WHERE NOT ${sessionIsLive}`);

async function findViewers(db, tokenHashes) {
  const rows = await db.rows(sql`
    SELECT token_hash AS "tokenHash", last_used_at < now() - interval '1 hour' AS idle,
      sessions.id AS "sessionId", users.id, role, banned,
      ${idsBlockedBy(sql`users.id`)} AS "blockedIds"
    FROM sessions JOIN users ON users.id = user_id
    WHERE token_hash = ANY(${tokenHashes}) AND ${sessionIsLive}`);

  // Noting each use would turn every read into a write.
  const idleIds = rows.filter((row) => row.idle).map((row) => row.sessionId);
  if (idleIds.length > 0) await db.run(sql`UPDATE sessions SET last_used_at = now() WHERE id = ANY(${idleIds})`);

  const viewers = new Map(rows.map(({ tokenHash, idle, ...viewer }) => [tokenHash, viewer]));
  return tokenHashes.map((tokenHash) => viewers.get(tokenHash) ?? null);
}

/**
 * Returns `identify(token)`, which resolves to `{ id, sessionId, role, banned, blockedIds }` or null.
 * Every call reads the database; calls that arrive together share one query.
 */
export function createIdentify(db) {
  const loader = new DataLoader((tokenHashes) => findViewers(db, tokenHashes), {
    cache: false,
    maxBatchSize: 200,
    batchScheduleFn: setImmediate,
  });
  return (token) => loader.load(hashSecret(token));
}
