// `npm run fixture` keeps a backup of this release, which the migration test of every later release restores.
import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { join } from "node:path";
import { backUp } from "../../server/backup/backUp.js";
import { emptyTables, everyRow, KEPT_BACKUPS } from "./backups.js";
import { startPublisher } from "./feeds.js";
import { livedInSettings, tryEveryFeature } from "./livedInCampus.js";
import { startTestServer } from "./server.js";

const { version } = createRequire(import.meta.url)("../../package.json");
const file = join(KEPT_BACKUPS, `${version}.backup`);
const publisher = await startPublisher();
const server = await startTestServer({ settings: livedInSettings(publisher) });
try {
  await tryEveryFeature(server);
  assert.deepEqual(emptyTables(await everyRow(server.db)), []);
  console.log(`Wrote ${await backUp(server.db, file, { replace: true })} rows to ${file}`);
} finally {
  publisher.close();
  await server.close();
}
