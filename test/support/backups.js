import { fileURLToPath } from "node:url";
import { openDatabase, raw, sql } from "../../server/db/index.js";
import { readHost } from "../../server/settings/host.js";

export const KEPT_BACKUPS = fileURLToPath(new URL("../fixtures/backups", import.meta.url));

/** Resolves to `work(db)` on a test database that nothing has to be serving. */
export async function withDatabase({ environment }, work) {
  const db = await openDatabase(readHost(environment), { asItIs: true });
  return work(db).finally(db.close);
}

/** Every row as text, by table. It shares no code with the backup that it judges. */
export const everyRow = (db) =>
  db.transaction(async (tx) => {
    await tx.run(sql`SET LOCAL TIME ZONE 'UTC'`);
    const tables = await tx.rows(sql`
      SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`);
    const contents = {};
    for (const { name } of tables) {
      const rows = await tx.rows(sql`SELECT stored::text AS text FROM ${raw(name)} AS stored`);
      contents[name] = rows.map(({ text }) => text).sort();
    }
    return contents;
  });

export const emptyTables = (contents) => Object.keys(contents).filter((name) => contents[name].length === 0);
