import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { allergenWarning } from "../../../../domain/allergens";
import { CALORIE_SCALE } from "../../../../domain/diets";
import { dishKey } from "../../../../domain/dishName";
import { currentMeal } from "../../../../domain/hallHours";
import { MEAL_IDS, MENU_DAYS } from "../../../../domain/meals";
import { arrangeMeal, mealNameOf, servingsByDish } from "../../../../domain/menu";
import { PLATE_GOALS } from "../../../../domain/plateGoals";
import { campusDate, datesFrom } from "../../../../domain/time";
import { createPersistedStore } from "../../utils/storage";
import { useNow } from "../../utils/useNow";
import { useRefresh } from "../../utils/useRefresh";
import { getTimeZone, useTimeZone } from "../campus/store";
import { fetchMenu, fetchMenuVersions } from "./api";
import { EMPTY_WEEK, isSavedWeek, packWeek, savedDay, savedMenu } from "./savedWeek";

const ANY_CALORIES = { min: CALORIE_SCALE.min, max: CALORIE_SCALE.max };

/** What the student has chosen. None of it leaves the device: allergies are nobody else's business. */
export const useDiningChoices = createPersistedStore(
  "diningChoices",
  () => ({ hallId: "", diets: [], calories: ANY_CALORIES, avoid: [], favorites: [], goal: PLATE_GOALS[0].id }),
  {
    device: ["hallId", "diets", "calories", "avoid", "favorites", "goal"],
    checks: {
      calories: ({ min, max }) => min < max,
      favorites: (names) => names.every((name) => typeof name === "string"),
      goal: (goal) => PLATE_GOALS.some(({ id }) => id === goal),
    },
  },
);

export const choose = (choices) => useDiningChoices.setState(choices);

function toggle(field, value, keyOf = String) {
  const chosen = useDiningChoices.getState()[field];
  const others = chosen.filter((other) => keyOf(other) !== keyOf(value));
  choose({ [field]: others.length < chosen.length ? others : [...chosen, value] });
}

export const toggleDiet = (id) => toggle("diets", id);
export const toggleAllergen = (id) => toggle("avoid", id);
export const toggleFavorite = (name) => toggle("favorites", name, dishKey);

/** Allergens stay: one stray tap must not bring peanuts back. */
export const clearFilters = () => choose({ diets: [], calories: ANY_CALORIES });

/** One meal's `dishes` as `arrangeMeal` gives them under the student's filters. */
export function useArrangedMeal(dishes) {
  const filters = useDiningChoices(useShallow(({ diets, calories, avoid }) => ({ diets, calories, avoid })));
  return useMemo(() => arrangeMeal(dishes, filters), [dishes, filters]);
}

export const useIsFavorite = (name) =>
  useDiningChoices(({ favorites }) => favorites.some((favorite) => dishKey(favorite) === dishKey(name)));

/** `saved` is the packed week on the device; `fetched` has, by date, the menus that came since the app started. */
const useMenuCache = createPersistedStore("menus", () => ({ saved: EMPTY_WEEK, fetched: new Map() }), {
  device: ["saved"],
  checks: { saved: isSavedWeek },
});

// When the device's saved data is cleared, the copies in memory go with it.
useMenuCache.subscribe(({ saved }, before) => {
  if (saved === EMPTY_WEEK && before.saved !== EMPTY_WEEK) useMenuCache.setState({ fetched: new Map() });
});

const menuIn = ({ fetched, saved }, date) => fetched.get(date) ?? savedMenu(saved, date);

const weekFrom = (today) => datesFrom(today, MENU_DAYS);
const thisWeek = () => weekFrom(campusDate(Date.now(), getTimeZone()));

export const useToday = () => campusDate(useNow(), useTimeZone());

/** `{date, halls, items}` for a campus date, or undefined until it has been loaded once. */
export const useMenu = (date) => useMenuCache((cache) => menuIn(cache, date));

/** The week's `servings` by dish key, and `hallName(id)`. */
export function useWeek(today) {
  const menus = useMenuCache(useShallow((cache) => weekFrom(today).flatMap((date) => menuIn(cache, date) ?? [])));
  const meal = currentMeal([], useNow(), useTimeZone());
  const hallId = useDiningChoices((choices) => choices.hallId);
  return useMemo(
    () => ({
      servings: servingsByDish(
        menus.flatMap(({ items }) => items),
        { today, meal, hallId },
      ),
      hallName: (id) => hallNameIn(menus, id),
    }),
    [menus, today, meal, hallId],
  );
}

const hallNameIn = (menus, hallId) => menus.flatMap(({ halls }) => halls).find(({ id }) => id === hallId)?.name;

function heldVersion(date) {
  const { fetched, saved } = useMenuCache.getState();
  return (fetched.get(date) ?? savedDay(saved, date))?.version;
}

/** Those of `dates` whose current menu is not on the device. One small question covers the whole week. */
async function outdatedAmong(dates) {
  const current = dates.some(heldVersion) ? await fetchMenuVersions(thisWeek()[0]) : [];
  return dates.filter((date) => !current.some((day) => day.date === date && day.version === heldVersion(date)));
}

function keep(menus) {
  const cache = useMenuCache.getState();
  const fetched = new Map([...cache.fetched, ...menus.map((menu) => [menu.date, menu])]);
  const week = thisWeek().flatMap((date) => menuIn({ ...cache, fetched }, date) ?? []);
  useMenuCache.setState({ fetched, saved: packWeek(week) });
}

async function loadDays(dates) {
  const outcomes = await Promise.allSettled(dates.map(fetchMenu));
  const changed = outcomes
    .flatMap(({ value }) => value ?? [])
    .filter((menu) => menu.version !== heldVersion(menu.date));
  if (changed.length > 0) keep(changed);

  const failure = outcomes.find(({ reason }) => reason);
  if (failure) throw failure.reason;
}

const refreshDays = (dates) => outdatedAmong(dates).then(loadDays);

export const refreshWeek = () => refreshDays(thisWeek());

/** Loads the day on screen, and behind it the rest of the week, so that all of it is there offline. */
export async function refreshDayThenWeek(shown) {
  const outdated = await outdatedAmong([shown, ...thisWeek()]);
  if (outdated.includes(shown)) await loadDays([shown]);
  // A day that fails here shows its failure when it is opened.
  loadDays(outdated.filter((date) => date !== shown)).catch(() => {});
}

/**
 * The favorite dishes served on `today`, for Home: `{name, kcal, where, warning, params}`.
 * `where` reads "Lunch · Commons", `warning` is set when it has an avoided allergen, and `params` open DishDetail.
 */
export function useFavoritesOn(today) {
  const { favorites, avoid, hallId } = useDiningChoices();
  const menu = useMenuCache((cache) => (favorites.length > 0 ? menuIn(cache, today) : undefined));
  useRefresh(() => refreshDays([today]), { key: today, enabled: favorites.length > 0 });

  return useMemo(() => {
    const keys = new Set(favorites.map(dishKey));
    const items = menu?.items.filter(({ name }) => keys.has(dishKey(name))) ?? [];
    const served = servingsByDish(items, { today, meal: MEAL_IDS[0], hallId });
    return [...served.values()].map((servings) => {
      const [dish] = servings;
      const meals = servings.filter((serving) => serving.hallId === dish.hallId).map(mealNameOf);
      return {
        name: dish.name,
        kcal: dish.kcal,
        where: `${meals.join(", ")} · ${hallNameIn([menu], dish.hallId)}`,
        warning: allergenWarning(dish, avoid),
        params: { date: dish.date, id: dish.id },
      };
    });
  }, [avoid, favorites, hallId, menu, today]);
}
