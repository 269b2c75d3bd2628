// Arranges events, given in order of start, for Home, the list and the calendar.
import { byStart, eventDays, hasEnded, isLive, isTimed } from "./events.js";
import { groupBy } from "./groupBy.js";
import { addDays, daysBetween } from "./time.js";

const LONG_RUN_DAYS = 4;
// A play's week of performances is news each night. A month of gallery hours, or a week of all-day notices, is not.
const ROUTINE_DATES = { timed: 10, allDay: 4 };
const ROUTINE_SHARE_OF_DAYS = 0.5;

export const seriesOf = (event) => event.seriesKey ?? event.id;

function isOnMostDays(series) {
  const [{ event, first, timed }] = series;
  const dates = new Set(series.map((entry) => entry.first)).size;
  if (event.sourceType === "athletics" || dates < ROUTINE_DATES[timed ? "timed" : "allDay"]) return false;
  return dates / (daysBetween(first, series.at(-1).first) + 1) >= ROUTINE_SHARE_OF_DAYS;
}

/**
 * Works out once what every filter and view needs. An entry is `{ event, first, last, timed, routine, laterDates }`:
 * `routine` marks a daily series or a long exhibition, and `laterDates` counts what follows in the series.
 */
export function toEntries(events, timeZone) {
  const entries = events.map((event) => ({ event, timed: isTimed(event), ...eventDays(event, timeZone) }));
  for (const series of groupBy(entries, ({ event }) => seriesOf(event)).values()) {
    const daily = isOnMostDays(series);
    series.forEach((entry, index) => {
      entry.routine = daily || (!entry.timed && daysBetween(entry.first, entry.last) >= LONG_RUN_DAYS);
      entry.laterDates = series.length - index - 1;
    });
  }
  return entries;
}

export const firstOfEachSeries = (entries) =>
  [...groupBy(entries, ({ event }) => seriesOf(event)).values()].map(([first]) => first);

const timedFirst = (entries) => [...entries].sort((one, other) => other.timed - one.timed);

/** Splits one day's entries into those that lead it and those folded behind one row. */
export function foldDay(entries) {
  // Both games of a doubleheader are shown.
  const isGame = ({ event }) => event.sourceType === "athletics";
  const firsts = new Set(firstOfEachSeries(entries));
  const leads = (entry) => !entry.routine && (firsts.has(entry) || isGame(entry));
  return { leading: timedFirst(entries.filter(leads)), folded: timedFirst(entries.filter((entry) => !leads(entry))) };
}

/** `[date, entries]` pairs. Each entry is there once: on its first day, or on `from` if it began earlier. */
export const groupByDay = (entries, from) => [...groupBy(entries, ({ first }) => (first < from ? from : first))];

export const entriesOn = (entries, date) => entries.filter(({ first, last }) => first <= date && date <= last);

/** The dates from `from` to `to`, inclusive, that have something on. */
export function busyDates(entries, from, to) {
  const dates = new Set();
  let reached = addDays(from, -1);
  for (const { first, last } of entries) {
    if (last <= reached) continue;
    for (
      let date = first > reached ? first : addDays(reached, 1);
      date <= last && date <= to;
      date = addDays(date, 1)
    ) {
      dates.add(date);
      reached = date;
    }
  }
  return dates;
}

const COMING_UP_COUNT = 4;
const COMING_UP_CANDIDATES = 100;

const isBackground = ({ routine, timed, event }) => Boolean(routine || !timed || event.away);
const worthGoingFirst = (entries) => [...entries].sort((one, other) => isBackground(one) - isBackground(other));
const eventsOf = (entries) => entries.map(({ event }) => event);

/** The events that Home shows. `comingUp` looks past today, for when little of it is left. */
export function todayAtAGlance(entries, now, today) {
  const current = entriesOn(entries, today).filter(({ event }) => !hasEnded(event, now));
  // Latest first: what has just begun is what one can still join.
  const live = worthGoingFirst(current.filter(({ event }) => isLive(event, now)).reverse());
  const isLater = ({ first }) => first > today;
  const fresh = firstOfEachSeries([...current, ...entries.filter(isLater).slice(0, COMING_UP_CANDIDATES)]);

  return {
    live: eventsOf(live.filter(({ timed }) => timed)),
    ongoing: eventsOf(live.filter(({ timed }) => !timed)),
    restOfToday: eventsOf(worthGoingFirst(current.filter(({ event }) => !isLive(event, now)))),
    comingUp: eventsOf(worthGoingFirst(fresh.filter(isLater)).slice(0, COMING_UP_COUNT)).sort(byStart),
  };
}
