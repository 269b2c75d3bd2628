import { sql } from "../db/index.js";

const COLUMNS = sql`id, q, categories, free, seen_at AS "seenAt"`;

export const listSavedSearches = (db, userId) =>
  db.rows(sql`SELECT ${COLUMNS} FROM saved_searches WHERE user_id = ${userId} ORDER BY created_at DESC, id`);

/** Saving the same search again gives the standing one. */
export const upsertSavedSearch = (db, userId, { q, categories, free }) =>
  db.row(sql`
    INSERT INTO saved_searches (user_id, q, categories, free) VALUES (${userId}, ${q}, ${categories}, ${free})
    ON CONFLICT (user_id, lower(q), categories, free) DO UPDATE SET seen_at = now()
    RETURNING ${COLUMNS}`);

export const markSearchSeen = (db, userId, id) =>
  db.run(sql`UPDATE saved_searches SET seen_at = now() WHERE id = ${id} AND user_id = ${userId}`);

export const deleteSavedSearch = (db, userId, id) =>
  db.run(sql`DELETE FROM saved_searches WHERE id = ${id} AND user_id = ${userId}`);
