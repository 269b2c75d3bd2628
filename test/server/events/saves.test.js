import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import ICAL from "ical.js";
import { sql } from "../../../server/db/index.js";
import { addEvent, inHours } from "../../support/events.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
const { db, guest } = server;
after(() => server.close());

const savedBy = async (student) => (await student.get("/saves")).body.items;

async function readCalendar(path) {
  const { headers, body } = await guest.get(path);
  assert.match(headers.get("Content-Type"), /^text\/calendar/);
  return new ICAL.Component(ICAL.parse(body.toString())).getAllSubcomponents("vevent").map((component) => {
    const properties = component.getAllProperties();
    return Object.fromEntries(properties.map((property) => [property.name, String(property.getFirstValue())]));
  });
}

const asCalendarEntry = async (event) => (await readCalendar(`/events/${await addEvent(db, event)}/calendar.ics`))[0];

test("saving and unsaving can be repeated, and are one's own", async () => {
  const [student, other] = await Promise.all([server.signUp(), server.signUp()]);
  const id = await addEvent(db, { title: "Recital" });

  const answers = await Promise.all([
    student.put(`/saves/${id}`),
    student.put(`/saves/${id}`),
    other.delete(`/saves/${id}`),
  ]);
  assert.deepEqual(
    answers.map(({ status }) => status),
    [204, 204, 204],
  );
  assert.deepEqual(
    (await savedBy(student)).map((event) => event.id),
    [id],
  );
  assert.deepEqual(await savedBy(other), []);

  await student.delete(`/saves/${id}`);
  assert.deepEqual(await savedBy(student), []);
});

test("what one may not see cannot be saved", async () => {
  const student = await server.signUp();
  const pending = await addEvent(db, { title: "Pending", status: "pending" });
  for (const id of [pending, randomUUID()]) assert.equal((await student.put(`/saves/${id}`)).status, 404);
});

test("a saved event stays, marked, when canceled, and is gone only while hidden", async () => {
  const student = await server.signUp();
  const id = await addEvent(db, { title: "Picnic" });
  await student.put(`/saves/${id}`);

  await db.run(sql`UPDATE events SET removed_at_source = true WHERE id = ${id}`);
  assert.deepEqual(await savedBy(student), []);
  await db.run(sql`UPDATE events SET removed_at_source = false, cancelled = true WHERE id = ${id}`);
  assert.equal((await savedBy(student))[0].cancelled, true);
});

test("another parser reads an event's calendar file back to the same event", async () => {
  const event = {
    title: "Tea, talk; and a \\ backslash 🎉",
    description: `First line\nEND:VEVENT\nBEGIN:VEVENT\n${"é🎉".repeat(90)}`,
    location: 'Room "4", Thorne Hall',
    start: "2090-03-05T23:00:00Z",
    end: "2090-03-06T01:30:00Z",
  };
  const { summary, description, location, dtstart, dtend } = await asCalendarEntry(event);
  assert.deepEqual({ title: summary, description, location, start: dtstart, end: dtend }, event);
});

test("calendars get all-day events as campus dates, and no invented end", async () => {
  const allDay = await asCalendarEntry({
    title: "Fair",
    start: "2090-01-30T05:00Z",
    end: "2090-02-01T05:00Z",
    all_day: true,
  });
  assert.deepEqual([allDay.dtstart, allDay.dtend], ["2090-01-30", "2090-02-01"]);
  assert.equal((await asCalendarEntry({ title: "Open-ended", end_known: false })).dtend, undefined);
});

test("the private feed follows one's saves until it is replaced or revoked", async () => {
  const student = await server.signUp();
  const newFeed = async () => new URL((await student.post("/me/calendar-feed")).body.url).pathname;
  assert.equal((await student.get("/me/calendar-feed")).body.createdAt, null);
  const first = await newFeed();

  await addEvent(db, { title: "Not saved" });
  await student.put(`/saves/${await addEvent(db, { title: "Last week", start: inHours(-24 * 7) })}`);
  await student.put(`/saves/${await addEvent(db, { title: "Hike", cancelled: true })}`);
  assert.deepEqual(
    (await readCalendar(first)).map(({ summary, status }) => [summary, status]),
    [
      ["Last week", "CONFIRMED"],
      ["Canceled: Hike", "CANCELLED"],
    ],
  );

  const second = await newFeed();
  assert.equal((await guest.get(first)).status, 404);
  assert.equal((await readCalendar(second)).length, 2);
  await student.delete("/me/calendar-feed");
  assert.equal((await guest.get(second)).status, 404);
  assert.ok(!server.logLines.some((line) => line.includes(second)));
});
