import { KCAL_PER_GRAM } from "./diets.js";

export const PLATE_SIZES = [3, 4];

const ROUNDING_SLACK = 1e-9;

// A goal's protein limits are straight lines: so many `grams`, plus so many for each of the plate's calories.
const grams = (amount) => ({ grams: amount, perKcal: 0 });
const shareOfEnergy = (share) => ({ grams: 0, perKcal: share / KCAL_PER_GRAM.proteinG });
const gramsAt = (line, kcal) => line.grams + line.perKcal * kcal;

export const PLATE_GOALS = [
  {
    id: "balanced",
    label: "Balanced",
    summary: "500–800 kcal, 20–35% from protein",
    leastKcal: 500,
    mostKcal: 800,
    leastProtein: shareOfEnergy(0.2),
    mostProtein: shareOfEnergy(0.35),
  },
  {
    id: "high_protein",
    label: "High protein",
    summary: "At least 35 g of protein, up to 900 kcal",
    mostKcal: 900,
    leastProtein: grams(35),
  },
  { id: "lighter", label: "Lighter", summary: "Up to 500 kcal", mostKcal: 500 },
  {
    id: "plant_based",
    label: "Plant-based",
    summary: "Vegan dishes only, 400–800 kcal",
    leastKcal: 400,
    mostKcal: 800,
    diets: ["vegan"],
  },
].map((goal) => ({ diets: [], leastKcal: 0, leastProtein: grams(0), mostProtein: grams(Infinity), ...goal }));

const isWithin = (value, least, most) => value >= least - ROUNDING_SLACK && value <= most + ROUNDING_SLACK;

export const meetsGoal = (goal, kcal, proteinG) =>
  isWithin(kcal, goal.leastKcal, goal.mostKcal) &&
  isWithin(proteinG, gramsAt(goal.leastProtein, kcal), gramsAt(goal.mostProtein, kcal));

/** Gives a quick test of whether a plate with these totals might meet the goal with up to `count` more of `dishes`. */
export function mayReachGoal({ leastKcal, mostKcal, leastProtein }, dishes) {
  const most = (measure) => dishes.reduce((greatest, dish) => Math.max(greatest, measure(dish)), 0) + ROUNDING_SLACK;
  const kcalToGain = most(({ kcal }) => kcal);
  const proteinToGain = most(({ kcal, proteinG }) => proteinG - leastProtein.perKcal * kcal);
  return (kcal, proteinG, count) =>
    kcal < mostKcal &&
    kcal + kcalToGain * count >= leastKcal &&
    proteinG + proteinToGain * count >= gramsAt(leastProtein, kcal);
}

/**
 * The goal as limits, `{measure, min, max}`, on sums that add up dish by dish, so that a search can rule out many
 * plates at once. The first three are the goal itself. The rest follow from those, and are chosen for these dishes.
 */
export const limitsOf = (goal, dishes) =>
  [
    { measure: ({ kcal }) => kcal, min: goal.leastKcal, max: goal.mostKcal },
    surplusProtein(goal, goal.leastProtein.perKcal),
    surplusProtein(goal, goal.mostProtein.perKcal),
    ...PLATE_SIZES.map((size) => hardestSurplus(goal, dishes, size)),
  ].map(({ measure, min, max }) => ({ measure, min: min - ROUNDING_SLACK, max: max + ROUNDING_SLACK }));

/** The limit on protein beyond `perKcal` grams a calorie. Whatever the rate, every plate that meets the goal keeps it. */
function surplusProtein(goal, perKcal) {
  const atEachEnd = (line) => [goal.leastKcal, goal.mostKcal].map((kcal) => gramsAt(line, kcal) - perKcal * kcal);
  return {
    measure: ({ kcal, proteinG }) => proteinG - perKcal * kcal,
    min: Math.min(...atEachEnd(goal.leastProtein)),
    max: Math.max(...atEachEnd(goal.mostProtein)),
  };
}

/**
 * Where protein comes only with calories, millions of plates can just miss. This finds, by ternary search, the rate
 * at which even the best dishes have least to spare, and that limit rules them all out together.
 */
function hardestSurplus(goal, dishes, size) {
  function spareAt(perKcal) {
    const best = Array(size).fill(-Infinity);
    for (const { kcal, proteinG } of dishes) {
      const surplus = proteinG - perKcal * kcal;
      let place = size;
      for (; place > 0 && best[place - 1] < surplus; place -= 1) if (place < size) best[place] = best[place - 1];
      if (place < size) best[place] = surplus;
    }
    return best.reduce((sum, surplus) => sum + surplus) - surplusProtein(goal, perKcal).min;
  }

  let [low, high] = [-1, 1];
  while (high - low > 1e-5) {
    const third = (high - low) / 3;
    if (spareAt(low + third) < spareAt(high - third)) high -= third;
    else low += third;
  }
  return surplusProtein(goal, low);
}
