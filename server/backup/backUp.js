import { join, raw, sql } from "../db/index.js";
import { listAppliedMigrations } from "../db/migrate.js";
import { listSequences, listTables, named } from "./catalog.js";
import { writeBackupFile } from "./file.js";

export const NOTHING_TO_BACK_UP =
  "There is no Belltower database to back up. Set DATABASE_URL or DATA_DIR as for serve.";

async function* readRows(tx, { name, columns }) {
  const table = named(name);
  const values = join(columns.map((column) => sql`${named(column.name)}::text`));
  const atOnce = columns.some(({ type }) => type === "bytea") ? 4 : 500;
  await tx.run(sql`DECLARE ${table} NO SCROLL CURSOR FOR SELECT to_json(ARRAY[${values}])::text AS line FROM ${table}`);
  for (;;) {
    const rows = await tx.rows(sql`FETCH ${raw(String(atOnce))} FROM ${table}`);
    if (rows.length === 0) return;
    yield rows.map(({ line }) => line);
  }
}

/** Writes every row, as of one moment, to `file`. Resolves to their number. */
export const backUp = (db, file, options) =>
  db.transaction(async (tx) => {
    await tx.run(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    // Whatever this server's defaults are, any other must read the values back exactly.
    await tx.run(sql`SET LOCAL DateStyle = ISO`);
    await tx.run(sql`SET LOCAL extra_float_digits = 3`);
    const migrations = await listAppliedMigrations(tx);
    if (migrations.length === 0) throw new Error(NOTHING_TO_BACK_UP);

    let rowCount = 0;
    async function* lines() {
      for (const table of await listTables(tx)) {
        yield JSON.stringify({ table: table.name, columns: table.columns.map(({ name }) => name) });
        for await (const rows of readRows(tx, table)) {
          rowCount += rows.length;
          yield rows.join("\n");
        }
      }
    }

    const header = { madeAt: new Date(), migrations, sequences: await listSequences(tx) };
    await writeBackupFile(file, { header, lines: lines(), ...options });
    return rowCount;
  });
