import assert from "node:assert/strict";
import { after, test } from "node:test";
import { launchBrowser } from "../support/browser.js";
import { addEvent } from "../support/events.js";
import { eventually } from "../support/eventually.js";
import { at, button, opener } from "../support/eventWeek.js";
import { sell } from "../support/market.js";
import { startTestServer } from "../support/server.js";

const SIDEWAYS = { width: 844, height: 390 };

const [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
after(() => Promise.all([browser.close(), server.close()]));
const open = opener(browser, server, { viewport: SIDEWAYS, screen: SIDEWAYS });

const seller = await server.signUp();
for (const title of ["Chess set", "Poetry books"]) {
  await addEvent(server.db, { title, start: at(1, "12:00") });
  await sell(seller, { title });
}

for (const [path, action] of Object.entries({ events: "Submit an event", marketplace: "Sell" })) {
  test(`on a phone on its side, ${path} shows its first row, and the search in its list keeps the keyboard`, async (t) => {
    const page = await open(t, `/app/${path}`);
    const main = page.getByRole("main");
    await eventually(async () => {
      const title = await main.getByText("Chess set").boundingBox();
      const tabs = await page.getByRole("tab", { name: "Campus" }).boundingBox();
      const { y } = await button(main, action).boundingBox();
      assert.ok(y < title.y && title.y + title.height < tabs.y);
    });

    await main.getByRole("searchbox").click();
    await page.keyboard.type("zzz");
    await button(main, "Clear filters").waitFor();
    await page.keyboard.type("z");
    assert.equal(await main.getByRole("searchbox").inputValue(), "zzzz");
  });
}
