// `npm run screenshots`: photographs the sample campus for the README.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { buildWeb } from "../scripts/build-web.js";
import { importJobs } from "../server/imports/jobs.js";
import { ensureChromium, launchBrowser } from "../test/support/chromium.js";
import { startTestServer } from "../test/support/server.js";
import { signInAs } from "../test/support/signIn.js";
import { startSampleFeeds } from "./campus/feeds.js";
import { sampleSettings } from "./campus/settings.js";
import { actAs, TEST_LOGINS } from "./logins.js";
import { seedSampleCampus } from "./seed/index.js";

const PHONE = { width: 390, height: 844 };
const GAP = 20;
const SHOTS = [
  { path: "" },
  { path: "events" },
  { path: "dining", press: "Build a plate" },
  { path: "marketplace" },
  { path: "campus", colorScheme: "dark" },
];

async function photograph(page, { path, press, colorScheme = "light" }) {
  await page.emulateMedia({ colorScheme });
  await page.goto(`/app/${path}`, { waitUntil: "networkidle" });
  if (press) await page.getByRole("button", { name: press }).click();
  await page.waitForTimeout(1000);
  const corners = `<svg><rect width="${PHONE.width}" height="${PHONE.height}" rx="24"/></svg>`;
  return sharp(await page.screenshot())
    .composite([{ input: Buffer.from(corners), blend: "dest-in" }])
    .toBuffer();
}

await buildWeb();
ensureChromium();
const feeds = await startSampleFeeds();
const server = await startTestServer({ settings: sampleSettings(feeds.url) });
for (const { name } of importJobs(server.context)) await server.runJob(name);
await seedSampleCampus(server);

const browser = await launchBrowser();
const page = await browser.newPage({ baseURL: server.url, viewport: PHONE, reducedMotion: "reduce" });
await signInAs(page, await actAs(server, TEST_LOGINS.student));
const phones = [];
for (const [index, shot] of SHOTS.entries()) {
  phones.push({ input: await photograph(page, shot), top: 0, left: index * (PHONE.width + GAP) });
}
await Promise.all([browser.close(), server.close(), feeds.close()]);

const width = SHOTS.length * (PHONE.width + GAP) - GAP;
await sharp({ create: { width, height: PHONE.height, channels: 4, background: "transparent" } })
  .composite(phones)
  .webp({ quality: 90 })
  .toFile(fileURLToPath(new URL("../docs/screens.webp", import.meta.url)));
