import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as z from "zod";
import { readMenu } from "../../server/imports/menus/index.js";
import { campusDishPeriod, dineOnCampusPeriod, nutrisliceWeek, sodexoDay } from "../support/menuFeeds.js";

const storable = z.string().refine((text) => text.isWellFormed() && !text.includes("\0"));
const amount = z.number().min(0).max(1_000_000);
const menuItems = z.array(
  z.strictObject({
    date: z.iso.date(),
    meal: z.enum(["breakfast", "lunch", "dinner"]),
    mealLabel: storable.nullable(),
    station: storable.min(1),
    name: storable.min(1),
    portion: storable.nullable(),
    part: z.enum(["main", "vegetable", "fruit", "starch", "side", "dessert", "condiment", "drink", "batch"]),
    kcal: amount.int().nullable(),
    proteinG: amount.nullable(),
    carbsG: amount.nullable(),
    fatG: amount.nullable(),
    nutrition: z.object({ lessThan: z.record(z.string(), amount).optional() }).catchall(amount),
    allergens: z.array(storable.min(1)).nullable(),
    ingredients: storable,
    tags: z.array(z.enum(["vegan", "vegetarian", "gluten_free"])),
  }),
);

/** Whatever the text, a reader gives items fit to store or refuses with a message; and most damage is survived. */
function fuzz(format, texts) {
  let withDishes = 0;
  const holds = (text) => {
    try {
      const { items } = readMenu(format, text, { date: "2027-01-11", meal: "lunch" });
      withDishes += Number(menuItems.parse(items).length > 0);
    } catch (error) {
      if (error.name !== "FeedError") throw error;
    }
  };
  fc.assert(fc.property(texts, holds), { seed: 11, numRuns: 500 });
  assert.ok(withDishes > 100, `${withDishes} runs gave dishes`);
}

const awkwardText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.constantFrom(
    "",
    ".",
    "*",
    "-5",
    "1e+999",
    "5 constructor",
    "<1",
    "\0",
    "\ud83d",
    "<b>",
    "&#0;",
    "99/99/99",
    '"',
    "\n",
    ";",
  ),
);

function placesIn(value) {
  if (value === null || typeof value !== "object") return [];
  return Object.keys(value).flatMap((key) => [{ owner: value, key }, ...placesIn(value[key])]);
}

const damaged = (original, replacement) =>
  fc.array(fc.tuple(fc.noBias(fc.nat()), replacement), { minLength: 1, maxLength: 4 }).map((changes) => {
    const copy = structuredClone(original);
    const places = placesIn(copy);
    for (const [position, value] of changes) {
      const { owner, key } = places[position % places.length];
      owner[key] = value;
    }
    return copy;
  });

const ANSWERS = {
  nutrislice: nutrisliceWeek(["2027-01-11"]),
  dineoncampus: dineOnCampusPeriod("2027-01-11", { id: "a", name: "Lunch" }),
  sodexo: sodexoDay(),
  campusdish: campusDishPeriod("01/11/2027", "1"),
};

for (const [format, answer] of Object.entries(ANSWERS)) {
  test(`the ${format} reader survives any value in any field`, () => {
    const answers = damaged(answer, fc.oneof(awkwardText, fc.jsonValue({ maxDepth: 2 })));
    fuzz(
      format,
      answers.map((copy) => JSON.stringify(copy)),
    );
  });
}

test("the csv reader survives any text in any cell", () => {
  const sheet = [
    ["Date", "Meal", "Station", "Name", "Portion", "Calories", "Protein", "Allergens", "Milk", "Tags"],
    ["1/11/2027", "Lunch", "Wok", "Tofu", "4 oz", "190", "17 g", "Soy", "no", "vegan"],
    ["Monday", "Brunch", "", "Waffle", "", "250", "5", "none", "x", ""],
  ];
  fuzz(
    "csv",
    damaged(sheet, awkwardText).map((rows) => rows.join("\n")),
  );
});
