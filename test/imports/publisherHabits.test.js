import assert from "node:assert/strict";
import { test } from "node:test";
import { calendar, readText, vevent } from "../support/feeds.js";

const START = "20300305T180000Z";
const one = async (title, ...lines) => (await readText(calendar([vevent("a", title, START, ...lines)]))).events[0];

test("a cancellation in the title may give its reason", async () => {
  for (const written of [
    "Fun Run (CANCELED due to weather)",
    "Fun Run - Postponed until further notice",
    "CANCELLED DUE TO SNOW: Fun Run",
    "Canceled for today: Fun Run",
  ]) {
    const { title, cancelled } = await one(written);
    assert.deepEqual([title, cancelled], ["Fun Run", true], written);
  }
  for (const written of ["Gala (postponed from March 1)", "Canceled for a Joke: Comedy and Speech"]) {
    assert.equal((await one(written)).cancelled, false, written);
  }
});

test("a description repeats neither the title nor the link, and has no decoration", async () => {
  const link = "https://example.edu/e?game=1";
  const expected = [
    [`[W] Golf vs Ames\\nW 4-2\\n${link}`, "W 4-2"],
    [`Play.\\n---\\nEvent Details: ${link}`, "Play."],
    [`Come.[cid:image001.png@01]\\n${"_".repeat(80)}\\nJoin online`, "Come.\n\nJoin online"],
    [`Sign up at ${link}`, `Sign up at ${link}`],
    ["[W] Golf vs Ames is at home", "[W] Golf vs Ames is at home"],
  ];
  for (const [written, shown] of expected) {
    assert.equal((await one("[W] Golf vs Ames", `DESCRIPTION:${written}`, `URL:${link}`)).description, shown);
  }
});

test("stand-ins for a place or an organizer are not shown", async () => {
  for (const place of ["None", "Private Location (register to display)"]) {
    const event = await one("Talk", `LOCATION:${place}`, "ORGANIZER;CN=pat@example.edu:mailto:pat@example.edu");
    assert.deepEqual([event.location, event.organizer], ["", null]);
  }
});

test("a free food label may say more", async () => {
  const expected = { "Free Food!": true, "Free Food and Beverages": true, "Free Food Pantry": false };
  for (const [label, offered] of Object.entries(expected)) {
    assert.equal((await one("Mixer", `CATEGORIES:${label}`)).freeFood, offered, label);
  }
});

test("EST means Eastern time in summer too", async () => {
  const { events } = await readText(calendar([["UID:a", "DTSTART;TZID=EST:20300704T180000"]]));
  assert.equal(events[0].start, Date.parse("2030-07-04T22:00Z"));
});

test("a home game is not away for an 'at' in the university's name, or for others having no place", async () => {
  const games = [
    ["University at Lakeside Baseball vs Ames", "", false],
    ["University of Ohio at Lakeside Softball vs. Ames", "", false],
    ["Lakeside Golf vs Ames", "", false],
    ["Lakeside Tennis vs Ames", "Lakeside\\, OH", false],
    ["University at Lakeside Baseball at Ames", "", true],
    ["at Ames", "", true],
  ];
  const feed = calendar(games.map(([title, place], id) => vevent(id, title, START, `LOCATION:${place}`)));
  const { events } = await readText(feed, { type: "athletics" });
  assert.deepEqual(
    events.map(({ title, away }) => [title, away]),
    games.map(([title, , away]) => [title, away]),
  );
});

test("food may be offered by its seller's name, and named without being offered", async () => {
  const expected = {
    "Chick-fil-A will be provided!": true,
    "Come hungry: we're ordering Thai food.": true,
    "Boxed lunches for all.": true,
    "Meet recruiters from Taco Bell and Chipotle": false,
    "Free speech and food politics": false,
    "Snacks are welcome": false,
  };
  for (const [text, offered] of Object.entries(expected)) {
    assert.equal((await one("Meeting", `DESCRIPTION:${text}`)).freeFood, offered, text);
  }
});
