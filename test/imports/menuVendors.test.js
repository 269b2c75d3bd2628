import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { addDays, datesFrom, weekdayOf } from "../../domain/time.js";
import { fetchMenus, hallFromAddress, menuFormats, readMenu } from "../../server/imports/menus/index.js";
import { diningHallSchema } from "../../server/settings/diningHalls.js";
import {
  campusDishClosed,
  campusDishPeriod,
  dineOnCampusPeriod,
  nutrisliceWeek,
  sodexoDay,
} from "../support/menuFeeds.js";

const MONDAY = "2027-01-11";
const TUESDAY = "2027-01-12";

const read = (format, answer, options) => readMenu(format, JSON.stringify(answer), options).items;
const sittingsOf = (items) => [...new Set(items.map(({ date, meal }) => `${date} ${meal}`))];

/** A vendor that gives `answer(url, headers)` as JSON, or as the status when it is a number. */
async function vendor(t, answer) {
  const server = createServer((request, response) => {
    const body = answer(new URL(request.url, "http://vendor.test"), request.headers) ?? 404;
    response.writeHead(typeof body === "number" ? body : 200).end(JSON.stringify(body));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test("Nutrislice: header rows are stations, and a row with no numbers or icons has unknown allergens", () => {
  const [loaf, surprise] = read("nutrislice", nutrisliceWeek([MONDAY]), { date: TUESDAY, meal: "lunch" });
  assert.deepEqual(loaf, {
    date: MONDAY,
    meal: "lunch",
    mealLabel: null,
    station: "Hearth",
    name: "Lentil Loaf",
    portion: "6 oz",
    part: "main",
    kcal: 310,
    proteinG: 18,
    carbsG: 40,
    fatG: 8,
    nutrition: { sodiumMg: 480 },
    allergens: ["Milk"],
    ingredients: "Lentils, butter",
    tags: ["vegan"],
  });
  assert.deepEqual([surprise.station, surprise.kcal, surprise.allergens], ["Hearth", null, null]);
});

test("Nutrislice: seven days from a Thursday take two weeks, and bring hours and closed days", async (t) => {
  const school = {
    slug: "north",
    active_menu_types: [{ slug: "grab-n-go", name: "Grab and Go" }],
    thu_enabled: true,
    thu_start: "07:30:00",
    thu_end: "20:00:00",
  };
  const weeksAsked = [];
  const url = await vendor(t, ({ pathname }) => {
    if (pathname === "/menu/api/schools/") return [{ slug: "south" }, school];
    const date = pathname.match(/north\/menu-type\/grab-n-go\/(.+)\/$/)[1].replaceAll("/", "-");
    weeksAsked.push(date);
    return nutrisliceWeek([addDays(date, 1 - weekdayOf(date))]);
  });
  const dates = datesFrom("2027-01-07", 7);

  const { items, days } = await fetchMenus({ format: "nutrislice", url, location: "north" }, { dates });
  assert.deepEqual(weeksAsked, ["2027-01-07", "2027-01-10"]);
  assert.deepEqual(sittingsOf(items), [`${MONDAY} breakfast`, `${MONDAY} lunch`, `${MONDAY} dinner`]);
  assert.equal(items[0].mealLabel, "Grab and Go");
  assert.deepEqual(days.slice(0, 2), [
    { date: "2027-01-07", closed: false, hours: [{ open: "07:30", close: "20:00" }] },
    { date: "2027-01-08", closed: true, hours: [] },
  ]);
  await assert.rejects(fetchMenus({ format: "nutrislice", url, location: "west" }, { dates }), /lists: south, north/);
});

test("DineOnCampus: nutrients are read from their text, and a star means may contain", () => {
  const [parsnips] = read("dineoncampus", dineOnCampusPeriod(MONDAY, { id: "a", name: "Dinner" }), { meal: "lunch" });
  const { name, meal, kcal, proteinG, carbsG, fatG, nutrition, allergens, tags } = parsnips;
  assert.deepEqual([name, meal, kcal, proteinG, carbsG, fatG], ["Roasted Parsnips", "dinner", 90, 0, null, 5]);
  assert.deepEqual(nutrition, { lessThan: { proteinG: 1 }, vitaminDMcg: 2 });
  assert.deepEqual([allergens, tags], [["May contain gluten", "Garlic"], ["gluten_free"]]);
});

test("DineOnCampus: each period is looked up, a closed day is known, and a 403 is an outage", async (t) => {
  const periods = [
    { id: "a", name: "Breakfast" },
    { id: "b", name: "Dinner" },
  ];
  const url = await vendor(t, ({ pathname, searchParams }) => {
    if (!pathname.startsWith("/v1/location/42/periods")) return 403;
    if (searchParams.get("date") === TUESDAY) return { closed: true };
    return dineOnCampusPeriod(MONDAY, periods[Number(pathname.endsWith("/b"))], periods);
  });
  const fetchAt = (location) => fetchMenus({ format: "dineoncampus", url, location }, { dates: [MONDAY, TUESDAY] });

  const { items, days } = await fetchAt("42");
  assert.deepEqual(sittingsOf(items), [`${MONDAY} breakfast`, `${MONDAY} dinner`]);
  assert.deepEqual(
    days.map(({ closed }) => closed),
    [false, true],
  );
  await assert.rejects(fetchAt("43"), /HTTP 403/);
});

test("Sodexo: placeholders go, capitals and spellings are tidied, and brunch is under two meals", () => {
  const items = read("sodexo", sodexoDay(), { date: MONDAY });
  assert.deepEqual(
    items.map(({ meal, mealLabel }) => `${meal} ${mealLabel}`),
    ["breakfast Brunch", "lunch Brunch"],
  );
  const { name, station, kcal, proteinG, carbsG, fatG, nutrition, allergens, tags } = items[0];
  assert.deepEqual(
    [name, station, kcal, proteinG, carbsG, fatG],
    ["BBQ Tempeh with Cashews", "Menu", 280, 21, null, 13],
  );
  assert.deepEqual([nutrition, allergens, tags], [{ fiberG: 6 }, ["Soy", "Tree nuts"], ["vegan"]]);
  assert.match(readMenu("sodexo", JSON.stringify(sodexoDay())).warnings.join(), /--date/);
});

test("Sodexo: the key comes from the environment variable that the settings name", async (t) => {
  const url = await vendor(t, ({ pathname }, headers) =>
    pathname === "/v0.2/data/menu/1/2" && headers["api-key"] === "from-the-vendor" ? sodexoDay() : 401,
  );
  const hall = { format: "sodexo", url, location: "1", menu: "2", keyVariable: "TEST_MENU_KEY" };
  await assert.rejects(fetchMenus(hall, { dates: [MONDAY] }), /Set TEST_MENU_KEY in the environment/);
  process.env.TEST_MENU_KEY = "from-the-vendor";
  assert.equal((await fetchMenus(hall, { dates: [MONDAY, TUESDAY] })).items.length, 4);
});

test("CampusDish: a null flag is unknown, flat and nested nutrients join, and late night is under dinner", () => {
  const [rice, toast, romesco] = read("campusdish", campusDishPeriod("01/11/2027", "2"));
  const { date, meal, mealLabel, station, name, portion, kcal, proteinG, nutrition, allergens, tags } = rice;
  assert.deepEqual([date, meal, mealLabel, station], [MONDAY, "dinner", "Latenight", "Deli"]);
  assert.deepEqual([name, portion, kcal, proteinG, nutrition], ["Wild Rice", "1/2 cup", 140, 5, { transFatG: 0 }]);
  assert.deepEqual([allergens, tags], [[], ["gluten_free"]]);
  assert.deepEqual([toast.kcal, toast.allergens], [null, null]);
  assert.deepEqual([romesco.part, romesco.allergens], ["condiment", ["Tree nuts", "Sesame", "May contain wheat"]]);
});

test("CampusDish: every period is fetched, with its hours, and a day without periods is closed", async (t) => {
  const url = await vendor(t, ({ searchParams }) => {
    const date = searchParams.get("date");
    return date === "01/11/2027" ? campusDishPeriod(date, searchParams.get("periodId") || "1") : campusDishClosed(date);
  });
  const { items, days } = await fetchMenus({ format: "campusdish", url, location: "9" }, { dates: [MONDAY, TUESDAY] });
  assert.deepEqual(sittingsOf(items), [`${MONDAY} lunch`, `${MONDAY} dinner`]);
  assert.deepEqual(days[0].hours, [
    { label: "Lunch", start: "2027-01-11T16:00:00.000Z", end: "2027-01-11T19:00:00.000Z" },
  ]);
  assert.equal(days[1].closed, true);
});

test("an error page, another JSON document or half an answer is refused by every reader", () => {
  for (const format of menuFormats) {
    for (const text of ["<!DOCTYPE html><title>Sign in</title>", '{"status":"error"}', '[{"days":[', "null", ""]) {
      assert.throws(() => readMenu(format, text), { name: "FeedError" }, `${format}: ${text}`);
    }
  }
});

test("a menu's address gives valid settings for its hall", () => {
  const expected = {
    "https://elm.nutrislice.com/menu/north-hall/lunch": ["nutrislice", "https://elm.api.nutrislice.com", "north-hall"],
    "https://api.dineoncampus.com/v1/location/5f1/periods": ["dineoncampus", "https://api.dineoncampus.com", "5f1"],
    "https://menus.example.org/v0.2/data/menu/12/34?date=2027-01-11": ["sodexo", "https://menus.example.org", "12"],
    "https://elm.campusdish.com/api/menu/GetMenus?locationId=77": ["campusdish", "https://elm.campusdish.com", "77"],
    "https://example.org/pub?output=csv": ["csv", "https://example.org/pub?output=csv", undefined],
  };
  for (const [address, settings] of Object.entries(expected)) {
    const { format, url, location } = diningHallSchema.parse(hallFromAddress(address));
    assert.deepEqual([format, url, location], settings);
  }
  assert.equal(hallFromAddress("https://example.edu/dining"), null);
});
