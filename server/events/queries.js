import { eventIsListed, eventIsVisible } from "../access/visibility.js";
import { empty, sql } from "../db/index.js";
import { searchRows } from "../db/search.js";
import { eventColumns } from "./columns.js";
import { pagedByStart } from "./paging.js";

export function listEvents(db, viewer, { from, to, category, q, ...page }) {
  return searchRows(sql`events.search`, q, (matches) =>
    db.rows(sql`
      SELECT ${eventColumns} FROM events
      WHERE ${eventIsListed(viewer)} AND ${matches} AND ends_at > ${from ?? sql`now()`}
        ${to ? sql`AND starts_at < ${to}` : empty}
        ${category?.length ? sql`AND category = ANY(${category})` : empty}
        ${pagedByStart(page)}`),
  );
}

export const findEvent = (db, viewer, id) =>
  db.row(sql`SELECT ${eventColumns} FROM events WHERE id = ${id} AND ${eventIsVisible(viewer)}`);
