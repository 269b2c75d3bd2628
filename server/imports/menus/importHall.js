import { hash } from "node:crypto";
import { openingOn } from "../../../domain/hallHours.js";
import { menuWeek } from "../../../domain/meals.js";
import { addDays } from "../../../domain/time.js";
import { deleteMenusBefore, hasMenuItems, replaceMenuDays } from "../../dining/queries.js";
import { FeedError } from "../FeedError.js";
import { fetchMenus } from "./index.js";

/** Fetches a hall's menus for today and the six days after it, and stores them. A failure changes nothing. */
export async function importHall({ db, settings }, hall, { signal, now = new Date() } = {}) {
  const { timeZone } = settings.campus;
  const dates = menuWeek(now, timeZone);
  const fetched = await fetchMenus(hall, { dates, signal });

  const openDates = fetched.days.filter(({ closed }) => !closed).map(({ date }) => date);
  if (fetched.items.length === 0 && (await hasMenuItems(db, hall.id, openDates))) {
    throw new FeedError("The source now has no dishes at all for this week, so the menus from before are kept.");
  }

  const items = withIds(hall, fetched.items);
  const days = fetched.days.map(({ date, closed, hours }) => ({
    date,
    closed,
    hours: hours.map((opening) => (opening.start ? opening : openingOn(date, opening, timeZone))),
  }));
  signal?.throwIfAborted();
  await replaceMenuDays(db, hall.id, { days, items, fetchedAt: now });
  // Yesterday stays, for a hall that is open past midnight.
  await deleteMenusBefore(db, addDays(dates[0], -1));

  const distinct = (keyOf) => new Set(items.map(keyOf)).size;
  return {
    counts: {
      dishes: items.length,
      meals: distinct(({ date, meal }) => date + meal),
      days: distinct(({ date }) => date),
    },
    warnings: fetched.warnings,
  };
}

/** Drops rows that repeat exactly. An id comes from where and when a dish is served, so links survive an import. */
function withIds(hall, items) {
  const namesakes = new Map();
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()].map((item, position) => {
    const place = JSON.stringify([hall.id, item.date, item.meal, item.mealLabel, item.station, item.name]);
    namesakes.set(place, (namesakes.get(place) ?? 0) + 1);
    return { ...item, position, id: hash("sha1", place + namesakes.get(place)).slice(0, 32) };
  });
}
