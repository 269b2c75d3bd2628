import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { startTestServer } from "../support/server.js";

const links = [
  { label: "Campus public safety", kind: "emergency", value: "(555) 555-0100" },
  { label: "Library", kind: "link", value: "https://library.example.edu" },
];

let server;
let browser;
before(
  async () => ([server, browser] = await Promise.all([startTestServer({ settings: { links } }), launchBrowser()])),
);
after(async () => {
  await browser.close();
  await server.close();
});

async function openCampus(t, options) {
  const page = await openPhone(t, browser, server, options);
  await page.goto("/app/campus");
  await page.getByText("Campus public safety").waitFor();
  return page;
}

const button = (page, name) => page.getByRole("button", { name, exact: true });
const focusedLabel = (page) => page.evaluate(() => document.activeElement.getAttribute("aria-label"));

test("Acceptance check 11: Offline Campus tab", async (t) => {
  const page = await openCampus(t);
  await page.getByRole("tab", { name: "Home" }).click();
  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Campus" }).click();
  await page.getByRole("status").getByText("Offline – showing saved data").waitFor();
  await page.getByRole("button", { name: "Call Campus public safety" }).waitFor();
  await assertAccessible(page);

  // The browser hands a tel: address to the system, which Playwright does not report as a request.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Page.enable");
  const dialed = new Promise((resolve) => devtools.once("Page.frameRequestedNavigation", ({ url }) => resolve(url)));

  await button(page, "Call 911").click();
  const sheet = page.getByRole("dialog", { name: "Call 911?" });
  await sheet.waitFor();
  await assertAccessible(page);
  assert.equal(await Promise.race([dialed, "nothing yet"]), "nothing yet");
  await button(sheet, "Call now").click();
  assert.equal(await dialed, "tel:911");
});

test("Campus opens when everything saved is damaged", async (t) => {
  const page = await openCampus(t);
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes("555-0100")));
  for (const damage of ['{"version":1,"value":{"li', '{"version":1,"value":{"timeZone":"UTC","links":[null]}}']) {
    await page.goto("/health");
    await page.evaluate((text) => Object.keys(localStorage).forEach((key) => localStorage.setItem(key, text)), damage);
    await page.goto("/app/campus");
    await page.getByText("Campus public safety").waitFor();
    assert.ok(await button(page, "Call 911").isVisible());
  }
});

test("with a keyboard, 911 can be reached, shows its focus, and its sheet closes on Escape", async (t) => {
  const page = await openCampus(t, { hasTouch: false, viewport: { width: 1280, height: 800 } });
  for (let stops = 0; stops < 6 && (await focusedLabel(page)) !== "Call 911"; stops++) await page.keyboard.press("Tab");
  assert.equal(await button(page, "Call 911").evaluate((element) => getComputedStyle(element).outlineStyle), "solid");

  await page.keyboard.press("Enter");
  await page.getByRole("dialog").locator(":focus").waitFor();
  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  assert.equal(await focusedLabel(page), "Call 911");
});

test("each screen has an address that survives Back and a reload", async (t) => {
  const page = await openCampus(t);
  await page.getByRole("tab", { name: "Dining" }).click();
  await page.waitForURL("/app/dining");
  await button(page, "Profile").click();
  await page.waitForURL("/app/profile");
  await page.goBack();
  await page.getByRole("heading", { name: "Dining", level: 1 }).waitFor();
  await page.goBack();
  await page.reload();
  await button(page, "Call 911").waitFor();
  assert.equal(await page.title(), "Campus · Belltower");
});

test("a sheet does not stay over another screen after the browser's Back", async (t) => {
  const page = await openPhone(t, browser, server);
  await page.goto("/app/");
  await page.getByRole("tab", { name: "Campus" }).click();
  await button(page, "Call 911").click();
  await page.getByRole("dialog").waitFor();
  await page.goBack();
  await page.getByRole("heading", { name: "Belltower" }).waitFor();
  assert.equal(await page.getByRole("dialog").count(), 0);
});

test("a flick closes a sheet, and the tap that follows is not lost", async (t) => {
  const page = await openCampus(t);
  await button(page, "Call 911").click();
  const { x, y } = await page.getByRole("dialog").getByRole("heading", { name: "Call 911?" }).boundingBox();

  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x: x + 5, y });
  for (const down of [30, 60, 90, 120, 150]) await touch("touchMove", { x: x + 5, y: y + down });
  await touch("touchEnd");
  await page.getByRole("dialog").waitFor({ state: "detached" });

  await page.getByRole("tab", { name: "Dining" }).tap();
  await page.waitForURL("/app/dining");
});

test("an unknown address says so, and Back from a link stays in the app", async (t) => {
  const page = await openPhone(t, browser, server);
  await page.goto("/app/no/such/page");
  await page.getByText("There’s no page here").waitFor();
  await assertAccessible(page);
  await button(page, "Back").click();
  await page.waitForURL("/app/");
  assert.equal(await page.getByRole("tab", { name: "Home" }).getAttribute("aria-selected"), "true");
});
