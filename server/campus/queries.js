import { empty, sql } from "../db/index.js";

export const listLinks = (db) =>
  db.rows(sql`SELECT id, label, kind, value, sort_order AS "sortOrder" FROM campus_links ORDER BY sort_order, label`);

/**
 * Brings the links in line with what has changed in the settings file since the last start.
 * An entry that is as it was is left to the moderators.
 */
export function seedLinks(db, links) {
  const entries = links.map((link, position) => ({ ...link, position, entry: JSON.stringify(link) }));
  return db.run(sql`
    WITH wanted AS (
      SELECT DISTINCT ON (entry) * FROM jsonb_to_recordset(${JSON.stringify(entries)})
        AS given (entry text, label text, kind text, value text, position integer)
    ), dropped AS (
      DELETE FROM seeded_links WHERE entry NOT IN (SELECT entry FROM wanted) RETURNING link_id
    ), removed AS (
      DELETE FROM campus_links WHERE id IN (SELECT link_id FROM dropped)
    ), added AS (
      INSERT INTO seeded_links (entry) SELECT entry FROM wanted ON CONFLICT DO NOTHING RETURNING entry, link_id
    )
    INSERT INTO campus_links (id, label, kind, value, sort_order)
    SELECT link_id, label, kind, value, position FROM added JOIN wanted USING (entry)`);
}

export const listAnnouncements = (db, { cursor, limit }) =>
  db.rows(sql`
    SELECT id, title, body, posted_at AS "postedAt", expires_at AS "expiresAt" FROM announcements
    WHERE (expires_at IS NULL OR expires_at > now())
      ${cursor ? sql`AND (posted_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY posted_at DESC, id DESC LIMIT ${limit + 1}`);
