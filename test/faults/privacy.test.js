import assert from "node:assert/strict";
import { after, test } from "node:test";
import { accepted } from "../../dev/apiClient.js";
import { signInCodeOf } from "../../dev/inbox.js";
import { hashSecret } from "../../server/access/secrets.js";
import { sql } from "../../server/db/index.js";
import { everyItem, refusal } from "../support/calls.js";
import { connectAs, storedBodies } from "../support/chat.js";
import { startPublisher } from "../support/feeds.js";
import { livedInSettings, tryEveryFeature } from "../support/livedInCampus.js";
import { tablesHolding } from "../support/searchDatabase.js";
import { startTestServer } from "../support/server.js";
import { asTestServer, createDeployment } from "./support/deployment.js";

const publisher = await startPublisher();
after(publisher.close);
const settings = livedInSettings(publisher);

test("the log holds no token, code, address or text of a student, even when a write fails", async (t) => {
  const deployment = await createDeployment({ settings });
  const serving = await deployment.serve({ LOG_LEVEL: "info" });
  const server = await asTestServer(deployment, serving.url);
  t.after(server.close);
  const { student, neighbor, moderator } = await tryEveryFeature(server);

  const feed = new URL((await accepted(student.post("/me/calendar-feed"))).url).pathname;
  const { key } = await server.db.row(sql`SELECT unsubscribe_key AS key FROM users WHERE id = ${student.id}`);
  for (const path of [feed, `${feed}/more`, `/unsubscribe/${key}`, "/listings?q=quillon", "/events/quillon%zz"]) {
    await student.get(path);
  }

  // PostgreSQL quotes the row that breaks a constraint.
  await server.db.run(sql`ALTER TABLE messages ADD CONSTRAINT broken_messages CHECK (false) NOT VALID`);
  await server.db.run(sql`ALTER TABLE users ADD CONSTRAINT broken_users CHECK (false) NOT VALID`);
  const [thread] = await everyItem(student, "/threads");
  const chat = await connectAs(t, server, student);
  assert.equal((await chat.say(thread.id, "Quillon again")).error.code, "internal");
  assert.equal(await refusal(student.patch("/me", { displayName: "Quillon R." })), "500 internal");

  const { stdout, stderr } = await serving.stop();
  const log = stdout + stderr;
  for (const line of [/GET \/calendars\/:token\/saved.ics 200/, /broken_messages/, /broken_users/])
    assert.match(log, line);
  const tokens = [student.token, neighbor.token, moderator.token, feed.split("/")[2], key];
  const codes = server.inbox.messages.map(signInCodeOf).filter(Boolean);
  assert.ok(codes.length >= 4);
  const secrets = [...tokens, ...codes.map((code) => `\\b${code}\\b`), "uillon", "at noon", "@example", "555555997"];
  assert.doesNotMatch(log, new RegExp(secrets.join("|")));
});

test("of an account that used every feature, the database keeps only what the deletion screen says", async (t) => {
  const server = await startTestServer({ settings });
  t.after(server.close);
  const { db } = server;
  const { student, neighbor, moderator } = await tryEveryFeature(server);

  const referringTables = await db.rows(sql`
    SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass`);
  const used = await tablesHolding(db, student.id);
  assert.deepEqual(
    referringTables.filter(({ name }) => !used.includes(name)),
    [],
    "tryEveryFeature misses a feature",
  );

  const photos = await db.rows(sql`SELECT key FROM media WHERE owner_id = ${student.id}`);
  await accepted(student.delete("/me"));
  const traces = [student.id, "uillon", "555555997", hashSecret(student.token), ...photos.map(({ key }) => key)];
  assert.deepEqual(await tablesHolding(db, ...traces), []);

  const threads = await everyItem(neighbor, "/threads");
  const kept = await Promise.all(threads.map((thread) => storedBodies(neighbor, thread)));
  assert.deepEqual(kept, Array(2).fill(["Can we meet at noon?"]));

  assert.deepEqual(await tablesHolding(db, hashSecret(student.email)), ["decisions", "kept_addresses", "reports"]);
  for (const { id } of await everyItem(moderator, "/moderation/reports")) {
    await accepted(moderator.post(`/moderation/reports/${id}/dismiss`));
  }
  assert.deepEqual(await tablesHolding(db, hashSecret(student.email)), []);
});
