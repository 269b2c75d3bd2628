// The sample dining halls, in the shape of Nutrislice's API. Each station in halls.json
// says how many dishes it takes from which pools of data/dishes.
import { readData, readDataFolder } from "./data.js";
import { dateOf, sundayOf } from "./days.js";

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const MENU_TYPES = [
  { id: 1, slug: "breakfast", name: "Breakfast" },
  { id: 2, slug: "lunch", name: "Lunch" },
  { id: 3, slug: "dinner", name: "Dinner" },
];
const ALLERGEN_ICON = 1;
const DIET_ICON = 2;

const halls = readData("halls.json");
const pools = Object.assign({}, ...readDataFolder("dishes"));
const allDishes = Object.values(pools).flat();

const menuTypesOf = (hall) => MENU_TYPES.filter(({ slug }) => hall.meals[slug]);
const findByIdOrSlug = (list, key) => list.find(({ id, slug }) => key === slug || key === String(id));
const icon = (behavior) => (name) => ({ name, synced_name: name, behavior, enabled: true });

function nutritionOf({ grams, milligrams }) {
  if (!grams) return { calories: null, g_protein: null, g_carbs: null, g_fat: null };
  return {
    calories: 4 * grams.protein + 4 * grams.carbs + 9 * grams.fat,
    g_protein: grams.protein,
    g_carbs: grams.carbs,
    g_fat: grams.fat,
    g_saturated_fat: grams.saturatedFat,
    g_trans_fat: 0,
    g_fiber: grams.fiber,
    g_sugar: grams.sugar,
    mg_sodium: milligrams.sodium,
    mg_cholesterol: milligrams.cholesterol,
  };
}

function foodOf(dish) {
  const { name, portion, ingredients = "", allergens = [], diets = [] } = dish;
  const [amount = null, unit = null] = portion?.split(" ") ?? [];
  return {
    id: allDishes.indexOf(dish) + 1,
    name,
    ingredients,
    has_nutrition_info: Boolean(dish.grams),
    rounded_nutrition_info: nutritionOf(dish),
    serving_size_info: { serving_size_amount: amount, serving_size_unit: unit },
    icons: { food_icons: [...allergens.map(icon(ALLERGEN_ICON)), ...diets.map(icon(DIET_ICON))] },
  };
}

function rotate(pool, count, turn) {
  return Array.from({ length: count }, (_, place) => pool[(turn * count + place) % pool.length]);
}

function menuRows(hall, menuType, weekday) {
  if (hall.closedOn.includes(WEEKDAYS[weekday])) return [];
  // Staggered, so that neither dinner nor the other hall repeats today's lunch.
  const turn = weekday + 11 * menuType.id + 2 * hall.id;
  return Object.entries(hall.meals[menuType.slug])
    .flatMap(([station, counts]) => [
      { text: station, is_section_title: true, is_station_header: true, food: null },
      ...Object.entries(counts)
        .flatMap(([pool, count]) => rotate(pools[pool], count, turn))
        .map((dish) => ({ text: "", is_section_title: false, is_station_header: false, food: foodOf(dish) })),
    ])
    .map((row, position) => ({ position, ...row }));
}

export function schools() {
  return halls.map((hall) => ({
    id: hall.id,
    name: hall.name,
    slug: hall.slug,
    timezone: "US/Eastern",
    active_menu_types: menuTypesOf(hall),
    ...Object.fromEntries(
      WEEKDAYS.flatMap((weekday) => [
        [`${weekday}_enabled`, !hall.closedOn.includes(weekday)],
        [`${weekday}_start`, hall.opens],
        [`${weekday}_end`, hall.closes],
        [`${weekday}_is_24_hours`, false],
      ]),
    ),
  }));
}

/** The Sunday-to-Saturday week around day number `day`; undefined for an unknown hall, meal or day. */
export function menuWeek(hallKey, menuTypeKey, day) {
  const hall = findByIdOrSlug(halls, hallKey);
  const menuType = hall && findByIdOrSlug(menuTypesOf(hall), menuTypeKey);
  if (!menuType || Number.isNaN(day)) return undefined;
  const days = WEEKDAYS.map((_, weekday) => ({
    date: dateOf(sundayOf(day) + weekday),
    has_unpublished_menus: false,
    menu_items: menuRows(hall, menuType, weekday),
  }));
  return { start_date: days[0].date, menu_type_id: menuType.id, published: true, days };
}
