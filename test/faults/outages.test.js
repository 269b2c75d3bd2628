import assert from "node:assert/strict";
import { after, test } from "node:test";
import { accepted } from "../../dev/apiClient.js";
import { startInbox } from "../../dev/inbox.js";
import { sql } from "../../server/db/index.js";
import { everyItem, refusal } from "../support/calls.js";
import { startLiveConversation, storedBodies } from "../support/chat.js";
import { signInByMail } from "../support/codes.js";
import { submission } from "../support/events.js";
import { eventually } from "../support/eventually.js";
import { calendar, startPublisher, vevent } from "../support/feeds.js";
import { livedInSettings } from "../support/livedInCampus.js";
import { publishEvent, submitEvent } from "../support/moderation.js";
import { asTestServer, createDeployment, isLongForm, withoutPostgres } from "./support/deployment.js";

const publisher = await startPublisher();
const deployment = await createDeployment({ settings: livedInSettings(publisher) });
const serving = await deployment.serve();
const server = await asTestServer(deployment, serving.url);
after(() => Promise.all([publisher.close(), server.close()]));
const moderator = await server.signUp("Max", { role: "moderator" });

test("while mail is down, sign-in says so, the rest works, and queued mail goes afterwards", async (t) => {
  const student = await server.signUp();
  await deployment.inbox.close();
  for (let attempt = 0; attempt < 6; attempt += 1) {
    assert.equal(await refusal(server.guest.post("/auth/code", { email: student.email })), "503 mail_unavailable");
  }
  await publishEvent(student, moderator);
  const failedDelivery = sql`SELECT FROM jobs WHERE name = 'mail:outbox' AND failures > 0`;
  await eventually(async () => assert.ok(await server.db.row(failedDelivery)));

  const inbox = await startInbox({ port: deployment.inbox.port });
  t.after(inbox.close);
  await server.runJob("mail:outbox");
  assert.deepEqual(
    inbox.to(student.email).map(({ subject }) => subject),
    ["Your event was approved"],
  );
  assert.equal((await signInByMail({ ...server, inbox }, student.email)).id, student.id);
});

const calendarSource = async () => (await everyItem(moderator, "/moderation/sources"))[0];
const concerts = async () => (await everyItem(server.guest, "/events?q=concert")).map(({ title }) => title);

/** Resolves to the publisher's unfinished answer, once an import is waiting on it. */
async function hangFeed() {
  const asked = new Promise((resolve) => publisher.serve("/events.ics", resolve));
  await accepted(moderator.post("/moderation/sources/events:calendar/run"));
  const answer = await asked;
  answer.write("BEGIN:VCALENDAR\r\n");
  return answer;
}

test("a feed that hangs holds up nothing else, loses no event, and is read again later", async () => {
  await eventually(async () => assert.ok((await calendarSource()).lastSuccessAt));
  const answer = await hangFeed();
  await server.runJob("import:menus:commons");
  await submitEvent(moderator);
  assert.equal((await calendarSource()).running, true);

  // Only the long form waits out the server's own minute.
  if (!isLongForm) answer.destroy();
  const reason = isLongForm ? /did not finish answering/ : /cut short/;
  await eventually(async () => assert.match((await calendarSource()).error, reason), { timeout: 120_000 });
  assert.deepEqual(await concerts(), ["Spring Concert"]);

  publisher.serve("/events.ics", calendar([vevent("concert", "Summer Concert", "20900606T230000Z")]));
  await server.runJob("import:events:calendar");
  assert.deepEqual(await concerts(), ["Summer Concert"]);
});

// These come late, since a job that they interrupt waits for its lease to run out.
for (const [mode, outage] of Object.entries({ fast: "is restarted", immediate: "crashes" })) {
  test(
    `when PostgreSQL ${outage}, callers get 503, stay signed in and carry on`,
    { skip: withoutPostgres },
    async (t) => {
      const { buyer, thread, buying, selling } = await startLiveConversation(t, server);
      await buying.say(thread.id, "Before");

      deployment.postgres.stop(mode);
      try {
        await eventually(async () => assert.equal(await refusal(server.guest.get("/health")), "503 unavailable"));
        const calls = [buyer.get("/me"), buyer.post("/events", submission()), server.guest.get("/listings")];
        for (const call of [...calls, server.guest.post("/auth/code", { email: buyer.email })]) {
          assert.equal(await refusal(call), "503 unavailable");
          assert.ok((await call).headers.get("Retry-After") > 0);
        }
        assert.equal((await buying.say(thread.id, "During", "second")).error.code, "unavailable");
      } finally {
        deployment.postgres.start();
      }

      for (const chat of [buying, selling]) await chat.receive(({ type }, index) => type === "ready" && index > 0);
      await eventually(() => accepted(server.guest.get("/health")));
      await submitEvent(buyer);
      assert.equal((await buying.say(thread.id, "During", "second")).seq, 2);
      await selling.receive(({ body }) => body === "During");
      assert.deepEqual(await storedBodies(buyer, thread), ["Before", "During"]);
    },
  );
}

test("shutdown does not wait for a hanging feed, and leaves its import due", { skip: withoutPostgres }, async () => {
  await hangFeed();
  assert.equal((await serving.stop()).code, 0);
  const job = await server.db.row(sql`SELECT lease, error FROM jobs WHERE name = 'import:events:calendar'`);
  assert.deepEqual(job, { lease: null, error: null });
});
