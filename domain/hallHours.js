// An opening is `{label?, start, end}`, between two instants.
import { MEAL_IDS, mealsOf } from "./meals.js";
import { addDays, campusClock, campusInstant, formatTime, toMillis, weekdayOf } from "./time.js";

export const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];

export const weekdayName = (date) => WEEKDAYS[weekdayOf(date)];

const USUAL_MEAL_ENDS = { breakfast: "10:30", lunch: "16:00" };

/** Clock times on a date as an opening. A hall that closes at or before it opens closes on the next day. */
export function openingOn(date, { label, open, close }, timeZone) {
  return {
    label,
    start: campusInstant(date, open, timeZone).toISOString(),
    end: campusInstant(close > open ? date : addDays(date, 1), close, timeZone).toISOString(),
  };
}

/** Openings in order, as milliseconds, with those that touch joined: lunch running into dinner is one stretch. */
function stretchesOf(openings) {
  const spans = openings.map(({ start, end }) => ({ start: toMillis(start), end: toMillis(end) }));
  const stretches = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = stretches.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else stretches.push(span);
  }
  return stretches;
}

/** "7:00 AM – 2:00 PM, 5:00 PM – 8:00 PM". */
export const formatHours = (openings, timeZone) =>
  stretchesOf(openings)
    .map(({ start, end }) => [start, end].map((instant) => formatTime(instant, timeZone)))
    .map(([start, end]) => (start === end ? "Open all day" : `${start} – ${end}`))
    .join(", ");

/** `{open, text}` for right now. Pass yesterday's openings along with today's, since one may run past midnight. */
export function hallStatus(openings, now, timeZone) {
  const next = stretchesOf(openings).find(({ end }) => end > toMillis(now));
  if (!next) return { open: false, text: "Closed for today" };
  const open = next.start <= toMillis(now);
  const time = formatTime(open ? next.end : next.start, timeZone).replace("12:00 AM", "midnight");
  return { open, text: open ? `Open until ${time}` : `Opens at ${time}` };
}

/** The meal being served, or else the next one: by the hall's own meal times where it has them. */
export function currentMeal(openings, now, timeZone) {
  const clock = campusClock(now, timeZone);
  const usual = MEAL_IDS.find((meal) => clock < USUAL_MEAL_ENDS[meal]) ?? "dinner";
  const [next] = openings
    .filter(({ end }) => toMillis(end) > toMillis(now))
    .sort((a, b) => toMillis(a.start) - toMillis(b.start));
  const served = mealsOf(next?.label ?? "");
  return served.includes(usual) ? usual : served[0];
}
