import { randomUUID } from "node:crypto";
import { HOUR } from "../../domain/time.js";
import { join, raw, sql } from "../../server/db/index.js";
import { searchVector } from "../../server/db/search.js";

export const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();

/** Stores an event as an import would, and resolves to its id. Other `columns` go by their names in the table. */
export async function addEvent(db, { title, start = inHours(24), end, ...columns }) {
  const row = {
    title,
    category: "social",
    starts_at: start,
    ends_at: end ?? new Date(new Date(start).getTime() + 2 * HOUR),
    status: "approved",
    source_type: "campus",
    source_id: "calendar",
    external_id: randomUUID(),
    search: searchVector(title, columns.description),
    ...columns,
  };
  const { id } = await db.row(
    sql`INSERT INTO events (${raw(Object.keys(row).join())}) VALUES (${join(Object.values(row))}) RETURNING id`,
  );
  return id;
}

export const submission = (changes) => ({
  title: "Board game night",
  description: "Bring a friend.",
  category: "social",
  start: inHours(48),
  end: inHours(50),
  location: "Student Union",
  ...changes,
});
