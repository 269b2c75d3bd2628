import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import pg from "pg";
import { CLOSE_CODES, FRAMES_PER_MINUTE } from "../../../domain/chat.js";
import { sql } from "../../../server/db/index.js";
import { connectAs, messagesHeardBy, startLiveConversation, storedBodies } from "../../support/chat.js";
import { spawnServer, writeSettingsFile } from "../../support/command.js";
import { postgresUrl } from "../../support/database.js";
import { eventually } from "../../support/eventually.js";
import { startTestServer } from "../../support/server.js";

async function connectDirectly(t, url) {
  const client = new pg.Client(url);
  await client.connect();
  t.after(() => client.end());
  return client;
}

describe("two processes on one database", { skip: !postgresUrl && "needs PostgreSQL" }, () => {
  let first;
  let second;
  before(async () => {
    first = await startTestServer();
    second = await spawnServer(writeSettingsFile(), { environment: first.database.environment });
  });
  after(() => second.stop().then(first.close));

  test("messages cross between them, in one order", async (t) => {
    const { buying, selling, thread } = await startLiveConversation(t, first, second);
    const sayAll = (client) => [..."abcdefghij"].map((body) => client.say(thread.id, body));
    await Promise.all([buying, selling].flatMap(sayAll));
    for (const client of [buying, selling]) await client.receive(({ seq }) => seq === 20);

    assert.deepEqual(messagesHeardBy(buying), messagesHeardBy(selling));
    assert.ok(messagesHeardBy(buying).every(({ seq }, index) => seq === index + 1));
  });

  test("a person's frames are counted over both", async (t) => {
    const { buyer, buying, thread } = await startLiveConversation(t, first);
    await buying.say(thread.id, "The first");
    await first.db.run(sql`UPDATE rate_limits SET used = ${FRAMES_PER_MINUTE - 1} WHERE subject = ${buyer.id}`);

    assert.equal((await (await connectAs(t, second, buyer)).say(thread.id, "The last")).seq, 2);
    assert.equal((await buying.say(thread.id, "One too many")).error.code, "rate_limited");
  });

  test("a sign-out on one closes the socket on the other", async (t) => {
    const { seller, selling } = await startLiveConversation(t, first, second);
    await first.db.run(sql`DELETE FROM sessions WHERE user_id = ${seller.id}`);
    assert.equal(await selling.closed, CLOSE_CODES.signedOut);
  });

  test("a database outage is an error and no sign-out, and afterwards clients are told to catch up", async (t) => {
    const { buyer, seller, selling, thread } = await startLiveConversation(t, first, second);
    const leaving = await connectAs(t, second, buyer);
    const inside = await connectDirectly(t, first.database.environment.DATABASE_URL);
    const outside = await connectDirectly(t, postgresUrl);
    const allowConnections = (allowed) =>
      outside.query(`ALTER DATABASE ${inside.database} ALLOW_CONNECTIONS ${allowed}`);

    await allowConnections(false);
    await inside.query(`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()`);
    assert.equal((await selling.say(thread.id, "Hello", "retried")).error.code, "unavailable");
    await assert.rejects(connectAs(t, second, seller), new RegExp(`${CLOSE_CODES.tryLater}`));
    await inside.query("DELETE FROM sessions WHERE user_id = $1", [buyer.id]);
    await allowConnections(true);

    assert.equal(await leaving.closed, CLOSE_CODES.signedOut);
    // Once at the start, and once for each of the two channels that came back.
    await eventually(() => assert.equal(selling.frames.filter(({ type }) => type === "ready").length, 3));
    assert.equal((await selling.say(thread.id, "Hello", "retried")).seq, 1);
    assert.deepEqual(await storedBodies(seller, thread), ["Hello"]);
  });
});
