import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "../../../server/db/index.js";
import { applySourceSettings, importJobs } from "../../../server/imports/jobs.js";
import { runJob } from "../../../server/jobs/runJob.js";
import { eventually } from "../../support/eventually.js";
import { calendar, startPublisher, vevent } from "../../support/feeds.js";
import { startTestServer } from "../../support/server.js";

const JOB = "import:events:main";
const FEED = calendar([vevent("a", "Talk", "20900310T180000Z"), vevent("b", "Garbled", "soon")]);
const publisher = await startPublisher();
const source = { id: "main", name: "Main calendar", format: "ics", url: `${publisher.url}/s3cret.ics` };
const server = await startTestServer({ settings: { eventSources: [source] } });
const moderator = await server.signUp("Mo", { role: "moderator" });
after(() => Promise.all([server.close(), publisher.close()]));
await server.runJob("import:settings");

const answerWith = (answer) => publisher.serve("/s3cret.ics", answer);
const runNow = () => moderator.post("/moderation/sources/events:main/run");
const settled = () =>
  eventually(async () => {
    const [item] = (await moderator.get("/moderation/sources")).body.items;
    assert.equal(item.running, false);
    return item;
  });

test("Run now answers at once, runs one import however often it is pressed, and shows the outcome", async () => {
  assert.equal((await settled()).lastRunAt, null);
  const waiting = [];
  answerWith((response) => waiting.push(response));
  for (const { status, body } of [await runNow(), await runNow()])
    assert.deepEqual([status, body.running], [202, true]);
  await eventually(() => waiting[0].end(FEED));

  const good = await settled();
  assert.equal(waiting.length, 1);
  assert.deepEqual(good.counts, { events: 1, upcoming: 1, added: 1, updated: 0, removed: 0 });
  assert.deepEqual([good.error, good.warnings], [null, ['Skipped "Garbled": it has no valid start.']]);

  answerWith((response) => response.writeHead(500).end());
  await runNow();
  const failed = await settled();
  assert.match(failed.error, /HTTP 500/);
  assert.deepEqual([failed.counts, failed.lastSuccessAt], [good.counts, good.lastSuccessAt]);
  assert.doesNotMatch(JSON.stringify(failed), /s3cret/);
  assert.equal((await moderator.post("/moderation/sources/events:other/run")).status, 404);
});

test("moderators get one mail for each outage of over 36 hours", async () => {
  const age = (hours) =>
    server.db.run(sql`UPDATE jobs SET succeeded_at = now() - make_interval(hours => ${hours}) WHERE name = ${JOB}`);
  async function mailsSent() {
    await server.runJob("import:alerts");
    return server.db.rows(sql`DELETE FROM outbox RETURNING user_id AS "userId", subject, text`);
  }
  answerWith("<html>");
  await assert.rejects(server.runJob(JOB));
  await age(35);
  assert.deepEqual(await mailsSent(), []);

  await age(37);
  const [mail, ...more] = await mailsSent();
  assert.deepEqual([mail.userId, mail.subject, more], [moderator.id, "Belltower cannot update Main calendar", []]);
  assert.match(mail.text, /web page.*\/app\/moderation\/sources/s);
  assert.equal((await settled()).stale, true);
  assert.deepEqual(await mailsSent(), []);

  await server.db.run(sql`UPDATE import_sources SET alerted_at = now() - interval '5 days'`);
  assert.equal((await mailsSent()).length, 1);
});

test("a source is due from 04:00 campus time, and at once when its settings change", async () => {
  const job = importJobs(server.context).find(({ name }) => name === JOB);
  assert.equal(job.dueSince(Date.parse("2030-07-01T07:59Z")).toISOString(), "2030-06-30T08:00:00.000Z");
  assert.equal(job.dueSince(Date.parse("2030-01-01T09:00Z")).toISOString(), "2030-01-01T09:00:00.000Z");

  answerWith(FEED);
  await server.runJob(JOB);
  const runsWith = async (eventSources) => {
    await applySourceSettings({ db: server.db, settings: { ...server.context.settings, eventSources } });
    return Boolean(await runJob(server.db, { ...job, dueSince: () => new Date(0) }, { onlyIfDue: true }));
  };
  const [current] = server.context.settings.eventSources;
  assert.equal(await runsWith([current]), false);
  assert.equal(await runsWith([{ ...current, defaultCategory: "clubs" }]), true);
});
