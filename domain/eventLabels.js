import { eventDays, hasClockTime, hasStarted, isLive, isTimed } from "./events.js";
import { campusDate, daysBetween, formatDate, formatDay, formatTime, HOUR, MINUTE, toMillis } from "./time.js";

// A party that runs past midnight belongs to its evening.
function shownDays(event, timeZone) {
  const { first, last } = eventDays(event, timeZone);
  return { first, last: isTimed(event) ? first : last };
}

function clockRange(event, timeZone) {
  const start = formatTime(event.start, timeZone);
  // An event whose source gave no end has an assumed one, which is never shown.
  if (!event.endKnown) return start;
  const end = formatTime(event.end, timeZone);
  const sameHalfOfDay = start.slice(-2) === end.slice(-2) && toMillis(event.end) - toMillis(event.start) < 12 * HOUR;
  return `${sameHalfOfDay ? start.slice(0, -3) : start} – ${end}`;
}

/** "4:00 – 5:00 PM", "7:00 PM", "All day" or "Time TBA". */
export function formatHours(event, timeZone) {
  if (hasClockTime(event)) return clockRange(event, timeZone);
  return event.timeTba ? "Time TBA" : "All day";
}

/** "Today, January 7" or "Saturday, January 9", with the year when it is another one. */
export function formatLongDay(date, today) {
  const name = Math.abs(daysBetween(today, date)) <= 1 ? formatDay(date, today) : formatDate(date, "EEEE");
  return `${name}, ${formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "MMMM d" : "MMMM d, yyyy")}`;
}

const midSentence = (day) => day.replace(/^(Today|Tomorrow|Yesterday)$/, (word) => word.toLowerCase());

/** How much is left of something under way: "Until 2:00 PM", "Through Fri, Mar 5" or "Started 1:00 PM". */
export function formatRemaining(event, today, timeZone) {
  const { last } = shownDays(event, timeZone);
  if (last > today) return `Through ${midSentence(formatDay(last, today))}`;
  if (!hasClockTime(event)) return formatHours(event, timeZone);
  return event.endKnown ? `Until ${formatTime(event.end, timeZone)}` : `Started ${formatTime(event.start, timeZone)}`;
}

/** "Tomorrow · 4:00 – 5:00 PM". Under a heading for the date `under`, that day is not repeated. */
export function formatWhen(event, today, timeZone, under) {
  const { first, last } = shownDays(event, timeZone);
  if (first === last) {
    const hours = formatHours(event, timeZone);
    return first === under ? hours : `${formatDay(first, today)} · ${hours}`;
  }
  if (first < today && today <= last) return formatRemaining(event, today, timeZone);
  const opening = hasClockTime(event) ? `, ${formatTime(event.start, timeZone)}` : "";
  return `${formatDay(first, today)}${opening} – ${formatDay(last, today)}`;
}

/** The dates and the hours in full, as two lines. `formatOneDay(date)` writes a date. */
export function formatSchedule(event, timeZone, formatOneDay) {
  const { first, last } = shownDays(event, timeZone);
  if (first === last) return { days: formatOneDay(first), hours: formatHours(event, timeZone) };
  if (!hasClockTime(event)) {
    return { days: `${formatOneDay(first)} – ${formatOneDay(last)}`, hours: formatHours(event, timeZone) };
  }
  return {
    days: `${formatOneDay(first)} – ${formatOneDay(campusDate(event.end, timeZone))}`,
    hours: `Starts ${formatTime(event.start, timeZone)}, ends ${formatTime(event.end, timeZone)}`,
  };
}

/** "In 25 min", "In 7 hours" or "Happening now". Null for another day, which its date says better. */
export function formatCountdown(event, now, timeZone) {
  if (isLive(event, now)) return "Happening now";
  if (hasStarted(event, now) || campusDate(event.start, timeZone) !== campusDate(now, timeZone)) return null;
  const minutes = Math.ceil((toMillis(event.start) - toMillis(now)) / MINUTE);
  if (minutes < 60) return `In ${minutes} min`;
  const hours = Math.round(minutes / 60);
  return `In ${hours} ${hours === 1 ? "hour" : "hours"}`;
}

/** One line that stays true whenever it is read, for shared links. */
export function summarizeEvent(event, timeZone) {
  const { days, hours } = formatSchedule(event, timeZone, (date) => formatDate(date, "EEE, MMM d, yyyy"));
  return [event.cancelled && "Canceled", days, hours, event.location].filter(Boolean).join(" · ");
}
