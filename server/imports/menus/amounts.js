import { NUTRIENTS } from "../../../domain/nutrients.js";

const NAMES = {
  kcal: /^(calories?|cals?|kcals?|kilocalories|energy)$/,
  proteinG: /^(proteins?|prot?)$/,
  carbsG: /^(carbs?|carbohydrates?|cho)$/,
  fatG: /^fats?$/,
  saturatedFatG: /^(sat(urated)? ?fats?|saturates)$/,
  transFatG: /^trans ?fats?$/,
  cholesterolMg: /^chol(esterol)?$/,
  sodiumMg: /^sodium$/,
  fiberG: /^(dietary )?fib(er|re)$/,
  sugarG: /^sugars?$/,
  addedSugarG: /^(includes )?(added|a) sugars?$/,
  vitaminDMcg: /^vit(amin)? d$/,
  calciumMg: /^calcium$/,
  ironMg: /^iron$/,
  potassiumMg: /^potassium$/,
  vitaminCMg: /^vit(amin)? c$/,
};

const UNIT = /\b(kcal|kj|cal(?:orie)?|mcg|ug|mg|milligram|gram|gm?|iu)s?\b/;
const GRAMS_IN = { g: 1, gm: 1, gram: 1, mg: 1e-3, milligram: 1e-3, mcg: 1e-6, ug: 1e-6 };
const KCAL_IN = { kcal: 1, cal: 1, calorie: 1, kj: 1 / 4.184 };
const MCG_PER_IU_OF_VITAMIN_D = 0.025;
const LARGEST_AMOUNT = 1_000_000;

const AMOUNT = /^(<|less than|under)? ?[~≈]?(\d[\d,. ']*(?:e[+-]\d+)?|[.,]\d+) ?\+? ?([a-z]*?)s?\.?[+*]?$/;
const UNKNOWN = /^([-–—?]*|#?n\/?a|null|nan|none|unknown|tb[ad]|not available) ?(g|mg|mcg|kcal)?$/;

/** A heading or a key as plain lower-case words: "TotalFat(g)" and "total_fat_g" both give "total fat g". */
export const plainWords = (heading) =>
  heading
    .replace(/([a-z]{2}|^a)([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[µμ]/g, "u")
    .replace(/[^a-z0-9%]+/g, " ")
    .trim();

/** The nutrient that a source's heading stands for, as `{key, unit}`, or undefined. */
export function nutrientNamed(heading) {
  const words = plainWords(heading);
  const bare = words.replace(/\b(total|in|per serving|mcg|ug|mg|grams?|g|iu|kj)\b|(?<=. )kcal\b/g, "").trim();
  const key = Object.keys(NAMES).find((name) => NAMES[name].test(bare));
  return key && { key, unit: UNIT.exec(words)?.[1] };
}

/**
 * One amount in the nutrient's own unit: `{amount}`, with `lessThan` for a trace, which counts as 0.
 * The amount is null where the source does not know, and the whole result undefined where the text is no amount.
 */
export function readAmount(value, { key, unit }) {
  if (typeof value !== "string" && typeof value !== "number") return { amount: null };
  const text = String(value).normalize("NFKC").trim().toLowerCase().replace(/\s+/g, " ").replace(/[µμ]/g, "u");
  if (UNKNOWN.test(text)) return { amount: null };

  const [, below, digits, ownUnit] = (text.length < 40 && AMOUNT.exec(text)) || [];
  const amount = Math.round(readNumber(digits ?? "?") * conversion(ownUnit || unit, key) * 100) / 100;
  if (!(amount < LARGEST_AMOUNT)) return undefined;
  return below ? { amount: 0, lessThan: amount } : { amount };
}

/** "1,110" is over a thousand, and "2,5" is two and a half. */
function readNumber(digits) {
  const text = digits.trim();
  if (/^[1-9]\d{0,2}([, ']\d{3})+(\.\d+)?$/.test(text)) return Number(text.replace(/[, ']/g, ""));
  return Number(text.replace(/ (?=\d{3})/g, "").replace(",", "."));
}

function conversion(unit, key) {
  if (!unit) return 1;
  if (key === "kcal") return KCAL_IN[unit];
  if (key === "vitaminDMcg" && unit === "iu") return MCG_PER_IU_OF_VITAMIN_D;
  return GRAMS_IN[unit] / GRAMS_IN[NUTRIENTS.find((nutrient) => nutrient.key === key).unit];
}
