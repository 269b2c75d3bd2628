import { offersFreeFood } from "../../../domain/freeFood.js";
import { pictureType } from "../../../domain/pictures.js";
import { empty, sql } from "../../db/index.js";
import { searchVector } from "../../db/search.js";
import { eventColumns } from "../columns.js";

/** How many of a person's submissions wait for review, and the id of the one already sent with `clientId`. */
export const submissionsSoFar = (db, userId, clientId = null) =>
  db.row(sql`
    SELECT count(*) AS pending,
      (SELECT id FROM events WHERE submitter_id = ${userId} AND client_id = ${clientId}) AS "repeatedId"
    FROM events WHERE submitter_id = ${userId} AND status = 'pending' AND NOT hidden`);

export const insertSubmission = (db, userId, event) =>
  db.row(sql`
    INSERT INTO events (source_type, status, submitter_id, client_id, title, description, category, starts_at, ends_at,
      location, link_url, photo_key, picture, free_food, search)
    VALUES ('user', 'pending', ${userId}, ${event.clientId ?? null}, ${event.title}, ${event.description},
      ${event.category}, ${new Date(event.start)}, ${new Date(event.end)}, ${event.location}, ${event.linkUrl ?? null},
      ${event.photoKey ?? null}, ${pictureType(event)}, ${event.category === "free_food" || offersFreeFood(event)},
      ${searchVector(event.title, event.location, event.description)})
    RETURNING id`);

export const listSubmissions = (db, userId, { cursor, limit }) =>
  db.rows(sql`
    SELECT ${eventColumns}, created_at AS "createdAt" FROM events WHERE submitter_id = ${userId}
      ${cursor ? sql`AND (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);

export const deletePendingSubmission = (db, userId, id) =>
  db.run(sql`DELETE FROM events WHERE id = ${id} AND submitter_id = ${userId} AND status = 'pending'`);

export const deleteOldSubmissions = (db) =>
  db.run(sql`DELETE FROM events WHERE submitter_id IS NOT NULL AND ends_at < now() - interval '1 year'`);
