import { campusDate, datesFrom } from "./time.js";

export const MEALS = [
  { id: "breakfast", label: "Breakfast" },
  { id: "lunch", label: "Lunch" },
  { id: "dinner", label: "Dinner" },
];

export const MEAL_IDS = MEALS.map(({ id }) => id);

/** Menus cover today and the six days after it. */
export const MENU_DAYS = 7;

export const menuWeek = (now, timeZone) => datesFrom(campusDate(now, timeZone), MENU_DAYS);

const MEAL_WORDS = {
  breakfast: /breakfast|brunch|continental|morning/i,
  lunch: /lunch|brunch|mid-?day|afternoon/i,
  dinner: /dinner|supper|night|evening/i,
};

/** The tabs that a source's own period shows under. One that names no meal, such as "All Day", shows under each. */
export function mealsOf(period) {
  if (/night/i.test(period)) return ["dinner"];
  const named = MEAL_IDS.filter((meal) => MEAL_WORDS[meal].test(period));
  return named.length > 0 ? named : MEAL_IDS;
}
