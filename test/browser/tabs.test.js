import assert from "node:assert/strict";
import { after, test } from "node:test";
import { launchBrowser } from "../support/browser.js";
import { addEvent } from "../support/events.js";
import { eventually } from "../support/eventually.js";
import { at, button, opener } from "../support/eventWeek.js";
import { startTestServer } from "../support/server.js";

const [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
after(() => Promise.all([browser.close(), server.close()]));
const open = opener(browser, server);

const DAYS = 40;
for (let day = 1; day <= DAYS; day += 1) await addEvent(server.db, { title: `Talk ${day}`, start: at(day, "12:00") });

test("tabs that are built behind the open one are out of reach of the keyboard and of screen readers", async (t) => {
  const page = await open(t, "/app/campus");
  await page.getByLabel("Search events").waitFor({ state: "attached" });
  assert.equal(await page.getByRole("searchbox").count(), 0);

  const stops = [];
  while (stops.at(-1) !== "Campus") {
    await page.keyboard.press("Tab");
    assert.equal(await page.locator('[aria-hidden="true"] :focus').count(), 0);
    stops.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  assert.ok(stops.includes("Call 911"));
});

test("Events scrolls to its last day in a browser that is never idle, and keeps its place behind another tab", async (t) => {
  const page = await open(t, "/health");
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto("/app/campus");
  await page.getByLabel("Search events").waitFor({ state: "attached" });
  await page.getByRole("tab", { name: "Events" }).click();
  const last = button(page, `Save Talk ${DAYS}`);
  await eventually(async () => {
    await page.getByRole("button", { name: /^Save / }).evaluateAll((drawn) => drawn.at(-1)?.scrollIntoView());
    assert.ok(await last.isVisible());
  });
  await last.scrollIntoViewIfNeeded();
  const place = await last.boundingBox();

  await page.getByRole("tab", { name: "Home" }).click();
  await last.waitFor({ state: "hidden" });
  await page.getByRole("tab", { name: "Events" }).click();
  // The list may still be trading rows for spacers of an estimated height.
  await eventually(async () => assert.ok(Math.abs((await last.boundingBox()).y - place.y) < place.height));
});
