// What a person would put together: a main, a vegetable or fruit, and one starch, that go with each other.
// Each departure from that has a cost. No cost is negative, which the search in plateChoice.js relies on.
import { veganCaveat } from "./diets.js";
import { traitsOf } from "./dishTraits.js";

/** For each main after the first, before it is known which. Most also cost a repeat. */
export const COST_OF_ANOTHER_MAIN = 3;

const COST_OF_PART = { main: 0, vegetable: 0, fruit: 0.4, starch: 0, side: 0.9, dessert: 6 };
const COST_OF_REPEAT = { main: 6, vegetable: 0.8, fruit: 2.5, starch: 12, side: 2.5, dessert: 9 };
const COST_OF_DISH = {
  chance: 2,
  mainShownLast: 4.5,
  sideShownLast: 1.2,
  slightMain: 1.5,
  mainForAnotherMeal: 2,
  mouthful: 1.5,
  doubtfulVeganTag: 2,
  unknownMain: 0.7,
  unknownSide: 6,
  bareStarch: 3.5,
  fries: 0.8,
};
const COST_OF_PAIR = {
  twoStarchyMains: 1.25,
  sameFoodTwice: 3.5,
  meatOnTheSide: 4,
  starchWithStarchyMain: 2.5,
  grainOrBreadWithStarchyMain: 6,
  wrongStarchForAPot: 2,
  wrongTimeOfDay: 3,
};
const COST_OF_PLATE = {
  // A kitchen plans each station's dishes to go together, and each station has its own line.
  anotherStation: 0.8,
  noProduce: 7,
  noStarch: 2,
  perKcalShortOfAMeal: 1 / 50,
  perGramShortOfProtein: 1 / 5,
};
const A_MEAL = { kcal: 350, proteinG: 15 };
const FADING_PER_SHUFFLE = 0.7;

/** A steady number from 0 to 1 for this seed and name (FNV-1a, then a MurmurHash3 mix). */
function chance(seed, key) {
  const text = `${seed} ${key}`;
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

/** A candidate with its traits and its own `cost`. `shownKeys` has the dishes of each plate shown, the latest last. */
export function withTaste(candidate, { seed, shownKeys }) {
  const { dish, key, slot, part, isMain, kcal, proteinG } = candidate;
  const traits = traitsOf(candidate);
  const cost = costOfDish(candidate, traits) + costOfShowingAgain(candidate, shownKeys);
  return {
    dish,
    key,
    slot,
    part,
    isMain,
    kcal,
    proteinG,
    traits,
    cost: cost + COST_OF_DISH.chance * chance(seed, key),
  };
}

function costOfDish({ dish, part, isMain, kcal, proteinG }, { kind, isProduce, isBare, isFries, isMorningFood }) {
  const isUnplaced = !kind || (part === "dessert" && kind !== "dessert");
  return (
    COST_OF_PART[part] +
    (isMain && (kcal < 120 || proteinG < 6 || kind === "pulse") ? COST_OF_DISH.slightMain : 0) +
    (isMain && dish.meal === (isMorningFood ? "dinner" : "breakfast") ? COST_OF_DISH.mainForAnotherMeal : 0) +
    (kcal < (isProduce ? 20 : 45) ? COST_OF_DISH.mouthful : 0) +
    (veganCaveat(dish) ? COST_OF_DISH.doubtfulVeganTag : 0) +
    (isUnplaced ? COST_OF_DISH[isMain ? "unknownMain" : "unknownSide"] : 0) +
    (isBare ? COST_OF_DISH.bareStarch : 0) +
    (isFries ? COST_OF_DISH.fries : 0)
  );
}

/** Shuffle should move on, above all from the main, and not swing between two plates. */
function costOfShowingAgain({ key, isMain }, shownKeys) {
  const shownAt = shownKeys.findLastIndex((keys) => keys.includes(key));
  if (shownAt < 0) return 0;
  const shufflesSince = shownKeys.length - 1 - shownAt;
  return COST_OF_DISH[isMain ? "mainShownLast" : "sideShownLast"] * FADING_PER_SHUFFLE ** shufflesSince;
}

/** What one more dish costs, by itself and beside those on the plate. */
export function costOfAdding(next, plate) {
  let cost = next.cost;
  let isAnotherStation = plate.length > 0;
  for (const other of plate) {
    cost += clash(other, next) + clash(next, other) + costOfRepeat(other, next);
    if (other.dish.station === next.dish.station) isAnotherStation = false;
  }
  return isAnotherStation ? cost + COST_OF_PLATE.anotherStation : cost;
}

function clash(a, b) {
  const isSameFood = b.traits.foods.includes(a.traits.head) || (a.traits.kind === "pulse" && b.traits.kind === "pulse");
  return (isSameFood ? COST_OF_PAIR.sameFoodTwice : 0) + (a.isMain ? clashWithMain(a.traits, b.part, b.traits) : 0);
}

function clashWithMain(main, part, other) {
  let cost = isForAnotherTimeOfDay(main, part, other) ? COST_OF_PAIR.wrongTimeOfDay : 0;
  if (main.isStarchyMain && part === "starch") {
    cost +=
      COST_OF_PAIR[
        other.isGrain || other.kind === "plainBread" ? "grainOrBreadWithStarchyMain" : "starchWithStarchyMain"
      ];
  }
  if (main.isStarchyMain && other.isStarchyMain) cost += COST_OF_PAIR.twoStarchyMains;
  if (main.wantsRice && (other.isBare || other.isPotato)) cost += COST_OF_PAIR.wrongStarchForAPot;
  // Bacon belongs beside eggs or pancakes, but not a scoop of egg salad beside a burger.
  if (other.isMeatSide && !main.isMorningFood) cost += COST_OF_PAIR.meatOnTheSide;
  return cost;
}

function isForAnotherTimeOfDay(main, part, other) {
  if (!main.isMorningFood) return other.isMorningFood;
  return part === "vegetable" || other.kind === "soup" || other.isGrain;
}

function costOfRepeat(a, b) {
  if (a.part !== b.part) return 0;
  const isASide = a.isMain && (goesBeside(a.traits, b.traits) || goesBeside(b.traits, a.traits));
  return isASide ? 0 : COST_OF_REPEAT[a.part];
}

/** Beans, lo mein or pancakes can be a meal's main, but beside chicken or eggs they are its side. */
function goesBeside(main, { kind }) {
  if (kind === "pulse") return main.kind !== "pulse";
  return !main.isStarchyMain && kind === (main.isMorningFood ? "breakfast" : "starch");
}

/** What a finished plate lacks. */
export const costOfGaps = ({ plate, kcal, proteinG }) =>
  (plate.some(({ traits }) => traits.isProduce) ? 0 : COST_OF_PLATE.noProduce) +
  (plate.some(({ part, traits }) => part === "starch" || traits.isStarchyMain) ? 0 : COST_OF_PLATE.noStarch) +
  Math.max(A_MEAL.kcal - kcal, 0) * COST_OF_PLATE.perKcalShortOfAMeal +
  Math.max(A_MEAL.proteinG - proteinG, 0) * COST_OF_PLATE.perGramShortOfProtein;
