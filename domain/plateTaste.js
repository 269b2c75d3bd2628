// Among the plates that meet a goal, picks one that a person would put together: a main, a vegetable or fruit, and
// one starch. Each departure from that has a cost, and the cheapest plate wins. No cost is negative.
import { veganCaveat } from "./diets.js";
import { readDishName } from "./dishName.js";
import { PROTEIN_KINDS } from "./foodWords.js";
import { PLATE_SIZES, meetsGoal } from "./plateGoals.js";

const COST_OF_PART = { main: 0, vegetable: 0, fruit: 0.4, starch: 0, side: 0.9, dessert: 3.5 };
const COST_OF_REPEAT = { main: 5, vegetable: 0.6, fruit: 2.5, starch: 10, side: 1.5, dessert: 9 };
const COST = {
  chance: 2,
  onLastPlate: 1.5,
  slightMain: 1.5,
  mouthful: 1.5,
  doubtfulVeganTag: 2,
  unknownMain: 0.7,
  unknownSide: 6,
  bareStarch: 2.5,
  fries: 0.8,
  meatOnTheSide: 4,
  mainAsASide: 1,
  twoStarchyMains: 1.25,
  sameFoodTwice: 3.5,
  starchWithStarchyMain: 2.5,
  breadWithStarchyMain: 6,
  sweetWithSavory: 3,
  noProduce: 5,
  noStarch: 1.5,
  perKcalShortOfAMeal: 1 / 50,
};
const PASTA = /^(pasta|noodle|penne|ziti|farfalle|fusilli|cavatappi|.+(ini|oni|etti|ine))$/;
const KCAL_OF_A_MEAL = 350;
const [FEWEST, MOST] = PLATE_SIZES;

// Bounds the time on a huge menu. The plate that is best by then still meets the goal.
const MOST_STEPS = 40_000;
const STEPS_TO_WEIGH_A_DISH = 8;

/** A steady number from 0 to 1 for this seed and name (FNV-1a, then a MurmurHash3 mix). */
function chance(seed, key) {
  const text = `${seed} ${key}`;
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

function withTaste(candidate, { seed, lastKeys }) {
  const { key, slot, part, isMain, kcal, proteinG, dish } = candidate;
  const name = readDishName(dish.name);
  const { kind, word: head } = name.head ?? {};
  // Sliced bread and boiled pasta wait for a filling or a sauce, which a plate leaves off.
  const isBare = kind === "plainBread" || kind === "snack" || (dish.fatG < 3 && PASTA.test(head));
  const wantsRice = ["pot", "pulse"].includes(kind) && !name.foods.some((food) => food.kind === "starch");
  const starchyMain = isMain && ((dish.carbsG >= 25 && !wantsRice) || kind === "meal" || kind === "breakfast");
  const isUnplaced = !kind || (part === "dessert" && kind !== "dessert");
  const cost =
    COST_OF_PART[part] +
    COST.chance * chance(seed, key) +
    (lastKeys.includes(key) ? COST.onLastPlate : 0) +
    (isMain && (kcal < 120 || proteinG < 6 || kind === "pulse") ? COST.slightMain : 0) +
    (kcal < (part === "vegetable" || part === "fruit" ? 20 : 45) ? COST.mouthful : 0) +
    (veganCaveat(dish) ? COST.doubtfulVeganTag : 0) +
    (isUnplaced ? COST[isMain ? "unknownMain" : "unknownSide"] : 0) +
    (part === "starch" && isBare ? COST.bareStarch : 0) +
    (head === "fry" || head === "tot" ? COST.fries : 0);
  const meatSide = part === "side" && kind !== "soup" && name.foods.some((food) => PROTEIN_KINDS.includes(food.kind));
  const foods = name.foods.map(({ word }) => word);
  return { dish, key, slot, part, isMain, kcal, proteinG, kind, head, foods, starchyMain, meatSide, cost };
}

function clash(a, b) {
  let cost = b.foods.includes(a.head) || (a.kind === "pulse" && b.kind === "pulse") ? COST.sameFoodTwice : 0;
  if (a.starchyMain && b.part === "starch") {
    cost += b.kind === "plainBread" ? COST.breadWithStarchyMain : COST.starchWithStarchyMain;
  }
  if (a.starchyMain && b.starchyMain) cost += COST.twoStarchyMains;
  // Bacon belongs beside eggs or pancakes, but not a scoop of egg salad beside a burger.
  if (b.meatSide && a.isMain && a.dish.meal !== "breakfast") cost += COST.meatOnTheSide;
  if (a.kind === "breakfast" && (b.part === "vegetable" || b.kind === "soup")) cost += COST.sweetWithSavory;
  return cost;
}

/** Beans, lo mein or pancakes can be a meal's main, but beside chicken or eggs they are its side. */
function goesBeside(main, { kind, dish }) {
  if (kind === "pulse") return main.kind !== "pulse";
  return !main.starchyMain && (kind === "breakfast" ? dish.meal === "breakfast" : kind === "starch" && dish.kcal < 350);
}

function costOfRepeat(a, b) {
  if (a.part !== b.part) return 0;
  return a.isMain && (goesBeside(a, b) || goesBeside(b, a)) ? COST.mainAsASide : COST_OF_REPEAT[a.part];
}

const costOfAdding = (next, plate) =>
  plate.reduce((cost, dish) => cost + clash(dish, next) + clash(next, dish) + costOfRepeat(dish, next), next.cost);

const costOfGaps = (plate, kcal) =>
  (plate.some(({ part }) => part === "vegetable" || part === "fruit") ? 0 : COST.noProduce) +
  (plate.some(({ part, starchyMain }) => part === "starch" || starchyMain) ? 0 : COST.noStarch) +
  Math.max(KCAL_OF_A_MEAL - kcal, 0) * COST.perKcalShortOfAMeal;

const EMPTY = { plate: [], cost: 0, kcal: 0, proteinG: 0 };

const adding = (draft, next) => ({
  plate: [...draft.plate, next],
  cost: draft.cost + costOfAdding(next, draft.plate),
  kcal: draft.kcal + next.kcal,
  proteinG: draft.proteinG + next.proteinG,
});

/**
 * The best plate that can be found, starting from a `fallback` that is known to meet the goal.
 * `variety` is the `seed`, and `lastKeys`: the dishes on the plate before, which a shuffle should move on from.
 */
export function tastiestPlate({ kept, candidates, goal, isNew }, fallback, variety) {
  const taste = (list) => list.map((candidate) => withTaste(candidate, variety));
  const finished = (draft) => ({ plate: draft.plate, cost: draft.cost + costOfGaps(draft.plate, draft.kcal) });
  const ranked = taste(candidates).sort((a, b) => a.cost - b.cost);
  let best = finished(taste(fallback).reduce(adding, EMPTY));
  let steps = 0;

  // Tries each dish from `from` on in the next place. Dishes come cheapest first, so one too dear ends the loop.
  function fill(draft, from, size, ceiling) {
    const placesLeft = size - draft.plate.length;
    if (placesLeft === 0) {
      const done = finished(draft);
      if (done.cost < best.cost && isNew(done.plate)) best = done;
      return;
    }
    const needsMain = !draft.plate.some(({ isMain }) => isMain);
    for (let index = from; index < ranked.length && steps < MOST_STEPS; index += 1) {
      const next = ranked[index];
      if (draft.cost + next.cost * (needsMain ? 1 : placesLeft) >= Math.min(best.cost, ceiling)) break;
      if (needsMain && !next.isMain) continue;
      steps += 1;
      const kcal = draft.kcal + next.kcal;
      if (placesLeft === 1 ? !meetsGoal(goal, kcal, draft.proteinG + next.proteinG) : kcal > goal.mostKcal) continue;
      if (draft.plate.some(({ slot }) => slot === next.slot)) continue;
      steps += STEPS_TO_WEIGH_A_DISH;
      fill(adding(draft, next), needsMain ? 0 : index + 1, size, ceiling);
    }
  }

  // Good plates are looked for first, around every main, so that the steps are not all spent on one main's poor ones.
  const start = taste(kept).reduce(adding, EMPTY);
  for (let ceiling = 0.5; ceiling / 2 < best.cost; ceiling *= 2) {
    for (let size = Math.max(FEWEST, kept.length + 1); size <= MOST; size += 1) fill(start, 0, size, ceiling);
  }
  return best.plate;
}
