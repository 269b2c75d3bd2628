import { once } from "node:events";
import { createServer } from "node:http";
import { readFeed } from "../../server/imports/events/readFeed.js";
import { repeatWindow } from "../../server/imports/events/window.js";

/** An iCalendar file. Each event is a list of its lines, and `header` the calendar's own. */
export const calendar = (events, header = []) =>
  [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    ...header,
    ...events.flatMap((lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"]),
    "END:VCALENDAR",
    "",
  ].join("\r\n");

/** The lines of an event. `start` is as iCalendar writes it. */
export const vevent = (uid, title, start, ...lines) => [`UID:${uid}`, `SUMMARY:${title}`, `DTSTART:${start}`, ...lines];

export const localistRow = (id, details, instance) => ({
  event: {
    title: `Lecture ${id}`,
    localist_url: `https://events.example.edu/event/${id}`,
    event_instances: [
      { event_instance: { id, start: "2090-03-06T14:00:00-05:00", end: null, all_day: false, ...instance } },
    ],
    ...details,
  },
});

export const engageRow = (id, details) => ({
  id: String(id),
  name: `Gathering ${id}`,
  startsOn: "2090-03-06T23:00:00+00:00",
  endsOn: "2090-03-07T01:00:00+00:00",
  visibility: "Public",
  ...details,
});

/** Reads a feed's text in this thread, as on 1 March 2030 in New York unless told otherwise. */
export function readText(text, { timeZone = "America/New_York", from, to, ...source } = {}) {
  const window = repeatWindow(timeZone, { now: Date.parse("2030-03-01T17:00Z"), from, to });
  return readFeed({ id: "test", format: "ics", url: "feed.ics", ...source }, { timeZone, ...window }, () => text);
}

/** A publisher on loopback. `serve(path, answer)` takes the text to send, or a handler, and gives the address. */
export async function startPublisher() {
  const answers = new Map();
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, url);
    const answer = answers.get(pathname) ?? (() => response.writeHead(404).end());
    if (typeof answer === "function") answer(response, searchParams, request.headers);
    else response.end(answer);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    url,
    serve(path, answer) {
      answers.set(path, answer);
      return url + path;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
