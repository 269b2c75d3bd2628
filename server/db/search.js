import { searchAttempts, searchWords } from "../../domain/search.js";
import { sql } from "./index.js";

/** The value for a `search tsvector` column. */
export const searchVector = (...texts) => sql`array_to_tsvector(${searchWords(...texts)}::text[])`;

// Search words hold only letters and digits, so they need no escaping.
const toTsQuery = (terms) =>
  terms.map(({ prefix, spellings }) => `(${[`${prefix}:*`, ...spellings].join("|")})`).join("&");

/**
 * Runs `find(condition)` for what was typed, and again forgivingly if it gives no rows.
 * `column` is an SQL fragment such as sql`events.search`.
 */
export async function searchRows(column, typed, find) {
  if (!typed) return find(sql`true`);
  for (const terms of searchAttempts(typed)) {
    const rows = await find(sql`${column} @@ ${toTsQuery(terms)}::tsquery`);
    if (rows.length > 0) return rows;
  }
  return [];
}
