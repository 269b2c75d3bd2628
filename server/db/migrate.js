import { readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { PG_MIGRATE_LOCK_ID, runner } from "node-pg-migrate";
import sql, { raw } from "sql-template-tag";

const FOLDER = fileURLToPath(new URL("migrations", import.meta.url));

export const MIGRATIONS_TABLE = "migrations";

export function refuseIfNewer(what, migrations) {
  const known = readdirSync(FOLDER).map((file) => basename(file, ".sql"));
  const unknown = migrations.find((name) => !known.includes(name));
  if (!unknown) return;
  throw new Error(`${what} is from a newer release of Belltower (it has migration ${unknown}). Install that release.`);
}

export async function listAppliedMigrations(db) {
  const { found } = await db.row(sql`SELECT to_regclass(${MIGRATIONS_TABLE}) AS found`);
  const rows = found ? await db.rows(sql`SELECT name FROM ${raw(MIGRATIONS_TABLE)} ORDER BY id`) : [];
  return rows.map(({ name }) => name);
}

/** Of several processes that start together, the rest wait here for the first. */
export const lockSchema = (tx) => tx.run(sql`SELECT pg_advisory_xact_lock(${PG_MIGRATE_LOCK_ID})`);

// The runner must not commit by itself, since a restore migrates as one part of a larger transaction.
const withoutOwnTransaction = (file) => ({
  id: file,
  filePaths: [file],
  actions: {
    up(migration) {
      migration.noTransaction();
      migration.sql(readFileSync(file, "utf8"));
    },
  },
});

/** Applies the migrations that are missing, or the first `count` of them. */
export async function migrate(tx, count) {
  await lockSchema(tx);
  refuseIfNewer("The database", await listAppliedMigrations(tx));
  await runner({
    dbClient: tx.client,
    dir: FOLDER,
    migrationsTable: MIGRATIONS_TABLE,
    migrationLoaderStrategies: [{ extensions: [".sql"], loader: async (files) => files.map(withoutOwnTransaction) }],
    direction: "up",
    count,
    noLock: true,
    log: () => {},
  });
}
