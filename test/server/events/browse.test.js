import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { after, beforeEach, test } from "node:test";
import sharp from "sharp";
import { PICTURE_TYPES } from "../../../domain/categories.js";
import { campusMidnight, HOUR } from "../../../domain/time.js";
import { sql } from "../../../server/db/index.js";
import { eventPreviews } from "../../../server/events/previews.js";
import { everyItem } from "../../support/calls.js";
import { TEST_CAMPUS } from "../../support/campus.js";
import { scratchFolder } from "../../support/command.js";
import { addEvent, inHours } from "../../support/events.js";
import { block } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const picturesFolder = scratchFolder();
const server = await startTestServer({ settings: { picturesFolder } });
const { db, guest } = server;
after(server.close);
beforeEach(() => db.run(sql`DELETE FROM events`));

const titles = async (path, caller = guest) => (await caller.get(path)).body.items.map((event) => event.title);

test("the list has what is published and not yet ended, by start", async () => {
  const later = await addEvent(db, { title: "Later", start: inHours(30) });
  await addEvent(db, { title: "Running", start: inHours(-1) });
  await addEvent(db, { title: "Over", start: inHours(-3) });
  await addEvent(db, { title: "Pending", status: "pending" });
  await addEvent(db, { title: "Canceled", cancelled: true });
  await addEvent(db, { title: "Twin", duplicate_of: later });
  const removed = await addEvent(db, { title: "Removed", removed_at_source: true });

  assert.deepEqual(await titles("/events"), ["Running", "Later"]);
  assert.equal((await guest.get(`/events/${later}`)).body.title, "Later");
  assert.equal((await guest.get(`/events/${removed}`)).status, 404);
  assert.equal((await guest.get("/events/nonsense")).status, 404);
});

test("from and to take inclusive campus dates, or instants", async () => {
  await addEvent(db, { title: "Ends at midnight", start: "2090-01-31T05:00Z", end: "2090-02-01T05:00Z" });
  await addEvent(db, { title: "Late on the 1st", start: "2090-02-02T04:00Z", end: "2090-02-02T04:30Z" });
  await addEvent(db, { title: "On the 2nd", start: "2090-02-02T05:00Z" });

  assert.deepEqual(await titles("/events?from=2090-02-01&to=2090-02-01"), ["Late on the 1st"]);
  assert.deepEqual(await titles("/events?from=2090-02-02T04:30:00Z"), ["On the 2nd"]);
  for (const query of ["from=soon", "to=2090-02-30", "category=naps", "limit=0", "cursor=x"]) {
    assert.equal((await guest.get(`/events?${query}`)).status, 400, query);
  }
});

test("categories join by OR, and search finds a running event by a prefix, without accents or misspelled", async () => {
  await addEvent(db, { title: "Café concert", category: "arts_music", start: inHours(-1) });
  await addEvent(db, { title: "Soccer", category: "sports", start: inHours(2) });
  await addEvent(db, { title: "Pizza", category: "free_food", start: inHours(3) });

  assert.deepEqual(await titles("/events?category=sports,free_food"), ["Soccer", "Pizza"]);
  for (const typed of ["conc", "cafe", "concart"])
    assert.deepEqual(await titles(`/events?q=${typed}`), ["Café concert"]);
});

test("pages give every event once, even when they start together", async () => {
  const start = inHours(5);
  const ids = await Promise.all([..."abcde"].map((title) => addEvent(db, { title, start })));
  const seen = (await everyItem(guest, "/events?limit=2")).map((event) => event.id);
  assert.deepEqual(seen, ids.sort());
});

test("months hold every upcoming event once, and only a changed month gets a new version", async () => {
  const monthBegins = campusMidnight(`${inHours(24 * 100).slice(0, 7)}-01`, TEST_CAMPUS.timeZone);
  await addEvent(db, { title: "Exhibition", start: inHours(-24 * 70), end: inHours(24 * 200) });
  await addEvent(db, { title: "Last night", start: new Date(monthBegins - HOUR) });
  const changing = await addEvent(db, { title: "First day", start: monthBegins });
  await addEvent(db, { title: "Far off", start: "2090-01-01T12:00Z" });
  await addEvent(db, { title: "Further", start: "9999-01-01T12:00Z" });

  const before = (await guest.get("/events/months")).body.items;
  const contents = await Promise.all(before.map(({ month }) => titles(`/events/months/${month}`)));
  assert.deepEqual(contents, [["Exhibition"], ["Last night"], ["First day"], ["Far off", "Further"]]);
  assert.equal((await guest.get(`/events/months/${before[2].month}`)).body.version, before[2].version);

  await db.run(sql`UPDATE events SET category = 'career' WHERE id = ${changing}`);
  assert.equal((await guest.get(`/events/months/${before[2].month}`)).body.items[0].category, "career");
  const now = (await guest.get("/events/months")).body.items;
  assert.deepEqual(
    now.map(({ version }, index) => version === before[index].version),
    [true, true, false, true],
  );
});

test("a block hides that student's events from the blocker alone, and no imported ones", async () => {
  const [reader, author] = await Promise.all([server.signUp(), server.signUp()]);
  await addEvent(db, { title: "Imported", start: "2090-05-01T16:00Z" });
  const id = await addEvent(db, {
    title: "Party",
    start: "2090-05-02T16:00Z",
    source_type: "user",
    submitter_id: author.id,
  });
  await block(db, reader, author);

  const [{ month }] = (await guest.get("/events/months")).body.items;
  for (const path of ["/events", `/events/months/${month}`]) {
    assert.deepEqual(await titles(path), ["Imported", "Party"]);
    assert.deepEqual(await titles(path, reader), ["Imported"]);
  }
  assert.notDeepEqual((await reader.get("/events/months")).body, (await guest.get("/events/months")).body);
  assert.equal((await reader.get(`/events/${id}`)).status, 404);
});

test("every picture type is served, and a campus's own photo replaces the one it is named after", async () => {
  const photo = sharp({ create: { width: 300, height: 100, channels: 3, background: "red" } });
  await photo.jpeg().toFile(join(picturesFolder, "Game-2.JPG"));
  await writeFile(join(picturesFolder, "game-3.png"), "not a picture");
  const widthOf = async (path) => (await sharp((await guest.get(path)).body).metadata()).width;

  for (const picture of PICTURE_TYPES) {
    const { imageUrl } = (await guest.get(`/events/${await addEvent(db, { title: picture, picture })}`)).body;
    assert.match(imageUrl, new RegExp(`^/pictures/${picture}-`));
    assert.equal((await guest.get(imageUrl)).headers.get("Content-Type"), "image/webp");
  }
  assert.equal(await widthOf("/pictures/game-2.webp"), 300);
  assert.equal(await widthOf("/pictures/game-3.webp"), 1200);
  assert.ok(server.logLines.some((line) => line.includes("picturesFolder")));
  assert.equal((await guest.get("/pictures/..%2Froutes.js")).status, 404);
});

test("a shared link previews a published event in campus time, and no other", async () => {
  const [{ describe }] = eventPreviews(server.context);
  const preview = await describe(await addEvent(db, { title: "Gala", start: "2090-01-06T00:00Z", location: "Quad" }));
  assert.equal(preview.title, "Gala");
  assert.equal(preview.description, "Thu, Jan 5, 2090 · 7:00 – 9:00 PM · Quad");
  assert.equal(await describe(await addEvent(db, { title: "Secret", status: "pending" })), null);
});
