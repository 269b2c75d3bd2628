import { WEEKDAYS, weekdayName } from "../../../domain/hallHours.js";
import { daysBetween } from "../../../domain/time.js";
import { FeedError } from "../FeedError.js";
import { readAmount } from "./amounts.js";
import { readTable } from "./csvTable.js";
import { readDate, readYearlessDate } from "./dates.js";
import { splitAllergens } from "./labels.js";

const YES = /^(y|yes|true|t|x|1|✓|✔|contains)$/i;
const NO = /^(n|no|false|f|0|-)$/i;
const NO_ALLERGENS = /^(none|no|no (known )?allergens|none (listed|known))\.?$/i;
const NOT_GIVEN =
  /^([-–—?]*|#?n\/?a|null|nan|unknown|tb[acd]|pending|no (data|info(rmation)?)|[a-z ]*not (available|provided|listed))$/i;
const MEAL_HEADING = /^(breakfast|brunch|lunch|dinner|supper|late night):?$/i;
const VEGAN_OR_VEGETARIAN = /^(v|vg|ve|veg)$/i;

class BadRow extends Error {}

export const recognize = (url) =>
  /\.csv$|[?&](format|output)=csv\b/i.test(url.pathname + url.search) && { url: url.href };

export async function* pages(hall, { dates, get }) {
  // A sheet with no date column is a standing menu, served every day.
  yield read(await get(), { dates, hall });
}

export function read(text, { date, dates = [date], hall }) {
  const { columns, body } = readTable(text);
  const records = body.map((record) => ({ ...record, cell: (field) => record.cells[columns.fields[field]] ?? "" }));
  const dateOf = readDates(
    records.map(({ cell }) => cell("date")),
    dates[0] ?? Date.now(),
  );
  const rows = [];
  const warnings = [];
  const above = {};

  for (const record of ofHall(records, hall)) {
    const filled = record.cells.filter(Boolean);
    if (filled.length === 1 && MEAL_HEADING.test(filled[0])) {
      above.period = filled[0];
      continue;
    }
    // People write a date, meal or station once and leave the cells below it blank, and merged cells export that way.
    for (const field of ["date", "period", "station"]) above[field] = record.cell(field) || above[field];
    if (!record.cell("name") && filled.every((cell) => Object.values(above).includes(cell))) continue;
    try {
      const dish = { ...readDish(record, columns, warnings), period: above.period, station: above.station };
      for (const day of above.date ? daysNamed(above.date, dateOf, dates) : dates) rows.push({ date: day, ...dish });
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      warnings.push(`Line ${record.line} was left out: ${error.message}.`);
    }
  }
  if (rows.length === 0 && warnings.length > 0) throw new FeedError(`No row could be read. ${warnings[0]}`);
  return { rows, warnings };
}

function readDish({ line, cells, cell }, columns, warnings) {
  if (cells.slice(columns.width).some(Boolean)) throw new BadRow("it has more cells than the header; check its quotes");
  if (cells.length === 1 && columns.width > 2) throw new BadRow("it has only one cell");
  if (!cell("name")) throw new BadRow("it has no dish name");
  if (/^(grand |sub)?totals?:?$|^#|^(notes?|source):/i.test(cell("name"))) throw new BadRow("it is a note or a total");

  for (const column of columns.nutrients) {
    const value = cells[column.position];
    if (readAmount(value, column)) continue;
    warnings.push(`Line ${line}: "${value.slice(0, 40)}" is not an amount of ${column.heading}, so that is unknown.`);
  }
  const diets = cell("diets")
    .split(/[,;|/&+\n]|\band\b/i)
    .map((label) => label.trim());
  const unclear = diets.find((label) => VEGAN_OR_VEGETARIAN.test(label));
  if (unclear) warnings.push(`Line ${line}: "${unclear}" could mean vegan or vegetarian; write the whole word.`);
  const ticked = columns.dietFlags.filter(({ position }) => YES.test(cells[position]));
  return {
    name: cell("name"),
    portion: cell("portion"),
    section: cell("section"),
    ingredients: cell("ingredients"),
    nutrients: columns.nutrients.map(({ heading, position }) => [heading, cells[position]]),
    allergens: readAllergens(cells, columns),
    allergensChecked: true,
    diets: [...diets, ...ticked.map(({ heading }) => heading)],
  };
}

/** Blank cells mean unknown. Only "none", or a "no" under every allergen's column, means none. */
function readAllergens(cells, { allergenLists, mayContainLists, allergenFlags }) {
  const textIn = ({ position }) => cells[position] ?? "";
  const listIn = (text) => (NOT_GIVEN.test(text) || NO_ALLERGENS.test(text) ? [] : splitAllergens(text));
  const flags = allergenFlags.map((column) => ({ heading: column.heading, value: textIn(column) }));
  const listed = [
    ...allergenLists.map(textIn).flatMap(listIn),
    ...mayContainLists
      .map(textIn)
      .flatMap(listIn)
      .map((name) => `${name}*`),
    ...flags.flatMap(({ heading, value }) =>
      !value || NO.test(value) ? [] : YES.test(value) ? heading : `${heading}*`,
    ),
  ];
  const saysNone =
    allergenLists.some((column) => NO_ALLERGENS.test(textIn(column))) ||
    (flags.length > 0 && flags.every(({ value }) => NO.test(value)));
  return listed.length > 0 || saysNone ? listed : null;
}

/** One sheet can serve several halls, each taking the rows that carry its name or id. */
function ofHall(records, hall) {
  const hallOf = ({ cell }) => cell("hall").toLowerCase();
  const named = [...new Set(records.map(hallOf))].filter(Boolean);
  if (!hall?.name || named.length < 2) return records;
  const own = named.filter((name) => [hall.id, hall.name].some((ours) => ours?.toLowerCase() === name));
  if (own.length === 0) throw new FeedError(`The sheet has no rows for "${hall.name}", only for: ${named.join(", ")}.`);
  let current;
  return records.filter((record) => {
    current = hallOf(record) || current;
    return own.includes(current);
  });
}

/**
 * Maps each date cell to its date. 1/2/2027 is month first, as in the US, unless the column as a whole says otherwise:
 * day first reads more of its cells, or puts them closer together, as a menu's days are.
 */
function readDates(cells, near) {
  const texts = [...new Set(cells)];
  const [best] = [false, true]
    .map((dayFirst) => {
      const dates = texts.map((text) => readDate(text, { dayFirst }) ?? readYearlessDate(text, { dayFirst, near }));
      const known = dates.filter(Boolean).sort();
      return { dates, count: known.length, span: daysBetween(known[0], known.at(-1)) };
    })
    .sort((a, b) => b.count - a.count || a.span - b.span);
  return new Map(texts.map((text, index) => [text, best.dates[index]]));
}

/** A date cell holds a date, or a weekday for a menu that repeats each week. */
function daysNamed(text, dateOf, dates) {
  if (dateOf.get(text)) return [dateOf.get(text)];
  const weekday = /^[a-z]{3,9}\.?$/i.test(text) && WEEKDAYS.find((day) => text.toLowerCase().startsWith(day));
  if (!weekday) throw new BadRow(`"${text.slice(0, 40)}" is not a date; write it as 2027-01-31`);
  return dates.filter((date) => !date || weekdayName(date) === weekday);
}
