import { readDishName } from "./dishName.js";
import { FISHES } from "./foodWords.js";

const WHEAT =
  "wheat|gluten|(enriched|bleached|purpose) flour|\\b(spelt|semolina|durum|farro|kamut|seitan|triticale|bulgur|couscous|panko)";
const NAMED_NUTS =
  "tree[\\W_]*nut|almond|cashew|walnut|pecan|pistachio|hazel ?nut|filbert|macadamia|(brazil|pine) ?nut|pignoli|praline|marzipan|nutella|baklava";
// A short name counts only as a whole word: there is no ahi in tahini.
const NAMED_FISH = FISHES.map((fish) => (fish.length > 5 ? fish : `\\b${fish}\\b`)).join("|");
// A bare "nuts" or "seafood" could mean either of two allergens, so it counts as both.
const ANY_NUT = "(?<!(tree|pine|brazil|hazel|pea|ground)\\W{0,3})\\bnuts?\\b";

/** The nine major allergens and gluten, each with the words that kitchens use for it. */
export const ALLERGENS = [
  { id: "peanuts", label: "Peanuts", words: `pea[\\W_]*nut|ground[\\W_]*nuts?\\b|arachi[sd]|\\bpbj?\\b|${ANY_NUT}` },
  { id: "tree_nuts", label: "Tree nuts", words: `${NAMED_NUTS}|${ANY_NUT}`, onlyWhenDeclared: "coconut|chestnut" },
  {
    id: "milk",
    label: "Milk",
    words:
      "milk|dairy|lactose|whey|casein|cheese|parmesan|mozzarella|cheddar|ricotta|\\b(feta|paneer|butter|cream|ghee|yogh?urt)\\b",
  },
  { id: "eggs", label: "Eggs", words: "(?<![vr])egg(?! ?plant)|album[ei]n|\\bmayo" },
  { id: "wheat", label: "Wheat", words: WHEAT },
  { id: "gluten", label: "Gluten", words: `${WHEAT}|barley|\\b(rye|malt(ed)?)\\b`, onlyWhenDeclared: "\\boats?\\b" },
  { id: "soy", label: "Soy", words: "soy|\\bsoja|tofu|edamame|tempeh|\\bmiso\\b" },
  {
    id: "fish",
    label: "Fish",
    words: `(?<!(shell?|cray|craw)\\W{0,3})fish|sea ?food|anchov|sardine|${NAMED_FISH}`,
  },
  {
    id: "shellfish",
    label: "Shellfish",
    words:
      "(shell?|cray|craw)[\\W_]*fish|sea ?food|crustacea|mollus[ck]|shrimp|prawn|lobster|scallop(?!ed)|mussel|oyster(?! (mushroom|cracker))|squid|calamari|\\b(crab|clam)",
  },
  { id: "sesame", label: "Sesame", words: "sesame|tahini|\\bbenne\\b" },
].map(({ id, label, words, onlyWhenDeclared }) => ({
  id,
  label,
  inLabel: new RegExp(onlyWhenDeclared ? `${words}|${onlyWhenDeclared}` : words, "i"),
  inIngredients: new RegExp(words, "i"),
}));

// Ingredients that borrow an allergen's name. The first group is kept: peanut butter is no milk, but it is peanuts.
const LOOKALIKES =
  /\b(coconut|oat|soy|rice|almond|cashew|peanut|cocoa|shea|sunflower|seed|nut|apple) ?(?:milk|butter|cream)\b|cream of tartar|buckwheat|non-?dairy|\b(?:gluten|dairy|wheat|soy|egg|peanut|(?:tree )?nut)[ -]free\b|without gluten/gi;
const VEGAN_STAND_INS = /\b(vegan [a-z& ]{0,12}?)(?:cheese|cheddar|mozzarella|parmesan|butter|mayo|egg)/gi;

// What else kitchens list as an allergen: these, and plain foods of these kinds.
const OTHER_ALLERGENS =
  /mustard|lupin|sul(ph|f)|msg|glutamate|alcohol|wine|caffeine|gelatin|garlic|onion|allium|poultry|meat|nightshade|citrus|legume|honey|yeast|cocoa|chocolate|cinnamon|nutmeg|spic[ey]|dye|nitr[ai]te|fructose|halal|kosher/i;
const PLAIN_FOOD_KINDS = ["protein", "cured", "pulse", "vegetable", "garnish", "fruit"];

export const MAY_CONTAIN = "May contain";

/** "peanuts, milk or sesame". */
export const listAllergens = (ids) =>
  ALLERGENS.filter(({ id }) => ids.includes(id))
    .map(({ label }) => label.toLowerCase())
    .join(", ")
    .replace(/, ([^,]+)$/, " or $1");

/** Whether dining lists this allergen for the dish, "may contain" included. */
export const listsAllergen = (dish, id) => labelsFor(dish, allergenWithId(id)).length > 0;

/**
 * Why someone who avoids these allergens should pass the dish by, in words for its row: "Contains peanuts".
 * Null when nothing is known against it, which is not a promise that it is safe.
 */
export function allergenWarning(dish, avoidedIds) {
  if (avoidedIds.length === 0) return null;
  const found = { Contains: [], [MAY_CONTAIN]: [], Mentions: [] };
  // Kitchens do forget to tick an allergen, and many never list gluten, so the name and recipe are read as well.
  const recipe = `${dish.name}, ${dish.ingredients ?? ""}`.replace(LOOKALIKES, "$1").replace(VEGAN_STAND_INS, "$1");

  for (const allergen of ALLERGENS.filter(({ id }) => avoidedIds.includes(id))) {
    const labels = labelsFor(dish, allergen);
    const name = allergen.label.toLowerCase();
    if (labels.some((label) => !label.startsWith(MAY_CONTAIN))) found.Contains.push(name);
    else if (labels.length > 0) found[MAY_CONTAIN].push(name);
    else if (allergen.inIngredients.test(recipe)) found.Mentions.push(name);
  }

  const reasons = Object.entries(found).filter(([, names]) => names.length > 0);
  if (reasons.length > 0) return reasons.map(([lead, names]) => `${lead} ${names.join(", ")}`).join(" · ");
  if (!dish.allergens) return "Allergens unknown";
  return dish.allergens.every(isUnderstood) ? null : "Allergens unclear";
}

/** A code, a typo or "Ask the chef" could stand for any allergen, so only a label that we can read rules one out. */
const isUnderstood = (label) =>
  ALLERGENS.some(({ inLabel }) => inLabel.test(label)) ||
  OTHER_ALLERGENS.test(label) ||
  PLAIN_FOOD_KINDS.includes(readDishName(label).head?.kind);

const allergenWithId = (id) => ALLERGENS.find((allergen) => allergen.id === id);

const labelsFor = (dish, { inLabel }) => dish.allergens?.filter((label) => inLabel.test(label)) ?? [];
