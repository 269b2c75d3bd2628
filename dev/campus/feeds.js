import { once } from "node:events";
import express from "express";
import { campusEvents } from "./campusEvents.js";
import { currentDay, dayOf } from "./days.js";
import { games } from "./games.js";
import { menuWeek, schools } from "./menus.js";
import { calendarText, eventPage } from "./publish.js";

const loopbackUrl = (port) => `http://127.0.0.1:${port}`;

const sendCalendar = (name, eventsOn) => (request, response) =>
  response.type("ics").send(calendarText(name, eventsOn(currentDay()), loopbackUrl(request.socket.localPort)));

function sendEventPage(request, response) {
  const today = currentDay();
  const event = [...campusEvents(today), ...games(today)].find(({ id }) => id === request.params.id);
  if (event) response.send(eventPage(event));
  else response.status(404).send("This event is no longer on the calendar.");
}

function sendMenuWeek({ params }, response) {
  const week = menuWeek(params.hall, params.meal, dayOf(params.year, params.month, params.date));
  if (week) response.json(week);
  else response.sendStatus(404);
}

/** Serves the sample campus's calendars, event pages and menus on loopback, generated from the current date. */
export async function startSampleFeeds({ port = 0 } = {}) {
  const server = express()
    .get("/campus.ics", sendCalendar("Larkmoor Events", campusEvents))
    .get("/athletics.ics", sendCalendar("Larkmoor Athletics", games))
    .get("/events/:id", sendEventPage)
    .get("/menu/api/schools", (request, response) => response.json(schools()))
    .get("/menu/api/weeks/school/:hall/menu-type/:meal/:year/:month/:date", sendMenuWeek)
    .listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    url: loopbackUrl(server.address().port),
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
