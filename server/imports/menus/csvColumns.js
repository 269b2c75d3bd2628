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
  allergens: [/^(contains |food )?allerg(ens?|y|ies)( list| info| information| statement)?$/, /^contains$/],
  mayContain: [/^(may contains?|traces)$/],
  diets: [/^((diet|dietary) ?)?(diets?|dietary|tags?|labels?|preferences?|restrictions?|info|flags?)$/],
};

/**
 * What a header row's cells stand for: `fields` gives each known field's position, and `nutrients`, `dietFlags` and
 * `allergenFlags` list the columns that hold one amount or one yes-or-no each.
 */
export function readHeader(cells) {
  const columns = cells.map((cell, position) => ({ heading: cell.slice(0, 80), position }));
  const words = columns.map(({ heading }) => plainWords(heading));
  const fields = {};
  for (const [field, spellings] of Object.entries(HEADINGS)) {
    const position = spellings.map((spelling) => words.findIndex((word) => spelling.test(word))).find((at) => at >= 0);
    if (position !== undefined) fields[field] = position;
  }

  const nutrients = columns.map((column) => ({ ...column, ...nutrientNamed(column.heading) })).filter(({ key }) => key);
  const dietFlags = columns.filter(({ heading }) => tagNamed(heading));
  const allergenFlags = columns.filter(({ position }) => namesOneAllergen(words[position]));

  // A table exported with its index has the names under a blank header, just before the first labelled column.
  const firstLabelled = words.findIndex((word) => word && word !== "unnamed 0");
  if (nutrients.length > 0 && firstLabelled > 0) fields.name ??= firstLabelled - 1;
  const recognized = Object.keys(fields).length + nutrients.length;
  return { fields, nutrients, dietFlags, allergenFlags, recognized, width: cells.length };
}

const namesOneAllergen = (words) =>
  !/\b(free|no|without|safe)\b/.test(words) && ALLERGENS.some(({ inLabel }) => inLabel.test(words));
