import assert from "node:assert/strict";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { after, test } from "node:test";
import { guessEventSource } from "../../server/imports/setup/guessSource.js";
import { readSettings } from "../../server/settings/index.js";
import { runCommand, scratchFolder } from "../support/command.js";
import { calendar, startPublisher, vevent } from "../support/feeds.js";

const publisher = await startPublisher();
after(publisher.close);

const feed = publisher.serve(
  "/events.ics",
  calendar([
    vevent("a", "Choir", "20190101T230000", "RRULE:FREQ=DAILY"),
    vevent("b", "Canceled: Fair", "20200202"),
    vevent("c", "Eve", "20200131"),
  ]),
);
const CAMPUS_OPTIONS = [
  "--name",
  "Test U",
  "--time-zone",
  "America/Denver",
  "--email-domain",
  "example.edu",
  "--contact-email",
  "us@example.edu",
];
const preview = (...args) =>
  runCommand(["preview", ...args, "--time-zone", "America/Denver"], { environment: { TZ: "Asia/Tokyo" } });

async function init(args, { input, existing } = {}) {
  const cwd = scratchFolder();
  const file = join(cwd, "belltower.json");
  if (existing) writeFileSync(file, existing);
  return { file, ...(await runCommand(["init", ...args], { cwd, input })) };
}

test("preview --json gives inclusive campus dates, canceled events included", async () => {
  const { stdout } = await preview(feed, "--format", "ics", "--from", "2020-02-01", "--to", "2020-02-02", "--json");
  assert.deepEqual(
    JSON.parse(stdout).map(({ title, start, allDay, cancelled }) => [title, start, allDay, cancelled]),
    [
      ["Choir", "2020-02-02T06:00:00.000Z", false, false],
      ["Fair", "2020-02-02T07:00:00.000Z", true, true],
      ["Choir", "2020-02-03T06:00:00.000Z", false, false],
    ],
  );
});

test("preview reads a menu file, with --date and --meal for what it does not say", async () => {
  const file = join(scratchFolder(), "menu.csv");
  writeFileSync(file, "station,name,calories\nGrill,Bean burger,410\n");
  const { stdout } = await preview(file, "--format", "csv", "--date", "2030-03-05", "--meal", "lunch");
  assert.match(stdout, /^2030-03-05 +lunch +410 kcal +Bean burger \(Grill\)\n1 dish\n$/);
});

test("preview fails in one line", async () => {
  const mistakes = [
    [["missing.ics", "--format", "ics"], /^error: Cannot read missing.ics: there is no such file.\n$/],
    [[feed, "--format", "ics", "--from", "2030-02-30"], /^error: .*--from.*Use a date such as.*\n$/],
  ];
  for (const [args, message] of mistakes) {
    const { code, stdout, stderr } = await preview(...args);
    assert.deepEqual([code, stdout], [1, ""]);
    assert.match(stderr, message);
  }
});

test("an address tells its format", () => {
  const expected = {
    "https://events.example.edu/calendar/1.ics": "ics campus",
    "webcal://example.edu/feed": "ics campus",
    "https://example.edu/live/ical/events": "ics campus",
    "https://example.edu/events/?ical=1": "ics campus",
    "https://owls.example.com/calendar.ashx/calendar.ics": "ics athletics",
    "https://owls.example.com/api/v2/Calendar/subscribe?type=ics": "ics athletics",
    "https://owls.example.com/composite?print=ical": "ics athletics",
    "https://events.example.edu/api/2/events": "localist campus",
    "https://clubs.example.edu/engage/events": "engage campus, ics campus",
  };
  for (const [address, kind] of Object.entries(expected)) {
    assert.deepEqual(
      guessEventSource(address).candidates.map(({ format, type }) => `${format} ${type}`),
      kind.split(", "),
      address,
    );
  }
});

test("init asks again after a wrong answer, finds the feed on a web site, and previews it", async () => {
  const answers = [
    "Test U",
    "Mountain",
    "America/Denver",
    "@Example.edu, alum.example.edu",
    "us@example.edu",
    "555-555-0100",
    publisher.url,
    "",
    "",
    "",
    "",
  ];
  const { code, stdout, file } = await init([], { input: answers.join("\n") });
  assert.match(
    stdout,
    /"Mountain" is not a time zone.*Format ics, \d+ events coming up.*11:00 PM +Arts & Music +Choir/s,
  );
  assert.equal(code, 0);
  const { campus, eventSources, links } = readSettings(file);
  assert.deepEqual(campus.emailDomains, ["example.edu", "alum.example.edu"]);
  assert.deepEqual(eventSources, [
    { id: "calendar", name: "Campus calendar", type: "campus", format: "ics", url: feed },
  ]);
  assert.equal(links[0].value, "555-555-0100");
});

test("init works from options alone, and keeps a known format that is down", async () => {
  const { stdout, file } = await init([
    ...CAMPUS_OPTIONS,
    "--events",
    feed,
    "--events",
    `${publisher.url}/down.ics`,
    "--athletics",
    feed,
  ]);
  assert.match(stdout, /Kept as ics, though it cannot be read now/);
  assert.deepEqual(
    readSettings(file).eventSources.map(({ id, type }) => `${id} ${type}`),
    ["calendar campus", "calendar-2 campus", "athletics athletics"],
  );
});

test("init takes Engage's calendar where its JSON is closed, and adds no feed twice", async () => {
  publisher.serve("/engage/api/discovery/event/search", (response) => response.writeHead(403).end());
  const clubs = publisher.serve("/engage/events.ics", calendar([vevent("a", "Chess", "20900306")]));
  const { stdout, file } = await init([...CAMPUS_OPTIONS, "--events", `${publisher.url}/engage`, clubs]);
  assert.match(stdout, /Not added again: this is "Campus calendar"/);
  assert.deepEqual(
    readSettings(file).eventSources.map((source) => source.url),
    [clubs],
  );
});

test("init replaces a file only when told to, and writes nothing when answers run out", async () => {
  for (const [args, input] of [[CAMPUS_OPTIONS], [[], "\n"]]) {
    const { code, stderr, file } = await init(args, { input, existing: "mine" });
    assert.deepEqual([code, readFileSync(file, "utf8")], [1, "mine"]);
    assert.match(stderr, /--force/);
  }
  assert.equal(
    readSettings((await init([...CAMPUS_OPTIONS, "--force"], { existing: "mine" })).file).campus.name,
    "Test U",
  );

  const unfinished = await init([], { input: "Test U\n" });
  assert.deepEqual([unfinished.code, existsSync(unfinished.file)], [1, false]);
});

test("init knows a schedule of games by its content, and takes domains with commas", async () => {
  const games = calendar([vevent("g", "Rifle at Ames", "20900306")], ["PRODID:-//SIDEARM Sports//EN"]);
  const options = ["--email-domain", "a.example.edu,b.example.edu,", "--events", publisher.serve("/all.ics", games)];
  const { campus, eventSources } = readSettings((await init([...CAMPUS_OPTIONS, ...options])).file);
  assert.deepEqual(campus.emailDomains, ["example.edu", "a.example.edu", "b.example.edu"]);
  assert.deepEqual([eventSources[0].name, eventSources[0].type], ["Athletics", "athletics"]);
});

test("init refuses a wrong option before it asks anything", async () => {
  const { code, stdout, stderr } = await init(["--public-url", "belltower"]);
  assert.deepEqual([code, stdout], [1, ""]);
  assert.equal(stderr, "error: Not valid: publicUrl: Use a full web address that starts with https://.\n");
});
