import assert from "node:assert/strict";
import { after, test } from "node:test";
import { accepted } from "../../dev/apiClient.js";
import { addDays, campusDate, campusInstant } from "../../domain/time.js";
import { launchBrowser, openPhone } from "../support/browser.js";
import { TEST_CAMPUS } from "../support/campus.js";
import { startDining } from "../support/dining.js";
import { sell } from "../support/market.js";
import { signInAs } from "../support/signIn.js";

const HALLS = ["north", "annex"].map((id) => ({ id, name: id }));
const [server, browser] = await Promise.all([startDining(HALLS), launchBrowser()]);
after(() => Promise.all([browser.close(), server.close()]));

const sees = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).waitFor();

/** Leaves a tab and comes back, and resolves to the answer from `path` that this asks for. */
async function revisit(page, tab, path) {
  await page.getByRole("tab", { name: "Campus" }).click();
  await page.waitForURL(/\/campus$/);
  const asked = page.waitForRequest((request) => new URL(request.url()).pathname === path);
  await page.getByRole("tab", { name: tab }).click();
  return (await asked).response();
}

test("a saved week of menus is fetched again only once it has changed", async (t) => {
  const publish = (hallId, name) => server.publish(hallId, ["Name", name]);
  await publish("north", "Bagel");
  await publish("annex", "Wings");
  // Tomorrow has a menu even if the test runs across midnight.
  const day = addDays(campusDate(Date.now(), TEST_CAMPUS.timeZone), 1);
  const page = await openPhone(t, browser, server);
  await page.clock.install({ time: campusInstant(day, "12:00", TEST_CAMPUS.timeZone) });
  await page.goto("/app/dining");
  await page.waitForFunction((date) => Object.values(localStorage).join().includes(date), addDays(day, 6));

  let fetches = 0;
  page.on("request", (request) => (fetches += Number(request.url().endsWith(`/menu?date=${day}`))));
  await Promise.all([page.waitForResponse(/\/menu\/week/), page.reload()]);
  await revisit(page, "Dining", "/menu/week");
  await sees(page, "Bagel");

  await publish("north", "Waffle");
  await revisit(page, "Dining", "/menu/week");
  await sees(page, "Waffle");
  assert.equal(fetches, 1);
});

test("a list that is one student's own is not sent twice, and still shows an edit at once", async (t) => {
  const [reader, blocked, seller] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  await sell(blocked, { title: "Stool" });
  const listing = await sell(seller, { title: "Kettle" });
  await accepted(reader.post("/blocks", { blockedId: blocked.id }));
  const page = await openPhone(t, browser, server);
  await signInAs(page, reader);
  await page.goto("/app/marketplace");
  await sees(page, "Kettle");

  assert.equal((await revisit(page, "Marketplace", "/listings")).status(), 304);
  await sees(page, "Kettle");

  await accepted(seller.patch(`/listings/${listing.id}`, { title: "Teapot" }));
  assert.equal((await revisit(page, "Marketplace", "/listings")).status(), 200);
  await sees(page, "Teapot");
});
