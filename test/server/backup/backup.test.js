import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { after, test } from "node:test";
import { gunzipSync, gzipSync } from "node:zlib";
import { backUp } from "../../../server/backup/backUp.js";
import { checkBackupFile } from "../../../server/backup/file.js";
import { raw, sql } from "../../../server/db/index.js";
import { emptyTables, everyRow, withDatabase } from "../../support/backups.js";
import { runCommand, scratchFolder } from "../../support/command.js";
import { createTestDatabase, postgresUrl } from "../../support/database.js";
import { startPublisher } from "../../support/feeds.js";
import { livedInSettings, tryEveryFeature } from "../../support/livedInCampus.js";
import { sell } from "../../support/market.js";
import { startTestServer } from "../../support/server.js";

const publisher = await startPublisher();
const server = await startTestServer({ settings: livedInSettings(publisher) });
const copy = await createTestDatabase();
after(() => Promise.all([publisher.close(), server.close(), copy.drop()]));

const newFile = () => join(scratchFolder(), "campus.backup");

async function succeeds({ environment }, ...args) {
  const { code, stderr } = await runCommand(args, { environment });
  assert.equal(code, 0, stderr);
  return stderr;
}

async function refusal({ environment }, ...args) {
  const { code, stderr } = await runCommand(args, { environment });
  assert.equal(code, 1);
  assert.match(stderr, /^error: .*\n$/);
  return stderr;
}

function fileOf(bytes) {
  const file = newFile();
  writeFileSync(file, bytes);
  return file;
}

const { student } = await tryEveryFeature(server);
const original = await everyRow(server.db);
const backup = newFile();
await succeeds(server.database, "backup", backup);
const edited = (edit) => fileOf(gzipSync(edit(String(gunzipSync(readFileSync(backup))))));

test("a backup made beside the server restores to the same rows and photos", async () => {
  assert.deepEqual(emptyTables(original), []);
  assert.equal(statSync(backup).mode & 0o777, 0o600);
  await succeeds(copy, "restore", backup);
  assert.deepEqual(await withDatabase(copy, everyRow), original);
});

test("restore replaces data only when told to, and all or nothing", async () => {
  const before = await withDatabase(copy, (db) => db.run(sql`DELETE FROM saves`).then(() => everyRow(db)));
  assert.match(await refusal(copy, "restore", backup), /already holds data, accounts included.*--force/);
  const withoutStudent = edited((text) => text.replace(new RegExp(`^\\["${student.id}","quillon@.*\n`, "m"), ""));
  assert.match(await refusal(copy, "restore", "--force", withoutStudent), /foreign key/);
  assert.deepEqual(await withDatabase(copy, everyRow), before);

  const withOwnTable = edited((text) => text.replace("\n", '\n{"table":"notes","columns":["text"]}\n["Hello"]\n'));
  assert.match(await succeeds(copy, "restore", "--force", withOwnTable), /Left out.*notes/);
  assert.deepEqual(await withDatabase(copy, everyRow), original);
});

test("a refused restore tells someone else's database from one that a server has only started on", async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  await withDatabase(database, (db) => db.run(sql`CREATE TABLE grades AS SELECT 'A' AS grade`));
  assert.match(await refusal(database, "restore", backup), /already holds data, not Belltower's/);

  const started = await startTestServer({ database });
  await started.db.run(sql`DROP TABLE grades`);
  await started.runJob("clean:codes").finally(started.close);
  assert.match(await refusal(database, "restore", backup), /already holds data, though no accounts/);
});

test("a restored campus keeps its sessions, keys and triggers, and is not restored over while it serves", async (t) => {
  const restored = await startTestServer({ database: copy });
  t.after(restored.close);
  const rules = sql`
    SELECT pg_get_triggerdef(oid) || tgenabled::text AS rule FROM pg_trigger WHERE NOT tgisinternal
    UNION ALL SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint WHERE contype = 'f' ORDER BY 1`;
  assert.deepEqual(await restored.db.rows(rules), await server.db.rows(rules));
  assert.equal((await restored.guest.get("/me", { Authorization: `Bearer ${student.token}` })).body.id, student.id);
  assert.match(await refusal(copy, "restore", "--force", backup), /Another Belltower process/);
});

test("a file that is cut short, damaged or something else is refused", async () => {
  const bytes = readFileSync(backup);
  for (const at of [20, 500, bytes.length >> 1, bytes.length - 6, bytes.length - 1]) {
    await assert.rejects(checkBackupFile(fileOf(bytes.subarray(0, at))), /cut short or damaged/);
    await assert.rejects(checkBackupFile(fileOf(bytes.with(at, bytes[at] ^ 0xff))), /cut short or damaged/);
  }
  await assert.rejects(checkBackupFile(edited((text) => text.slice(0, -200))), /cut short or damaged/);
  await assert.rejects(checkBackupFile(fileOf("-- PostgreSQL database dump\n")), /not a Belltower backup/);
  await assert.rejects(checkBackupFile(fileOf(gzipSync("{}\n"))), /not a Belltower backup/);
  assert.match(await refusal(copy, "restore", "--force", newFile()), /no such file/);
});

test("a backup from a newer release is refused", async () => {
  const newer = edited((text) => text.replace('"],"sequences"', '","999_later"],"sequences"'));
  assert.match(await refusal(copy, "restore", "--force", newer), /newer release.*999_later/);
});

test("backup replaces a file only when told to, and leaves nothing when it fails", async () => {
  const file = fileOf("Earlier");
  assert.match(await refusal(server.database, "backup", file), /exists.*--force/);
  await assert.rejects(backUp(server.db, file, { replace: true, signal: AbortSignal.abort() }), /interrupted/);
  await assert.rejects(backUp(server.db, join(newFile(), "nested")), /Cannot write.*no such file or folder/);
  assert.match(await refusal({}, "backup", "--force", file), /no Belltower database/);
  assert.deepEqual(readdirSync(join(file, "..")), ["campus.backup"]);
  assert.equal(readFileSync(file, "utf8"), "Earlier");
});

test("a backup made under writes is of one moment", async () => {
  const file = fileOf("Earlier");
  let done = false;
  const backingUp = succeeds(server.database, "backup", "--force", file).finally(() => (done = true));
  while (!done) await sell(await server.signUp());
  await backingUp;
  // Photos are read after listings, so one from a later moment would break its foreign key.
  await succeeds(copy, "restore", "--force", file);
});

test("a campus moves to the embedded database and back, with no superuser", { skip: !postgresUrl }, async (t) => {
  const [embedded, postgres] = [await createTestDatabase(""), await createTestDatabase()];
  const address = new URL(postgres.environment.DATABASE_URL);
  const name = (address.username = address.pathname.slice(1));
  await server.db.run(raw(`CREATE ROLE ${name} LOGIN PASSWORD '${(address.password = name)}'`));
  await server.db.run(raw(`ALTER DATABASE ${name} OWNER TO ${name}`));
  await server.db.run(raw(`ALTER DATABASE ${name} SET TIME ZONE 'Asia/Kolkata'`));
  t.after(() => Promise.all([embedded.drop(), postgres.drop().then(() => server.db.run(raw(`DROP ROLE ${name}`)))]));
  const owned = { environment: { DATABASE_URL: address.href } };

  const [fromEmbedded, fromPostgres] = [newFile(), newFile()];
  await succeeds(embedded, "restore", backup);
  await succeeds(embedded, "backup", fromEmbedded);
  await succeeds(owned, "restore", fromEmbedded);
  await succeeds(owned, "backup", fromPostgres);
  await succeeds(owned, "restore", "--force", fromPostgres);
  assert.deepEqual(await withDatabase(owned, everyRow), original);
});
