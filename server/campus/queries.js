import { empty, sql } from "../db/index.js";

const LINK = sql`id, label, kind, value, sort_order AS "sortOrder"`;
const ANNOUNCEMENT = sql`id, title, body, posted_at AS "postedAt", expires_at AS "expiresAt"`;

export const listLinks = (db) => db.rows(sql`SELECT ${LINK} FROM campus_links ORDER BY sort_order, label`);

export const insertLink = (db, { label, kind, value }) =>
  db.row(sql`
    INSERT INTO campus_links (label, kind, value, sort_order)
    SELECT ${label}, ${kind}, ${value}, coalesce(max(sort_order) + 1, 0) FROM campus_links RETURNING ${LINK}`);

export const updateLink = (db, id, { label, kind, value }) =>
  db.row(
    sql`UPDATE campus_links SET label = ${label}, kind = ${kind}, value = ${value} WHERE id = ${id} RETURNING ${LINK}`,
  );

export const deleteLink = (db, id) => db.run(sql`DELETE FROM campus_links WHERE id = ${id}`);

/** Links that `ids` leaves out, such as one that another moderator has just added, follow in their old order. */
export const reorderLinks = (db, ids) =>
  db.run(sql`
    UPDATE campus_links SET sort_order = place - 1
    FROM (
      SELECT id, row_number() OVER (ORDER BY array_position(${ids}::uuid[], id), sort_order, label) AS place
      FROM campus_links
    ) AS ordered WHERE ordered.id = campus_links.id`);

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

export const listAnnouncements = (db, { cursor, limit, withExpired = false }) =>
  db.rows(sql`
    SELECT ${ANNOUNCEMENT} FROM announcements
    WHERE (${withExpired} OR expires_at IS NULL OR expires_at > now())
      ${cursor ? sql`AND (posted_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY posted_at DESC, id DESC LIMIT ${limit + 1}`);

export const insertAnnouncement = (db, { title, body, expiresAt }) =>
  db.row(sql`
    INSERT INTO announcements (title, body, expires_at) VALUES (${title}, ${body}, ${expiresAt})
    RETURNING ${ANNOUNCEMENT}`);

export const updateAnnouncement = (db, id, { title, body, expiresAt }) =>
  db.row(sql`
    UPDATE announcements SET title = ${title}, body = ${body}, expires_at = ${expiresAt} WHERE id = ${id}
    RETURNING ${ANNOUNCEMENT}`);

export const deleteAnnouncement = (db, id) => db.run(sql`DELETE FROM announcements WHERE id = ${id}`);
