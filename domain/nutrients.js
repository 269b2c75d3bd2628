/**
 * The lines of a nutrition label, in the order that the FDA prints them, with its daily values for adults.
 * `depth` is the line's indent. A `minor` line goes below the heavy rule, and only when it is known.
 */
export const NUTRIENTS = [
  { key: "fatG", label: "Total Fat", unit: "g", dailyValue: 78, depth: 0 },
  { key: "saturatedFatG", label: "Saturated Fat", unit: "g", dailyValue: 20, depth: 1 },
  { key: "transFatG", label: "Trans Fat", unit: "g", depth: 1 },
  { key: "cholesterolMg", label: "Cholesterol", unit: "mg", dailyValue: 300, depth: 0 },
  { key: "sodiumMg", label: "Sodium", unit: "mg", dailyValue: 2300, depth: 0 },
  { key: "carbsG", label: "Total Carbohydrate", unit: "g", dailyValue: 275, depth: 0 },
  { key: "fiberG", label: "Dietary Fiber", unit: "g", dailyValue: 28, depth: 1 },
  { key: "sugarG", label: "Total Sugars", unit: "g", depth: 1 },
  { key: "addedSugarG", label: "Added Sugars", unit: "g", dailyValue: 50, depth: 2 },
  { key: "proteinG", label: "Protein", unit: "g", depth: 0 },
  { key: "vitaminDMcg", label: "Vitamin D", unit: "mcg", dailyValue: 20, minor: true },
  { key: "calciumMg", label: "Calcium", unit: "mg", dailyValue: 1300, minor: true },
  { key: "ironMg", label: "Iron", unit: "mg", dailyValue: 18, minor: true },
  { key: "potassiumMg", label: "Potassium", unit: "mg", dailyValue: 4700, minor: true },
  { key: "vitaminCMg", label: "Vitamin C", unit: "mg", dailyValue: 90, minor: true },
];

export const MACROS = [
  { key: "proteinG", label: "Protein" },
  { key: "carbsG", label: "Carbs" },
  { key: "fatG", label: "Fat" },
];

export const UNKNOWN = "–";

/** These four sit on the dish itself; every other amount is in its `nutrition`. */
export const HEADLINE_KEYS = ["kcal", "proteinG", "carbsG", "fatG"];

export const amountOf = (dish, key) => (HEADLINE_KEYS.includes(key) ? dish[key] : dish.nutrition?.[key]) ?? null;

export const hasKnownNumbers = (dish) => HEADLINE_KEYS.every((key) => Number.isFinite(dish[key]));

export const toOneDecimal = (amount) => Math.round(amount * 10) / 10;

/** "12 g", "<1 g" for a trace that counts as 0, or a dash when the amount is unknown. */
export function formatAmount(dish, key, unit) {
  const ceiling = dish.nutrition?.lessThan?.[key];
  const amount = amountOf(dish, key);
  if (amount === null) return UNKNOWN;
  return [ceiling ? `<${ceiling}` : toOneDecimal(amount), unit].join(" ").trim();
}

export function percentOfDailyValue(dish, { key, dailyValue }) {
  const amount = amountOf(dish, key);
  return dailyValue && amount !== null ? Math.round((amount / dailyValue) * 100) : null;
}
