import { id, instant } from "../../domain/schemas/fields.js";
import { empty, sql } from "../db/index.js";
import { pageQuery, toPage } from "../http/paging.js";

export const startPageQuery = pageQuery([instant, id], { maxLimit: 500 });

/** Follows a WHERE clause on `events`. */
export const pagedByStart = ({ cursor, limit }) => sql`
  ${cursor ? sql`AND (events.starts_at, events.id) > (${cursor[0]}, ${cursor[1]})` : empty}
  ORDER BY events.starts_at, events.id LIMIT ${limit + 1}`;

export const toStartPage = (rows, { limit }) => toPage(rows, limit, (event) => [event.start, event.id]);
