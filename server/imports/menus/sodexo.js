import { objectsIn, parseAnswer } from "./json.js";

export function recognize(url) {
  const [, location, menu] = /^\/v0\.2\/data\/menu\/([^/]+)\/([^/]+)/.exec(url.pathname) ?? [];
  return location && { url: url.origin, location, menu, keyVariable: "SODEXO_API_KEY" };
}

export async function* pages(hall, { dates, get }) {
  const path = `/v0.2/data/menu/${encodeURIComponent(hall.location)}/${encodeURIComponent(hall.menu)}`;
  for (const date of dates) yield read(await get(path, { date }), { date });
}

export function read(text, { date }) {
  const isDay = (answer) => Array.isArray(answer) && answer.every((meal) => meal?.groups !== undefined);
  const rows = parseAnswer(text, "a Sodexo day", isDay).flatMap((meal) =>
    objectsIn(meal.groups).flatMap((group) =>
      objectsIn(group.items).map((item) => ({ date, period: meal.name, station: group.name, ...readItem(item) })),
    ),
  );
  return { rows };
}

function readItem(item) {
  return {
    name: item.formalName,
    portion: item.portion,
    ingredients: item.ingredients,
    nutrients: Object.entries(item),
    allergens: Array.isArray(item.allergens) ? item.allergens.map((allergen) => allergen?.name ?? allergen) : null,
    diets: ["isVegan", "isVegetarian"].filter((flag) => item[flag] === true),
  };
}
