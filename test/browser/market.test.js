import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { sql } from "../../server/db/index.js";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { eventually } from "../support/eventually.js";
import { gridTitles, plainPhoto, sell, uploadPhoto } from "../support/market.js";
import { startTestServer } from "../support/server.js";
import { signInAs, signInThroughScreen } from "../support/signIn.js";

const [server, browser] = await Promise.all([
  startTestServer({ settings: { blockedWords: ["vape"] } }),
  launchBrowser(),
]);
after(() => browser.close().then(server.close));

let ada, ben;
beforeEach(async () => {
  await server.db.run(sql`DELETE FROM users`);
  [ada, ben] = [await server.signUp("Ada"), await server.signUp("Ben")];
});

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name });
const shows = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
const cards = (page) => page.getByRole("button", { name: /, Good, / });
const showsCards = (page, titles) =>
  eventually(async () => {
    const labels = await cards(page).evaluateAll((all) => all.map((card) => card.ariaLabel.split(",")[0]));
    assert.deepEqual(labels, titles);
  });

async function open(t, path, account) {
  const page = await openPhone(t, browser, server);
  if (account) await signInAs(page, account);
  await page.goto(`/app/${path}`);
  return page;
}

async function fillListing(page, { title, price, colors = ["red"] }) {
  const files = await Promise.all(
    colors.map(async (color) => ({ name: `${color}.jpg`, mimeType: "image/jpeg", buffer: await plainPhoto(color) })),
  );
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Add photos").click()]);
  await chooser.setFiles(files);
  await button(page, `Remove photo ${colors.length}`).waitFor();
  await field(page, "Title").fill(title);
  await button(page, "Furniture").click();
  await field(page, "Price").fill(price);
  await button(page, "Good").click();
}

test("Acceptance check 9: Create and edit listing", async (t) => {
  const page = await open(t, "marketplace", ada);
  await shows(page, "Nothing for sale yet");
  await button(page, "Sell").click();
  await fillListing(page, { title: "Desk lamp", price: "15", colors: ["red", "blue"] });
  await button(page, "Post listing").click();
  await button(page, "Edit").waitFor();
  await button(page, "Back").click();
  await button(page, /^Desk lamp, \$15,/).click();

  await button(page, "Edit").click();
  await field(page, "Price").fill("12");
  await button(page, "Save changes").click();
  await button(page, "Edit").waitFor();
  await button(page, "Back").click();
  await button(page, /^Desk lamp, \$12,/).click();

  await button(page, "Mark sold").click();
  await button(page, "Put back on sale").waitFor();
  const [listing] = (await ada.get("/me/listings")).body.items;
  assert.deepEqual([listing.status, listing.priceCents, listing.photoKeys.length], ["sold", 1200, 2]);
  await assertAccessible(page);
  await button(page, "Back").click();
  await button(page, /^Desk lamp, \$12, Sold,/).waitFor();
});

test("a guest filters, sorts and scrolls the grid, and signs in to sell", async (t) => {
  for (let n = 1; n <= 34; n += 1) await sell(n % 2 ? ada : ben, { title: `Chair ${n}`, priceCents: n * 100 });
  await sell(ada, { title: "Reactions", category: "textbooks", courseCode: "CHEM 101" });
  await sell(ben, { title: "Scarf", category: "clothing", priceCents: 0 });
  const page = await open(t, "marketplace");
  await cards(page).first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 1500);
    assert.ok(await button(page, /^Chair 1,/).isVisible());
  });

  await button(page, "Textbooks").click();
  await button(page, "Clothing").click();
  await showsCards(page, ["Scarf", "Reactions"]);
  await assertAccessible(page);
  await button(page, "Sort: Newest").click();
  await page.getByRole("radio", { name: "Highest price" }).click();
  await showsCards(page, ["Reactions", "Scarf"]);
  await page.getByRole("searchbox").fill("chem101");
  await showsCards(page, ["Reactions"]);
  await button(page, "Free").click();
  await button(page, "Clear filters").click();
  await button(page, /^Chair 34,/).waitFor();

  await button(page, "Sell").click();
  await signInThroughScreen(page, server, ada);
  await button(page, "Post listing").waitFor();
});

test("the gallery answers buttons and keys, and a listing leads to its seller", async (t) => {
  const { id } = await sell(ada, {
    photoKeys: [await uploadPhoto(ada), await uploadPhoto(ada), await uploadPhoto(ada)],
  });
  await sell(ben, { title: "Rug" });
  const page = await open(t, `marketplace/${id}`, ben);
  await button(page, "Next photo").click();
  await shows(page, "2 / 3");
  await page.keyboard.press("ArrowRight");
  await shows(page, "3 / 3");
  const last = page.getByAltText("Desk lamp, photo 3 of 3");
  await eventually(async () => assert.equal(await last.evaluate((image) => image.naturalWidth), 64));
  await assertAccessible(page);

  await button(page, "Enlarge photo 3").click();
  await shows(page.getByRole("dialog"), "3 / 3");
  await assertAccessible(page);
  await page.keyboard.press("Escape");
  await button(page, "Message seller").click();
  await field(page, "Message").waitFor();
  await button(page, "Back").click();
  await shows(page, "3 / 3");

  await button(page, /^Ada/).click();
  await shows(page, "1 for sale");
  await showsCards(page, ["Desk lamp"]);
  await assertAccessible(page);
});

test("a draft outlives a restart but not a sign-out, and a lost answer posts once", async (t) => {
  const page = await open(t, "sell", ada);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await fillListing(page, { title: "Vape stand", price: "$1,200" });
  await field(page, "Pickup place").fill("North gate");
  await button(page, "Post listing").click();
  await shows(page, "“vape” isn’t allowed");
  await assertAccessible(page);

  await page.reload();
  await shows(page, "Here’s your draft");
  await field(page, "Title").fill("Plant stand");
  await page.route("**/listings", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Post listing").click();
  await eventually(async () => assert.deepEqual(await gridTitles(ada), ["Plant stand"]));
  await field(page, "Title").fill("Oak plant stand");
  await button(page, "Post and add another").click();
  await shows(page, "0 of 6");
  const posted = (await ada.get("/me/listings")).body.items.map(({ title, priceCents }) => [title, priceCents]);
  assert.deepEqual(posted, [["Oak plant stand", 120000]]);
  assert.equal(await field(page, "Title").inputValue(), "");
  assert.equal(await field(page, "Pickup place").inputValue(), "North gate");

  await field(page, "Title").fill("Secret kettle");
  await page.goto("/app/profile");
  assert.match(await stored(), /Secret kettle/);
  await ada.delete("/auth/session");
  await page.reload();
  await eventually(async () => assert.doesNotMatch(await stored(), /Secret kettle/));
});

test("My listings asks about an old listing, and reserves, sells, undoes and deletes", async (t) => {
  await sell(ada);
  await server.db.run(sql`UPDATE listings SET confirmed_at = now() - interval '31 days'`);
  const page = await open(t, "marketplace", ada);
  await button(page, "Review").click();
  await button(page, "Yes, keep it").waitFor();
  await assertAccessible(page);
  await button(page, "Yes, keep it").click();
  await button(page, "Yes, keep it").waitFor({ state: "detached" });

  const choose = (action) =>
    button(page, "Options for Desk lamp")
      .click()
      .then(() => button(page, action).click());
  await choose("Mark reserved");
  await button(page, /^Desk lamp.*Reserved/).waitFor();
  await choose("Mark sold");
  await shows(page, "0 of 20 active");
  await button(page, "Undo").click();
  await button(page, /^Desk lamp.*Reserved/).waitFor();
  await choose("Delete");
  await button(page.getByRole("dialog", { name: "Delete this listing?" }), "Delete").click();
  await shows(page, "No listings yet");
  await button(page, "Back").click();
  await shows(page, "Nothing for sale yet");
});

test("a saved search counts a new match and opens it", async (t) => {
  await sell(ada, { title: "Rug" });
  const page = await open(t, "marketplace", ben);
  await page.getByRole("searchbox").fill("lamp");
  await button(page, "Save this search").click();
  await button(page, "Saved searches").waitFor();
  await sell(ada);
  await page.reload();
  await button(page, "Saved searches, 1 new").click();
  await button(page, "“lamp” 1 new").waitFor();
  await assertAccessible(page);
  await button(page, "“lamp” 1 new").click();
  await showsCards(page, ["Desk lamp"]);
  await button(page, "Saved searches").waitFor();
});

test("offline, listings already seen can be searched and opened, but not one that had gone", async (t) => {
  await sell(ada, { description: "Bulb included" });
  const gone = await sell(ada, { title: "Floor lamp" });
  await sell(ada, { title: "Rug" });
  const page = await open(t, "marketplace", ada);
  await showsCards(page, ["Rug", "Floor lamp", "Desk lamp"]);
  await ada.delete(`/listings/${gone.id}`);
  await page.reload();
  await showsCards(page, ["Rug", "Desk lamp"]);
  // Without the service worker, a screen's code is here only once it has been opened.
  await cards(page).first().click();
  await button(page, "Edit").waitFor();
  await button(page, "Back").click();

  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("lamp");
  await shows(page, "Offline – showing saved data");
  await showsCards(page, ["Desk lamp"]);
  await cards(page).click();
  await shows(page, "Bulb included");
  await button(page, "Mark sold").click();
  await shows(page.getByTestId("toast"), /offline/i);
});

test("a draft whose answer was lost, reused for another thing, does not replace the first", async (t) => {
  const page = await open(t, "sell", ada);
  await fillListing(page, { title: "Futon", price: "40" });
  await page.route("**/listings", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Post listing").click();
  await eventually(async () => assert.deepEqual(await gridTitles(ada), ["Futon"]));

  await page.reload();
  await button(page, "Remove photo 1").click();
  await fillListing(page, { title: "Kettle", price: "5" });
  await button(page, "Post listing").click();
  await button(page, "Edit").waitFor();
  assert.deepEqual(await gridTitles(ada), ["Kettle", "Futon"]);
});
