import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { backUp } from "../../../server/backup/backUp.js";
import { sql } from "../../../server/db/index.js";
import { migrate } from "../../../server/db/migrate.js";
import { KEPT_BACKUPS, withDatabase } from "../../support/backups.js";
import { everyItem } from "../../support/calls.js";
import { storedBodies } from "../../support/chat.js";
import { signInByMail } from "../../support/codes.js";
import { runCommand, scratchFolder, writeSettingsFile } from "../../support/command.js";
import { createTestDatabase } from "../../support/database.js";
import { gridTitles } from "../../support/market.js";
import { lookAt } from "../../support/photos.js";
import { startTestServer } from "../../support/server.js";

async function serveRestored(t, database, file) {
  const { code, stderr } = await runCommand(["restore", "--force", file], database);
  assert.deepEqual({ code, stderr }, { code: 0, stderr: "" });
  const server = await startTestServer({ database });
  t.after(() => server.close().then(database.drop));
  return server;
}

for (const name of readdirSync(KEPT_BACKUPS)) {
  test(`${name} migrates to this release with its accounts, events, listings, photos and messages`, async (t) => {
    const server = await serveRestored(t, await createTestDatabase(), join(KEPT_BACKUPS, name));
    const student = await signInByMail(server, "quillon@example.edu");
    assert.equal(student.displayName, "Quillon Reyes");
    assert.equal((await everyItem(student, "/saves"))[0].title, "Spring Concert");
    assert.equal((await everyItem(student, "/me/submissions")).length, 3);
    assert.equal((await everyItem(student, "/moderation/reports")).length, 3);
    assert.deepEqual(await gridTitles(server.guest, { q: "quilon" }), ["Quillon lamp"]);

    const [thread] = await everyItem(student, "/threads");
    assert.equal((await storedBodies(student, thread))[0], "Can we meet at noon?");
    assert.equal((await lookAt((await student.get(`/media/${thread.listing.photoKey}`)).body)).size, "64x48");
  });
}

test("a backup made before later migrations gets them, and a newer release's database is refused", async (t) => {
  const database = await createTestDatabase();
  const file = join(scratchFolder(), "older.backup");
  await withDatabase(database, async (db) => {
    await db.transaction((tx) => migrate(tx, 2));
    await db.run(sql`INSERT INTO users (email, display_name) VALUES ('early@example.edu', 'Early Bird')`);
    await backUp(db, file);
  });
  const server = await serveRestored(t, database, file);
  const student = await signInByMail(server, "early@example.edu");
  assert.equal(student.displayName, "Early Bird");
  assert.equal((await student.get("/me/message-mail")).body.enabled, true);

  await server.db.run(sql`INSERT INTO migrations (name, run_on) VALUES ('999_later', now())`);
  const { code, stderr } = await runCommand(["import", "--settings", writeSettingsFile()], database);
  assert.equal(code, 1);
  assert.match(stderr, /^error: The database is from a newer release.*999_later/);
});
