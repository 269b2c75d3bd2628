import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startSampleFeeds } from "../../dev/campus/feeds.js";
import { sampleSettings, TIME_ZONE } from "../../dev/campus/settings.js";
import { campusInstant } from "../../domain/time.js";
import { importHall } from "../../server/imports/menus/importHall.js";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { namesOf } from "../support/dishes.js";
import { eventually } from "../support/eventually.js";
import { startTestServer } from "../support/server.js";

const [THURSDAY, SATURDAY, SUNDAY, WEDNESDAY] = ["07", "09", "10", "13"].map((day) => `2027-01-${day}`);
const DISCLAIMER = "Recipes change. Confirm allergens with dining staff.";
const at = (date, clock) => campusInstant(date, clock, TIME_ZONE);

let server;
let browser;

before(async () => {
  const feeds = await startSampleFeeds();
  const { diningHalls } = sampleSettings(feeds.url);
  [server, browser] = await Promise.all([startTestServer({ settings: { diningHalls } }), launchBrowser()]);
  for (const hall of diningHalls) await importHall(server.context, hall, { now: at(THURSDAY, "04:00") });
  await feeds.close();
});
after(() => Promise.all([browser.close(), server.close()]));

async function openDining(t, time = at(THURSDAY, "12:15")) {
  const page = await openPhone(t, browser, server);
  await page.clock.install({ time });
  await page.goto("/app/dining");
  await rows(page).first().waitFor();
  return page;
}

async function served(date, meal, hallId = "founders-commons") {
  const { items } = (await server.guest.get(`/menu?date=${date}`)).body;
  return items.filter((item) => item.meal === meal && item.hallId === hallId);
}

const rows = (scope) => scope.getByTestId("dish").filter({ visible: true });
const namesIn = async (scope) => (await rows(scope).allInnerTexts()).map((text) => text.split("\n")[0]);
const tap = (scope, name, role = "button") => scope.getByRole(role, { name, exact: true }).click();
const sees = (scope, text) => scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

/** Scrolls to the menu's end, since its rows are drawn as they come near. */
function lists(page, dishes) {
  assert.ok(dishes.length > 0);
  return eventually(async () => {
    await rows(page).evaluateAll((drawn) => drawn.at(-1)?.scrollIntoView());
    assert.deepEqual((await namesIn(page)).sort(), namesOf(dishes).sort());
  });
}

async function buildPlate(page, goal) {
  await tap(page, "Build a plate");
  const sheet = page.getByRole("dialog", { name: "Build a plate" });
  await tap(sheet, goal, "tab");
  return sheet;
}

test("Acceptance check 6: Diet filter", async (t) => {
  const page = await openDining(t);
  const lunch = await served(THURSDAY, "lunch");
  await lists(page, lunch);
  await sees(page, DISCLAIMER);

  await tap(page, "Vegan");
  const vegan = lunch.filter(({ tags }) => tags.includes("vegan"));
  assert.ok(vegan.length < lunch.length);
  await lists(page, vegan);
  await assertAccessible(page);
});

test("Acceptance check 7: Plate goal", async (t) => {
  const page = await openDining(t);
  await tap(page, "Dinner", "tab");
  const sheet = await buildPlate(page, "Lighter");

  const dinner = await served(THURSDAY, "dinner");
  const plate = (await namesIn(sheet)).map((name) => dinner.find((dish) => dish.name === name));
  const total = (key) => plate.reduce((sum, dish) => sum + dish[key], 0);
  assert.ok([3, 4].includes(plate.length) && total("kcal") <= 500, namesOf(plate).join());
  const totals = sheet.getByRole("group", { name: "Plate totals" });
  await sees(totals, `${total("kcal")} kcal`);
  await sees(totals, `Protein ${total("proteinG")} g`);
  await sees(totals, `Carbs ${total("carbsG")} g`);
  await sees(totals, `Fat ${total("fatG")} g`);
  await assertAccessible(page);
});

test("Acceptance check 8: Dish detail", async (t) => {
  const page = await openDining(t);
  const dish = (await served(THURSDAY, "lunch")).find(({ allergens }) => allergens?.length > 1);
  await rows(page).filter({ hasText: dish.name }).click();

  const facts = ["Nutrition Facts", dish.portion, `Sodium ${dish.nutrition.sodiumMg} mg`, `Total Fat ${dish.fatG} g`];
  for (const text of [...facts, ...dish.allergens, dish.ingredients, DISCLAIMER]) await sees(page, text);
  await assertAccessible(page);

  await page.reload();
  await sees(page, dish.ingredients);
  await page.goto(`/app/dining/${THURSDAY}/gone`);
  await sees(page, "This dish is no longer on the menu");
});

test("avoided allergens fold dishes away, stay off plates, are remembered, and never leave the device", async (t) => {
  const page = await openDining(t);
  const sent = [];
  page.on("request", (request) => sent.push(request.url() + request.postData()));
  await tap(page, "Dinner", "tab");
  await tap(page, "Filters");
  await tap(page, "Milk");
  await assertAccessible(page);
  await tap(page, "Close");

  const dinner = await served(THURSDAY, "dinner");
  const risky = namesOf(dinner.filter(({ allergens }) => allergens?.includes("Milk") ?? true));
  const isClear = (names) => names.length >= 3 && !names.some((name) => risky.includes(name));
  const fold = page.getByRole("button", { name: /dishes hidden/ });
  await eventually(async () => {
    const shown = await namesIn(page);
    assert.ok(isClear(shown));
    assert.match(await fold.innerText(), new RegExp(`${dinner.length - shown.length} dishes hidden`));
  });
  await fold.click();
  await lists(page, dinner);
  await sees(page, "Allergens unknown");

  const sheet = await buildPlate(page, "High protein");
  const first = await namesIn(sheet);
  await tap(sheet, `Keep ${first[0]}`, "checkbox");
  await tap(sheet, "Shuffle");
  const second = await namesIn(sheet);
  assert.notDeepEqual(second, first);
  assert.ok(second.includes(first[0]) && isClear(first) && isClear(second), `${first} then ${second}`);

  await page.reload();
  await sees(page, "May have milk");
  assert.doesNotMatch(sent.join(), /milk/i);
});

test("the calorie sliders work by keyboard and cannot cross", async (t) => {
  const page = await openDining(t);
  await tap(page, "Filters");
  const [least, most] = ["Minimum", "Maximum"].map((name) => page.getByRole("slider", { name }));
  for (const key of ["Home", "ArrowRight", "ArrowRight", "ArrowRight"]) await most.press(key);
  await least.press("End");
  assert.deepEqual(
    [await least.getAttribute("aria-valuenow"), await most.getAttribute("aria-valuenow")],
    ["150", "200"],
  );
  await tap(page, "Close");
  await lists(
    page,
    (await served(THURSDAY, "lunch")).filter(({ kcal }) => kcal >= 150 && kcal <= 200),
  );
});

test("halls show their hours, the choice is remembered, and closed is not the same as not published", async (t) => {
  const page = await openDining(t, at(SATURDAY, "18:00"));
  await sees(page, "Open until 9:00 PM");
  await sees(page, "This menu was last updated 2 days ago.");
  await tap(page, /Founders Commons/);
  await assertAccessible(page);
  await tap(page, /Mill Lane/, "radio");
  await page.reload();
  await sees(page, "Closed today");
  await tap(page, "Thursday, January 14", "tab");
  await sees(page, "Menu not published yet.");
});

test("Dining left open from Saturday into Sunday shows Sunday's dishes", async (t) => {
  const page = await openDining(t, at(SATURDAY, "23:50"));
  await tap(page, "Today, Saturday, January 9", "tab");
  await lists(page, await served(SATURDAY, "dinner"));
  await page.clock.fastForward("15:00");
  await page.getByRole("tab", { name: "Today, Sunday, January 10", selected: true }).waitFor();
  await lists(page, await served(SUNDAY, "breakfast"));
});

test("after a restart with no connection, the whole week and its plates are there", async (t) => {
  const page = await openDining(t);
  await page.waitForFunction((date) => Object.values(localStorage).join().includes(date), WEDNESDAY);
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    (route) => route.abort(),
  );
  await page.reload();
  await sees(page, "Offline – showing saved data");

  await tap(page, "Wednesday, January 13", "tab");
  const lunch = await served(WEDNESDAY, "lunch");
  await lists(page, lunch);
  const sheet = await buildPlate(page, "Balanced");
  const plate = await namesIn(sheet);
  await rows(sheet).first().click();
  await sees(page, lunch.find(({ name }) => name === plate[0]).ingredients);
  await tap(page, "Back");
  await eventually(async () => assert.deepEqual(await namesIn(sheet), plate));
});

test("a visit to Home alone leaves the menu on the device", async (t) => {
  const page = await openPhone(t, browser, server);
  await page.clock.install({ time: at(THURSDAY, "12:15") });
  await page.goto("/app/");
  await page.waitForFunction((date) => Object.values(localStorage).join().includes(date), WEDNESDAY);
  await page.context().setOffline(true);
  await tap(page, "Dining", "tab");
  await lists(page, await served(THURSDAY, "lunch"));
});

test("search covers every hall, and a favorite shows on Home on its day", async (t) => {
  const page = await openDining(t);
  const [dish] = await served(THURSDAY, "lunch", "mill-lane-cafe");
  await tap(page, "Search dishes and favorites");
  await sees(page, "No favorites yet");
  await page.getByRole("searchbox").fill("xylophone");
  await sees(page, "No dishes match");
  await page.getByRole("searchbox").fill(dish.name.slice(0, -2));
  await tap(page, `Favorite ${dish.name}`, "checkbox");
  await assertAccessible(page);

  await page.goto("/app/");
  await sees(page, "On the menu today");
  await page.getByRole("button", { name: dish.name }).click();
  await sees(page, "Remove from favorites");
});
