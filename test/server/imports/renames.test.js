import assert from "node:assert/strict";
import { test } from "node:test";
import { vevent } from "../../support/feeds.js";
import { on, startImportingCampus } from "./importingCampus.js";

const { campus, run, saved, save } = await startImportingCampus();

const PAGE = "URL:https://example.edu/event/41";
const CHAPEL = "LOCATION:Chapel";
const by = (name) => `ORGANIZER;CN=${name}:mailto:club@example.edu`;
const feedOf = (prefix, events) => events.map((event, index) => vevent(`${prefix}${index}`, ...event));

/** Saves the first event of one feed, imports another whose UIDs are all new, and gives what is saved then. */
async function savedAfter(was, is) {
  await run(campus, feedOf("old", was));
  await save();
  await run(campus, feedOf("new", is), "02");
  return (await saved()).map((event) => event.title);
}

const SAME = {
  "its own page and its time": [
    ["Speaker to be announced", on(10), PAGE],
    ["An evening with Ida Marsh", on(10), PAGE, CHAPEL],
  ],
  "its own page, day and place": [
    ["Speaker to be announced", on(10), PAGE, CHAPEL],
    ["An evening with Ida Marsh", on(10, "1900"), PAGE, CHAPEL],
  ],
  "its own page and most of its title": [
    ["Lantern walk", on(10), PAGE],
    ["Lantern walk (new date)", on(17), PAGE],
  ],
  "its time and place, under a longer title": [
    ["Recital", on(10), CHAPEL],
    ["Spring recital", on(10), CHAPEL],
  ],
  "its time and place, reworded": [
    ["Song night with Ida Marsh", on(10), CHAPEL, PAGE],
    ["Ida Marsh: a night of songwriting", on(10), CHAPEL, `${PAGE}7`],
  ],
  "its time and place, with a misspelling mended": [
    ["Chemsitry colloquium", on(10), CHAPEL],
    ["Chemistry colloquium", on(10), CHAPEL],
  ],
  "its time and a long title, having no place": [
    ["Summer housing lottery opens", on(10)],
    ["Summer housing lottery opens today", on(10)],
  ],
};
for (const [kept, [was, is]] of Object.entries(SAME)) {
  test(`a save follows a new UID and title when the event keeps ${kept}`, async () => {
    assert.deepEqual(await savedAfter([was], [is]), [is[0]]);
  });
}

const DIFFERENT = {
  "another performer in the same slot": [
    [["Senior organ recital: Ida Marsh", on(10), CHAPEL]],
    [["Senior organ recital: Ida March", on(10), CHAPEL]],
  ],
  "another group in the same slot": [
    [["Choir auditions, group A", on(10), CHAPEL]],
    [["Choir auditions, group B", on(10), CHAPEL]],
  ],
  "another club's event in the same slot": [
    [["Trivia night", on(10), CHAPEL, by("Chess Club")]],
    [["Space trivia night", on(10), CHAPEL, by("Astronomy Club")]],
  ],
  "a title that shares only a common word": [[["Meeting", on(10), CHAPEL]], [["Senate meeting", on(10), CHAPEL]]],
  "a long title that holds a one-word one": [[["Yoga", on(10), CHAPEL]], [["Yoga teacher job fair", on(10), CHAPEL]]],
  "a like title in another place": [
    [["Trivia night", on(10), CHAPEL]],
    [["Space trivia night", on(10), "LOCATION:Observatory"]],
  ],
  "an event that shares only the source's page": [[["Debate", on(10)]], [["Karaoke", on(10)]]],
  "the next event that links to a club's site": [
    [["Chess club social", on(10), PAGE, CHAPEL]],
    [["Chess club tournament", on(17), PAGE, CHAPEL]],
  ],
  "an event whose link others share": [
    [
      ["Debate", on(10), PAGE],
      ["Bingo", on(11), PAGE],
    ],
    [["Karaoke", on(10), PAGE]],
  ],
  "one of two that could each be it": [
    [["Swing lesson", on(10), CHAPEL]],
    [
      ["Beginner swing lesson", on(10), CHAPEL],
      ["Advanced swing lesson", on(10), CHAPEL],
    ],
  ],
};
for (const [other, [was, is]] of Object.entries(DIFFERENT)) {
  test(`a save is not carried to ${other}`, async () => {
    assert.deepEqual(await savedAfter(was, is), []);
  });
}

test("each date of a renamed series keeps its own save", async () => {
  const series = (uid, title) => [vevent(uid, title, on(10), PAGE, "RRULE:FREQ=DAILY;COUNT=3")];
  await run(campus, series("old", "Support hour"));
  const id = await save(1);
  assert.equal(await run(campus, series("new", "Drop-in advising")), "+0 ~3 -0");
  assert.deepEqual(
    (await saved()).map((event) => [event.id, event.start]),
    [[id, "2090-03-11T18:00:00.000Z"]],
  );
});

test("an event that is still listed, though unreadable today, gives its save to no other", async () => {
  await run(campus, [vevent("a", "Swing lesson", on(10), CHAPEL)]);
  await save();
  await run(campus, [vevent("a", "Swing lesson", "soon"), vevent("b", "Advanced swing lesson", on(10), CHAPEL)]);
  assert.deepEqual(
    (await saved()).map((event) => event.title),
    ["Swing lesson"],
  );
});
