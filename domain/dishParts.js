import { KCAL_PER_GRAM } from "./diets.js";
import { readDishName } from "./dishName.js";
import { isGlassful, isSpoonful, isWholeBatch } from "./dishPortion.js";
import { BREAD_KINDS, PASTAS, PROTEIN_KINDS, STARCH_KINDS } from "./foodWords.js";

/** The parts that can go on a plate. A dish may also be a `condiment` (toppings too), a `drink` or a whole `batch`. */
export const PLATE_PARTS = ["main", "vegetable", "fruit", "starch", "side", "dessert"];

const CUT_FOR_TOPPING =
  /\b(diced|chopped|shredded|sliced|shaved|grated|crumbled|julienned?|minced|deli|pickled|dried)\b/i;
const COOKED =
  /\b(steamed|roast|grilled|saut[eé]|braised|blanched|seasoned|stewed|baked|fried|glazed|rubbed|crusted|charred|stuffed)/i;
const ENTREE = /\b(entr[eé]e|main)/i;
const SWEET_OR_SAVORY = ["cake", "pie", "tart", "bar", "muffin", "turnover", "pastry", "pudding", "crumble"];
const ONE_DISH_MEAL = /\b(casserole|bake|hotdish)\b/i;
const PASTA_SAUCES = ["marinara", "alfredo", "pomodoro", "carbonara", "arrabbiata", "puttanesca", "pesto", "sauce"];
const COLD_CUTS = ["ham", "turkey", "breast", "beef", "pastrami"];
const FILLING_KINDS = ["protein", "cured", "pulse", "vegetable", "salad", "meal"];
const LEAFY_BASES = ["greens", "spring mix"];
const PROTEIN_SHARE_OF_A_MAIN = 0.115;

const PART_OF_SECTION = [
  ["condiment", /^(condiment|sauce|dressing|topping|spread|garnish)|(condiments|dressings|toppings)$/i],
  ["drink", /^(beverage|drink)|(beverages|drinks)$/i],
  ["dessert", /^(dessert|sweets)|desserts$/i],
];
const partOfSection = (section) => PART_OF_SECTION.find(([, pattern]) => pattern.test(section ?? ""))?.[0];

const isHearty = ({ kcal, proteinG }, grams) => proteinG >= grams && kcal >= 90;
const isUnder = ({ kcal }, limit) => Number.isFinite(kcal) && kcal < limit;
const energyFrom = (dish, key) => (dish[key] * KCAL_PER_GRAM[key]) / dish.kcal;
const isSugary = ({ kcal, nutrition }) => nutrition?.sugarG * KCAL_PER_GRAM.carbsG > kcal * 0.3;
const hasProteinOfAMain = (dish) => energyFrom(dish, "proteinG") >= PROTEIN_SHARE_OF_A_MAIN;
const hasNumbersOfAMain = (dish) => isHearty(dish, 10) && hasProteinOfAMain(dish);

/**
 * A dish's part in a meal, from its name, portion and numbers.
 * `section` is the kitchen's own category ("Entrées", "Condiments"), where it gives one.
 */
export function partOf(dish, section = "") {
  if (isWholeBatch(dish)) return "batch";
  const declared = section && partOfSection(section);
  if (declared) return declared;
  if (isSpoonful(dish)) return "condiment";

  const name = readDishName(dish.name);
  if (!name.head) return ENTREE.test(section) ? "main" : partByNumbers(dish);
  const part = partByName(dish, name);
  // A "Toppings" or "Beverages" station may also hold the dish that they go with, but its "Orange" is no fruit.
  const byStation = part === "main" ? undefined : partOfSection(dish.station);
  return byStation && byStation !== "dessert" ? byStation : part;
}

/** For a name that tells nothing, such as "Wildcat Stack" or "Boom Boom". */
function partByNumbers(dish) {
  const byStation = partOfSection(dish.station);
  if (byStation) return byStation;
  if (!(dish.kcal > 0) || dish.proteinG === null) return "side";
  const [protein, fat] = [energyFrom(dish, "proteinG"), energyFrom(dish, "fatG")];

  if (fat >= 0.7 && dish.proteinG < 12) return "condiment";
  if (isUnder(dish, 80) && dish.proteinG < 2) return "condiment";
  if (isSugary(dish) && isGlassful(dish)) return "drink";
  if (dish.fatG === 0 && protein < 0.03) return "drink";
  if (isSugary(dish) && dish.proteinG < 15 && !isUnder(dish, 80)) return "dessert";
  if (hasNumbersOfAMain(dish) || (!isUnder(dish, 250) && isHearty(dish, 8) && protein >= 0.09)) return "main";
  if (!isUnder(dish, 180) && readDishName(dish.station ?? "").head?.kind === "meal") return "main";
  return !isUnder(dish, 200) && protein < 0.075 ? "dessert" : "side";
}

function partByName(dish, { foods, head }) {
  const names = (...kinds) => foods.some(({ kind }) => kinds.includes(kind));
  const namesProtein = names(...PROTEIN_KINDS);

  // "Cider Glazed Branzino" ends in a food that we have no word for.
  if (!head.isLast && COOKED.test(dish.name) && isHearty(dish, 15) && head.kind !== "flavor") return "main";

  switch (head.kind) {
    case "drink":
      return "drink";
    case "dessert": {
      if (!SWEET_OR_SAVORY.includes(head.word)) return "dessert";
      if (names("protein", "meatless", "pulse") && hasProteinOfAMain(dish)) return "main";
      const maybeSavory =
        (head.word === "pie" && energyFrom(dish, "proteinG") > 0.14) ||
        names("cured", "meal", "entree", "starch", "vegetable");
      return maybeSavory && hasNumbersOfAMain(dish) ? "main" : "dessert";
    }
    case "sauce":
      return namesProtein && isHearty(dish, 15) && dish.proteinG > Math.min(dish.fatG, 20) ? "main" : "condiment";
    case "casing":
      return hasNumbersOfAMain(dish) && (namesProtein || dish.fatG >= 10) ? "main" : "condiment";
  }

  if (head.kind === "meal" && names("dessert") && !namesProtein && dish.proteinG < 9) return "dessert";
  if (ENTREE.test(dish.portion ?? "")) return "main";
  if (head.kind === "soup") return isHearty(dish, 10) && !isUnder(dish, 180) ? "main" : "side";
  if (head.kind === "fruit" && !namesProtein) return names("drink") ? "drink" : partOfFruit(dish, head);
  if (isColdCut(dish, head)) return "condiment";
  if (CUT_FOR_TOPPING.test(dish.name) && !COOKED.test(dish.name) && !names("salad", "meal", "starch")) {
    if (isUnder(dish, 100) || head.word === "bacon") return "condiment";
    if (isUnder(dish, 130) && namesProtein) return "side";
  }
  if (namesProtein && isHearty(dish, 12) && !(head.kind === "cured" && isUnder(dish, 130))) return "main";
  if (/ on /i.test(dish.name) && names(...BREAD_KINDS) && !isUnder(dish, 200)) return "main";
  if (names("meal", "entree") && ![...STARCH_KINDS, "vegetable", "garnish"].includes(head.kind)) {
    return isUnder(dish, 90) ? "side" : "main";
  }
  if (ONE_DISH_MEAL.test(dish.name) && (namesProtein || names("pulse")) && isHearty(dish, 6)) return "main";
  return partByKind(dish, { foods, head }, names);
}

function isColdCut(dish, head) {
  if (!COLD_CUTS.includes(head.word)) return false;
  if (/\bdeli\b/i.test(dish.station)) return isUnder(dish, 130);
  // A small chicken breast is still served hot.
  return isUnder(dish, /chicken/i.test(dish.name) ? 55 : 80);
}

function partByKind(dish, { foods, head }, names) {
  switch (head.kind) {
    case "breakfast":
    case "pot":
      return isUnder(dish, 60) ? "side" : "main";
    case "protein":
      return dish.kcal === null || dish.proteinG >= 9 || isHearty(dish, 6) ? "main" : "side";
    case "meatless":
      if (head.word.startsWith("egg")) return dish.proteinG >= 8 ? "main" : "side";
      return dish.proteinG >= 6 || isHearty(dish, 4) ? "main" : "side";
    case "pulse":
      if (isHearty(dish, 9)) return "main";
      return names("starch") ? "starch" : "side";
    case "starch":
      return isStarchAMeal(dish, { foods, head }, names) ? "main" : "starch";
    case "tableBread":
    case "plainBread":
      // A "Tuna Baguette" is a sandwich.
      return names(...FILLING_KINDS) && !isUnder(dish, 200) && isHearty(dish, 7) ? "main" : "starch";
    case "snack":
      return "starch";
    case "salad":
      if (isHearty(dish, 12)) return "main";
      if (names("starch")) return "starch";
      return names("pulse", ...PROTEIN_KINDS) ? "side" : "vegetable";
    case "vegetable":
    case "garnish":
      if (isHearty(dish, names("meal", "entree") || (!head.isLast && dish.kcal >= 220) ? 7 : 12)) return "main";
      if (COOKED.test(dish.name) || LEAFY_BASES.includes(head.word)) return "vegetable";
      return isUnder(dish, 20) || !names("vegetable") ? "condiment" : "vegetable";
    case "flavor": {
      // "Lemon Turbot" and "Cheese Pide" are mains that we have no word for. Cheese, nuts and salami have no carbs.
      const isADish = dish.carbsG >= 20 || (!head.isLast && dish.proteinG > dish.fatG * 1.5);
      return isADish && hasNumbersOfAMain(dish) && energyFrom(dish, "fatG") < 0.6 ? "main" : "condiment";
    }
    default:
      return "side";
  }
}

/** Pasta in a sauce, or rice or potatoes with enough else in them. */
function isStarchAMeal(dish, { foods, head }, names) {
  if (isUnder(dish, 200) || !isHearty(dish, 6)) return false;
  const hasSauce = names("pot", "meal") || foods.some(({ word }) => PASTA_SAUCES.includes(word));
  if (PASTAS.includes(head.word) && (hasSauce || /\bbaked?\b/i.test(dish.name))) return true;
  if (dish.proteinG < 7) return false;
  if (names("protein", "cured") || (names("vegetable", "pulse") && !isUnder(dish, 250))) return true;
  return !isUnder(dish, 300) && isHearty(dish, 10) && (foods.some(({ kind }) => kind !== "starch") || dish.fatG >= 8);
}

/** Fruit lends its name to dressings, drinks and sweets, whose numbers give them away. */
function partOfFruit(dish, head) {
  if (/\bdried\b/i.test(dish.name)) return "condiment";
  const isTooRich = dish.fatG > 3 || dish.proteinG > 4 || (dish.kcal > 135 && !(head.isLast && dish.proteinG > 0));
  if (!isTooRich) return "fruit";
  const part = partByNumbers(dish);
  if (part !== "side") return part;
  return energyFrom(dish, "fatG") > 0.55 ? "condiment" : "dessert";
}
