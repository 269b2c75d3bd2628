import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DatabaseUnavailable } from "../../../server/db/errors.js";
import { openDatabase, sql } from "../../../server/db/index.js";
import { readHost } from "../../../server/settings/host.js";
import { createTestDatabase, postgresUrl } from "../../support/database.js";
import { eventually } from "../../support/eventually.js";

const database = await createTestDatabase();
const host = readHost(database.environment);
const db = await openDatabase(host, { exclusive: true });
const neighbor = await openDatabase(host);
after(async () => {
  await neighbor.close();
  await db.close();
  await database.drop();
});

const announce = (target) => target.run(sql`INSERT INTO announcements (title, body) VALUES ('Title', 'Body')`);
const countAnnouncements = async () => (await db.row(sql`SELECT count(*) FROM announcements`)).count;

test("transactions of a server and of a command beside it do not mix", async () => {
  const before = await countAnnouncements();
  const attempts = Array.from({ length: 40 }, (_, index) =>
    [db, neighbor][index % 2].transaction(async (tx) => {
      await announce(tx);
      assert.deepEqual(await tx.row(sql`SELECT ${index}::int AS index`), { index });
      if (index % 4 >= 2) throw new Error("Changed my mind");
    }),
  );
  const failures = (await Promise.allSettled(attempts)).flatMap(({ reason }) => reason?.message ?? []);
  assert.deepEqual(failures, Array(20).fill("Changed my mind"));
  assert.equal(await countAnnouncements(), before + 20);
});

test("a transaction that swallows a failed statement is not reported as committed", async () => {
  const before = await countAnnouncements();
  const careless = (tx) => announce(tx).then(() => tx.run(sql`SELECT 1 / 0`).catch(() => {}));
  await assert.rejects(db.transaction(careless), /rolled back/);
  assert.equal(await countAnnouncements(), before);
});

test("a transaction whose connection is given up leaves nothing, and takes no later write with it", async () => {
  const before = await countAnnouncements();
  for (const target of [db, neighbor]) {
    let later;
    const cutOff = target.transaction(async (tx) => {
      await announce(tx);
      later = announce(db);
      throw new DatabaseUnavailable(new Error("it does not answer"));
    });
    await assert.rejects(cutOff, DatabaseUnavailable);
    await later;
  }
  assert.equal(await countAnnouncements(), before + 2);
});

test("a cache drops a load that was under way when a write committed", async () => {
  const cached = db.cache(["announcements"]);
  let finishLoad;
  cached("key", () => new Promise((resolve) => (finishLoad = resolve)));
  await db.transaction(announce);
  finishLoad("stale");
  assert.equal(await cached("key", async () => "fresh"), "fresh");
});

test("a cache shows another process's write after a second", async () => {
  const cached = db.cache(["announcements"]);
  const before = await cached("count", countAnnouncements);
  await announce(neighbor);
  await new Promise((resolve) => setTimeout(resolve, 1000));
  assert.equal(await cached("count", countAnnouncements), before + 1);
});

test("a second server is refused the embedded database's folder", { skip: Boolean(postgresUrl) }, async () => {
  await assert.rejects(openDatabase(host, { exclusive: true }), /Another Belltower process is using/);
  assert.deepEqual(await db.row(sql`SELECT DATE '2027-01-31' AS date`), { date: "2027-01-31" });
});

test("a subscriber that loses its connection is told of the gap and hears again", { skip: !postgresUrl }, async () => {
  const heard = [];
  await db.subscribe("news", { onMessage: (payload) => heard.push(payload), onGap: () => heard.push("gap") });
  await db.run(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`);
  await eventually(() => assert.deepEqual(heard, ["gap"]));
  await neighbor.run(sql`SELECT pg_notify('news', 'back')`);
  await eventually(() => assert.deepEqual(heard, ["gap", "back"]));
});
