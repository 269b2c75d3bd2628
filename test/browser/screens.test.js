import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startSampleFeeds } from "../../dev/campus/feeds.js";
import { sampleSettings } from "../../dev/campus/settings.js";
import { actAs, TEST_LOGINS } from "../../dev/logins.js";
import { seedSampleCampus } from "../../dev/seed/index.js";
import { addDays, campusDate } from "../../domain/time.js";
import { importJobs } from "../../server/imports/jobs.js";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { SCREEN_PATHS } from "../support/screenPaths.js";
import { startTestServer } from "../support/server.js";
import { signInAs } from "../support/signIn.js";

const SMALLEST_PHONE = { viewport: { width: 320, height: 568 } };
const FAILURE = /This didn’t load|no longer available|You’re offline|Sign in to continue|moderators only|no page here/;

let feeds, server, browser, accounts, examples;

before(async () => {
  feeds = await startSampleFeeds();
  [server, browser] = await Promise.all([startTestServer({ settings: sampleSettings(feeds.url) }), launchBrowser()]);
  for (const { name } of importJobs(server.context)) await server.runJob(name);
  await seedSampleCampus(server);
  accounts = {
    student: await actAs(server, TEST_LOGINS.student),
    moderator: await actAs(server, TEST_LOGINS.moderator),
  };

  const firstOf = async (list) => (await accounts.student.get(list)).body.items[0];
  const tomorrow = addDays(campusDate(Date.now(), server.context.settings.campus.timeZone), 1);
  const listing = await firstOf("/listings");
  examples = {
    "announcements/:id": `announcements/${(await firstOf("/announcements")).id}`,
    "events/:id": `events/${(await firstOf("/events")).id}`,
    "dining/:date/:id": `dining/${tomorrow}/${(await firstOf(`/menu?date=${tomorrow}`)).id}`,
    "marketplace/:id": `marketplace/${listing.id}`,
    "sell/:id?": "sell",
    "sellers/:id": `sellers/${listing.sellerId}`,
    "messages/:id": `messages/${(await firstOf("/threads")).id}`,
    "report/:targetType/:targetId": `report/listing/${listing.id}`,
  };
});

after(() => Promise.all([browser.close(), server.close(), feeds.close()]));

for (const path of SCREEN_PATHS) {
  test(`/app/${path} loads on a 320 pt phone, and is accessible in light and dark`, async (t) => {
    const page = await openPhone(t, browser, server, SMALLEST_PHONE);
    if (path !== "sign-in") await signInAs(page, accounts[path.startsWith("moderation") ? "moderator" : "student"]);
    await page.goto(`/app/${examples[path] ?? path}`, { waitUntil: "networkidle" });
    await page
      .getByRole("main")
      .filter({ hasNot: page.getByLabel("Loading", { exact: true }) })
      .waitFor();

    assert.doesNotMatch(await page.getByRole("main").innerText(), FAILURE);
    await assertAccessible(page);
  });
}
