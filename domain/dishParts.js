import { PROTEIN_KINDS, foodsIn } from "./foodWords.js";

/** The parts that can go on a plate. A dish may also be a `condiment` (toppings too), a `drink` or a whole `batch`. */
export const PLATE_PARTS = ["main", "vegetable", "fruit", "starch", "side", "dessert"];

const SERVED_WITH = new Set(["with", "w", "in", "on", "over"]);
const SPOONFUL = /\b(tsp|tbsp|teaspoon|tablespoon|packet|pump)/i;
const CUT_FOR_TOPPING =
  /\b(diced|chopped|shredded|sliced|shaved|grated|crumbled|julienne|minced|deli|pickled|dried)\b/i;
const COOKED = /\b(steamed|roasted|grilled|saut[eé]|braised|blanched|seasoned|stewed|baked|fried|glazed)/i;
const BATCH_PORTION = /\b(batch|recipe|gal(lon)?s?|(full|hotel|sheet) (pan|tray))\b/i;
const ENTREE = /\b(entr[eé]e|main)/i;
const GRAMS_PER_OUNCE = 28.35;

const PART_OF_SECTION = [
  ["condiment", /^(condiment|sauce|dressing|topping|spread|garnish)/i],
  ["drink", /^(beverage|drink)/i],
  ["dessert", /^dessert/i],
];

/** One spelling for a dish's name, so that it is the same dish at every station and on every day. */
export const dishKey = (name) => name.trim().replace(/\s+/g, " ").toLowerCase();

/**
 * The foods in a dish's name. `head` is the one that says what the dish is: in English the last before any "with",
 * so "Steak Fries" are fries and "Tilapia with Chutney" is fish.
 */
export function readDishName(name) {
  const plain = name.toLowerCase().replace(/\([^()]*\)|['’]s\b/g, "");
  const tokens =
    plain
      .replace(/&/g, " and ")
      .normalize("NFD")
      .replace(/\p{M}/gu, "")
      .match(/[a-z]+/g) ?? [];
  const cut = tokens.findIndex((token, index) => index > 0 && SERVED_WITH.has(token));
  const leading = foodsIn(cut === -1 ? tokens : tokens.slice(0, cut));
  const foods = cut === -1 ? leading : [...leading, ...foodsIn(tokens.slice(cut))];
  const candidates = leading.length > 0 ? leading : foods;
  return { foods, head: candidates.findLast(({ kind }) => kind !== "flavor") ?? candidates.at(-1) };
}

/**
 * A dish's part in a meal, from its name, portion and numbers.
 * `section` is the kitchen's own category ("Entrées", "Condiments"), where it gives one.
 */
export function partOf(dish, section = "") {
  if (isWholeBatch(dish)) return "batch";
  const declared = PART_OF_SECTION.find(([, pattern]) => pattern.test(section));
  if (declared) return declared[0];
  if (SPOONFUL.test(dish.portion ?? dish.name)) return "condiment";

  const name = readDishName(dish.name);
  if (name.head) return partByName(dish, name);
  const byStation = PART_OF_SECTION.find(([, pattern]) => pattern.test(dish.station ?? ""));
  if (byStation) return byStation[0];
  return ENTREE.test(section) || isHearty(dish, 10) || dish.kcal >= 250 ? "main" : "side";
}

const isHearty = ({ kcal, proteinG }, grams) => proteinG >= grams && kcal >= 90;

function partByName(dish, { foods, head }) {
  const names = (...kinds) => foods.some(({ kind }) => kinds.includes(kind));
  const under = (kcal) => Number.isFinite(dish.kcal) && dish.kcal < kcal;
  const namesProtein = names(...PROTEIN_KINDS);

  if (head.kind === "drink" || head.kind === "dessert") return head.kind;
  if (head.kind === "sauce") return namesProtein && isHearty(dish, 15) ? "main" : "condiment";
  if (ENTREE.test(dish.portion ?? "")) return "main";
  if (head.kind === "soup") return isHearty(dish, 10) && !under(180) ? "main" : "side";
  if (head.kind === "fruit" && !namesProtein) return /\bdried\b/i.test(dish.name) ? "condiment" : "fruit";
  if (CUT_FOR_TOPPING.test(dish.name) && !COOKED.test(dish.name) && !names("salad", "meal", "starch")) {
    if (under(100)) return "condiment";
    if (under(130) && namesProtein) return "side";
  }
  if (namesProtein && isHearty(dish, 12) && !(head.kind === "cured" && under(130))) return "main";
  if (names("meal", "entree") && !["bread", "starch"].includes(head.kind)) return under(90) ? "side" : "main";

  switch (head.kind) {
    case "breakfast":
    case "pot":
      return under(90) ? "side" : "main";
    case "protein":
      return dish.kcal === null || isHearty(dish, 7) ? "main" : "side";
    case "meatless":
      return dish.proteinG >= (head.word.startsWith("egg") ? 8 : 6) ? "main" : "side";
    case "pulse":
      if (isHearty(dish, 9)) return "main";
      return names("starch") ? "starch" : "side";
    case "starch":
      return !under(300) && isHearty(dish, 10) && foods.some(({ kind }) => kind !== "starch") ? "main" : "starch";
    case "bread":
      return "starch";
    case "salad":
      if (isHearty(dish, 12)) return "main";
      if (names("starch")) return "starch";
      return namesProtein || names("pulse") ? "side" : "vegetable";
    case "vegetable":
      if (isHearty(dish, 12)) return "main";
      return under(20) && !COOKED.test(dish.name) && head.word !== "greens" ? "condiment" : "vegetable";
    case "flavor":
      // "Lemon Sole" is a main that we have no word for; a cup of peanuts or cheese is mostly fat.
      return isHearty(dish, 12) && dish.proteinG > dish.fatG * 1.5 ? "main" : "condiment";
    default:
      return "side";
  }
}

/** Kitchens sometimes publish a recipe's yield as one serving: more than anyone eats, or more grams than it weighs. */
function isWholeBatch({ kcal, proteinG, carbsG, fatG, portion }) {
  if (kcal > 1500 || proteinG > 100 || BATCH_PORTION.test(portion ?? "")) return true;
  const ounces = /^(\d+(?:\.\d+)?) ?(?:oz|ounce)/i.exec(portion ?? "")?.[1];
  return ounces > 1 && proteinG + carbsG + fatG > ounces * GRAMS_PER_OUNCE * 1.1;
}
