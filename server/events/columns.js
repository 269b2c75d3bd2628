import { raw, sql } from "../db/index.js";
import { PICTURES_PER_TYPE } from "./pictures.js";

/** The tables that these columns read, for caches to watch. */
export const EVENT_TABLES = ["events", "users"];

// A series keeps one picture for all its dates.
const imageUrl = sql`COALESCE(
  '/media/' || events.photo_key,
  '/pictures/' || events.picture || '-'
    || get_byte(decode(md5(COALESCE(events.series_key, events.id::text)), 'hex'), 0) % ${raw(`${PICTURES_PER_TYPE}`)} + 1
    || '.webp')`;

export const organizerName = sql`CASE WHEN events.submitter_id IS NULL THEN events.organizer
  ELSE (SELECT display_name FROM users AS submitter WHERE submitter.id = events.submitter_id) END`;

const commonColumns = sql`
  events.id, events.title, events.category, events.starts_at AS start, events.ends_at AS "end", events.location,
  events.all_day AS "allDay", events.time_tba AS "timeTba", events.end_known AS "endKnown",
  events.cancelled, events.free_food AS "freeFood", events.away, events.series_key AS "seriesKey",
  ${imageUrl} AS "imageUrl", ${organizerName} AS organizer,
  events.source_type AS "sourceType", events.source_url AS "sourceUrl",
  events.submitter_id AS "submitterId", events.link_url AS "linkUrl",
  CASE WHEN events.hidden THEN 'hidden' ELSE events.status END AS status`;

/** An event as the API gives it, selected from the unaliased `events` table. */
export const eventColumns = sql`${commonColumns}, events.description, events.reject_reason AS "rejectReason",
  events.source_id AS "sourceId", events.external_id AS "externalId", events.updated_at AS "updatedAt"`;

/** What a device keeps of every event. */
export const briefEventColumns = sql`${commonColumns},
  CASE WHEN length(events.description) > 1000 THEN left(events.description, 999) || '…'
    ELSE events.description END AS description`;
