// `npm run fixture` keeps what this release saves on a device, which every later release must open.
import { mkdirSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { buildWeb } from "../../scripts/build-web.js";
import { ensureChromium, launchBrowser } from "./chromium.js";
import { startPublisher } from "./feeds.js";
import { livedInSettings, tryEveryFeature } from "./livedInCampus.js";
import { startTestServer } from "./server.js";
import { signInAs } from "./signIn.js";

const FOLDER = new URL("../fixtures/devices/", import.meta.url);
// A browser has no reminders, and this campus has no second hall to choose.
const NOT_ENTERED = {
  "belltower/device/reminders/enabled#0": JSON.stringify({ version: 1, value: false }),
  "belltower/device/diningChoices/hallId#0": JSON.stringify({ version: 1, value: "commons" }),
};

async function enterEverything(page) {
  const press = (name, role = "button") => page.getByRole(role, { name }).first().click();
  async function open(path) {
    // Long enough for the last change to be written.
    await page.waitForTimeout(1000);
    await page.goto(`/app/${path}`, { waitUntil: "networkidle" });
  }

  await open("");
  await press("Dismiss");

  await open("dining");
  await press("Lunch", "tab");
  await press("Vegan");
  await press("Build a plate");
  await press("Lighter", "tab");
  await page.keyboard.press("Escape");
  await press("Sesame Tofu");
  await press("Add to favorites");
  await open("dining");
  await press(/^Filters/);
  await press("Peanuts");
  await press("Tree nuts");
  await page.getByRole("slider", { name: "Maximum calories" }).press("ArrowLeft");

  await open("events/mine");
  await open("events/saved");
  await press(/calendar/i);
  await press("Make a new link");
  await page.getByRole("button", { name: "Copy link" }).waitFor();

  await open("my-listings");
  await open("sell");
  await page.getByLabel("Title", { exact: true }).fill("Half-written bike");

  // A socket that never answers leaves the message unsent.
  await page.routeWebSocket(/\/ws$/, () => {});
  await open("messages");
  await press("Desk lamp");
  await page.getByRole("textbox", { name: "Message" }).fill("Never sent");
  await press("Send");
  await page.getByRole("textbox", { name: "Message" }).fill("Half-written reply");
  await open("campus");
}

await buildWeb();
ensureChromium();
const { version } = createRequire(import.meta.url)("../../package.json");
const publisher = await startPublisher();
const server = await startTestServer({ settings: livedInSettings(publisher) });
const browser = await launchBrowser();
try {
  const page = await browser.newPage({ baseURL: server.url, reducedMotion: "reduce", serviceWorkers: "block" });
  const { student } = await tryEveryFeature(server);
  await signInAs(page, student);
  await enterEverything(page);
  const rows = Object.entries({ ...(await page.evaluate(() => ({ ...localStorage }))), ...NOT_ENTERED }).sort();
  const file = new URL(`${version}.json`, FOLDER);
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(
    file,
    `${JSON.stringify(Object.fromEntries(rows), null, 2).replace(student.token, "token-for-tests")}\n`,
  );
  console.log(`Wrote ${rows.length} rows to ${file.pathname}`);
} finally {
  publisher.close();
  await Promise.all([browser.close(), server.close()]);
}
