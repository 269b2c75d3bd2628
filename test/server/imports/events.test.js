import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "../../../server/db/index.js";
import { retireDroppedSources } from "../../../server/imports/events/importEvents.js";
import { calendar, vevent } from "../../support/feeds.js";
import { on, startImportingCampus } from "./importingCampus.js";

const { server, campus, clubs, athletics, run, listed, saved, save } = await startImportingCampus();
const moderator = await server.signUp("Mo", { role: "moderator" });

const titles = async (query) => (await listed(query)).map((event) => event.title).sort();
const snapshot = () => server.db.rows(sql`SELECT xmin::text, * FROM events ORDER BY id`);

test("imported events are public and searchable, and an unchanged feed rewrites nothing", async () => {
  const feed = [vevent("a", "Café concert", on(10), "URL:https://example.edu/a"), vevent("b", "Debate", on(11))];
  assert.equal(await run(campus, feed), "+2 ~0 -0");
  const [found] = await listed("?q=cafe");
  assert.deepEqual(
    [found.start, found.sourceUrl, found.category],
    ["2090-03-10T18:00:00.000Z", "https://example.edu/a", "arts_music"],
  );
  const before = await snapshot();
  assert.equal(await run(campus, feed), "+0 ~0 -0");
  assert.deepEqual(await snapshot(), before);
});

test("a removed event is hidden unless it has started, and comes back with its save", async () => {
  const [started, later, other] = [
    vevent("a", "Started", on("02")),
    vevent("b", "Later", on(20)),
    vevent("c", "Other", on(21)),
  ];
  await run(campus, [started, later, other]);
  const id = await save(1);
  assert.equal(await run(campus, [other], "05"), "+0 ~0 -1");
  assert.deepEqual(await titles(), ["Other", "Started"]);
  assert.equal(await run(campus, [later, other], "06"), "+0 ~1 -0");
  assert.deepEqual(
    (await saved()).map((event) => event.id),
    [id],
  );
});

test("a failed fetch changes nothing", async () => {
  const feed = Array.from({ length: 10 }, (_, id) => vevent(id, `Talk ${id}`, on(10 + id)));
  await run(campus, feed);
  const before = await snapshot();
  const failures = [
    [(response) => response.writeHead(429).end("<html>"), /HTTP 429/],
    ["<html>Too many requests</html>", /web page/],
    [calendar(feed).slice(0, 300), /cut short/],
    [[], /empty, though it had 10 upcoming events/],
  ];
  for (const [answer, reason] of failures) await assert.rejects(run(campus, answer), reason);
  assert.deepEqual(await snapshot(), before);

  await run(campus, feed.slice(1));
  assert.equal(await run(campus, []), "+0 ~0 -9");
});

test("an event that cannot be read today, or that lies past Trumba's last row, is not taken for removed", async () => {
  await run(campus, [vevent("a", "Garbled", on(10)), vevent("z", "Beyond", on(30)), vevent("g", "Gone", on(11))]);
  const rows = Array.from({ length: 199 }, (_, id) => vevent(id, `Talk ${id}`, on(20)));
  assert.equal(
    await run(campus, calendar([vevent("a", "Garbled", "soon"), ...rows], ["PRODID:-//Trumba//EN"])),
    "+199 ~0 -1",
  );
  assert.deepEqual(await titles("?q=gone"), []);
});

test("a canceled event leaves the list, and is marked for whoever saved it", async () => {
  await run(campus, [vevent("a", "Gala", on(10))]);
  await save();
  await run(campus, [vevent("a", "Canceled: Gala", on(10))]);
  assert.deepEqual(await listed(), []);
  assert.deepEqual(
    (await saved()).map((event) => [event.title, event.cancelled]),
    [["Gala", true]],
  );
});

test("a saved occurrence survives its series getting a new UID and URL", async () => {
  const series = (day, id) => [
    vevent(
      `${on(day)}-${id}@example.edu`,
      "Support hour",
      on(day),
      `RRULE:FREQ=WEEKLY;UNTIL=${on(23)}`,
      `URL:https://example.edu/${id}`,
    ),
  ];
  await run(campus, series("02", 71));
  const id = await save(2);
  assert.equal(await run(campus, series("09", 72), "03"), "+0 ~3 -0");
  assert.equal((await listed()).length, 4);
  assert.deepEqual(
    (await saved()).map((event) => [event.id, event.start, event.sourceUrl]),
    [[id, "2090-03-16T18:00:00.000Z", "https://example.edu/72"]],
  );
});

const MOVES = {
  "a game postponed from a past date": [
    vevent("g", "POSTPONED Soccer vs Ames", on("02")),
    vevent("g", "Soccer vs Ames", on(25)),
  ],
  "an event whose UID holds its times": [
    vevent("88-3792000000-3792003600@example.edu", "Recital", on(10)),
    vevent("88-3793000000-3793003600@example.edu", "Spring recital", on(25)),
  ],
  "an event entered again on the same page": [
    vevent("old", "Recital", on(10), "URL:https://example.edu/r"),
    vevent("new", "Recital", on(25), "URL:https://example.edu/r"),
  ],
  "an event entered again at another hour and place": [
    vevent("old", "Choir", on(25, "1700"), "URL:https://example.edu/1"),
    vevent("new", "Choir", on(25), "URL:https://example.edu/2", "LOCATION:Chapel"),
  ],
  "a series moved by an hour": [
    vevent("s", "Choir", on(25, "1700"), "RRULE:FREQ=DAILY;COUNT=1"),
    vevent("s", "Choir", on(25), "RRULE:FREQ=DAILY;COUNT=1"),
  ],
};
for (const [name, [was, is]] of Object.entries(MOVES)) {
  test(`${name} keeps its id`, async () => {
    await run(campus, [was]);
    const [{ id }] = await snapshot();
    await run(campus, [is], "05");
    assert.deepEqual(
      (await listed()).map((event) => [event.id, event.start]),
      [[id, "2090-03-25T18:00:00.000Z"]],
    );
  });
}

test("a save is never carried to another date of a series", async () => {
  const date = (id, day) => vevent(id, "Yoga", on(day), "URL:https://example.edu/yoga");
  await run(campus, [date("a", 10), date("b", 11)]);
  assert.equal(await run(campus, [date("b", 11), date("c", 12)]), "+1 ~0 -1");
});

test("the window moves on though the feed answers Not Modified", async () => {
  const statuses = [];
  const feed = (response, query, headers) => {
    statuses.push(headers["if-none-match"] === '"v1"' ? 304 : 200);
    response
      .writeHead(statuses.at(-1), { ETag: '"v1"' })
      .end(calendar([vevent("a", "Swim", on("01"), "RRULE:FREQ=DAILY")]));
  };
  assert.deepEqual(
    [await run(campus, feed), await run(campus, feed, "03"), await run(campus, feed, "04")],
    ["+181 ~0 -0", "+2 ~0 -0", "+1 ~0 -0"],
  );
  assert.deepEqual(statuses, [200, 304, 304]);
});

test("twins in two sources share a card, and the other takes over, saves and all, when one goes", async () => {
  await run(campus, [vevent("a", "Men's Soccer vs. Ames", on(10))]);
  const id = await save();
  await run(athletics, [
    vevent("1", "Owls Men's Soccer vs Ames - Senior Day", on(10)),
    vevent("2", "Owls Women's Soccer vs Ames", on(10)),
  ]);
  assert.deepEqual(await titles(), ["Men's Soccer vs. Ames", "Owls Women's Soccer vs Ames"]);
  assert.equal((await saved())[0].id, id);

  await run(campus, []);
  assert.deepEqual(await titles(), ["Owls Men's Soccer vs Ames - Senior Day", "Owls Women's Soccer vs Ames"]);
  assert.deepEqual(
    (await saved()).map((event) => event.title),
    ["Owls Men's Soccer vs Ames - Senior Day"],
  );
});

test("a game with a time hides its Time TBA twin, and a team's cancellation speaks for both", async () => {
  await run(athletics, [vevent("1", "Owls Football vs Bard", "20900310")]);
  await run(campus, [vevent("a", "Football vs Bard", on(10))]);
  assert.deepEqual(await titles(), ["Football vs Bard"]);
  await run(athletics, [vevent("1", "CANCELLED Owls Football vs Bard", "20900310")]);
  assert.deepEqual(await titles(), []);
});

test("a game is one card however each source words it, but another team's game is not", async () => {
  const wordings = [
    ["State Women's Basketball vs #12 Ames", "Owls Women’s Basketball vs. No. 12 Ames", 1],
    ["State Softball vs Bard College- Free Admission", "Softball: Owls vs. Bard (Senior Day)", 1],
    ["State Football vs Fisk", "Homecoming Football Game vs. Fisk", 1],
    ["State Men's Tennis vs Ames", "Owls Women's Tennis vs. Ames", 2],
    ["State Baseball vs Ames", "Owls Softball vs. Ames", 2],
    ["State Hockey vs Ames", "Club Hockey vs. Ames", 2],
    ["State Soccer vs Ames", "Tailgate: Owls Soccer vs. Ames", 2],
  ];
  const feed = (side) => wordings.map((pair, index) => vevent(index, pair[side], on(10 + index)));
  await run(athletics, feed(0));
  await run(campus, feed(1));
  const days = (await listed()).map((event) => new Date(event.start).getUTCDate());
  assert.deepEqual(
    days,
    wordings.flatMap(([, , cards], index) => Array(cards).fill(10 + index)),
  );
});

test("an event that a moderator hid does not come back through its twin", async () => {
  const feed = [vevent("a", "Spring Lantern Walk", on(10))];
  await run(campus, feed);
  await run(clubs, feed);
  await moderator.post(`/moderation/events/${(await listed())[0].id}/hide`, {});
  await run(campus, []);
  assert.deepEqual(await titles(), []);
});

test("different events that only look alike stay apart", async () => {
  await run(campus, [
    vevent("a", "General Body Meeting", on(10), "LOCATION:Union 2"),
    vevent("b", "Watch party: Owls Hockey at Fisk", on(11)),
  ]);
  await run(clubs, [vevent("a", "General Body Meeting", on(10), "LOCATION:Annex 5")]);
  await run(athletics, [vevent("1", "Owls Hockey at Fisk", on(11))]);
  assert.equal((await listed()).length, 4);
});

test("a source that is dropped from the settings takes its upcoming events with it", async () => {
  await run(clubs, [vevent("a", "Spring Lantern Walk", on(10)), vevent("b", "Club only", on(11))]);
  await run(campus, [vevent("a", "Spring lantern walk", on(10))]);
  await retireDroppedSources({ db: server.db, settings: { ...server.context.settings, eventSources: [campus] } });
  assert.deepEqual(await titles(), ["Spring lantern walk"]);
});

test("a moderator's category and hiding survive a re-import", async () => {
  const feed = (place) => [vevent("a", "Thursday at six", on(10), place), vevent("b", "Spam", on(11), place)];
  await run(campus, feed("LOCATION:Gym"));
  const [first, second] = await listed();
  await moderator.put(`/moderation/events/${first.id}/category`, { category: "fitness" });
  await moderator.post(`/moderation/events/${second.id}/hide`, {});
  assert.equal(await run(campus, feed("LOCATION:Field")), "+0 ~2 -0");
  const [event, ...others] = await listed();
  assert.deepEqual([event.category, event.location, others], ["fitness", "Field", []]);
  assert.match(event.imageUrl, /fitness/);
});
