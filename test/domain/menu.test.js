import assert from "node:assert/strict";
import { test } from "node:test";
import { ALLERGENS, allergenWarning } from "../../domain/allergens.js";
import { CALORIE_SCALE, suitsDiets, veganCaveat, withinCalories } from "../../domain/diets.js";
import { currentMeal, formatHours, hallStatus, openingOn } from "../../domain/hallHours.js";
import { arrangeMeal, servingsByDish, staleAge } from "../../domain/menu.js";
import { formatAmount } from "../../domain/nutrients.js";
import { HOUR, campusInstant } from "../../domain/time.js";
import { dish, namesOf } from "../support/dishes.js";

const stew = (fields) => dish("Stew", 300, 10, fields);

test("an untagged meat dish never passes Vegetarian, and no tag is guessed from a name", () => {
  assert.equal(suitsDiets(dish("Beef Brisket", 300, 25), ["vegetarian"]), false);
  assert.equal(suitsDiets(dish("Vegan Chili", 300, 10), ["vegan"]), false);
  assert.equal(suitsDiets(stew({ tags: ["vegan"] }), ["vegetarian"]), true);
  assert.equal(suitsDiets(stew({ tags: ["vegetarian"] }), ["vegan"]), false);
  assert.equal(suitsDiets(stew({ tags: ["vegan"] }), ["vegan", "high_protein"]), false);
});

test("high protein is 20 g, or 30% of energy when there is any", () => {
  const passes = ([kcal, proteinG]) => suitsDiets(dish("Dish", kcal, proteinG), ["high_protein"]);
  assert.deepEqual(
    [
      [900, 20],
      [null, 20],
      [200, 15],
    ].map(passes),
    [true, true, true],
  );
  assert.deepEqual(
    [
      [900, 19.9],
      [201, 15],
      [0, 1],
      [null, 19],
      [100, null],
    ].filter(passes),
    [],
  );
});

test("gluten-free needs the tag, and no wheat or gluten in any wording", () => {
  const passes = (allergens) => suitsDiets(stew({ tags: ["gluten_free"], allergens }), ["gluten_free"]);
  assert.equal(passes(["Milk"]), true);
  assert.deepEqual([["WHEAT"], ["Whole wheat flour"], ["May contain gluten"]].filter(passes), []);
  assert.equal(suitsDiets(stew(), ["gluten_free"]), false);
});

test("a vegan tag gets a caveat when the allergens contradict it", () => {
  assert.equal(veganCaveat(stew({ tags: ["vegan"], allergens: ["Egg", "Dairy"] })), "Lists milk and eggs");
  assert.equal(veganCaveat(stew({ allergens: ["Milk"] })), null);
});

test("no spelling lets an allergen through, and peanuts, tree nuts, fish and shellfish stay apart", () => {
  const spellings = {
    peanuts: ["Peanut", "PEANUTS", "May contain peanuts", "Groundnuts", "Pea nuts"],
    tree_nuts: ["Treenuts", "Tree Nuts", "tree-nut", "tree_nuts", "Almonds", "Coconut", "Pine nuts"],
    "peanuts,tree_nuts": ["Nuts", "Mixed nuts", "Nutmeats"],
    milk: ["Dairy", "Milk/Lactose", "Halloumi"],
    eggs: ["Egg", "EGGS"],
    "wheat,gluten": ["Wheat", "Cereals containing gluten"],
    gluten: ["Barley", "Oats"],
    soy: ["Soybean", "Soya", "Soy lecithin"],
    fish: ["Finfish", "Anchovies", "Haddock", "Mahi Mahi"],
    shellfish: ["Shellfish", "Shell fish", "Shelfish", "Crustaceans", "Molluscs", "Calamari"],
    "fish,shellfish": ["Seafood"],
    sesame: ["Sesame Seeds", "Tahini"],
    "": ["Eggplant", "Nutmeg", "Garlic", "Veggies", "Pork", "Sulphites", "May contain mustard"],
  };
  for (const [expected, labels] of Object.entries(spellings)) {
    for (const label of labels) {
      const caught = ALLERGENS.filter(({ id }) => allergenWarning(stew({ allergens: [label] }), [id]));
      assert.equal(caught.map(({ id }) => id).join(), expected, label);
    }
  }
});

test("a warning tells listed, possible, mentioned and unknown allergens apart", () => {
  const warning = (fields, avoid = ["peanuts", "milk"]) => allergenWarning(stew(fields), avoid);
  assert.equal(warning({ allergens: ["Milk", "May contain peanuts"] }), "Contains milk · May contain peanuts");
  assert.equal(warning({ ingredients: "Coconut milk, peanut butter" }), "Mentions peanuts");
  assert.equal(warning({ name: "Peanut Noodles", ingredients: "Noodles, house sauce" }), "Mentions peanuts");
  assert.equal(warning({ name: "Vegan Mac & Cheese", ingredients: "Pasta, peanut-free sauce" }), null);
  assert.equal(warning({ allergens: null }), "Allergens unknown");
  assert.equal(warning({ allergens: null }, []), null);
  assert.equal(warning({ allergens: ["Soy"] }), null);
});

test("a code, a typo or a note in place of an allergen rules nothing out", () => {
  const namesAnotherFood = ["Milk Penuts", "Penuts or pork", "Ask about the spicy sauce", "Fillet", "Seeds"];
  for (const label of ["TN", "7", "Penuts", "Cacahuate", "Ask the chef", "Shared fryer", ...namesAnotherFood]) {
    assert.equal(allergenWarning(stew({ allergens: ["Soy", label] }), ["peanuts"]), "Allergens unclear", label);
  }
});

test("a missing amount is a dash and outside every calorie range, and the slider's top has no ceiling", () => {
  const within = (kcal, min, max) => withinCalories({ kcal }, { min, max });
  assert.deepEqual([within(null, 0, 1000), within(null, 0, 950), within(null, 50, 1000)], [true, false, false]);
  assert.deepEqual([within(1400, 50, 1000), within(300, 100, 300), within(301, 100, 300)], [true, true, false]);

  const trace = dish("Tea", null, 0, { fatG: 0, nutrition: { lessThan: { proteinG: 1 } } });
  const shown = ["proteinG", "fatG", "sugarG"].map((key) => formatAmount(trace, key, "g"));
  assert.deepEqual(shown, ["<1 g", "0 g", "–"]);
});

test("High protein sorts by grams, and dishes with avoided or unknown allergens are folded away", () => {
  const menu = [
    dish("Spinach", 10, 1),
    dish("Rice", 200, 4),
    dish("Turkey", 200, 30),
    dish("Satay", 300, 25, { allergens: ["Peanuts"] }),
    dish("Special", 300, 22, { allergens: null }),
  ];
  const { stations, folded } = arrangeMeal(menu, {
    diets: ["high_protein"],
    calories: CALORIE_SCALE,
    avoid: ["peanuts"],
  });
  assert.deepEqual(namesOf(stations.flatMap(({ dishes }) => dishes)), ["Turkey", "Spinach"]);
  assert.deepEqual(namesOf(folded), ["Satay", "Special"]);
});

test("a dish's servings start with the next one at the student's hall, and count brunch once", () => {
  const serving = (id, date, meal, fields) => stew({ id, date: `2027-01-${date}`, meal, hallId: "north", ...fields });
  const items = [
    serving("over", 11, "breakfast"),
    serving("brunch", 12, "breakfast", { mealLabel: "Brunch" }),
    serving("brunch again", 12, "lunch", { mealLabel: "Brunch" }),
    serving("elsewhere", 11, "dinner", { hallId: "east" }),
    serving("next", 11, "dinner", { name: "STEW" }),
  ];
  const servings = servingsByDish(items, { today: "2027-01-11", meal: "lunch", hallId: "north" }).get("stew");
  assert.deepEqual(
    servings.map(({ id }) => id),
    ["next", "elsewhere", "brunch", "over"],
  );
});

test("a menu shows its age after 36 hours", () => {
  assert.deepEqual(
    [36, 37, 80].map((hours) => staleAge(0, hours * HOUR)),
    [null, "37 hours", "3 days"],
  );
});

const ZONE = "America/Chicago";
const DATE = "2027-03-13";
const at = (clock, date = DATE) => campusInstant(date, clock, ZONE);
const HOURS = [
  { label: "Breakfast", open: "07:00", close: "09:30" },
  { label: "Lunch", open: "11:00", close: "17:00" },
  { label: "Late Night", open: "17:00", close: "03:30" },
].map((entry) => openingOn(DATE, entry, ZONE));

test("a hall is open until its last unbroken meal ends, also past midnight as the clocks change", () => {
  const moments = [
    at("06:00"),
    at("07:00"),
    at("09:30"),
    at("12:00"),
    at("03:29", "2027-03-14"),
    at("03:30", "2027-03-14"),
  ];
  assert.deepEqual(
    moments.map((now) => hallStatus(HOURS, now, ZONE).text),
    [
      "Opens at 7:00 AM",
      "Open until 9:30 AM",
      "Opens at 11:00 AM",
      "Open until 3:30 AM",
      "Open until 3:30 AM",
      "Closed for today",
    ],
  );
  assert.equal(formatHours(HOURS, ZONE), "7:00 AM – 9:30 AM, 11:00 AM – 3:30 AM");
});

test("the current meal goes by the hall's meal times, or else by the campus clock", () => {
  const mealsBy = (hours) => ["00:30", "09:45", "16:30", "23:00"].map((clock) => currentMeal(hours, at(clock), ZONE));
  assert.deepEqual(mealsBy(HOURS), ["breakfast", "lunch", "lunch", "dinner"]);
  assert.deepEqual(mealsBy([]), ["breakfast", "breakfast", "dinner", "dinner"]);
});
