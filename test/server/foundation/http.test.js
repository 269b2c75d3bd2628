import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "../../../server/db/index.js";
import { everyItem } from "../../support/calls.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.close);

const announce = (title) =>
  server.db.run(sql`INSERT INTO announcements (title, body) VALUES (${title}, ${"x".repeat(900)})`);

test("the health check answers once the server can serve", async () => {
  const { status, body } = await server.guest.get("/health");
  assert.deepEqual({ status, body }, { status: 200, body: { status: "ok" } });
});

test("an unknown address is refused in the API's own form, with security headers", async () => {
  const { status, body, headers } = await server.guest.get("/nowhere");
  assert.equal(status, 404);
  assert.equal(body.error.code, "not_found");
  assert.equal(headers.get("X-Content-Type-Options"), "nosniff");
  assert.equal(headers.get("X-Powered-By"), null);
});

test("a time with any offset or fraction that ISO 8601 allows is understood", async () => {
  const moderator = await server.signUp("Max", { role: "moderator" });
  const expiresAt = `2020-01-01T23:59:00.${"1".repeat(200)}+23:59`;
  const { body } = await moderator.post("/moderation/announcements", { title: "Past", body: "Over", expiresAt });
  assert.equal(body.expiresAt, "2020-01-01T00:00:00.111Z");
  assert.equal((await server.guest.get(`/events?from=${encodeURIComponent(expiresAt)}`)).status, 200);
  await moderator.delete("/me");
});

test("an unchanged list answers 304, and a change shows at once", async () => {
  const unchanged = { "If-None-Match": (await server.guest.get("/announcements")).headers.get("ETag") };
  assert.equal((await server.guest.get("/announcements", unchanged)).status, 304);
  await announce("First");
  assert.equal((await server.guest.get("/announcements", unchanged)).body.items[0].title, "First");
});

test("paging gives every item once, compressed when long", async () => {
  for (const title of ["Second", "Third", "Fourth", "Fifth"]) await announce(title);
  const titles = (await everyItem(server.guest, "/announcements?limit=2")).map(({ title }) => title);
  assert.deepEqual(titles.toSorted(), ["Fifth", "First", "Fourth", "Second", "Third"]);
  assert.equal((await server.guest.get("/announcements")).headers.get("Content-Encoding"), "gzip");
});

test("a bad cursor or limit names its field", async () => {
  for (const [field, value] of [
    ["cursor", "nonsense"],
    ["limit", "0"],
    ["limit", "many"],
  ]) {
    const { status, body } = await server.guest.get(`/announcements?${field}=${value}`);
    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.error.fields), [field]);
  }
});

test("a token ends after 30 days unused or 180 days in all, and use keeps it alive", async () => {
  const statusAfter = async (change) => {
    const student = await server.signUp();
    await server.db.run(sql`UPDATE sessions SET ${change} WHERE user_id = ${student.id}`);
    return (await student.get("/campus")).status;
  };
  assert.equal(await statusAfter(sql`last_used_at = now() - interval '29 days'`), 200);
  assert.equal(await statusAfter(sql`last_used_at = now() - interval '31 days'`), 401);
  assert.equal(await statusAfter(sql`created_at = now() - interval '181 days'`), 401);

  assert.equal(await server.runJob("clean:sessions"), 2);
  const kept = await server.db.rows(sql`SELECT last_used_at > now() - interval '1 hour' AS renewed FROM sessions`);
  assert.deepEqual(kept, [{ renewed: true }]);
});

test("the log names the route and nothing that the caller sent", async () => {
  const student = await server.signUp();
  await student.get("/announcements?limit=1&secret=hunter2");
  assert.match(server.logLines.at(-1), /^GET \/announcements 200 \d+ms$/);
});
