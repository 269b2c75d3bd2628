import { searchAttempts, searchWords } from "../../domain/search.js";
import { sql } from "./index.js";

/** The value for a `search tsvector` column. */
export const searchVector = (...texts) => sql`array_to_tsvector(${searchWords(...texts)}::text[])`;

// Search words hold only letters and digits, so they need no escaping.
const toTsQuery = (terms) =>
  terms.map(({ prefix, spellings }) => `(${[`${prefix}:*`, ...spellings].join("|")})`).join("&");

/**
 * Runs `find(condition)` for what was typed, and again forgivingly if it gives no rows.
 * `column` is an SQL fragment such as sql`events.search`. `narrow(terms)` may drop spellings
 * that occur nowhere, or give null where the attempt cannot match.
 */
export async function searchRows(column, typed, find, narrow = (terms) => terms) {
  if (!typed) return find(sql`true`);
  for (const attempt of searchAttempts(typed)) {
    const terms = await narrow(attempt);
    const rows = terms ? await find(sql`${column} @@ ${toTsQuery(terms)}::tsquery`) : [];
    if (rows.length > 0) return rows;
  }
  return [];
}
