import { allergenWarning } from "./allergens.js";
import { suitsDiets } from "./diets.js";
import { dishKey, readDishName } from "./dishName.js";
import { PLATE_PARTS, partOf } from "./dishParts.js";
import { BREAD_KINDS } from "./foodWords.js";
import { HEADLINE_KEYS, hasKnownNumbers, toOneDecimal } from "./nutrients.js";
import { tastiestPlate } from "./plateChoice.js";
import { PLATE_GOALS } from "./plateGoals.js";

/**
 * Three or four of one meal's `menuItems` that make a meal and meet the goal, main first.
 * Null only when there is no such plate.
 *
 * @param {object[]} menuItems
 * @param {"balanced" | "high_protein" | "lighter" | "plant_based"} goal
 * @param {object} [options]
 * @param {number} [options.seed] The same seed gives the same plate.
 * @param {string[]} [options.diets] Ids from `DIETS` that every dish must suit.
 * @param {string[]} [options.avoid] Ids from `ALLERGENS`. With any, dishes of unknown allergens stay off too.
 * @param {object[]} [options.keep] Dishes of the menu that the plate must have.
 * @param {object[][]} [options.except] Plates not to give again, the latest last.
 */
export function suggestPlate(menuItems, goal, { seed = 0, diets = [], avoid = [], keep = [], except = [] } = {}) {
  const target = PLATE_GOALS.find(({ id }) => id === goal);
  if (!target) throw new RangeError(`The goal must be one of: ${PLATE_GOALS.map(({ id }) => id).join(", ")}.`);

  const allDiets = [...diets, ...target.diets];
  const allowed = (dish) => hasKnownNumbers(dish) && suitsDiets(dish, allDiets) && !allergenWarning(dish, avoid);
  const kept = candidatesFrom(keep.filter(allowed));
  const keptSlots = new Set(kept.map(({ slot }) => slot));
  if (keptSlots.size < keep.length) return null;

  const shownKeys = except.map((plate) => plate.map(({ name }) => dishKey(name)));
  const shown = new Set(shownKeys.map(signature));
  const problem = {
    kept,
    candidates: candidatesFrom(menuItems.filter(allowed)).filter(({ slot }) => !keptSlots.has(slot)),
    goal: target,
    isNew: (plate) => !shown.has(signature(plate.map(({ key }) => key))),
  };

  const plate = tastiestPlate(problem, { seed, shownKeys });
  return plate && plate.sort(mainFirst).map(({ dish }) => dish);
}

/** `{kcal, proteinG, carbsG, fatG}` for a whole plate. */
export const plateTotals = (plate) =>
  Object.fromEntries(HEADLINE_KEYS.map((key) => [key, toOneDecimal(plate.reduce((sum, dish) => sum + dish[key], 0))]));

const mainFirst = (a, b) => PLATE_PARTS.indexOf(a.part) - PLATE_PARTS.indexOf(b.part) || b.kcal - a.kcal;

const signature = (keys) => keys.sort().join("\n");

/**
 * The dishes that can go on a plate, each once however many stations serve it.
 * A plate takes one dish of a `slot`: one of each name, and one bread.
 */
function candidatesFrom(dishes) {
  const candidates = new Map();
  for (const dish of dishes) {
    const { kcal, proteinG } = dish;
    const key = dishKey(dish.name);
    const identity = `${kcal} ${proteinG} ${dish.part} ${key}`;
    if (candidates.has(identity)) continue;
    const part = dish.part ?? partOf(dish);
    // Kitchens put zeros on rows that head a build-your-own bar.
    if (!PLATE_PARTS.includes(part) || kcal <= 0) continue;
    const slot = part === "starch" && BREAD_KINDS.includes(readDishName(dish.name).head?.kind) ? "bread" : key;
    candidates.set(identity, { dish, key, slot, part, isMain: part === "main", kcal, proteinG });
  }
  return [...candidates.values()];
}
