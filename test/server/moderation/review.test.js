import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { accepted } from "../../../dev/apiClient.js";
import { sql } from "../../../server/db/index.js";
import { everyItem, refusal } from "../../support/calls.js";
import { addEvent, inHours } from "../../support/events.js";
import { report, submitEvent, undo } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({
  settings: { links: [{ label: "Public safety", kind: "emergency", value: "555-0100" }] },
});
after(() => server.close());
const { guest } = server;
const moderator = await server.signUp("Morgan", { role: "moderator" });
const colleague = await server.signUp("Casey", { role: "moderator" });

const decide = (by, event, action, body) => by.post(`/moderation/events/${event.id}/${action}`, body);
const pendingIds = async () => (await everyItem(moderator, "/moderation/events?limit=2")).map(({ id }) => id);
const guestCanOpen = async (event) => (await guest.get(`/events/${event.id}`)).status === 200;

async function mailTo(account) {
  await server.runJob("mail:outbox");
  return server.inbox.to(account.email);
}

describe("review", () => {
  test("moderators get one mail for all that is new, and none while nothing is", async () => {
    const student = await server.signUp();
    await submitEvent(student, { title: "Secret title" });
    await submitEvent(student);
    await accepted(report(await server.signUp(), "user", student));
    await server.runJob("mail:moderators");
    await server.runJob("mail:moderators");

    for (const account of [moderator, colleague]) {
      const [mail, ...more] = await mailTo(account);
      assert.equal(mail.subject, "2 events and 1 report to review on Belltower");
      assert.match(mail.text, /\/app\/moderation/);
      assert.doesNotMatch(mail.text, /Secret title/);
      assert.deepEqual(more, []);
    }
    assert.deepEqual(await accepted(moderator.get("/moderation/counts")), { events: 2, reports: 1 });
  });

  test("the queue is soonest first, and names the submitter without their address", async () => {
    const student = await server.signUp("Ada");
    const later = await submitEvent(student, { start: inHours(9), end: inHours(10) });
    const sooner = await submitEvent(student, { start: inHours(3), end: inHours(4) });

    assert.deepEqual((await pendingIds()).slice(0, 2), [sooner.id, later.id]);
    const { items } = await accepted(moderator.get("/moderation/events"));
    assert.deepEqual(items[0].submitter, { id: student.id, displayName: "Ada", banned: false });
  });

  test("approving publishes and mails; undoing returns the event to the queue", async () => {
    const student = await server.signUp();
    const event = await submitEvent(student);
    assert.equal(await guestCanOpen(event), false);

    const decision = await accepted(decide(moderator, event, "approve"));
    assert.equal(await guestCanOpen(event), true);
    assert.ok(!(await pendingIds()).includes(event.id));

    const undone = await accepted(undo(colleague, decision));
    assert.deepEqual([undone.moderator.displayName, undone.undoneBy.displayName], ["Morgan", "Casey"]);
    assert.equal(await guestCanOpen(event), false);
    assert.ok((await pendingIds()).includes(event.id));
    assert.equal(await refusal(undo(moderator, decision)), "409 already_decided");
    assert.deepEqual(
      (await mailTo(student)).map(({ subject }) => subject),
      ["Your event was approved", "Your event is back in review"],
    );
  });

  test("rejecting needs a reason, which the submitter sees and is mailed", async () => {
    const student = await server.signUp();
    const event = await submitEvent(student);
    assert.equal(await refusal(decide(moderator, event, "reject", { reason: "  " })), "400 invalid");

    const decision = await accepted(decide(moderator, event, "reject", { reason: "Add the room." }));
    const seen = await accepted(student.get(`/events/${event.id}`));
    assert.deepEqual([seen.status, seen.rejectReason], ["rejected", "Add the room."]);
    assert.match((await mailTo(student))[0].text, /Add the room\./);
    assert.deepEqual(await everyItem(moderator, "/moderation/log?action=reject"), [decision]);

    await accepted(undo(moderator, decision));
    assert.equal((await accepted(student.get(`/events/${event.id}`))).rejectReason, null);
  });

  test("simultaneous decisions give one result, one refusal and one mail", async () => {
    const student = await server.signUp();
    const event = await submitEvent(student);
    const answers = await Promise.all([
      decide(moderator, event, "approve"),
      decide(colleague, event, "reject", { reason: "No." }),
    ]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
    assert.equal(await guestCanOpen(event), answers[0].status === 200);
    assert.equal((await mailTo(student)).length, 1);
  });

  test("students cannot report an imported event, but a moderator can hide it", async () => {
    const event = { id: await addEvent(server.db, { title: "Commencement" }) };
    assert.equal(await refusal(report(await server.signUp(), "event", event)), "400 invalid");

    const decision = await accepted(decide(moderator, event, "hide"));
    assert.equal(await guestCanOpen(event), false);
    assert.equal(await refusal(decide(colleague, event, "hide")), "409 already_decided");
    await accepted(undo(moderator, decision));
    assert.equal(await guestCanOpen(event), true);
  });

  test("undoing a hide does not bring back an event that its source removed", async () => {
    const event = { id: await addEvent(server.db, { title: "Gone" }) };
    const decision = await accepted(decide(moderator, event, "hide"));
    await server.db.run(sql`UPDATE events SET removed_at_source = true WHERE id = ${event.id}`);
    await accepted(undo(moderator, decision));
    assert.equal(await guestCanOpen(event), false);
  });
});

describe("campus content", () => {
  const shown = async (client, path) => (await everyItem(client, path)).map(({ title }) => title);
  const labels = async () => (await accepted(guest.get("/campus"))).links.map(({ label }) => label);

  test("an announcement is written, expired and removed", async () => {
    const words = { title: "Snow day", body: "Classes are off." };
    const { id } = await accepted(moderator.post("/moderation/announcements", words));
    const path = `/moderation/announcements/${id}`;
    assert.deepEqual(await shown(guest, "/announcements"), ["Snow day"]);

    await accepted(moderator.put(path, { ...words, expiresAt: inHours(-1) }));
    assert.deepEqual(await shown(guest, "/announcements"), []);
    assert.deepEqual(await shown(moderator, "/moderation/announcements"), ["Snow day"]);

    await accepted(moderator.delete(path));
    assert.equal(await refusal(moderator.put(path, words)), "404 not_found");
  });

  test("contacts and links are added, edited, reordered and removed", async () => {
    const add = (label, value) => moderator.post("/moderation/links", { label, kind: "link", value });
    assert.equal(await refusal(add("Trap", "javascript:alert(1)")), "400 invalid");
    const library = await accepted(add("Library", "https://library.example.edu"));
    const shuttle = await accepted(add("Shuttle", "https://transit.example.edu"));
    assert.deepEqual(await labels(), ["Public safety", "Library", "Shuttle"]);

    await accepted(moderator.put("/moderation/links/order", { ids: [shuttle.id] }));
    await accepted(moderator.put(`/moderation/links/${library.id}`, { ...library, label: "Libraries" }));
    assert.deepEqual(await labels(), ["Shuttle", "Public safety", "Libraries"]);

    await accepted(moderator.delete(`/moderation/links/${shuttle.id}`));
    assert.deepEqual(await labels(), ["Public safety", "Libraries"]);
  });
});

test("corrected categories are logged, and can be undone in any order", async () => {
  const id = await addEvent(server.db, { title: "Thursday at six" });
  const look = async () => {
    const { category, freeFood, imageUrl } = await accepted(guest.get(`/events/${id}`));
    return { category, freeFood, imageUrl };
  };
  async function correct(category) {
    await accepted(moderator.put(`/moderation/events/${id}/category`, { category }));
    const [entry] = await everyItem(colleague, "/moderation/log?action=categorize");
    assert.deepEqual([entry.title, entry.category, entry.moderator.id], ["Thursday at six", category, moderator.id]);
    return [entry, await look()];
  }
  const atFirst = await look();
  const [first] = await correct("career");
  const [second, asFitness] = await correct("fitness");
  const [third, asFreeFood] = await correct("free_food");
  assert.deepEqual([asFitness.category, asFreeFood.freeFood], ["fitness", true]);

  for (const [entry, expected] of [
    [first, asFreeFood],
    [third, asFitness],
    [second, atFirst],
  ]) {
    await accepted(undo(colleague, entry));
    assert.deepEqual(await look(), expected);
  }
});
