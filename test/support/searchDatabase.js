import { raw, sql } from "../../server/db/index.js";

/** The names of the tables in which any row holds any of `texts`. */
export async function tablesHolding(db, ...texts) {
  const tables = await db.rows(sql`
    SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`);
  const holding = [];
  for (const { name } of tables) {
    const found = await db.row(sql`
      SELECT 1 FROM ${raw(name)} AS stored, unnest(${texts}::text[]) AS sought WHERE strpos(stored::text, sought) > 0`);
    if (found) holding.push(name);
  }
  return holding;
}
