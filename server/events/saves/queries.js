import { eventIsVisible } from "../../access/visibility.js";
import { sql } from "../../db/index.js";
import { eventColumns } from "../columns.js";
import { pagedByStart } from "../paging.js";

/** Resolves to 0 when the viewer may not see the event. */
export const saveEvent = (db, viewer, eventId) =>
  db.run(sql`
    WITH target AS (
      SELECT id FROM events WHERE id = ${eventId} AND ${eventIsVisible(viewer)}
    ), saved AS (
      INSERT INTO saves (user_id, event_id) SELECT ${viewer.id}, id FROM target ON CONFLICT DO NOTHING
    )
    SELECT FROM target`);

export const unsaveEvent = (db, viewer, eventId) =>
  db.run(sql`DELETE FROM saves WHERE user_id = ${viewer.id} AND event_id = ${eventId}`);

export const listSavedEvents = (db, viewer, { from = new Date(), ...page }) =>
  db.rows(sql`
    SELECT ${eventColumns} FROM saves JOIN events ON events.id = saves.event_id
    WHERE saves.user_id = ${viewer.id} AND ${eventIsVisible(viewer)} AND events.ends_at > ${from}
      ${pagedByStart(page)}`);
