import { sql } from "../../db/index.js";
import { lockName } from "../../db/locks.js";

const millis = (column) => sql`(extract(epoch FROM ${column}) * 1000)::bigint`;

/** Imports write one at a time, since each compares its events with the other sources'. */
export const lockImports = (tx) => lockName(tx, "event imports");

export const listStored = (db, sourceId) =>
  db.rows(sql`
    SELECT id, external_id AS "externalId", occurrence, ${millis(sql`starts_at`)} AS start, title, location,
      organizer, fingerprint, series_key AS "seriesKey", source_url AS "sourceUrl", removed_at_source AS removed,
      CASE WHEN category_corrected THEN category END AS "correctedCategory"
    FROM events WHERE source_id = ${sourceId} ORDER BY starts_at`);

/** Leaves alone what moderators decided: hiding, and a corrected category. */
export const writeEvents = (db, sourceId, events) =>
  db.run(sql`
    INSERT INTO events (
      id, source_id, status, external_id, occurrence, source_type, source_url, title, description, location, organizer,
      category, free_food, picture, starts_at, ends_at, all_day, time_tba, end_known, away, cancelled, series_key,
      search, fingerprint)
    SELECT id, ${sourceId}, 'approved', "externalId", occurrence, "sourceType", "sourceUrl", title, description, location,
      organizer, category, "freeFood", picture, to_timestamp(start / 1000), to_timestamp("end" / 1000), "allDay",
      "timeTba", "endKnown", away, cancelled, "seriesKey", array_to_tsvector(string_to_array(search, ' ')), fingerprint
    FROM json_to_recordset(${JSON.stringify(events)}) AS fetched (
      id uuid, "externalId" text, occurrence text, "sourceType" text, "sourceUrl" text, title text, description text,
      location text, organizer text, category text, "freeFood" boolean, picture text, start float8, "end" float8,
      "allDay" boolean, "timeTba" boolean, "endKnown" boolean, away boolean, cancelled boolean, "seriesKey" text,
      search text, fingerprint text)
    ON CONFLICT (id) DO UPDATE SET
      external_id = excluded.external_id, occurrence = excluded.occurrence, source_type = excluded.source_type,
      source_url = excluded.source_url, title = excluded.title, description = excluded.description,
      location = excluded.location, organizer = excluded.organizer,
      category = CASE WHEN events.category_corrected THEN events.category ELSE excluded.category END,
      free_food = excluded.free_food, picture = excluded.picture, starts_at = excluded.starts_at,
      ends_at = excluded.ends_at, all_day = excluded.all_day, time_tba = excluded.time_tba,
      end_known = excluded.end_known, away = excluded.away, cancelled = excluded.cancelled,
      series_key = excluded.series_key, search = excluded.search, fingerprint = excluded.fingerprint,
      removed_at_source = false, updated_at = now()`);

const hideUnstarted = (db, which, now) =>
  db.run(sql`
    UPDATE events SET removed_at_source = true, updated_at = now()
    WHERE ${which} AND starts_at > ${new Date(now)} AND NOT removed_at_source`);

export const hideRemoved = (db, ids, now) => hideUnstarted(db, sql`id = ANY(${ids}::uuid[])`, now);

export const hideOtherSources = (db, sourceIds, now) =>
  hideUnstarted(db, sql`source_id IS NOT NULL AND source_id <> ALL(${sourceIds}::text[])`, now);

export const deleteLongPast = (db, ids, now) =>
  db.run(sql`
    DELETE FROM events WHERE id = ANY(${ids}::uuid[]) AND ends_at < ${new Date(now)}::timestamptz - interval '1 year'
      AND NOT EXISTS (SELECT FROM saves WHERE event_id = events.id)`);

const mayBeGame = sql`(category = 'sports' OR source_type = 'athletics' OR title ILIKE '% vs%')`;

/** Imported events that could have a twin: games, whatever starts with another source's event, and cards that had one. */
export const listPossibleTwins = (db) =>
  db.rows(sql`
    SELECT id, source_id AS "sourceId", source_type AS "sourceType", title, location, category, cancelled,
      ${millis(sql`starts_at`)} AS start, all_day AS "allDay", duplicate_of AS "duplicateOf", created_at AS "createdAt",
      hidden_by_moderator AS "hiddenByModerator", category_corrected AS "categoryCorrected",
      removed_at_source AS removed, ${mayBeGame} AS "mayBeGame",
      EXISTS (SELECT FROM saves WHERE event_id = events.id) AS saved
    FROM events
    WHERE source_id IS NOT NULL AND (
      ${mayBeGame} OR duplicate_of IS NOT NULL
      OR id IN (SELECT duplicate_of FROM events WHERE duplicate_of IS NOT NULL)
      OR starts_at IN (SELECT starts_at FROM events GROUP BY starts_at HAVING min(source_id) <> max(source_id)))`);

export const setDuplicates = (db, changes) =>
  db.run(sql`
    UPDATE events SET duplicate_of = card, updated_at = now()
    FROM json_to_recordset(${JSON.stringify(changes)}) AS changed (id uuid, card uuid) WHERE events.id = changed.id`);

export const moveSaves = (db, moves) =>
  db.run(sql`
    WITH moved AS (
      DELETE FROM saves USING json_to_recordset(${JSON.stringify(moves)}) AS move (id uuid, card uuid)
      WHERE event_id = move.id RETURNING user_id, card, created_at)
    INSERT INTO saves (user_id, event_id, created_at) SELECT * FROM moved ON CONFLICT DO NOTHING`);

export const listCopies = (db, sourceId) =>
  db.rows(sql`SELECT page, validators, body FROM feed_copies WHERE source_id = ${sourceId}`);

/** A copy without a body stands as it is. */
export async function keepCopies(db, sourceId, copies) {
  const standing = copies.filter((copy) => !copy.body).map((copy) => copy.page);
  await db.run(sql`DELETE FROM feed_copies WHERE source_id = ${sourceId} AND page <> ALL(${standing}::text[])`);
  for (const { page, validators, body } of copies.filter((copy) => copy.body)) {
    await db.run(sql`
      INSERT INTO feed_copies (source_id, page, validators, body)
      VALUES (${sourceId}, ${page}, ${JSON.stringify(validators)}, ${Buffer.from(body)})`);
  }
}

export const deleteOtherCopies = (db, sourceIds) =>
  db.run(sql`DELETE FROM feed_copies WHERE source_id <> ALL(${sourceIds}::text[])`);
