import { isGoingAhead } from "./events.js";
import { HOUR, toMillis } from "./time.js";

// iOS keeps 64 scheduled notifications for an app and silently drops the rest.
const MAX_REMINDERS = 60;

/** The reminders that should be waiting for some saved events, as `{ [eventId]: epoch milliseconds }`. */
export function planReminders(savedEvents, now) {
  const due = savedEvents
    .filter((event) => isGoingAhead(event) && !event.timeTba)
    .map((event) => [event.id, toMillis(event.start) - HOUR])
    .filter(([, fireAt]) => fireAt > toMillis(now))
    .sort(([, one], [, other]) => one - other);
  return Object.fromEntries(due.slice(0, MAX_REMINDERS));
}
