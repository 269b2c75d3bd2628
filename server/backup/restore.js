import { join, raw, sql } from "../db/index.js";
import { lockSchema, migrate } from "../db/migrate.js";
import { listDrops, listForeignKeys, listTables, named } from "./catalog.js";
import { readBatches } from "./file.js";

const BATCH_SIZE = 1024 * 1024;

async function refuseIfInUse(tx) {
  const neighbors = await tx.rows(sql`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'belltower' AND pid <> pg_backend_pid()`);
  if (neighbors.length > 0) throw new Error("Another Belltower process is using this database. Stop it first.");
}

async function refuseIfNotEmpty(tx) {
  const hasRows = {};
  for (const { name } of await listTables(tx)) hasRows[name] = await tx.row(sql`SELECT FROM ${named(name)} LIMIT 1`);
  if (!Object.values(hasRows).some(Boolean)) return;
  // A server that was only started leaves rows too, and the operator must be able to tell that from a campus in use.
  const accounts = hasRows.users ? "accounts included" : "though no accounts";
  const what = "campus_links" in hasRows ? accounts : "not Belltower's";
  throw new Error(
    `The database already holds data, ${what}, and was left as it is. Pass --force to replace all of it.`,
  );
}

/** Rows go in as they were, in any order and without setting off triggers. Their references are checked at the end. */
async function withoutKeysOrTriggers(tx, tables, load) {
  const keys = await listForeignKeys(tx);
  const alter = (table, change) => tx.run(sql`ALTER TABLE ${named(table)} ${change}`);
  for (const { table, name } of keys) await alter(table, sql`DROP CONSTRAINT ${named(name)}`);
  for (const { name } of tables) await alter(name, sql`DISABLE TRIGGER USER`);
  const result = await load();
  for (const { name } of tables) await alter(name, sql`ENABLE TRIGGER USER`);
  for (const key of keys) await alter(key.table, sql`ADD CONSTRAINT ${named(key.name)} ${raw(key.definition)}`);
  return result;
}

function insertRows(tx, { table, columns, rows }, targets) {
  const values = targets.map(({ name, type }) => raw(`(line ->> ${columns.indexOf(name)})::${type}`));
  return tx.run(sql`
    INSERT INTO ${named(table)} (${join(targets.map(({ name }) => named(name)))}) OVERRIDING SYSTEM VALUE
    SELECT ${join(values)} FROM jsonb_array_elements(${`[${rows.join()}]`}) AS given (line)`);
}

async function loadRows(tx, tables, file) {
  let rowCount = 0;
  // What someone added to the old database by hand has no place in the new one, and must not block the rest.
  const leftOut = new Set();
  for await (const batch of readBatches(file, BATCH_SIZE)) {
    const table = tables.find(({ name }) => name === batch.table);
    if (!table) {
      leftOut.add(batch.table);
      continue;
    }
    const targets = table.columns.filter(({ name }) => batch.columns.includes(name));
    for (const column of batch.columns) {
      if (!targets.some(({ name }) => name === column)) leftOut.add(`${table.name}.${column}`);
    }
    rowCount += await insertRows(tx, batch, targets);
  }
  return { rowCount, leftOut: [...leftOut] };
}

/**
 * In one transaction, builds the schema that a checked backup was made with, fills it, and migrates it to this
 * release. Resolves to `{ rowCount, leftOut }`.
 */
export const restore = (db, file, { header, replace }) =>
  db.transaction(async (tx) => {
    await lockSchema(tx);
    await refuseIfInUse(tx);
    if (!replace) await refuseIfNotEmpty(tx);
    for (const { statement } of await listDrops(tx)) await tx.run(raw(statement));

    await migrate(tx, header.migrations.length);
    const tables = await listTables(tx);
    const result = await withoutKeysOrTriggers(tx, tables, () => loadRows(tx, tables, file));
    for (const { name, value } of header.sequences) await tx.run(sql`SELECT setval(to_regclass(${name}), ${value})`);
    await tx.run(sql`ANALYZE ${join(tables.map(({ name }) => named(name)))}`);
    await migrate(tx);
    return result;
  });
