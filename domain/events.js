import { addDays, campusDate, campusInstant, campusMidnight, DAY, HOUR, toMillis, weekdayOf } from "./time.js";

export const EVENT_LIMITS = {
  title: { min: 3, max: 80 },
  description: { max: 2000 },
  location: { max: 120 },
};

export const MAX_PENDING_SUBMISSIONS = 5;

const EVENING_STARTS = "17:00";
const NIGHT_ENDS = "04:00";
const SATURDAY = 6;

export const hasEnded = (event, now) => toMillis(event.end) <= toMillis(now);

export const hasStarted = (event, now) => toMillis(event.start) <= toMillis(now);

export const isGoingAhead = (event) => event.status === "approved" && !event.cancelled;

export const hasClockTime = (event) => !event.allDay && !event.timeTba;

/** Something to turn up for at a time, as opposed to an all-day event or an exhibition. */
export const isTimed = (event) => hasClockTime(event) && toMillis(event.end) - toMillis(event.start) <= DAY;

/** A game without a time has no known start, so it is never live. */
export const isLive = (event, now) =>
  isGoingAhead(event) && !event.timeTba && hasStarted(event, now) && !hasEnded(event, now);

export const byStart = (one, other) => toMillis(one.start) - toMillis(other.start);

/** An exhibition that is already open would hold the place for months, so it gives way to anything else. */
export function nextSavedEvent(savedByStart, now) {
  const ahead = savedByStart.filter((event) => isGoingAhead(event) && !hasEnded(event, now));
  return ahead.find((event) => isTimed(event) || !isLive(event, now)) ?? ahead[0];
}

/** The first and last campus dates that an event is on. Its end is exclusive, so midnight belongs to the day before. */
export function eventDays(event, timeZone) {
  const lastMoment = Math.max(toMillis(event.start), toMillis(event.end) - 1);
  return { first: campusDate(event.start, timeZone), last: campusDate(lastMoment, timeZone) };
}

/** Matches what starts between `from` and `to`, and what began earlier and is still on at `stillOnAt`. */
function startsWithin(from, to, stillOnAt) {
  return (event) => {
    const start = toMillis(event.start);
    return start < from ? toMillis(event.end) > stillOnAt : start < to;
  };
}

function tonight(today, timeZone) {
  const evening = toMillis(campusInstant(today, EVENING_STARTS, timeZone));
  const dawn = toMillis(campusInstant(addDays(today, 1), NIGHT_ENDS, timeZone));
  const isInEvening = startsWithin(evening, dawn, evening + 2 * HOUR);
  return (event) => isInEvening(event) && isTimed(event);
}

function thisWeekend(today, timeZone) {
  const saturday = addDays(today, SATURDAY - (weekdayOf(today) || 7));
  return startsWithin(
    toMillis(campusInstant(addDays(saturday, -1), EVENING_STARTS, timeZone)),
    toMillis(campusMidnight(addDays(saturday, 2), timeZone)),
    toMillis(campusMidnight(saturday, timeZone)),
  );
}

/** `matcher(today, timeZone)` gives the test that an event must pass. */
export const QUICK_PICKS = {
  tonight: { label: "Tonight", matcher: tonight },
  weekend: { label: "This weekend", matcher: thisWeekend },
};
