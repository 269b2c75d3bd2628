import { format } from "date-fns";
import escapeHtml from "escape-html";
import ical from "ical-generator";
import { TIME_ZONE } from "./settings.js";

/** Sample events as iCalendar text, each linking to its page under `siteUrl`. */
export function calendarText(name, events, siteUrl) {
  const calendar = ical({ name, prodId: "//Larkmoor University//Events//EN" });
  for (const {
    id,
    title,
    organizer,
    category,
    cancelled,
    start,
    end,
    allDay,
    repeating,
    location,
    description,
  } of events) {
    calendar.createEvent({
      id: `${id}@example.edu`,
      summary: title,
      description,
      location,
      start,
      end,
      allDay,
      repeating,
      timezone: TIME_ZONE,
      url: `${siteUrl}/events/${id}`,
      status: cancelled ? "CANCELLED" : "CONFIRMED",
      organizer: organizer && { name: organizer, email: "events@example.edu" },
      categories: category && [{ name: category }],
    });
  }
  return calendar.toString();
}

function whenText({ start, allDay, repeating }) {
  if (repeating) return format(start, "'Weekly at' p");
  return format(start, allDay ? "PPPP" : "PPPP 'at' p");
}

/** The page that "View original source" opens. */
export function eventPage(event) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(event.title)} | Larkmoor University</title>
<style>
  body { margin: 0; font: 18px/1.5 Georgia, serif; color: #222; background: #faf8f3; }
  header { padding: 18px 24px; color: #fff; background: #17365d; border-bottom: 4px solid #d9a441; }
  main { max-width: 40em; margin: auto; padding: 12px 24px; }
  h1 { line-height: 1.2; color: #17365d; }
</style>
<header>Larkmoor University</header>
<main>
  <h1>${event.cancelled ? "Canceled: " : ""}${escapeHtml(event.title)}</h1>
  <p><strong>${whenText(event)}</strong><br>${escapeHtml(event.location)}</p>
  <p>${escapeHtml(event.description)}</p>
  <p>Hosted by ${escapeHtml(event.organizer ?? "Larkmoor Athletics")}</p>
</main>
</html>`;
}
