import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { addDays, formatDate, HOUR } from "../../domain/time.js";
import { sql } from "../../server/db/index.js";
import { assertAccessible, launchBrowser } from "../support/browser.js";
import { addEvent } from "../support/events.js";
import { eventually } from "../support/eventually.js";
import { at, button, opener, WEDNESDAY } from "../support/eventWeek.js";
import { startTestServer } from "../support/server.js";
import { signInThroughScreen } from "../support/signIn.js";

const [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
after(() => Promise.all([browser.close(), server.close()]));
const open = opener(browser, server);

const SOURCE_URL = `${server.url}/health?event=42`;
const ALL_DAY = { all_day: true };
const [lecture, , , , , yoga] = await Promise.all(
  [
    { title: "Café lecture", category: "academic", start: at(0, "12:00"), free_food: true, source_url: SOURCE_URL },
    { title: "Print exhibition", category: "arts_music", start: at(-5), end: at(3), ...ALL_DAY },
    { title: "Coat drive", category: "clubs", start: at(-4), end: at(3), ...ALL_DAY },
    { title: "Pizza night", category: "free_food", start: at(0, "19:00"), free_food: true, end_known: false },
    { title: "Golf at Lakeside", category: "sports", start: at(0), end: at(1), time_tba: true, away: true, ...ALL_DAY },
    { title: "Yoga", category: "fitness", start: at(3, "09:00"), series_key: "yoga" },
    { title: "Yoga", category: "fitness", start: at(10, "10:30"), series_key: "yoga" },
  ].map((event) => addEvent(server.db, event)),
);
await server.db.run(sql`INSERT INTO announcements (title, body) VALUES ('Library open late', 'Until 2 AM all week.')`);

const region = (page, name) => page.getByRole("region", { name, exact: true });
const saveButtons = (scope) => scope.getByRole("button", { name: /^(Save|Unsave) / });

/** Waits until exactly these events have cards, in this order. */
const assertListed = (scope, titles) =>
  eventually(async () => {
    const labels = await saveButtons(scope).evaluateAll((buttons) => buttons.map((element) => element.ariaLabel));
    assert.deepEqual(
      labels.map((label) => label.replace(/^\w+ /, "")),
      titles,
    );
  });

test("Acceptance check 1: Guest browsing", async (t) => {
  const page = await open(t, "/app/");
  await page.getByRole("tab", { name: "Events" }).click();
  await page.getByRole("heading", { name: /^Today, / }).waitFor();
  await page.getByRole("tab", { name: "Dining" }).click();
  await page.getByText("Menu not published yet").waitFor();

  await page.getByRole("tab", { name: "Events" }).click();
  await button(page, "Save Pizza night").click();
  await page.getByText("Sign in to save events.").waitFor();

  await signInThroughScreen(page, server, { email: "guest@example.edu" });
  await button(page, "Unsave Pizza night").waitFor();
  await page.getByRole("tab", { name: "Home" }).click();
  await region(page, "Your next saved event").getByText("In 6 hours").waitFor();
});

test("Acceptance check 2: Category filter", async (t) => {
  const page = await open(t, "/app/events");
  await button(page, "Free Food").click();
  await button(page, "Sports").click();
  await assertListed(page, ["Pizza night", "Golf at Lakeside"]);
  await assertAccessible(page);

  await button(page, "Show 1 more with free food").click();
  await assertListed(page, ["Café lecture", "Pizza night", "Golf at Lakeside"]);
});

test("Acceptance check 3: Event source link", async (t) => {
  const page = await open(t, `/app/events/${lecture}`);
  const link = page.getByRole("link", { name: "View original source" });
  await link.waitFor();
  assert.equal(await button(page, "Report").count(), 0);
  await assertAccessible(page);

  const [opened] = await Promise.all([page.context().waitForEvent("page"), link.click()]);
  await opened.waitForURL(SOURCE_URL);
});

test("Acceptance check 12: Live highlighting", async (t) => {
  const page = await open(t, "/app/");
  const [live, today] = [region(page, "Live now"), region(page, "Today")];
  await assertListed(live, ["Café lecture"]);
  await live.getByText("Until 2:00 PM").waitFor();
  await live.getByText("Print exhibition").waitFor();
  await assertListed(today, ["Pizza night", "Golf at Lakeside"]);
  assert.match(await today.innerText(), /Time TBA[^]*Away/);
  await assertAccessible(page);

  await page.clock.fastForward(6.5 * HOUR);
  await assertListed(live, ["Pizza night"]);
  await live.getByText("Started 7:00 PM").waitFor();
});

test("Home states its independence once, looks ahead on an empty day and opens announcements", async (t) => {
  const page = await open(t, "/app/", { now: at(9, "23:00") });
  await page.getByText("no official tie to Test University").waitFor();
  await region(page, "Coming up").getByText("Tomorrow · 10:30 AM – 12:30 PM").waitFor();
  assert.equal(await region(page, "Your next saved event").count(), 0);

  await page.clock.runFor(1000);
  await page.reload();
  await page.getByRole("button", { name: "Library open late" }).click();
  assert.equal(await page.getByText("no official tie").count(), 0);
  await page.getByText("Until 2 AM all week.", { exact: true }).waitFor();
  await assertAccessible(page);
});

test("the list folds what runs for days, and its search and quick picks work offline", async (t) => {
  const page = await open(t, "/app/events");
  const today = ["Café lecture", "Pizza night", "Golf at Lakeside"];
  await assertListed(page, [...today, "Yoga", "Yoga"]);
  await page.clock.runFor(1000);
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.reload();
  await page.getByRole("status").getByText("Offline – showing saved data").waitFor();

  await page.getByRole("searchbox").fill("cafe lecturs");
  await assertListed(page, ["Café lecture"]);
  await page.getByRole("searchbox").fill("yog");
  await assertListed(page, ["Yoga"]);
  await button(page, "Tonight").click();
  await page.getByText("No events match").waitFor();

  await button(page, "Clear filters").click();
  await page.getByRole("button", { name: "2 ongoing and repeating" }).click();
  await assertListed(page, [...today, "Print exhibition", "Coat drive", "Yoga", "Yoga"]);
  await button(page, "Tonight").click();
  await assertListed(page, ["Pizza night"]);
  await button(page, "This weekend").click();
  await assertListed(page, ["Yoga"]);
});

test("a running event is found by search", async (t) => {
  const page = await open(t, "/app/events");
  await page.getByRole("searchbox").fill("exhib");
  await assertListed(page, ["Print exhibition"]);
});

test("a keyboard can skip the list, and comes back from an event to its card", async (t) => {
  const page = await open(t, "/app/events");
  const focused = page.locator(":focus");
  await button(page, "Skip to the bottom").press("Enter");
  await page.keyboard.press("Tab");
  await button(page, "Submit an event").and(focused).waitFor();

  const card = page.getByRole("button", { name: /^Pizza night/ });
  await card.press("Enter");
  await button(page, "Back").press("Enter");
  await card.and(focused).waitFor();
});

test("the calendar marks campus days that have events, and lists the day that is tapped", async (t) => {
  const page = await open(t, "/app/events");
  const nameOf = (days) => formatDate(addDays(WEDNESDAY, days), "EEEE, MMMM d");
  await page.getByRole("tab", { name: "Calendar" }).click();
  await button(page, `Today, ${nameOf(0)}, has events`).waitFor();
  await assertAccessible(page);

  await button(page, `${nameOf(2)}, has events`).click();
  await assertListed(page, ["Print exhibition", "Coat drive"]);
  await button(page, `${nameOf(3)}, has events`).click();
  await assertListed(page, ["Yoga"]);
  await button(page, nameOf(4)).click();
  await page.getByText("Nothing on this day").waitFor();
});

test("another date of a series can be opened, saved, put in a calendar and seen to be canceled", async (t) => {
  const student = await server.signUp();
  const page = await open(t, `/app/events/${yoga}`, { as: student });
  await page.getByRole("button", { name: "10:30 AM – 12:30 PM" }).click();
  await page.getByRole("button", { name: "9:00 – 11:00 AM" }).waitFor();
  await button(page, "Save").click();
  const id = await eventually(async () => (await student.get("/saves")).body.items[0].id);
  assert.notEqual(id, yoga);

  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Add to calendar").click()]);
  assert.match(await readFile(await download.path(), "utf8"), new RegExp(`UID:${id}`));

  await server.db.run(sql`UPDATE events SET cancelled = true WHERE id = ${id}`);
  t.after(() => server.db.run(sql`UPDATE events SET cancelled = false WHERE id = ${id}`));
  await page.goto("/app/events/saved");
  await page.getByTestId("event-card").getByText("Canceled").filter({ visible: true }).waitFor();
  await assertAccessible(page);

  await page.getByRole("button", { name: "Calendar feed" }).click();
  await button(page, "Make my link").click();
  await button(page, "Turn off this link").click();
  await button(page, "Make my link").waitFor();
  assert.equal((await student.get("/me/calendar-feed")).body.createdAt, null);
});

test("a refresh with nothing changed downloads no events, and a hidden event leaves the list", async (t) => {
  const moderator = await server.signUp("Morgan", { role: "moderator" });
  await moderator.put(`/saves/${await addEvent(server.db, { title: "Hoax", start: at(0, "14:00") })}`);
  const page = await open(t, "/app/events", { as: moderator });
  await button(page, "Unsave Hoax").waitFor();
  await page.clock.runFor(1000);

  server.logLines.length = 0;
  await page.reload();
  await eventually(() => {
    const calls = server.logLines.flatMap((line) => line.match(/^GET \/(?:events|saves)\S* \d+/) ?? []);
    assert.deepEqual(new Set(calls), new Set(["GET /events/months 304", "GET /saves 304"]));
  });

  await page.getByRole("button", { name: /^Hoax/ }).click();
  await button(page, "Hide event").click();
  await button(page.getByRole("dialog"), "Hide").click();
  await page.getByText("Other students can’t see this event.").waitFor();
  await button(page, "Back").click();
  await assertListed(page, ["Café lecture", "Pizza night", "Golf at Lakeside", "Yoga", "Yoga"]);
});
