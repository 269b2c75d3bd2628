import { eventIsListed, eventIsVisible } from "../access/visibility.js";
import { empty, sql } from "../db/index.js";
import { searchRows } from "../db/search.js";
import { briefEventColumns, eventColumns, organizerName } from "./columns.js";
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

/** A row's xmin moves with every write to it, so a month's version changes whoever changed one of its events. */
export const listMonths = (db, viewer, { since, timeZone }) =>
  db.rows(sql`
    SELECT to_char(month, 'YYYY-MM') AS month, version FROM (
      SELECT date_trunc('month', greatest(starts_at, ${since}) AT TIME ZONE ${timeZone}) AS month,
        to_hex(bit_xor(hashtextextended(concat(id, xmin, ${organizerName}), 0))) AS version
      FROM events WHERE ${eventIsListed(viewer)} AND ends_at > ${since} GROUP BY 1
    ) AS months ORDER BY 1`);

export const listMonthEvents = (db, viewer, { since, from, to }) =>
  db.rows(sql`
    SELECT ${briefEventColumns} FROM events
    WHERE ${eventIsListed(viewer)} AND ends_at > ${since} AND starts_at < ${to}
      ${from > since ? sql`AND starts_at >= ${from}` : empty}
    ORDER BY starts_at, id`);
