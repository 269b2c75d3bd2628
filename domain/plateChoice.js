// Among the plates that meet a goal, looks for the one that costs least in plateTaste.js.
import { PLATE_SIZES, mayReachGoal, meetsGoal } from "./plateGoals.js";
import { findAnyPlate } from "./plateSearch.js";
import { COST_OF_ANOTHER_MAIN, costOfAdding, costOfGaps, withTaste } from "./plateTaste.js";

const [FEWEST, MOST] = PLATE_SIZES;

// Bounds each search's time on a huge menu. The plate that is best by then still meets the goal.
const MOST_STEPS = 10_000;
const STEPS_TO_WEIGH_A_DISH = 8;

// Good plates are looked for first, around every main, so that the steps are not all spent on one main's poor ones.
const COST_CEILINGS = [0.5, 1, 2, 4, 8, 14, Infinity];

const EMPTY = { plate: [], cost: 0, kcal: 0, proteinG: 0 };

const adding = (draft, dish, cost) => ({
  plate: draft.plate.concat(dish),
  cost,
  kcal: draft.kcal + dish.kcal,
  proteinG: draft.proteinG + dish.proteinG,
});

/**
 * A plate of `kept` and `candidates` that has a main, meets the goal and `isNew`; null only when none exists.
 * `variety` is passed to `withTaste`.
 */
export function tastiestPlate(problem, variety) {
  const kept = problem.kept.map((dish) => withTaste(dish, variety));
  const ranked = problem.candidates.map((dish) => withTaste(dish, variety)).sort((a, b) => a.cost - b.cost);
  const search = searchAmong({ ...problem, kept, ranked });

  let best = search(0, { plate: null, cost: Infinity });
  // Most menus have given a plate by now, which spares them the exact search.
  const fallback = best.plate ?? findAnyPlate(problem);
  if (!fallback) return null;
  for (let extraMains = 1; extraMains < MOST; extraMains += 1) best = search(extraMains, best);
  return best.plate ?? fallback;
}

/** Gives a search for a plate that has `extraMains` more mains than it needs and beats `best`, a `{plate, cost}`. */
function searchAmong({ kept, ranked, goal, isNew }) {
  const mains = ranked.filter(({ isMain }) => isMain);
  const sides = ranked.filter(({ isMain }) => !isMain);
  const mayReachWithAny = mayReachGoal(goal, ranked);
  const mayReachWithSides = mayReachGoal(goal, sides);
  const keptDraft = kept.reduce((draft, dish) => adding(draft, dish, 0), EMPTY);
  const mainsLacking = kept.some(({ isMain }) => isMain) ? 0 : 1;
  // What the whole menu lacks is no reason to keep looking.
  const unavoidable = costOfGaps({ plate: kept.concat(ranked), kcal: Infinity, proteinG: Infinity });

  return (extraMains, best) => {
    const sizeBeforeSides = kept.length + mainsLacking + extraMains;
    if (kept.length >= MOST || sizeBeforeSides > MOST) return best;
    const dishesAfter = (size) => (size < sizeBeforeSides ? mains : sides);
    const fewest = Math.max(FEWEST, sizeBeforeSides);
    let steps = 0;

    function consider(draft) {
      const cost = draft.cost + costOfGaps(draft) - unavoidable;
      if (cost < best.cost && isNew(draft.plate)) best = { plate: draft.plate, cost };
    }

    // Tries each dish from `from` on in the next place. Dishes come cheapest first, so one too dear ends the loop.
    function fill(draft, from, ceiling) {
      const size = draft.plate.length + 1;
      const dishes = dishesAfter(size - 1);
      const mayReach = dishesAfter(size) === sides ? mayReachWithSides : mayReachWithAny;
      for (let index = from; index < dishes.length && steps < MOST_STEPS; index += 1) {
        const dish = dishes[index];
        const limit = Math.min(best.cost, ceiling);
        if (draft.cost + dish.cost >= limit) break;
        steps += 1;
        const kcal = draft.kcal + dish.kcal;
        const proteinG = draft.proteinG + dish.proteinG;
        const fits = size >= fewest && meetsGoal(goal, kcal, proteinG);
        const mayGrow = size < MOST && mayReach(kcal, proteinG, MOST - size);
        if (!(fits || mayGrow) || draft.plate.some(({ slot }) => slot === dish.slot)) continue;

        steps += STEPS_TO_WEIGH_A_DISH;
        const cost = draft.cost + costOfAdding(dish, draft.plate);
        if (cost >= limit) continue;
        const next = adding(draft, dish, cost);
        if (fits) consider(next);
        if (mayGrow) fill(next, dishesAfter(size) === dishes ? index + 1 : 0, ceiling);
      }
    }

    const start = { ...keptDraft, cost: extraMains * COST_OF_ANOTHER_MAIN };
    for (const ceiling of COST_CEILINGS) {
      fill(start, 0, start.cost + ceiling);
      if (best.cost <= start.cost + ceiling) break;
    }
    return best;
  };
}
