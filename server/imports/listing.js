import { EVENT_CATEGORY_LABELS } from "../../domain/categories.js";
import { campusDate, formatTime } from "../../domain/time.js";

function eventLine(event, timeZone) {
  const untimed = event.timeTba ? "Time TBA" : "All day";
  const marks = [event.cancelled && "[canceled]", event.away && "[away]", event.freeFood && "[free food]"];
  return [
    campusDate(event.start, timeZone),
    (event.allDay ? untimed : formatTime(event.start, timeZone)).padStart(8),
    EVENT_CATEGORY_LABELS[event.category].padEnd(12),
    [event.title, event.location && `(${event.location})`, ...marks].filter(Boolean).join(" "),
  ].join("  ");
}

const dishLine = ({ date, meal, station, name, kcal }) =>
  [date ?? "No date   ", (meal ?? "no meal").padEnd(9), `${kcal ?? "-"} kcal`.padStart(9), `${name} (${station})`].join(
    "  ",
  );

const KINDS = {
  events: { line: eventLine, one: "event", many: "events" },
  menus: { line: dishLine, one: "dish", many: "dishes" },
};

/** One line for each event or dish, for the terminal. */
export const listItems = (kind, items, timeZone) => items.map((item) => KINDS[kind].line(item, timeZone));

export const countItems = (kind, { length }) =>
  `${length.toLocaleString("en-US")} ${length === 1 ? KINDS[kind].one : KINDS[kind].many}`;
