import { readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import sql, { raw } from "sql-template-tag";
import { lockName } from "./locks.js";

const FOLDER = fileURLToPath(new URL("migrations", import.meta.url));
const KNOWN = readdirSync(FOLDER).map((file) => basename(file, ".sql"));

export const MIGRATIONS_TABLE = "migrations";

export function refuseIfNewer(what, migrations) {
  const unknown = migrations.find((name) => !KNOWN.includes(name));
  if (!unknown) return;
  throw new Error(`${what} is from a newer release of Belltower (it has migration ${unknown}). Install that release.`);
}

export async function listAppliedMigrations(db) {
  const { found } = await db.row(sql`SELECT to_regclass(${MIGRATIONS_TABLE}) AS found`);
  const rows = found ? await db.rows(sql`SELECT name FROM ${raw(MIGRATIONS_TABLE)} ORDER BY id`) : [];
  return rows.map(({ name }) => name);
}

/** Of several processes that start together, the rest wait here for the first. */
export const lockSchema = (tx) => lockName(tx, "schema");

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
  const applied = await listAppliedMigrations(tx);
  refuseIfNewer("The database", applied);
  if (applied.length === KNOWN.length) return;

  const { allowed } = await tx.row(sql`SELECT has_schema_privilege('public', 'CREATE') AS allowed`);
  if (!allowed) throw new Error("The user in DATABASE_URL may not create tables. Make it the database's owner.");

  const { runner } = await import("node-pg-migrate");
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
