import { ALLERGENS } from "../../../domain/allergens.js";
import { nutrientNamed, plainWords } from "./amounts.js";
import { tagNamed } from "./labels.js";

// Within a field, an earlier spelling beats a later one: a sheet may have both "Date" and "Day".
const HEADINGS = {
  name: [
    /^((menu |food )?(item|dish|food|recipe|product) ?)?(name|title)$/,
    /^(menu ?|food ?)?(item|dish|food|recipe|product|entree)e?s?$/,
    /^((item|dish) )?description$/,
  ],
  date: [/^((menu|serve|service|serving) ?)?date( served)?$/, /^(day( of( the)? week)?|weekday)$/],
  period: [/^meal( ?(period|name|type|time))?$/, /^(period|day ?part|service)$/],
  station: [/^(station|counter|concept|line)( name)?$/, /^(section|category|course)$/],
  section: [/^(food )?(category|course|type)$/],
  portion: [/^(serving|portion)( ?size)?$/, /^size$/],
  hall: [/^(dining ?)?(hall|location|venue)( name)?$/],
  ingredients: [/^ingredients?( list| statement)?$/],
  diets: [
    /^((diet|dietary) ?)?(diets?|dietary|tags?|labels?|preferences?|restrictions?|info|flags?)$/,
    /^(special )?diet/,
  ],
};

// Allergens may be spread over several columns, and missing one would hide an allergen, so all of them are read.
const MAY_CONTAIN_LIST = /^may contains?( allergens?)?$|^(traces|cross contact|cross contamination)\b(?! of)/;
const ALLERGEN_LIST = /all?erg|^contains$/;
const SAYS_ABSENT = /\b(free|friendly|no|without|safe)\b/;

/**
 * What a header row's cells stand for: `fields` gives each known field's position; `nutrients`, `dietFlags` and
 * `allergenFlags` list the columns that hold one amount or one yes-or-no each; and `allergenLists` and
 * `mayContainLists` those that hold names of allergens.
 */
export function readHeader(cells) {
  const columns = cells.map((cell, position) => ({ heading: cell.slice(0, 80), position }));
  const words = columns.map(({ heading }) => plainWords(heading.replace(/\(s\)/i, "s")));
  const fields = {};
  for (const [field, spellings] of Object.entries(HEADINGS)) {
    const position = spellings.map((spelling) => words.findIndex((word) => spelling.test(word))).find((at) => at >= 0);
    if (position !== undefined) fields[field] = position;
  }

  const nutrients = columns.map((column) => ({ ...column, ...nutrientNamed(column.heading) })).filter(({ key }) => key);
  const dietFlags = columns.filter(({ heading }) => tagNamed(heading));
  const headed = (matches) =>
    columns.filter(({ position }) => !SAYS_ABSENT.test(words[position]) && matches(words[position]));
  const allergenFlags = headed(namesOneAllergen);
  const listsHeaded = (matches) => headed((heading) => !namesOneAllergen(heading) && matches(heading));
  const mayContainLists = listsHeaded((heading) => MAY_CONTAIN_LIST.test(heading));
  const allergenLists = listsHeaded((heading) => ALLERGEN_LIST.test(heading) && !MAY_CONTAIN_LIST.test(heading));

  // A table exported with its index has the names under a blank header, just before the first labeled column.
  const firstLabeled = words.findIndex((word) => word && word !== "unnamed 0");
  if (nutrients.length > 0 && firstLabeled > 0) fields.name ??= firstLabeled - 1;
  const recognized = Object.keys(fields).length + nutrients.length + allergenLists.length;
  return {
    fields,
    nutrients,
    dietFlags,
    allergenFlags,
    allergenLists,
    mayContainLists,
    recognized,
    width: cells.length,
  };
}

// "Allergens (milk, egg, soy)" heads a list.
const namesOneAllergen = (words) =>
  !/^allergens (\w+ ){2}/.test(words) && ALLERGENS.some(({ inLabel }) => inLabel.test(words));
