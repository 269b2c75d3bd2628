import ical, { ICalEventStatus } from "ical-generator";
import { eventDays, hasClockTime } from "../../../domain/events.js";
import { addDays } from "../../../domain/time.js";

function timesOf(event, timeZone) {
  if (hasClockTime(event)) return { start: event.start, end: event.endKnown ? event.end : null };
  const { first, last } = eventDays(event, timeZone);
  return { allDay: true, start: new Date(first), end: new Date(addDays(last, 1)) };
}

function toCalendarEvent(event, { campus, publicUrl }) {
  const url = `${publicUrl}/app/events/${event.id}`;
  return {
    id: event.id,
    ...timesOf(event, campus.timeZone),
    stamp: event.updatedAt,
    lastModified: event.updatedAt,
    summary: [event.cancelled && "Canceled:", event.title, event.timeTba && "(time TBA)"].filter(Boolean).join(" "),
    description: event.description || null,
    location: event.location || null,
    status: event.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    url,
  };
}

/** iCalendar text. `feed` is the `{ name, ttl }` of a calendar that is subscribed to. */
export function toCalendar(events, settings, feed) {
  const prodId = { company: "Belltower", product: "Events" };
  return ical({ prodId, ...feed, events: events.map((event) => toCalendarEvent(event, settings)) }).toString();
}
