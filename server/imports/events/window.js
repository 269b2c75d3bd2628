import { addDays, campusDate, campusMidnight } from "../../../domain/time.js";

export const DAYS_AHEAD = 180;

/** The instants between which repeats are expanded: today and the next 180 days, unless inclusive dates are given. */
export function repeatWindow(timeZone, { now = Date.now(), from, to } = {}) {
  const today = campusDate(now, timeZone);
  const first = from ?? (to < today ? "1970-01-01" : today);
  const last = to ?? addDays(first > today ? first : today, DAYS_AHEAD);
  return { from: campusMidnight(first, timeZone).getTime(), to: campusMidnight(addDays(last, 1), timeZone).getTime() };
}
