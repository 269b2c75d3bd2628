import assert from "node:assert/strict";
import { test } from "node:test";
import { partOf } from "../../domain/dishParts.js";
import { WORDS_BY_KIND } from "../../domain/foodWords.js";
import { dish } from "../support/dishes.js";

const withMacros = (name, kcal, proteinG, carbsG, fatG, fields) =>
  dish(name, kcal, proteinG, { carbsG, fatG, ...fields });

function assertParts(examples) {
  for (const [part, dishes] of Object.entries(examples)) {
    for (const example of dishes) assert.equal(partOf(example), part, example.name);
  }
}

test("a dish's part goes by what its name ends in, its portion and its numbers", () => {
  assertParts({
    main: [
      dish("Trout with Mango Salsa", 200, 26),
      dish("Eggplant Parmesan", 320, 11),
      dish("Turkey Pot Pie", 450, 19),
      dish("Lemon Turbot", 160, 24),
      dish("Peanut Butter & Jelly Sandwich", 390, 11),
      dish("Caprese on Ciabatta", 480, 20),
      dish("Pumpkin Ravioli", 340, 11),
    ],
    starch: [dish("Steak Fries", 210, 3), dish("Potato Salad", 180, 3), dish("Mashed Potatoes and Gravy", 230, 4)],
    vegetable: [
      dish("Honey Glazed Carrots", 70, 1),
      dish("Sautéed Green Beans", 45, 2),
      dish("Fajita Vegetables", 95, 1),
    ],
    fruit: [withMacros("Sliced Peaches", 60, 1, 14, 0)],
    side: [dish("Chicken Noodle Soup", 110, 7), dish("Bacon", 90, 6)],
    dessert: [dish("Carrot Cake", 350, 4), dish("Rice Pudding", 190, 4), dish("Cookie Pizza", 310, 4)],
    drink: [dish("Chocolate Milk", 210, 8), dish("Mango Protein Smoothie", 300, 20)],
    condiment: [
      dish("Chicken Gravy", 60, 2),
      dish("Roasted Peanuts", 420, 18, { fatG: 36 }),
      dish("Shredded Carrots", 25, 0),
      dish("Taco and Burrito Sauce", 90, 1),
      dish("Oven Roasted Turkey", 60, 11),
      dish("Zhug", 90, 2, { portion: "1 tbsp" }),
    ],
    batch: [
      dish("Lamb Stew", 2800, 90),
      withMacros("Steamed Rice", 820, 16, 180, 2),
      dish("Pulled Pork", 700, 80, { portion: "2 oz" }),
      dish("Three Bean Salad", 880, 30, { portion: "1000 grams" }),
      dish("Turkey Gravy", 900, 24, { portion: "2 quarts" }),
    ],
  });
});

test("a shell, a bun or an empty wrap is no dish", () => {
  assertParts({
    condiment: ["Taco Shells", "Hot Dog Buns", "Spinach Wrap", "Pizza Dough", "Waffle Batter"].map((name) =>
      dish(name, 280, 8),
    ),
    main: [dish("Turkey Spinach Wrap", 420, 26)],
  });
});

test("a small helping of fish, pasta in a sauce and a filled roll are mains", () => {
  assertParts({
    main: [
      dish("Broiled Perch", 65, 12),
      dish("Smoky Chicken Breast", 70, 13),
      dish("Tuna Cake", 85, 9),
      dish("Rotini Pomodoro", 240, 7),
      dish("Turkey Rice Casserole", 160, 9),
      dish("Ham and Brie Baguette", 290, 11),
    ],
    starch: [dish("Rotini", 240, 7), dish("Baguette", 290, 11), dish("Egg Bagel", 280, 10)],
  });
});

test("numbers overrule a misleading name", () => {
  assertParts({
    main: [
      dish("Salmon Cakes", 280, 20),
      dish("White Pie", 330, 14),
      dish("Taco Bar", 520, 26),
      dish("Cider Glazed Branzino", 210, 28),
      withMacros("Orange Roughy", 110, 22, 0, 1),
      dish("Mushroom Pithivier", 380, 9),
    ],
    dessert: [withMacros("Bananas Foster", 310, 2, 52, 11), dish("Peanut Butter Pie", 480, 14)],
    drink: [withMacros("Orange Crush", 160, 0, 43, 0)],
    condiment: [withMacros("Raspberry Walnut", 110, 0, 9, 8), withMacros("Smoked Gouda", 200, 14, 1, 16)],
  });
});

test("a name with no known word goes by its numbers and its station", () => {
  assertParts({
    main: [
      withMacros("Wildcat Stack", 620, 32, 48, 32),
      withMacros("Garden Slice", 240, 6, 36, 8, { station: "Pizza" }),
    ],
    dessert: [
      withMacros("Death by Chocolate", 520, 6, 64, 28),
      withMacros("Kunafa", 430, 12, 52, 20, { nutrition: { sugarG: 36 } }),
    ],
    condiment: [withMacros("Boom Boom", 160, 0, 3, 17), withMacros("Fat Free French", 45, 0, 11, 0)],
    drink: [withMacros("Arnold Palmer", 120, 0, 30, 0), withMacros("Apple", 110, 0, 28, 0, { station: "Cold Drinks" })],
  });
});

test("a name can be filed under what the dish is", () => {
  assertParts({
    drink: [dish("Juice, Tomato", 50, 2)],
    condiment: [dish("Gravy - Turkey", 90, 7), dish("Wrap, Spinach", 290, 8)],
    side: [dish("Soup: Chicken Noodle", 110, 7)],
  });
});

test("no food word has two kinds", () => {
  const all = Object.values(WORDS_BY_KIND).flat();
  assert.deepEqual(
    all.filter((word, index) => all.indexOf(word) !== index),
    [],
  );
});
