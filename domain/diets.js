import { listsAllergen } from "./allergens.js";

export const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };

const HIGH_PROTEIN_GRAMS = 20;
const HIGH_PROTEIN_SHARE = 0.3;

const tagged = (dish, tag) => dish.tags?.includes(tag) ?? false;

function isHighProtein({ proteinG, kcal }) {
  if (proteinG >= HIGH_PROTEIN_GRAMS) return true;
  return kcal > 0 && (proteinG * KCAL_PER_GRAM.proteinG) / kcal >= HIGH_PROTEIN_SHARE;
}

/** Diets go by the kitchen's own tags and numbers. Nothing is guessed from a dish's name. */
export const DIETS = [
  { id: "vegan", label: "Vegan", suits: (dish) => tagged(dish, "vegan") },
  { id: "vegetarian", label: "Vegetarian", suits: (dish) => tagged(dish, "vegetarian") || tagged(dish, "vegan") },
  { id: "high_protein", label: "High protein", suits: isHighProtein },
  {
    id: "gluten_free",
    label: "Gluten-free",
    suits: (dish) => tagged(dish, "gluten_free") && !listsAllergen(dish, "gluten"),
  },
];

export const suitsDiets = (dish, dietIds) => DIETS.every(({ id, suits }) => !dietIds.includes(id) || suits(dish));

/** Kitchens do tag dishes vegan while listing milk or egg. Gives "Lists milk and eggs", or null. */
export function veganCaveat(dish) {
  const listed = tagged(dish, "vegan") ? ["milk", "eggs"].filter((id) => listsAllergen(dish, id)) : [];
  return listed.length > 0 ? `Lists ${listed.join(" and ")}` : null;
}

/** The calorie sliders' scale. The top stop means no limit. */
export const CALORIE_SCALE = { min: 0, max: 1000, step: 50 };

export const limitsCalories = ({ min, max }) => min > CALORIE_SCALE.min || max < CALORIE_SCALE.max;

export function withinCalories({ kcal }, range) {
  if (!limitsCalories(range)) return true;
  return kcal !== null && kcal >= range.min && (kcal <= range.max || range.max >= CALORIE_SCALE.max);
}
