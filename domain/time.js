// An instant is a Date, epoch milliseconds or an ISO string. A date is a campus date, "YYYY-MM-DD".
// A clock time is "HH:mm" on the campus clock.
import { format } from "date-fns/format";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toMillis = (instant) => new Date(instant).getTime();

const knownOffsets = new Map();

function offsetAt(time, timeZone) {
  const key = `${timeZone} ${time}`;
  if (!knownOffsets.has(key)) {
    knownOffsets.set(key, -Date.parse(`1970-01-01T00:00${formatInTimeZone(time, timeZone, "xxx")}`));
  }
  return knownOffsets.get(key);
}

// A zone look-up is slow and lists convert thousands of instants, so one look-up serves a whole week
// unless the clocks change in it. They always change on a quarter hour.
function wallClock(instant, timeZone) {
  const time = toMillis(instant);
  const floor = (step) => Math.floor(time / step) * step;
  const week = floor(7 * DAY);
  const steady = offsetAt(week, timeZone) === offsetAt(week + 7 * DAY, timeZone);
  return new Date(time + offsetAt(steady ? week : floor(15 * MINUTE), timeZone)).toISOString();
}

export const campusDate = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);

export const campusClock = (instant, timeZone) => wallClock(instant, timeZone).slice(11, 16);

export const campusInstant = (date, clock, timeZone) => fromZonedTime(`${date}T${clock}`, timeZone);

export const campusMidnight = (date, timeZone) => campusInstant(date, "00:00", timeZone);

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (earlier, later) => Math.round((Date.parse(later) - Date.parse(earlier)) / DAY);

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const datesFrom = (date, count) => Array.from({ length: count }, (_, index) => addDays(date, index));

/** The last instant, up to `now`, at which the campus clock showed `clock`. */
export function latestCampusTime(clock, now, timeZone) {
  const today = campusDate(now, timeZone);
  const instant = campusInstant(today, clock, timeZone);
  return instant.getTime() <= toMillis(now) ? instant : campusInstant(addDays(today, -1), clock, timeZone);
}

/** Formats a date with a date-fns pattern. Noon exists on every day in every device zone. */
export const formatDate = (date, pattern) => format(new Date(`${date}T12:00`), pattern);

/** "13:05" gives "1:05 PM". */
export function formatClock(clock) {
  const hour = Number(clock.slice(0, 2)) % 24;
  return `${hour % 12 || 12}:${clock.slice(3, 5)} ${hour < 12 ? "AM" : "PM"}`;
}

export const formatTime = (instant, timeZone) => formatClock(campusClock(instant, timeZone));

const NEAR_DAYS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Today", "Tomorrow", "Yesterday" or "Thu, Jan 7", with the year when it is another one. */
export function formatDay(date, today) {
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return NEAR_DAYS[daysBetween(today, date)] ?? formatDate(date, sameYear ? "EEE, MMM d" : "EEE, MMM d, yyyy");
}

/** "Just now", "5 min ago", "3 h ago", then the day. */
export function formatAge(instant, now, timeZone) {
  const age = toMillis(now) - toMillis(instant);
  if (age < MINUTE) return "Just now";
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return formatDay(campusDate(instant, timeZone), campusDate(now, timeZone));
}
