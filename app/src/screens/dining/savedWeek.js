// A big campus's week is 4 MB as it arrives, and the whole app has 5 or 6 MB of storage. Most of it is repetition:
// the same dishes every day, and the same ingredients in every dish. So each value is saved once, and a dish as a
// list of positions in `values`.

const FIELDS = [
  ...["id", "hallId", "date", "meal", "mealLabel", "station", "name", "portion", "part", "fetchedAt"],
  ...["kcal", "proteinG", "carbsG", "fatG", "nutrition", "allergens", "tags"],
];
const BETWEEN_INGREDIENTS = ", ";

export const EMPTY_WEEK = { values: [], days: [] };

export const isSavedWeek = ({ values, days }) =>
  Array.isArray(values) &&
  Array.isArray(days) &&
  days.every(
    (day) => Array.isArray(day?.halls) && day.rows?.every?.((row) => Array.isArray(values[row?.[FIELDS.length]])),
  );

export function packWeek(menus) {
  const values = [];
  const [ofPlain, ofNested] = [new Map(), new Map()];
  function positionOf(value = null) {
    const positions = typeof value === "object" ? ofNested : ofPlain;
    const key = positions === ofNested ? JSON.stringify(value) : value;
    if (!positions.has(key)) positions.set(key, values.push(value) - 1);
    return positions.get(key);
  }

  const recipes = new Map();
  function recipePosition(text) {
    if (!recipes.has(text)) recipes.set(text, positionOf(text.split(BETWEEN_INGREDIENTS).map(positionOf)));
    return recipes.get(text);
  }

  const rowOf = (dish) => [...FIELDS.map((field) => positionOf(dish[field])), recipePosition(dish.ingredients)];
  const days = menus.map(({ date, version, halls, items }) => ({ date, version, halls, rows: items.map(rowOf) }));
  return { days, values };
}

export const savedDay = ({ days }, date) => days.find((day) => day.date === date);

const unpacked = new WeakMap();

/** A day's menu as the server gave it, or undefined. It is unpacked when first asked for, and then stays the same object. */
export function savedMenu(week, date) {
  const { values } = week;
  const day = savedDay(week, date);
  if (day && !unpacked.has(day)) {
    const dishOf = (row) => ({
      ...Object.fromEntries(FIELDS.map((field, index) => [field, values[row[index]]])),
      ingredients: values[row[FIELDS.length]].map((position) => values[position]).join(BETWEEN_INGREDIENTS),
    });
    unpacked.set(day, { date, version: day.version, halls: day.halls, items: day.rows.map(dishOf) });
  }
  return unpacked.get(day);
}
