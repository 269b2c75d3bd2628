import assert from "node:assert/strict";
import { after, test } from "node:test";
import { launchBrowser } from "../support/browser.js";
import { startTestServer } from "../support/server.js";
import { finishTakeover, installWebApp } from "../support/serviceWorker.js";

const [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
after(() => browser.close().then(server.close));

const path = "/app/events";
const offerOn = (page) => page.getByRole("button", { name: "Update" });
const searchOn = (page) => page.getByRole("searchbox", { name: "Search events" });
const newVersionOn = (page) => searchOn(page.locator("body[data-new]"));

/** The old version, open, with the new one downloaded and on offer. */
async function openAfterDeployment(t) {
  const { relay, page } = await installWebApp(t, browser, server, { path });
  assert.equal(await offerOn(page).count(), 0);
  relay.edits["/app/index.html"] = (html) => html.replace("<body>", "<body data-new>");
  relay.edits["/app/sw.js"] = (code) => code.replace(/("index\.html",revision:")\w+/, "$1new");
  await page.reload();
  await offerOn(page).waitFor();
  return { relay, page };
}

test("Update opens the new version, and another tab keeps its text until it is asked", async (t) => {
  const { page } = await openAfterDeployment(t);
  await searchOn(page).fill("open mic");

  const other = await page.context().newPage();
  await other.goto(path);
  await offerOn(other).click();
  await finishTakeover(page);
  await newVersionOn(other).waitFor();
  assert.equal(await searchOn(page).inputValue(), "open mic");

  // The student comes back to the first tab, where the toast may have run out.
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await offerOn(page).click();
  await newVersionOn(page).waitFor();
});

test("an update that the browser puts off does not interrupt a student who has moved on", async (t) => {
  const { relay, page } = await openAfterDeployment(t);
  // The old worker stays for as long as it is fetching a picture.
  const asked = new Promise((resolve) => (relay.edits["/pictures/slow.webp"] = () => new Promise(resolve)));
  await page.evaluate(() => void fetch("/pictures/slow.webp").then((answer) => answer.text()));
  const sendPicture = await asked;

  await offerOn(page).click();
  await searchOn(page).pressSequentially("open mic");
  await offerOn(page).waitFor({ state: "detached" });
  sendPicture("");
  await finishTakeover(page);
  await offerOn(page).waitFor();
  assert.equal(await searchOn(page).inputValue(), "open mic");

  await offerOn(page).click();
  await newVersionOn(page).waitFor();
});

test("a new version that is not taken up is offered after a reload, and starts once the app was closed", async (t) => {
  const { page } = await openAfterDeployment(t);
  await page.reload();
  await offerOn(page).waitFor();
  assert.equal(await page.locator("body[data-new]").count(), 0);

  await page.goto("about:blank");
  await finishTakeover(page);
  await page.goto(path);
  await newVersionOn(page).waitFor();
  assert.equal(await offerOn(page).count(), 0);
});
