import { feedDate } from "./dates.js";
import { objectsIn, parseAnswer, textOf } from "./json.js";
import { splitAllergens } from "./labels.js";

export function recognize(url) {
  const location = /^\/v1\/location\/([^/]+)/.exec(url.pathname)?.[1];
  return /(^|\.)dineoncampus\.(com|ca)$/.test(url.hostname) && location && { url: url.origin, location };
}

export async function* pages(hall, { dates, get }) {
  const path = `/v1/location/${encodeURIComponent(hall.location)}/periods`;
  for (const date of dates) {
    const query = { platform: 0, date };
    // Period ids change, so each day's first answer says which others to ask for.
    const first = read(await get(path, query), { date });
    yield first;
    for (const id of first.otherPeriods) yield read(await get(`${path}/${encodeURIComponent(id)}`, query), { date });
  }
}

export function read(text, asked) {
  const answer = parseAnswer(text, "a DineOnCampus menu", ({ menu, closed }) => menu?.periods || closed === true);
  if (!answer.menu?.periods) return { rows: [], days: [{ date: asked.date, closed: true }], otherPeriods: [] };

  const date = answer.menu.date ? feedDate(answer.menu.date) : asked.date;
  const periods = objectsIn([answer.menu.periods].flat());
  const rows = periods.flatMap((period) =>
    objectsIn(period.categories).flatMap((category) =>
      objectsIn(category.items).map((item) => ({
        date,
        period: period.name,
        station: category.name,
        ...readItem(item),
      })),
    ),
  );
  const others = objectsIn(answer.periods).filter(({ id }) => !periods.some((period) => period.id === id));
  return { rows, otherPeriods: others.map(({ id }) => textOf(id)) };
}

function readItem(item) {
  const filters = (wanted) => objectsIn(item.filters).flatMap(({ type, name }) => (type === wanted ? [name] : []));
  const typedByKitchen = [item.custom_allergens]
    .flat()
    .flatMap((entry) => splitAllergens(textOf(entry?.name ?? entry)));
  return {
    name: item.name,
    portion: item.portion,
    ingredients: item.ingredients,
    // `value_numeric` turns "less than 1 gram" into 1, so the text is read instead.
    nutrients: [...objectsIn(item.nutrients).map(({ name, value }) => [name, value]), ["calories", item.calories]],
    allergens: Array.isArray(item.filters) ? [...filters("allergen"), ...typedByKitchen] : null,
    diets: filters("label"),
  };
}
