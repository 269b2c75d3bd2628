import { WEEKDAYS, weekdayName } from "../../../domain/hallHours.js";
import { FeedError } from "../FeedError.js";
import { feedDate } from "./dates.js";
import { objectsIn, parseAnswer, textOf } from "./json.js";
import { tagNamed } from "./labels.js";

const ALLERGEN_ICON = 1;

export function recognize(url) {
  const tenant = /^([^.]+)(\.api)?\.nutrislice\.com$/.exec(url.hostname)?.[1];
  const location = /^\/menu\/(?:api\/weeks\/school\/)?(?!api\b)([^/]+)/.exec(url.pathname)?.[1];
  return tenant && { url: `https://${tenant}.api.nutrislice.com`, ...(location && { location }) };
}

export async function* pages(hall, { dates, get }) {
  const school = findSchool(await get("/menu/api/schools/"), hall.location);
  yield { rows: [], days: dates.map((date) => dayOf(school, date)) };

  // A Nutrislice week runs from Sunday to Saturday, and any of its dates asks for all of it.
  const oneDateAWeek = dates.filter((date, index) => index === 0 || weekdayName(date) === WEEKDAYS[0]);
  for (const type of objectsIn(school.active_menu_types)) {
    const path = `/menu/api/weeks/school/${pathPart(school.slug)}/menu-type/${pathPart(type.slug)}`;
    for (const date of oneDateAWeek) {
      yield read(await get(`${path}/${date.replaceAll("-", "/")}/`), { meal: textOf(type.name) });
    }
  }
}

export function read(text, { meal }) {
  const week = parseAnswer(text, "a Nutrislice week", ({ days }) => Array.isArray(days));
  const rows = [];
  for (const day of objectsIn(week.days)) {
    const date = feedDate(day.date);
    let station;
    for (const entry of objectsIn(day.menu_items)) {
      if (entry.food) rows.push({ date, period: meal, station, ...readFood(entry.food, entry.category) });
      else if (textOf(entry.text) && (entry.is_section_title !== false || entry.is_station_header))
        station = entry.text;
    }
  }
  return { rows };
}

function readFood(food, category) {
  const icons = objectsIn(food.icons?.food_icons);
  const namesOf = (icon) => [icon.synced_name, icon.name];
  const allergenIcons = icons.filter((icon) => icon.behavior === ALLERGEN_ICON && !namesOf(icon).some(tagNamed));
  const size = food.serving_size_info;
  return {
    name: food.name,
    portion: `${textOf(size?.serving_size_amount)} ${textOf(size?.serving_size_unit)}`,
    section: food.food_category || category,
    ingredients: food.ingredients,
    // Its "mg" of vitamin D cannot be milligrams: one would be fifty times the daily value.
    nutrients: Object.entries(food.rounded_nutrition_info ?? {}).filter(([key]) => key !== "mg_vitamin_d"),
    allergens: Array.isArray(food.icons?.food_icons)
      ? allergenIcons.map((icon) => icon.synced_name || icon.name)
      : null,
    diets: icons.flatMap(namesOf),
  };
}

const pathPart = (value) => encodeURIComponent(textOf(value));

function findSchool(text, location) {
  const schools = objectsIn(parseAnswer(text, "Nutrislice's list of halls", Array.isArray));
  if (!location && schools.length === 1) return schools[0];
  const school = schools.find(({ id, slug }) => [textOf(id), slug].includes(location));
  if (school) return school;
  const known = schools.map(({ slug }) => textOf(slug)).join(", ") || "none";
  throw new FeedError(`Set "location" to one of the halls that Nutrislice lists: ${known}.`);
}

function dayOf(school, date) {
  const field = (name) => school[`${weekdayName(date)}_${name}`];
  if (field("is_24_hours")) return { date, hours: [{ open: "00:00", close: "00:00" }] };
  // A hall that never entered its hours has every day switched off.
  if (!field("enabled")) return { date, closed: WEEKDAYS.some((day) => school[`${day}_enabled`] === true) };
  const [open, close] = ["start", "end"].map((name) => /^([01]\d|2[0-3]):[0-5]\d/.exec(textOf(field(name)))?.[0]);
  return { date, hours: open && close ? [{ open, close }] : undefined };
}
