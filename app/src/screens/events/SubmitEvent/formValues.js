import { randomUUID } from "expo-crypto";
import { hasStarted } from "../../../../../domain/events";
import { photoPath } from "../../../../../domain/photos";
import { addDays, campusClock, campusInstant, HOUR, toMillis } from "../../../../../domain/time";

const USUAL_START = "18:00";
const BLANK = { title: "", description: "", category: null, location: "" };

/** The end that keeps an event as long as it was when it is moved to `newStart`. */
export function movedEnd({ start, end }, newStart) {
  const length = toMillis(end) - toMillis(start);
  return new Date(toMillis(newStart) + (length > 0 ? length : HOUR)).toISOString();
}

/** A blank form, or a copy of an `earlier` submission. One that has begun is moved to the same time tomorrow. */
export function startingValues(earlier, { now, today, timeZone }) {
  const { title, description, category, location, linkUrl } = earlier ?? BLANK;
  const clock = earlier ? campusClock(earlier.start, timeZone) : USUAL_START;
  const start =
    earlier && !hasStarted(earlier, now)
      ? earlier.start
      : campusInstant(addDays(today, 1), clock, timeZone).toISOString();
  const end = movedEnd(earlier ?? { start, end: start }, start);
  return {
    title,
    description,
    category,
    location,
    start,
    end,
    linkUrl: linkUrl ?? "",
    photoKey: null,
    clientId: randomUUID(),
  };
}

export function toSubmission({ linkUrl, ...values }) {
  const link = linkUrl.trim();
  const lacksScheme = /^[^:/]+\.[^:/]+(\/|$)/.test(link);
  return { ...values, linkUrl: lacksScheme ? `https://${link}` : link || null };
}

/** False when the server, knowing the `clientId` from a try whose answer was lost, gave back that earlier version. */
export const isAsSubmitted = (event, submission) =>
  [...Object.keys(BLANK), "linkUrl"].every((name) => event[name] === submission[name]) &&
  ["start", "end"].every((name) => toMillis(event[name]) === toMillis(submission[name])) &&
  (submission.photoKey ? event.imageUrl === photoPath(submission.photoKey) : !event.imageUrl.startsWith(photoPath("")));
