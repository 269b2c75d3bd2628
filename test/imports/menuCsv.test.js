import assert from "node:assert/strict";
import { test } from "node:test";
import { readMenu } from "../../server/imports/menus/index.js";
import { namesOf } from "../support/dishes.js";

const read = (lines, options) => readMenu("csv", lines.join("\n"), { date: "2027-01-11", meal: "lunch", ...options });
const column = (field, lines, options) => read(lines, options).items.map((item) => item[field]);

test("a sheet reads the same however it was saved", () => {
  const clean = read(["name,calories,protein,carbs,fat,sodium", "Bean Chili,1050,12.5,30,4,1200"]);
  const { kcal, proteinG, carbsG, fatG, nutrition } = clean.items[0];
  assert.deepEqual([kcal, proteinG, carbsG, fatG, nutrition], [1050, 12.5, 30, 4, { sodiumMg: 1200 }]);

  const sheets = [
    [
      "Spring menu;;",
      "",
      "Dish;kcal;Protein (g);Carbohydrates;Total Fat;Sodium",
      "Bean Chili;1.050;12,5;30;4;1.200",
      ";;",
    ],
    ["\ufeffMenu Item,Cals,proteinG,carbs_g,FATS,Sodium (g)\r", '"Bean Chili","1,050 kcal",12.5g, 30 g ,4 grams,1.2\r'],
    ["\tEnergy (kJ)\tProtein\tTotal Carbohydrate\tFat\tSodium", "BEAN CHILI\t4393\t1.25E+01\t30\t4\t1200 mg"],
    [
      "sep=|",
      "Item Name|Calories|Protein|Protein per calorie|Carbs|Fat|Fat % DV|Sodium",
      "Bean Chili|1050|12.5|9|30|4|5|1200",
    ],
  ];
  for (const sheet of sheets) assert.deepEqual(read(sheet), clean, sheet[0]);
});

test("a bare unit is unknown, and a trace counts as 0", () => {
  const { items, warnings } = read(["Name,Calories,Protein,Carbs,Fat", "Broth,n/a,less than 1 g,g,<0.5"]);
  const { kcal, proteinG, carbsG, fatG, nutrition } = items[0];
  assert.deepEqual([kcal, proteinG, carbsG, fatG, warnings], [null, 0, null, 0, []]);
  assert.deepEqual(nutrition.lessThan, { proteinG: 1, fatG: 0.5 });
});

test("spreadsheet dates are read, month first unless the column says otherwise", () => {
  const datesOf = (...cells) => column("date", ["Name,Date", ...cells.map((cell) => `Soup,"${cell}"`)]);
  const spellings = [
    "2/3/27",
    "02/03/2027 0:00",
    "2027/2/3",
    "3-Feb-27",
    "Wednesday, February 3rd, 2027",
    "46421",
    "20270203",
  ];
  assert.deepEqual(datesOf(...spellings), Array(7).fill("2027-02-03"));
  assert.deepEqual(datesOf("12/01/2027", "13/01/2027"), ["2027-01-12", "2027-01-13"]);
  assert.deepEqual(datesOf("03/02/2027", "04/02/2027"), ["2027-02-03", "2027-02-04"]);
  assert.deepEqual(datesOf("03.02.2027"), ["2027-02-03"]);
  assert.deepEqual(datesOf("31-Dec", "Jan 1", "1/2"), ["2026-12-31", "2027-01-01", "2027-01-02"]);
});

test("blank cells take the day, meal and station above them, and weekdays repeat", () => {
  const sheet = ["Day,Meal,Station,Dish", "Monday,Dinner,Wok,Tofu", ",,,Rice", "Tue,,,Noodles"];
  const { items } = read(sheet);
  assert.deepEqual(
    items.map(({ date, meal, station, name }) => [date, meal, station, name].join()),
    ["2027-01-11,dinner,Wok,Tofu", "2027-01-11,dinner,Wok,Rice"],
  );
  assert.deepEqual(column("name", sheet, { date: "2027-01-19" }), ["Noodles"]);
});

test("blank allergens are unknown; only a plain no means none", () => {
  assert.deepEqual(
    column("allergens", ["Name,Allergens", "A,", "B,None", "C,n/a", 'D,"egg, Soybeans. May contain nuts and milk"']),
    [null, [], null, ["Eggs", "Soy", "May contain nuts", "May contain milk"]],
  );
  assert.deepEqual(
    column("allergens", ["Name,Contains Milk,Peanuts,Gluten Free", "A,,,yes", "B,no,no,", "C,x,traces,"]),
    [null, [], ["Milk", "May contain peanuts"]],
  );
});

test("allergens are gathered from every column that holds some", () => {
  const sheet = [
    "Dish,Allergen(s),Allergen 2,Contains,Cross-contact",
    'Satay,"Soy\nFish",Peanuts,Wheat (may contain),Sesame',
    "Soup,No data,,,",
  ];
  assert.deepEqual(column("allergens", sheet), [
    ["Soy", "Fish", "Peanuts", "May contain wheat", "May contain sesame"],
    null,
  ]);
});

test("a row that holds only a meal, a date or a station heads the rows below it", () => {
  const { items, warnings } = read([
    "Date,Dish,kcal",
    "1/12/27,,",
    ",BREAKFAST,",
    ",Grits,90",
    ",Dinner:,",
    ",Stew,300",
  ]);
  assert.deepEqual(
    items.map(({ date, meal, name }) => [date, meal, name].join()),
    ["2027-01-12,breakfast,Grits", "2027-01-12,dinner,Stew"],
  );
  assert.deepEqual(warnings, []);
  assert.deepEqual(column("date", ["Date,Dish", "1/12/27,Grits", "LUNCH,", ",Soup"]), ["2027-01-12", "2027-01-12"]);
});

test("two diets can share a cell, and a V is not guessed at", () => {
  const { items, warnings } = read(["Dish,Dietary Notes", "Dal,Vegan & Gluten Free", "Quiche,V"]);
  assert.deepEqual(
    items.map(({ tags }) => tags),
    [["vegan", "gluten_free"], []],
  );
  assert.deepEqual(warnings, ['Line 3: "V" could mean vegan or vegetarian; write the whole word.']);
});

test("diets come from a list or from yes-or-no columns, and only from whole labels", () => {
  const sheet = ["Name,Tags,Vegan", "A,Vegetarian; GF,", "B,,TRUE", "C,Not vegan,no", "Vegan Burger,,"];
  assert.deepEqual(column("tags", sheet), [["vegetarian", "gluten_free"], ["vegan"], [], []]);
});

test("a bad row is named by its line, and the others are kept", () => {
  const { items, warnings } = read([
    "Week 2",
    "Name,Calories,Date",
    "Soup,lots,2027-01-11",
    ",200,2027-01-11",
    "",
    "Rice, brown,200,2027-01-11",
    "Stew,300,2027-02-30",
    "Pie,400,2027-01-12",
  ]);
  assert.deepEqual(namesOf(items), ["Soup", "Pie"]);
  assert.deepEqual(warnings, [
    'Line 3: "lots" is not an amount of Calories, so that is unknown.',
    "Line 4 was left out: it has no dish name.",
    "Line 6 was left out: it has more cells than the header; check its quotes.",
    'Line 7 was left out: "2027-02-30" is not a date; write it as 2027-01-31.',
  ]);
});

test("a file that cannot be read says why", () => {
  assert.throws(() => read(["Calories,Protein", "1,2"]), /column headed "Name"/);
  assert.throws(() => read(["Name,Calories", '"Soup,100', "Pie,200"]), /Quote Not Closed/);
  assert.throws(() => read(["Name", "Jalape\ufffdo"]), /CSV UTF-8/);
  assert.throws(() => read(["PK\u0003\u0004"]), /Save it as CSV/);
  assert.throws(() => read(["Name", ...Array(50_000).fill("Soup")]), /more than 50,000 rows/);
});

test("a sheet for several halls gives each its own rows", () => {
  const sheet = ["Hall,Name", "North Hall,Soup", ",Bread", "south,Pie", ",Tart"];
  assert.deepEqual(column("name", sheet, { hall: { id: "north", name: "North Hall" } }), ["Soup", "Bread"]);
  assert.deepEqual(column("name", sheet, { hall: { id: "south", name: "South Hall" } }), ["Pie", "Tart"]);
  assert.throws(() => read(sheet, { hall: { id: "east", name: "East" } }), /no rows for "East"/);
});
