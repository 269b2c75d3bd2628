// What a dish's portion says about its part in a meal.
const SPOONFUL = /\b(tsp|tbsp|teaspoon|tablespoon|packet|pump)s?\b/i;
const GLASSFUL = /\b(([89]|[12]\d) ?fl\.? ?oz|bottle|can|glass|carton)\b/i;
const BATCH = /\b(batch|recipe|gal(lon)?s?|(full|half|hotel|sheet) (pan|tray)|whole (pizza|pie|cake|loaf))\b/i;

const MEASURE = /^(\d+(?:\.\d+)?) ?([a-z]+?)s?\b/;
const GRAMS_BY_WEIGHT = { g: 1, gram: 1, oz: 28.35, ounce: 28.35, lb: 454, pound: 454, kg: 1000, kilogram: 1000 };
const GRAMS_BY_VOLUME = { ml: 1, milliliter: 1, millilitre: 1, qt: 946, quart: 946, liter: 1000, litre: 1000 };
const GRAMS_PER_UNIT = { ...GRAMS_BY_WEIGHT, ...GRAMS_BY_VOLUME };
const GRAMS_OF_A_TOPPING = 30;
const GRAMS_OF_A_BATCH = 940;

export const isSpoonful = ({ portion, name }) => SPOONFUL.test(portion ?? name);

export const isGlassful = ({ portion }) => GLASSFUL.test(portion ?? "");

/** Kitchens sometimes publish a recipe's yield as one serving: more than anyone eats, or more grams than it weighs. */
export function isWholeBatch({ kcal, proteinG, carbsG, fatG, portion }) {
  if (kcal > 1300 || proteinG > 100 || (carbsG > 130 && fatG < 10) || BATCH.test(portion ?? "")) return true;
  const [, amount, unit] = MEASURE.exec(portion?.toLowerCase() ?? "") ?? [];
  const grams = amount * GRAMS_PER_UNIT[unit];
  if (grams >= GRAMS_OF_A_BATCH) return true;
  return unit in GRAMS_BY_WEIGHT && grams > GRAMS_OF_A_TOPPING && proteinG + carbsG + fatG > grams * 1.1;
}
