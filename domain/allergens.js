import { FISHES } from "./foodWords.js";

const WHEAT =
  "wheat|gluten|(enriched|bleached|purpose) flour|\\b(spelt|semolina|durum|farro|kamut|seitan|triticale|bulgur|couscous|panko)";
const NAMED_NUTS =
  "tree[\\W_]*nut|almond|cashew|walnut|pecan|pistachio|hazel ?nut|filbert|macadamia|(brazil|pine) ?nut|pignoli|praline|marzipan|nutella|baklava";
// A short name counts only as a whole word: there is no ahi in tahini.
const NAMED_FISH = FISHES.map((fish) => (fish.length > 5 ? fish : `\\b${fish}\\b`)).join("|");
// A bare "nuts" or "seafood" could mean either of two allergens, so it counts as both.
const ANY_NUT = "(?<!(tree|pine|brazil|hazel|pea|ground)\\W{0,3})\\bnut(meat)?s?\\b";

/** The nine major allergens and gluten, each with the words that kitchens use for it. */
export const ALLERGENS = [
  { id: "peanuts", label: "Peanuts", words: `pea[\\W_]*nut|ground[\\W_]*nuts?\\b|arachi[sd]|\\bpbj?\\b|${ANY_NUT}` },
  { id: "tree_nuts", label: "Tree nuts", words: `${NAMED_NUTS}|${ANY_NUT}`, onlyWhenDeclared: "coconut|chestnut" },
  {
    id: "milk",
    label: "Milk",
    words:
      "milk|dairy|lactose|whey|casein|cheese|parmesan|mozzarella|cheddar|ricotta|provolone|halloumi|\\b(feta|brie|gouda|queso|paneer|butter|cream|ghee|yogh?urt)\\b",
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
      "(shell?|cray|craw)[\\W_]*fish|sea ?food|crustacea|mollus[ck]|shrimp|prawn|lobster|scallop(?!ed)|mussel|oyster(?! (mushroom|cracker))|squid|calamari|octopus|\\b(crab|clam)",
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

// What else kitchens list as an allergen.
const OTHER_ALLERGENS = `mustard, celery, lupine?, sul(ph|f)(ite|ate|ur dioxide), msg, monosodium glutamate, alcohol,
  wine, caffeine, gelatine?, garlic, onion, allium, poultry, chicken, turkey, beef, pork, bacon, ham, lamb, (red )?meat,
  nightshade, tomato(es)?, eggplant, (bell )?pepper, mushroom, corn, carrot, vegetable, veggie, legume, bean, lentil,
  (chick)?pea, fruit, citrus, apple, banana, kiwi, mango(es)?, pineapple, (straw)?berr(y|ie), honey, yeast, cocoa,
  chocolate, cinnamon, nutmeg, spic[ey], (food |red )?dye, nitr[ai]te, (high )?fructose( corn syrup)?, halal, kosher`;
const ANY_ALLERGEN = ALLERGENS.map(({ inLabel }) => inLabel.source).join("|");
const KNOWN_NAMES = new RegExp(
  `\\b([a-z]*?(${ANY_ALLERGEN})[a-z]*|(${OTHER_ALLERGENS.replace(/,\s+/g, "|")})s?\\b)`,
  "gi",
);
const FILLER =
  /\b(may|contain(s|ing)?|and|or|of|mixed|refined|(trace|cereal|seed|oil|product|protein|derivative|lecithin)s?)\b/gi;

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

/** A code, a typo or "Ask the chef" could stand for any allergen, so only a label read in full rules one out. */
function isUnderstood(label) {
  const rest = label.replace(KNOWN_NAMES, "");
  return rest !== label && !/[\p{L}\d]/u.test(rest.replace(FILLER, ""));
}

const allergenWithId = (id) => ALLERGENS.find((allergen) => allergen.id === id);

const labelsFor = (dish, { inLabel }) => dish.allergens?.filter((label) => inLabel.test(label)) ?? [];
