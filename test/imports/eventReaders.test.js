import assert from "node:assert/strict";
import { test } from "node:test";
import { calendar, engageRow, localistRow, readText, vevent } from "../support/feeds.js";

const START = "20300305T180000Z";
const one = async (lines, header, source) => (await readText(calendar([lines], header), source)).events[0];

function assertHas(event, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, event[key]])), expected);
}

test("text becomes plain and is not cut to the form's limits", async () => {
  const title = "Very ".repeat(30).trim();
  const html = String.raw`DESCRIPTION:<p>Bring a <b>pen</b> &amp\; paper.</p><script>alert(1)</script><ul><li>3 < 4</li></ul>`;
  const event = await one(vevent("a", title, START, html, "LOCATION:Lee &amp\\; Park\0 Hall&#160\\;"));
  assertHas(event, { title, description: "Bring a pen & paper.\n\n• 3 < 4", location: "Lee & Park Hall" });
});

test("a link is http(s), or else the source's page, and never the feed's address", async () => {
  const scripted = vevent("a", "Talk", START, "URL:javascript:alert(1)");
  const url = "https://events.example.edu/secret-key/feed.ics";
  assertHas(await one(scripted, [], { url }), { sourceUrl: "https://events.example.edu/" });
  assertHas(await one(scripted, [], { url, pageUrl: "https://example.edu/on" }), {
    sourceUrl: "https://example.edu/on",
  });
  assertHas(await one(scripted), { sourceUrl: null });
  assertHas(await one([...scripted, "X-TRUMBA-LINK:https://example.edu/e?a=1&amp;b=2&#038;copy=3"]), {
    sourceUrl: "https://example.edu/e?a=1&b=2&copy=3",
  });
});

test("cancellation is found in every publisher's wording, and taken out of the title", async () => {
  const titles = [
    "Canceled: Gala",
    "CANCELLED Gala",
    "POSTPONED Gala",
    "[Cancelled] Gala",
    "Gala (canceled)",
    "Gala - CANCELED",
    "**CANCELED** Gala",
  ];
  const events = [
    ...titles.map((title) => vevent("a", title, START)),
    ...["STATUS:CANCELLED", "X-LIVEWHALE-CANCELED:1"].map((line) => vevent("a", "Gala", START, line)),
  ];
  for (const lines of events) assertHas(await one(lines), { title: "Gala", cancelled: true });
  for (const title of ["Canceled Plans: A Comedy", "Cancel Culture Debate", "Why the Moon Landing Was Postponed"]) {
    assertHas(await one(vevent("a", title, START)), { title, cancelled: false });
  }
});

test("Engage's host and link leave the description", async () => {
  const link = "https://clubs.example.edu/event/7";
  const description = String.raw`DESCRIPTION:Boards provided.\n\nHosted by: Chess Club\n\nAdditional Information can be found at: ${link}`;
  const event = await one(vevent(link, "Weekly meeting", START, description, "CATEGORIES:Social", "CATEGORIES:Games"));
  assertHas(event, { description: "Boards provided.", organizer: "Chess Club", sourceUrl: link, category: "clubs" });
});

test("LiveWhale's tags count as labels, and a request to sign in is not a place", async () => {
  const event = await one(
    vevent("a", "Hello", START, "X-LIVEWHALE-TAGS:Fall\\,Free food", "LOCATION:Sign in to download the location"),
  );
  assertHas(event, { freeFood: true, category: "free_food", location: "" });
});

test("private events, alarms and odd UIDs do no harm", async () => {
  const alarm = ["BEGIN:VALARM", "DESCRIPTION:Wake up", "DURATION:PT5M", "END:VALARM"];
  const { events } = await readText(
    calendar([vevent("__proto__", "Open", START, ...alarm), vevent("b", "Shut", START, "CLASS:PRIVATE")]),
  );
  assert.equal(events.length, 1);
  assertHas(events[0], { title: "Open", description: "", endKnown: false });
  assert.equal({}.summary, undefined);
});

test("Sidearm's results, unannounced times and away games", async () => {
  const game = (id, title, place, start = START) => vevent(id, title, start, `LOCATION:${place}`);
  const schedule = [
    game(1, "[W] Owls Soccer vs Ames", "Larkmoor\\, VT, Mill Field"),
    game(2, "Owls Soccer vs Bard - Night at the Mill", "Larkmoor\\, Vt., Mill Field"),
    game(3, "Owls Soccer vs Colby", "Larkmoor\\, VT"),
    game(4, "Owls Tennis vs Drew", ", North Courts"),
    game(5, "Owls Soccer vs Elms", "Tampa\\, Fla."),
    game(6, "Owls Soccer at Fisk", "", "20300309"),
  ];
  const { events } = await readText(calendar(schedule, ["PRODID:-//SIDEARM Sports//EN"]));
  assertHas(events[0], { title: "Owls Soccer vs Ames", category: "sports", picture: "game", sourceType: "athletics" });
  assert.deepEqual(
    events.map((event) => event.away),
    [false, false, false, false, true, true],
  );
  assert.deepEqual(
    events.map((event) => event.timeTba),
    [false, false, false, false, false, true],
  );
  assert.equal(events[3].location, "North Courts");
});

test("a campus calendar's games are marked too, but not its other sports events", async () => {
  const marksOf = async (title) => {
    const { timeTba, away } = await one(vevent("a", title, "20300309", "CATEGORIES:Athletics"));
    return [timeTba, away];
  };
  assert.deepEqual(await marksOf("(Soccer) Owls at Fisk"), [true, true]);
  assert.deepEqual(await marksOf("Soccer vs. Fisk"), [true, false]);
  assert.deepEqual(await marksOf("Intramural sign-up at the gym"), [false, false]);
});

test("dates of one series share a key, though each has its own UID", async () => {
  const meeting = (id, host) => vevent(id, "Weekly meeting", `2030030${id}T180000Z`, `X-HOSTS:${host}`);
  const { events } = await readText(calendar([meeting(1, "Chess"), meeting(2, "Chess"), meeting(3, "Go")]));
  assert.equal(events[0].seriesKey, events[1].seriesKey);
  assert.notEqual(events[0].seriesKey, events[2].seriesKey);
});

test("a file as people save it reads like the clean one", async () => {
  const clean = calendar([vevent("a", "Poetry night", START, "LOCATION:Attic")]);
  const saved = [
    clean.replaceAll("\r\n", "\n"),
    clean.replaceAll("\r\n", "\r"),
    clean.replaceAll("\r\n", "\r\r\n"),
    `\n\n${clean.trim()}`,
    clean.replace("Poetry", "Poe\r\n\ttry"),
    clean.replace(/BEGIN:VEVENT|SUMMARY/g, (name) => name.toLowerCase()),
  ];
  for (const text of saved) assert.deepEqual(await readText(text), await readText(clean));
});

test("what is not a whole feed is refused with its reason", async () => {
  const whole = calendar([vevent("a", "One", START), vevent("b", "Two", START)]);
  const reasons = [
    ["", /blank/],
    ["<html><h1>429 Too Many Requests</h1></html>", /web page/],
    ['{"events": []}', /not iCalendar/],
    [Buffer.from(whole, "utf16le").toString(), /not UTF-8/],
    [whole.slice(0, -20), /cut short/],
    [whole.replace("END:VEVENT\r\n", ""), /damaged/],
    [whole.replaceAll(START, "soon"), /No event in the feed can be read.*no valid start/],
  ];
  for (const [text, message] of reasons) await assert.rejects(readText(text), { name: "FeedError", message });
  await assert.rejects(readText('{"error": "no"}', { format: "localist" }), /not Localist JSON: events is missing/);
  await assert.rejects(readText('{"value": [', { format: "engage" }), /not Engage JSON: it is cut short/);
});

test("an unreadable event is skipped by name, and the rest are read", async () => {
  const rows = [
    vevent("a", "Leap", "20300230T120000Z"),
    vevent("b", "Odd", START, "RRULE:FREQ=SOMETIMES"),
    vevent("c", "Fine", START),
  ];
  const { events, warnings, skippedIds } = await readText(calendar(rows));
  assert.deepEqual(
    events.map((event) => event.title),
    ["Fine"],
  );
  assert.deepEqual(skippedIds, ["a", "b"]);
  assert.deepEqual(warnings, [
    'Skipped "Leap": it has no valid start.',
    'Skipped "Odd": its repeat rule cannot be read.',
  ]);
});

test("Localist rows", async () => {
  const rows = [
    localistRow(2 ** 45, {
      location_name: "Annex",
      room_number: "12",
      free: true,
      url: "https://else.example.org",
      filters: { event_types: [{ name: "Career" }] },
    }),
    localistRow(
      2,
      { status: "canceled", experience: "virtual" },
      { start: "2090-03-07T00:00:00-08:00", all_day: true },
    ),
    localistRow(3, { private: true }),
  ];
  const { events } = await readText(JSON.stringify({ events: rows, page: { current: 1, total: 9 } }), {
    format: "localist",
  });
  assert.equal(events.length, 2);
  assertHas(events[0], {
    externalId: "35184372088832",
    sourceUrl: "https://events.example.edu/event/35184372088832",
    start: Date.parse("2090-03-06T19:00Z"),
    endKnown: false,
    location: "Annex, 12",
    category: "career",
    freeFood: false,
  });
  assertHas(events[1], { cancelled: true, allDay: true, start: Date.parse("2090-03-07T05:00Z"), location: "Online" });
});

test("Engage rows", async () => {
  const rows = [
    engageRow(1, { description: "<p>Hi&nbsp;all</p>", organizationName: "Hall Council", benefitNames: ["Free Food"] }),
    engageRow(2, { visibility: "Organization" }),
  ];
  const text = JSON.stringify({ "@odata.count": 2, value: rows });
  const { events } = await readText(text, { format: "engage", url: "https://clubs.example.edu/engage/events" });
  assert.equal(events.length, 1);
  assertHas(events[0], {
    description: "Hi all",
    organizer: "Hall Council",
    freeFood: true,
    end: Date.parse("2090-03-07T01:00Z"),
    sourceUrl: "https://clubs.example.edu/engage/event/1",
  });
  assertHas((await readText(text, { format: "engage" })).events[0], { sourceUrl: null });
});
