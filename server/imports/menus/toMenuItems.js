import { partOf } from "../../../domain/dishParts.js";
import { MEAL_IDS, mealsOf } from "../../../domain/meals.js";
import { nutrientNamed, readAmount } from "./amounts.js";
import { textOf } from "./json.js";
import { allergenLabel, tagNamed, titleCase } from "./labels.js";

/**
 * @typedef {object} MenuRow What a reader gives for one dish: the source's values, as they came.
 * @property {string} [date] A campus date, YYYY-MM-DD.
 * @property {string} [period] The source's name for the meal: "Lunch", "Brunch", "All Day".
 * @property {unknown} station
 * @property {unknown} name
 * @property {unknown} [portion]
 * @property {unknown} [section] The kitchen's category, such as "Entrées".
 * @property {unknown} [ingredients]
 * @property {[unknown, unknown][]} nutrients Headings with their values. The first known value of a nutrient counts.
 * @property {unknown[] | null} allergens Null when unknown.
 * @property {boolean} [allergensChecked] The source says outright that an empty list means none.
 * @property {unknown[]} diets The kitchen's diet labels.
 */

const PLACEHOLDER =
  /^(have an? \w+ day|(station |kitchen |we are )?closed\b(?! face).*|.* (is |are )?closed( today)?|no (menu|service|items?)\b.*|menu (not available|coming soon)|coming soon|not available|see you\b.*|enjoy your\b.*|tb[ad]|n\/?a|none|placeholder|[^\p{L}]*)[.!\s]*$/iu;

const LONGEST_NAME = 200;
const LONGEST_INGREDIENTS = 10_000;

const clipped = (value, length = LONGEST_NAME) => textOf(value).slice(0, length).toWellFormed();

/**
 * Readers' rows as menu items, one for each meal that a row shows under, without placeholders.
 * `defaults.meal` is for rows that name none.
 */
export function toMenuItems(rows, defaults) {
  const headings = new Map();
  const nutrientOf = (heading) => {
    if (!headings.has(heading)) headings.set(heading, nutrientNamed(clipped(heading)));
    return headings.get(heading);
  };

  return rows.flatMap((row) => {
    const dish = toDish(row, nutrientOf);
    if (PLACEHOLDER.test(dish.name)) return [];
    const period = titleCase((clipped(row.period) || clipped(defaults.meal)).normalize("NFKC").replace(/[.:]$/, ""));
    const mealLabel = period && !MEAL_IDS.includes(period.toLowerCase()) ? period : null;
    return (period ? mealsOf(period) : [null]).map((meal) => ({ date: row.date ?? null, meal, mealLabel, ...dish }));
  });
}

function toDish(row, nutrientOf) {
  const { kcal = null, proteinG = null, carbsG = null, fatG = null, ...nutrition } = readNutrients(row, nutrientOf);
  const tags = [...new Set(row.diets.map(tagNamed).filter(Boolean))];
  const allergens = row.allergens && [...new Set(row.allergens.map(allergenLabel).filter(Boolean))];
  // A row with no recipe behind it has an empty list only because nobody filled it in.
  const neverFilledIn = allergens?.length === 0 && kcal === null && tags.length === 0 && !row.allergensChecked;

  const dish = {
    station: titleCase(clipped(row.station)) || "Menu",
    ...nameAndPortion(row),
    kcal: kcal === null ? null : Math.round(kcal),
    proteinG,
    carbsG,
    fatG,
    nutrition,
    allergens: neverFilledIn ? null : allergens,
    ingredients: clipped(row.ingredients, LONGEST_INGREDIENTS),
    tags,
  };
  return { ...dish, part: partOf(dish, clipped(row.section)) };
}

function readNutrients(row, nutrientOf) {
  const amounts = {};
  for (const [heading, value] of row.nutrients) {
    const nutrient = nutrientOf(heading);
    if (!nutrient || nutrient.key in amounts) continue;
    const { amount = null, lessThan } = readAmount(value, nutrient) ?? {};
    if (amount !== null) amounts[nutrient.key] = amount;
    if (lessThan) amounts.lessThan = { ...amounts.lessThan, [nutrient.key]: lessThan };
  }
  return amounts;
}

/** Some kitchens repeat the portion in the name: "Brown Rice (1/2 cup)". */
function nameAndPortion(row) {
  const name = titleCase(clipped(row.name));
  const portion = tidyPortion(clipped(row.portion));
  const [, shortName, aside] = /^(.+?) ?\(([^()]+)\)$/.exec(name) ?? [];
  return { name: aside && tidyPortion(aside) === portion ? shortName : name, portion: portion || null };
}

const tidyPortion = (text) =>
  text
    .toLowerCase()
    .replace(/^(serving size:?|\[\d+\])/, "")
    .replace(/(\d) \//, "$1/")
    .replace(/\bozw\b/, "oz")
    .replace(/\bfloz\b/, "fl oz")
    .replace(/\bea\b/, "each")
    .replace(/\bslc\b/, "slice")
    .trim();
