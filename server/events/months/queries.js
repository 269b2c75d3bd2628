import { eventIsListed } from "../../access/visibility.js";
import { sql } from "../../db/index.js";
import { briefEventColumns, organizerName } from "../columns.js";

// What began earlier belongs to this month, and all that is over a year away to the last one.
const monthOfEvent = ({ since, timeZone }) => sql`date_trunc('month',
  least(greatest(starts_at, ${since}), ${since}::timestamptz + interval '1 year') AT TIME ZONE ${timeZone})`;

// A row's xmin moves with every write to it, so the version changes whoever changed an event.
const digest = sql`bit_xor(hashtextextended(concat(events.id, events.xmin, ${organizerName}), 0))`;

export const listMonths = (db, viewer, calendar) =>
  db.rows(sql`
    SELECT to_char(month, 'YYYY-MM') AS month, version FROM (
      SELECT ${monthOfEvent(calendar)} AS month, to_hex(${digest}) AS version
      FROM events WHERE ${eventIsListed(viewer)} AND ends_at > ${calendar.since} GROUP BY 1
    ) AS months ORDER BY 1`);

export async function readMonth(db, viewer, calendar, month) {
  const rows = await db.rows(sql`
    SELECT ${briefEventColumns}, to_hex(${digest} OVER ()) AS version FROM events
    WHERE ${eventIsListed(viewer)} AND ends_at > ${calendar.since} AND ${monthOfEvent(calendar)} = ${`${month}-01`}
    ORDER BY starts_at, id`);
  return { version: rows[0]?.version ?? null, events: rows.map(({ version, ...event }) => event) };
}
