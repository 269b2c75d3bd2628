import { readDataFolder } from "./data.js";
import { dateOf, sundayOf } from "./days.js";

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const SERIES_WEEKS = 8;
// An occasional event comes round on its `cycleDay` of every eight weeks; only the nearest one is listed.
const CYCLE_LENGTH = 56;

const groups = readDataFolder("events");

const slugOf = (title) => title.toLowerCase().replace(/[^a-z0-9]+/g, "-");

function timesOn(day, { from, to, days }) {
  if (days) return { allDay: true, start: `${dateOf(day)}T00:00`, end: `${dateOf(day + days)}T00:00` };
  return { start: `${dateOf(day)}T${from}`, end: `${dateOf(to > from ? day : day + 1)}T${to}` };
}

function weeklySeries(entry, today) {
  const firstDay = sundayOf(today) - 7 + WEEKDAYS.indexOf(entry.weekdays[0]);
  const repeating = { freq: "WEEKLY", byDay: entry.weekdays, count: SERIES_WEEKS * entry.weekdays.length };
  return { ...entry, ...timesOn(firstDay, entry), id: slugOf(entry.title), repeating };
}

function nearestOccasion(entry, today) {
  // A timed event may run past midnight, so it stays listed for two days.
  const { cycleDay, cycleLength = CYCLE_LENGTH, days: listedDays = 2 } = entry;
  const earliest = today - listedDays + 1;
  const day = cycleDay + Math.ceil((earliest - cycleDay) / cycleLength) * cycleLength;
  return { ...entry, ...timesOn(day, entry), id: `${slugOf(entry.title)}-${dateOf(day)}` };
}

/** The university calendar as it stands on day number `today`, with campus wall-clock times. */
export function campusEvents(today) {
  return groups.flatMap(({ category, weekly, occasional }) => [
    ...weekly.map((entry) => weeklySeries({ ...entry, category }, today)),
    ...occasional.map((entry) => nearestOccasion({ ...entry, category }, today)),
  ]);
}
