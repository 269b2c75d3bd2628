import { KCAL_PER_GRAM } from "./diets.js";

const ROUNDING_SLACK = 1e-9;

// A rule bounds a weighted sum of a plate's calories and protein. Sums add up dish by dish, which lets a search
// rule out many plates at once.
const rule = (perKcal, perProteinG, min, max = Infinity) => ({
  measure: (kcal, proteinG) => perKcal * kcal + perProteinG * proteinG,
  min: min - ROUNDING_SLACK,
  max: max + ROUNDING_SLACK,
});
const calories = (min, max) => rule(1, 0, min, max);
const proteinShareAtLeast = (share) => rule(-share, KCAL_PER_GRAM.proteinG, 0);
const proteinShareAtMost = (share) => rule(share, -KCAL_PER_GRAM.proteinG, 0);

/** Each goal's first rule is its calorie range. */
export const PLATE_GOALS = [
  {
    id: "balanced",
    label: "Balanced",
    summary: "500–800 kcal, 20–35% from protein",
    diets: [],
    rules: [calories(500, 800), proteinShareAtLeast(0.2), proteinShareAtMost(0.35)],
  },
  {
    id: "high_protein",
    label: "High protein",
    summary: "At least 35 g of protein, up to 900 kcal",
    diets: [],
    // The last rule follows from the other two. Stating it ends a hopeless search at once.
    rules: [calories(0, 900), rule(0, 1, 35), proteinShareAtLeast((35 * KCAL_PER_GRAM.proteinG) / 900)],
  },
  { id: "lighter", label: "Lighter", summary: "Up to 500 kcal", diets: [], rules: [calories(0, 500)] },
  {
    id: "plant_based",
    label: "Plant-based",
    summary: "Vegan dishes only, 400–800 kcal",
    diets: ["vegan"],
    rules: [calories(400, 800)],
  },
];

export const PLATE_SIZES = [3, 4];

export const meetsRules = (rules, kcal, proteinG) =>
  rules.every(({ measure, min, max }) => measure(kcal, proteinG) >= min && measure(kcal, proteinG) <= max);
