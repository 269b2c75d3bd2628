import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { calendar, startPublisher, vevent } from "../support/feeds.js";
import { startTestServer } from "../support/server.js";
import { signInAs } from "../support/signIn.js";

const publisher = await startPublisher();
const source = { id: "main", name: "Main calendar", format: "ics", url: `${publisher.url}/main.ics` };
const server = await startTestServer({ settings: { eventSources: [source] } });
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close(), publisher.close()]));

test("a moderator sees why a source failed, runs it again, and watches it recover", async (t) => {
  await assert.rejects(server.runJob("import:events:main"));
  const page = await openPhone(t, browser, server);
  await signInAs(page, await server.signUp("Mo", { role: "moderator" }));
  await page.goto("/app/moderation/sources");
  const card = page.getByRole("group", { name: "Main calendar" });
  await card.getByText("answered HTTP 404").waitFor();
  await page.getByText("1 source needs attention").waitFor();
  await assertAccessible(page);

  publisher.serve(
    "/main.ics",
    calendar([vevent("a", "Talk", "20900310T180000Z"), vevent("b", "Tea", "soon"), vevent("c", "Jam", "later")]),
  );
  await card.getByRole("button", { name: "Run now" }).click();
  await card.getByText("Up to date").waitFor();
  assert.match(await card.innerText(), /1\s+added/);
  await card.getByRole("button", { name: "1 more" }).click();
  await card.getByText('Skipped "Jam"').waitFor();
  await assertAccessible(page);
});
