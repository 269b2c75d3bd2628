import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { sql } from "../../../server/db/index.js";
import { addEvent, inHours, submission } from "../../support/events.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(() => server.close());

const submissionsOf = async (student) => (await student.get("/me/submissions")).body.items;

test("a submission is pending, and seen by nobody but its submitter", async () => {
  const [student, other] = await Promise.all([server.signUp("Ada"), server.signUp()]);
  const sent = submission({
    linkUrl: "https://club.example.edu",
    status: "approved",
    sourceUrl: "https://example.edu",
  });
  const { status, body: event } = await student.post("/events", sent);

  assert.equal(status, 201);
  assert.deepEqual(
    [event.status, event.sourceType, event.organizer, event.start, event.linkUrl, event.sourceUrl],
    ["pending", "user", "Ada", sent.start, sent.linkUrl, null],
  );
  assert.equal((await submissionsOf(student))[0].id, event.id);
  assert.deepEqual(await submissionsOf(other), []);
  assert.equal((await other.get(`/events/${event.id}`)).status, 404);
  assert.equal((await other.get(`/events/${event.id}/calendar.ics`)).status, 404);
  assert.deepEqual((await student.get("/events")).body.items, []);
});

test("each faulty field is named at once", async () => {
  const student = await server.signUp();
  const faults = {
    title: "Hi",
    description: "x".repeat(2001),
    category: "naps",
    end: inHours(47),
    location: "x".repeat(121),
    linkUrl: "javascript:alert(1)",
  };
  const { status, body } = await student.post("/events", submission(faults));
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.error.fields).sort(), Object.keys(faults).sort());

  const past = await student.post("/events", submission({ start: inHours(-3), end: inHours(-2) }));
  assert.deepEqual(past.body.error.fields, { end: "That time has already passed." });
  assert.deepEqual(await submissionsOf(student), []);
});

test("thirty submissions at once leave five, and withdrawing one makes room", async () => {
  const student = await server.signUp();
  const answers = await Promise.all(Array.from({ length: 30 }, () => student.post("/events", submission())));
  assert.equal(answers.filter(({ body }) => body.error?.code === "too_many_pending").length, 25);
  const waiting = await submissionsOf(student);
  assert.equal(waiting.length, 5);

  assert.equal((await student.delete(`/events/${waiting[0].id}`)).status, 204);
  assert.equal((await student.post("/events", submission())).status, 201);
});

test("a repeated clientId answers with the first row, even at the limit", async () => {
  const student = await server.signUp();
  for (let count = 0; count < 4; count += 1) await student.post("/events", submission());
  const answers = await Promise.all([1, 2, 3].map(() => student.post("/events", submission({ clientId: "once" }))));
  assert.deepEqual(
    answers.map(({ status }) => status),
    [201, 201, 201],
  );
  assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
});

test("only its submitter withdraws an event, and only before the decision", async () => {
  const [student, other] = await Promise.all([server.signUp(), server.signUp()]);
  const { id } = (await student.post("/events", submission())).body;
  assert.equal((await other.delete(`/events/${id}`)).status, 404);

  await server.db.run(sql`UPDATE events SET status = 'rejected', reject_reason = 'No room' WHERE id = ${id}`);
  assert.equal((await student.delete(`/events/${id}`)).body.error.code, "already_reviewed");
  assert.equal((await submissionsOf(student))[0].rejectReason, "No room");
});

test("an event shows its submitter's photo, and someone else's photo saves nothing", async () => {
  const [student, other] = await Promise.all([server.signUp(), server.signUp()]);
  const photo = await sharp({ create: { width: 40, height: 40, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
  const { key } = (await student.upload(photo)).body;

  assert.equal((await other.post("/events", submission({ photoKey: key }))).status, 400);
  assert.deepEqual(await submissionsOf(other), []);
  assert.equal((await student.post("/events", submission({ photoKey: key }))).body.imageUrl, `/media/${key}`);
});

test("the wording gives a submission its picture and its free-food mark", async () => {
  const student = await server.signUp();
  const { body } = await student.post("/events", submission({ title: "Film club", description: "Pizza provided." }));
  assert.match(body.imageUrl, /^\/pictures\/movie-/);
  assert.equal(body.freeFood, true);
});

test("submissions are deleted a year after they end", async () => {
  const student = await server.signUp();
  const own = { source_type: "user", submitter_id: student.id };
  await addEvent(server.db, { title: "Old", start: inHours(-24 * 370), ...own });
  await addEvent(server.db, { title: "Recent", start: inHours(-24 * 30), ...own });
  await server.runJob("clean:submissions");
  assert.deepEqual(
    (await submissionsOf(student)).map((event) => event.title),
    ["Recent"],
  );
});
