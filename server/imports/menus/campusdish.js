import { feedDate } from "./dates.js";
import { objectsIn, parseAnswer, textOf } from "./json.js";
import { splitAllergens } from "./labels.js";

const DEEPEST_NUTRIENT = 3;

export function recognize(url) {
  const location = url.searchParams.get("locationId");
  return url.hostname.endsWith(".campusdish.com") && location && { url: url.origin, location };
}

export async function* pages(hall, { dates, get }) {
  for (const date of dates) {
    const [year, month, day] = date.split("-");
    const query = { locationId: hall.location, mode: "Daily", date: `${month}/${day}/${year}` };
    const period = async (periodId) => read(await get("/api/menu/GetMenus", { ...query, periodId }), { date });
    const first = await period("");
    yield first;
    for (const id of first.otherPeriods) yield await period(id);
  }
}

export function read(text, asked) {
  const answer = parseAnswer(text, "a CampusDish menu", ({ Menu }) => Menu && typeof Menu === "object");
  const date = answer.Date ? feedDate(answer.Date) : asked.date;
  const periods = objectsIn(answer.Menu.MenuPeriods);
  const selected = periods.find(({ PeriodId }) => textOf(PeriodId) === textOf(answer.SelectedPeriodId));
  const stations = new Map(objectsIn(answer.Menu.MenuStations).map(({ StationId, Name }) => [StationId, Name]));

  const rows = objectsIn(answer.Menu.MenuProducts)
    .filter(({ Product }) => Product)
    .map(({ Product, StationId }) => ({
      date,
      period: selected?.Name,
      station: stations.get(StationId),
      ...readProduct(Product),
    }));
  return {
    rows,
    days: [{ date, closed: periods.length === 0 && rows.length === 0, hours: periods.flatMap(readHours) }],
    otherPeriods: periods.filter((period) => period !== selected).map(({ PeriodId }) => textOf(PeriodId)),
  };
}

function readProduct(product) {
  const enabledLabels = objectsIn(product.DietaryInformation).filter(({ IsEnabled }) => IsEnabled !== false);
  return {
    name: product.MarketingName,
    portion: `${textOf(product.ServingSize)} ${textOf(product.ServingUnit)}`,
    section: objectsIn(product.Categories)[0]?.DisplayName,
    ingredients: product.IngredientStatement,
    nutrients: [...Object.entries(product), ...flattenTree(product.NutritionalTree)],
    allergens: readAllergens(product),
    allergensChecked: true,
    diets: [
      ...["IsVegan", "IsVegetarian", "IsGlutenFree"].filter((flag) => product[flag] === true),
      ...enabledLabels.map(({ Name }) => Name),
    ],
  };
}

/** Each `Contains…` flag is true, false or null for unknown. One unknown among known ones reads "may contain". */
function readAllergens(product) {
  const flags = Object.keys(product).filter((key) => key.startsWith("Contains"));
  const unknown = flags.filter((flag) => typeof product[flag] !== "boolean");
  const statement = textOf(product.AllergenStatement);
  const stated = /^(may )?contain/i.test(statement) ? splitAllergens(statement) : [];
  const listed = [...flags.filter((flag) => product[flag] === true), ...stated];

  const incomplete = unknown.length > 0 || flags.length === 0 || /not available/i.test(statement);
  if (listed.length === 0) return incomplete ? null : [];
  return [...listed, ...unknown.map((flag) => `${flag}*`)];
}

function flattenTree(branches, depth = 1) {
  if (depth > DEEPEST_NUTRIENT) return [];
  return objectsIn(branches).flatMap(({ Name, Unit, Value, SubList }) => [
    [`${textOf(Name)} ${textOf(Unit)}`, Value],
    ...flattenTree(SubList, depth + 1),
  ]);
}

function readHours(period) {
  const [start, end] = [period.UtcMealPeriodStartTime, period.UtcMealPeriodEndTime].map(
    (time) => new Date(textOf(time).replace(" ", "T").replace(/Z?$/, "Z")),
  );
  return start < end ? [{ label: textOf(period.Name), start: start.toISOString(), end: end.toISOString() }] : [];
}
