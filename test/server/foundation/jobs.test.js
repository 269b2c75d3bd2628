import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startInbox } from "../../../dev/inbox.js";
import { sql } from "../../../server/db/index.js";
import { listJobStates } from "../../../server/jobs/queries.js";
import { runJob } from "../../../server/jobs/runJob.js";
import { dailyAt } from "../../../server/jobs/schedules.js";
import { queueMail } from "../../../server/mail/queries.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.close);
const { db } = server;

const daily = (name, run) => ({ name, dueSince: dailyAt("04:00", "America/New_York"), run });
const runIfDue = (job) => runJob(db, job, { onlyIfDue: true });
const stateOf = async ({ name }) => (await listJobStates(db)).find((state) => state.name === name);

test("of many that find a job due, one runs it, and it is due again after downtime", async () => {
  let runs = 0;
  const job = daily("once", async () => (runs += 1));
  await Promise.all(Array.from({ length: 10 }, () => runIfDue(job)));
  assert.equal(runs, 1);

  await db.run(sql`UPDATE jobs SET succeeded_at = now() - interval '26 hours' WHERE name = ${job.name}`);
  assert.deepEqual(await runIfDue(job), { result: 2 });
});

test("a failure is kept with its reason and retried after a growing wait", async () => {
  const job = daily("failing", () => Promise.reject(new Error("The feed is down.")));
  const waits = [];
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await runIfDue(job);
    assert.equal(await runIfDue(job), null);
    const { retryAt, startedAt } = await stateOf(job);
    waits.push(Math.floor((retryAt - startedAt) / 30_000));
    await db.run(sql`UPDATE jobs SET retry_at = now() WHERE name = ${job.name}`);
  }
  assert.deepEqual(waits, [1, 2, 4]);
  assert.equal((await stateOf(job)).error, "The feed is down.");
});

test("a dead process's lease is taken over once it has run out", async () => {
  const job = daily("orphan", async () => "done");
  await db.run(
    sql`INSERT INTO jobs (name, lease, leased_until) VALUES ('orphan', gen_random_uuid(), now() + interval '1 hour')`,
  );
  assert.equal(await runJob(db, job), null);
  await db.run(sql`UPDATE jobs SET leased_until = now() WHERE name = 'orphan'`);
  assert.deepEqual(await runIfDue(job), { result: "done" });
});

test("queued mail outlasts a mail outage, goes once, and keeps its subject on one line", async (t) => {
  const student = await server.signUp();
  await queueMail(db, student.id, { subject: "Hello\r\nBcc: eve@example.org", text: "Hi" });
  await server.inbox.close();
  await assert.rejects(server.runJob("mail:outbox"), /ECONNREFUSED/);

  const inbox = await startInbox({ port: server.inbox.port });
  t.after(inbox.close);
  await server.runJob("mail:outbox");
  await server.runJob("mail:outbox");
  assert.deepEqual(
    inbox.messages.map(({ to, subject }) => [to, subject]),
    [[student.email, "Hello Bcc: eve@example.org"]],
  );
});
