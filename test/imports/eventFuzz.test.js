import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { EVENT_CATEGORIES } from "../../domain/categories.js";
import { FeedError } from "../../server/imports/FeedError.js";
import { calendar, engageRow, localistRow, readText, vevent } from "../support/feeds.js";

const RUNS = { seed: 20270107, numRuns: Number(process.env.FUZZ_RUNS ?? 500) };

const CALENDAR = calendar(
  [
    [
      "UID:a",
      "SUMMARY:Choir",
      "DTSTART;TZID=Eastern Standard Time:20300305T090000",
      "DURATION:PT1H",
      "RRULE:FREQ=WEEKLY;BYDAY=TU,TH;COUNT=6",
      "EXDATE:20300312T130000Z",
    ],
    vevent("a", "Choir moved", "20300320T130000Z", "RECURRENCE-ID;RANGE=THISANDFUTURE:20300319T130000Z", "SEQUENCE:2"),
    vevent("b", "Fair", "20300401", "DTEND:20300403", "RRULE:FREQ=MONTHLY;UNTIL=20300701", "RDATE:20300815", "GEO:1;2"),
    vevent(
      "c",
      "Tea",
      "20300402T150000",
      "DESCRIPTION:<p>Free <b>scones</b></p>",
      "URL:https://example.edu/tea",
      'ORGANIZER;CN="Tea Club":mailto:t@example.edu',
      "DTSTAMP:20300101T000000",
      "CATEGORIES:Social",
      "BEGIN:VALARM",
      "END:VALARM",
    ),
  ],
  [
    "X-WR-TIMEZONE:America/Chicago",
    "BEGIN:VTIMEZONE",
    "TZID:Local",
    "BEGIN:STANDARD",
    "TZOFFSETTO:-0600",
    "END:STANDARD",
    "END:VTIMEZONE",
  ],
);
const BODIES = {
  localist: {
    events: [
      localistRow(1, { tags: ["a"], filters: { event_types: [{ name: "Talk" }] } }),
      localistRow(2, {}, { all_day: true }),
    ],
    page: { total: 1 },
  },
  engage: {
    "@odata.count": 2,
    value: [engageRow(1, { description: "<p>Hi</p>", benefitNames: ["Free Food"], theme: "Arts" }), engageRow(2)],
  },
};
const ODD_VALUES = [
  "",
  "0",
  "-1",
  "99999999",
  "29991231T235959Z",
  "19000101",
  "P9999D",
  "-PT1H",
  "\0",
  "\ud800",
  "__proto__",
  "constructor",
  "VEVENT",
  "VCALENDAR",
  "<div>".repeat(3000),
];

async function givesRowsOrRefuses(text, format) {
  const { events } = await readText(text, { format }).catch((error) => {
    if (!(error instanceof FeedError)) throw error;
    assert.match(error.message, /^[A-Z].+\.$/s);
    return { events: [] };
  });
  for (const event of events) {
    assert.ok(event.start < event.end && Number.isSafeInteger(event.end) && EVENT_CATEGORIES.includes(event.category));
    assert.ok(event.title && event.externalId);
    for (const flag of ["allDay", "cancelled", "freeFood", "away", "timeTba"])
      assert.equal(typeof event[flag], "boolean");
    for (const value of Object.values(event)) assert.doesNotMatch(String(value), /\0|\p{Cs}/u);
  }
  assert.equal(new Set(events.map((event) => `${event.externalId} ${event.occurrence}`)).size, events.length);
}

const holdsFor = (texts, format) =>
  fc.assert(
    fc.asyncProperty(texts, (text) => givesRowsOrRefuses(text, format)),
    RUNS,
  );

test("a feed that is cut anywhere is refused", async () => {
  const texts = {
    ics: CALENDAR.trim(),
    localist: JSON.stringify(BODIES.localist),
    engage: JSON.stringify(BODIES.engage),
  };
  for (const [format, text] of Object.entries(texts)) {
    for (let length = 0; length < text.length; length += 1)
      await assert.rejects(readText(text.slice(0, length), { format }), FeedError);
  }
});

test("a calendar with shuffled, lost, doubled and mistyped lines gives rows or a refusal", async () => {
  const original = CALENDAR.split("\r\n");
  const position = fc.nat(original.length - 1);
  const word = fc.oneof(fc.constantFrom(...ODD_VALUES), fc.string({ unit: "binary" }));
  const edit = fc.constantFrom(
    (lines, at, other) => lines.with(at, lines[other]).with(other, lines[at]),
    (lines, at, other) => lines.with(at, lines[other]),
    (lines, at) => lines.with(at, ""),
    (lines, at, other, text) => lines.with(at, `${lines[at].split(":")[0]}:${text}`),
    (lines, at, other, text) =>
      lines.with(
        at,
        lines[at].replace(":", () => `;TZID=${text}:`),
      ),
    (lines, at, other, text) => lines.with(at, lines[at].slice(0, other) + text + lines[at].slice(other + 1)),
  );
  const edits = fc.array(fc.tuple(edit, position, position, word), { minLength: 1, maxLength: 4 });
  await holdsFor(
    edits.map((all) => all.reduce((lines, [apply, ...how]) => apply(lines, ...how), original).join("\r\n")),
    "ics",
  );
});

test("any repeat rule gives rows or a refusal", async () => {
  const frequency = fc.constantFrom("SECONDLY", "MINUTELY", "HOURLY", "DAILY", "WEEKLY", "MONTHLY", "YEARLY");
  const name = fc.constantFrom(
    "COUNT",
    "INTERVAL",
    "UNTIL",
    "BYDAY",
    "BYMONTH",
    "BYMONTHDAY",
    "BYYEARDAY",
    "BYWEEKNO",
    "BYSETPOS",
    "BYHOUR",
    "BYSECOND",
  );
  const value = fc.constantFrom(
    "0",
    "1",
    "2",
    "-1",
    "30",
    "366",
    "1000000000",
    "x",
    "MO",
    "5FR",
    "-9SU",
    "1,2,3",
    "20300306",
  );
  const parts = fc.array(
    fc.tuple(name, value).map((part) => `;${part.join("=")}`),
    { maxLength: 3 },
  );
  const rules = fc.tuple(frequency, parts).map(([freq, rest]) => `RRULE:FREQ=${freq}${rest.join("")}`);
  await holdsFor(
    rules.map((rule) => calendar([vevent("a", "Again", "20300820T090000", rule)])),
    "ics",
  );
});

const pathsIn = (value) =>
  value && typeof value === "object"
    ? Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((rest) => [key, ...rest])])
    : [];

for (const [format, body] of Object.entries(BODIES)) {
  test(`${format} JSON with any value in any place gives rows or a refusal`, async () => {
    const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(undefined, ...ODD_VALUES));
    const texts = fc.tuple(fc.constantFrom(...pathsIn(body)), value).map(([path, replacement]) => {
      const copy = structuredClone(body);
      path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = replacement;
      return JSON.stringify(copy);
    });
    await holdsFor(texts, format);
  });
}
