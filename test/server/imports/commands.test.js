import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { after, test } from "node:test";
import { runCommand, scratchFolder, writeSettingsFile } from "../../support/command.js";
import { calendar, startPublisher, vevent } from "../../support/feeds.js";
import { startTestServer } from "../../support/server.js";

const publisher = await startPublisher();
const server = await startTestServer();
after(() => Promise.all([server.close(), publisher.close()]));

const folder = scratchFolder();
writeFileSync(join(folder, "good.ics"), calendar([vevent("a", "Talk", "20900310T180000Z")]));
const GOOD = { id: "good", name: "Good calendar", format: "ics", url: "good.ics" };
const GONE = { id: "gone", name: "Moved calendar", format: "ics", url: `${publisher.url}/gone.ics` };

const belltower = (command, eventSources) =>
  runCommand([command, "--settings", writeSettingsFile({ eventSources }, folder)], {
    environment: { ...server.database.environment, SMTP_URL: server.inbox.smtpUrl },
  });

test("import works beside a running server, goes on past a failed source, and then fails in one line", async () => {
  const { code, stdout, stderr } = await belltower("import", [GONE, GOOD]);
  assert.match(stdout, /good: 1 event, 1 upcoming, 1 added, 0 updated, 0 removed/);
  assert.match(stderr, /^error: 1 of 2 sources failed. Moved calendar: .* HTTP 404.*\n$/);
  assert.equal(code, 1);
  assert.equal((await server.guest.get("/events")).body.items[0].title, "Talk");
});

test("doctor passes a sound set-up", async () => {
  const { code, stdout } = await belltower("doctor", [GOOD]);
  assert.match(stdout, /Database: .* is up to date.*ok +Mail: .*ok +Good calendar: 1 event coming up/s);
  assert.equal(code, 0);
});

test("doctor names the key to fix", async () => {
  const broken = await belltower("doctor", [GOOD, GONE]);
  assert.match(broken.stdout, /FAILED +Moved calendar: .*HTTP 404.*\n +Check eventSources\[1\]\.url/);
  assert.deepEqual([broken.code, broken.stderr], [1, "error: These need fixing: Moved calendar.\n"]);

  const mistyped = await belltower("doctor", [{ ...GOOD, defaultCategory: "fun" }]);
  assert.match(mistyped.stderr, /eventSources\[0\]\.defaultCategory: Use one of social, /);
});
