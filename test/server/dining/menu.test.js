import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { weekdayName } from "../../../domain/hallHours.js";
import { addDays, campusDate, campusInstant, datesFrom } from "../../../domain/time.js";
import { sql } from "../../../server/db/index.js";
import { TEST_CAMPUS } from "../../support/campus.js";
import { startDining } from "../../support/dining.js";
import { namesOf } from "../../support/dishes.js";

const { timeZone } = TEST_CAMPUS;
// Days in the middle of the week stay in it even if the test runs across midnight.
const day = addDays(campusDate(Date.now(), timeZone), 2);
const nextDay = addDays(day, 1);
const HEADER = "Date,Meal,Station,Name,Calories,Protein,Allergens";

let server;
before(async () => {
  const hours = [{ days: [weekdayName(day)], label: "Late Night", open: "20:00", close: "01:00" }];
  server = await startDining([
    { id: "north", name: "North" },
    { id: "annex", name: "Annex", hours },
  ]);
});
after(() => server.close());

const publish = (hallId, ...rows) => server.publish(hallId, [HEADER, ...rows]);
const menuOn = async (date) => (await server.guest.get(`/menu?date=${date}`)).body;
const namesAt = async (hall, date) => namesOf((await menuOn(date)).items.filter(({ hallId }) => hallId === hall));

test("a guest gets every hall's whole day, in the kitchen's order, with null for what is unknown", async () => {
  await publish("annex", `${day},Late Night,Grill,Wings,600,40.5,none`);
  const { counts } = await publish(
    "north",
    `${day},Lunch,Wok,Tofu,190,<1,Soy`,
    `${day},Lunch,Wok,Tofu,190,<1,Soy`,
    `${day},Lunch,Wok,Tofu,380,34,Soy`,
    `${day},Lunch,Bar,Special,,,`,
    `${addDays(day, 9)},Lunch,Wok,Too Far Ahead,1,1,`,
  );
  assert.deepEqual(counts, { dishes: 3, meals: 1, days: 1 });

  const { items, nextCursor } = await menuOn(day);
  assert.equal(nextCursor, null);
  assert.deepEqual(
    items.map(({ hallId, date, meal, name, kcal, proteinG, allergens }) => [
      hallId,
      date,
      meal,
      name,
      kcal,
      proteinG,
      allergens,
    ]),
    [
      ["north", day, "lunch", "Tofu", 190, 0, ["Soy"]],
      ["north", day, "lunch", "Tofu", 380, 34, ["Soy"]],
      ["north", day, "lunch", "Special", null, null, null],
      ["annex", day, "dinner", "Wings", 600, 40.5, []],
    ],
  );
  assert.deepEqual(
    [items[0].nutrition, items[3].mealLabel, items[3].part],
    [{ lessThan: { proteinG: 1 } }, "Late Night", "main"],
  );
  assert.match(items[0].fetchedAt, /^\d{4}-.*Z$/);
});

test("a good fetch replaces only its own hall's meals, at once, and a dish keeps its id", async () => {
  await publish("annex", `${day},Dinner,Grill,Wings,600,40,none`);
  await publish(
    "north",
    `${day},Lunch,Wok,Rice,200,4,none`,
    `${day},Lunch,Wok,Tofu,190,17,Soy`,
    `${nextDay},Lunch,Wok,Pho,400,20,`,
  );
  const first = await server.guest.get(`/menu?date=${day}`);
  const revalidate = () => server.guest.get(`/menu?date=${day}`, { "If-None-Match": first.headers.get("ETag") });
  assert.equal((await revalidate()).status, 304);

  await publish("north", `${day},Lunch,Wok,Tofu,190,17,"Soy, Peanuts"`);
  const { items } = (await revalidate()).body;
  assert.deepEqual(namesOf(items), ["Tofu", "Wings"]);
  assert.deepEqual([items[0].id, items[0].allergens], [first.body.items[1].id, ["Soy", "Peanuts"]]);
  assert.deepEqual(await namesAt("north", nextDay), []);
});

test("the week lists each day's version, which an import at any hall changes at once", async () => {
  const week = async () => (await server.guest.get(`/menu/week?from=${day}`)).body.items;
  const earlier = await week();
  const menus = await Promise.all(datesFrom(day, 7).map(menuOn));
  assert.deepEqual(
    earlier,
    menus.map(({ date, version }) => ({ date, version })),
  );

  await publish("annex", `${day},Dinner,Grill,Wings,600,40,Milk`);
  const later = await week();
  assert.notEqual(later[0].version, earlier[0].version);
  assert.equal(later[0].version, (await menuOn(day)).version);
  assert.deepEqual(later.at(-1), earlier.at(-1));
});

test("an error page, a flood or a suddenly empty source changes nothing, and says why", async () => {
  await publish("north", `${day},Lunch,Wok,Tofu,190,17,Soy`);
  const menu = await menuOn(day);
  await assert.rejects(server.publish("north", ["<html>Bad gateway</html>"]), /got a web page/);
  await assert.rejects(server.publish("north", ["Name", ...Array(3000).fill("Soup")]), /more than 20,000 dishes/);
  await assert.rejects(publish("north"), /menus from before are kept/);
  assert.deepEqual(await menuOn(day), menu);
});

test("closed is told apart from not published, and late hours carry into the next day", async () => {
  const late = {
    label: "Late Night",
    start: campusInstant(day, "20:00", timeZone).toISOString(),
    end: campusInstant(nextDay, "01:00", timeZone).toISOString(),
  };
  assert.deepEqual((await menuOn(day)).halls[1], {
    id: "annex",
    name: "Annex",
    closed: false,
    hours: [late],
    overnightHours: [],
  });
  assert.deepEqual((await menuOn(nextDay)).halls, [
    { id: "north", name: "North", closed: false, hours: [], overnightHours: [] },
    { id: "annex", name: "Annex", closed: true, hours: [], overnightHours: [late] },
  ]);
});

test("a sheet with no dates or meals is served all day, all week, and old days are cleared away", async () => {
  await server.db.run(sql`INSERT INTO menu_days (date, hall_id) VALUES ('2020-01-01', 'demolished')`);
  const { counts } = await server.publish("north", ["Name", "Bagel"]);
  assert.deepEqual(counts, { dishes: 21, meals: 21, days: 7 });
  const { items } = (await server.guest.get("/menu")).body;
  assert.deepEqual(
    items.map(({ meal, mealLabel }) => `${meal} ${mealLabel}`),
    ["breakfast All Day", "lunch All Day", "dinner All Day"],
  );
  assert.deepEqual(await server.db.rows(sql`SELECT date FROM menu_days WHERE hall_id = 'demolished'`), []);
});

test("a date that is none is refused, and one without a menu is an empty list", async () => {
  for (const date of ["tomorrow", "2027-02-30", "0000-01-01", `${day}&date=${day}`]) {
    assert.equal((await server.guest.get(`/menu?date=${date}`)).status, 400, date);
  }
  assert.deepEqual((await menuOn("2001-01-01")).items, []);
});
