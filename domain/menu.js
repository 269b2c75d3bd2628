import { allergenWarning } from "./allergens.js";
import { suitsDiets, withinCalories } from "./diets.js";
import { dishKey } from "./dishName.js";
import { groupBy } from "./groupBy.js";
import { MEALS, MEAL_IDS } from "./meals.js";
import { STALE_AFTER_HOURS } from "./sources.js";
import { DAY, HOUR, toMillis } from "./time.js";

export const MENU_DISCLAIMER = "Recipes change. Confirm allergens with dining staff.";

/** "Lunch", or the source's own label, such as "Brunch". */
export const mealNameOf = ({ meal, mealLabel }) => mealLabel ?? MEALS.find(({ id }) => id === meal).label;

const condimentsLast = (a, b) => (a.part === "condiment") - (b.part === "condiment");
const mostProteinFirst = (a, b) => b.proteinG - a.proteinG;

/** One meal's dishes that pass the filters, as `stations`, apart from those `folded` away for their allergens. */
export function arrangeMeal(dishes, { diets, calories, avoid }) {
  // Spinach and soy sauce are high in protein for their few calories, so that filter also sorts by grams.
  const passing = dishes
    .filter((dish) => suitsDiets(dish, diets) && withinCalories(dish, calories))
    .sort(diets.includes("high_protein") ? mostProteinFirst : condimentsLast);
  const byWarning = groupBy(passing, (dish) => allergenWarning(dish, avoid) !== null);
  const stations = groupBy(byWarning.get(false) ?? [], ({ station, mealLabel }) => `${station}\n${mealLabel}`);
  return {
    stations: [...stations].map(([key, served]) => ({
      key,
      name: served[0].station,
      mealLabel: served[0].mealLabel,
      dishes: served,
    })),
    shownCount: byWarning.get(false)?.length ?? 0,
    folded: byWarning.get(true) ?? [],
  };
}

/**
 * Maps each dish's key to its servings. The one to go to comes first: the soonest from the `meal` being served `today`,
 * at the student's own hall if it ties. Meals that are over come last. Brunch, listed under two meals, is one serving.
 */
export function servingsByDish(items, { today, meal, hallId }) {
  const timeOf = (date, mealId) => `${date} ${MEAL_IDS.indexOf(mealId)}`;
  const rankOf = (dish) => {
    const time = timeOf(dish.date, dish.meal);
    return `${Number(time < timeOf(today, meal))} ${time} ${Number(dish.hallId !== hallId)}`;
  };
  const byRank = groupBy(items, rankOf);
  const inOrder = [...byRank.keys()].sort().flatMap((rank) => byRank.get(rank));
  const sittings = groupBy(inOrder, (dish) => [dishKey(dish.name), dish.date, dish.hallId, mealNameOf(dish)].join());
  return groupBy(
    [...sittings.values()].map(([first]) => first),
    ({ name }) => dishKey(name),
  );
}

/** "40 hours" or "3 days" once a menu has gone too long without a fetch; null while it is fresh. */
export function staleAge(fetchedAt, now) {
  const age = toMillis(now) - toMillis(fetchedAt);
  if (age <= STALE_AFTER_HOURS * HOUR) return null;
  return age < 2 * DAY ? `${Math.floor(age / HOUR)} hours` : `${Math.floor(age / DAY)} days`;
}
