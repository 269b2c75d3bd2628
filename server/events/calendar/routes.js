import * as z from "zod";
import { id } from "../../../domain/schemas/fields.js";
import { DAY } from "../../../domain/time.js";
import { newToken } from "../../access/secrets.js";
import { orNotFound } from "../../http/refusals.js";
import { findEvent } from "../queries.js";
import { listSavedEvents } from "../saves/queries.js";
import { deleteFeed, findFeed, findFeedReader, replaceFeed } from "./queries.js";
import { toCalendar } from "./toCalendar.js";

const CALENDAR_TYPE = "text/calendar";
const FEED = { name: "Belltower saved events", ttl: 3600 };
const FEED_HISTORY = 30 * DAY;
const FEED_LIMIT = 2000;

const ownFeed = { path: "/me/calendar-feed", access: "account" };

const sendCalendar = (response, text) => response.type(CALENDAR_TYPE).set("Cache-Control", "no-store").send(text);

export const calendarRoutes = ({ db, settings }) => [
  {
    method: "GET",
    path: "/events/:id/calendar.ics",
    summary: "One event as an iCalendar file",
    access: "anyone",
    params: z.object({ id }),
    produces: CALENDAR_TYPE,
    async handle({ viewer, params, response }) {
      const event = await findEvent(db, viewer, params.id).then(orNotFound("event"));
      sendCalendar(response, toCalendar([event], settings));
    },
  },
  {
    ...ownFeed,
    method: "GET",
    summary: "When your calendar feed was made, or null if you have none",
    handle: async ({ viewer }) => (await findFeed(db, viewer.id)) ?? { createdAt: null },
  },
  {
    ...ownFeed,
    method: "POST",
    summary: "Makes a private address for your saved events. It is given only this once, and revokes the one before",
    rateLimit: { count: 30, seconds: 3600 },
    status: 201,
    async handle({ viewer }) {
      const token = newToken();
      return {
        ...(await replaceFeed(db, viewer.id, token)),
        url: `${settings.publicUrl}/calendars/${token}/saved.ics`,
      };
    },
  },
  {
    ...ownFeed,
    method: "DELETE",
    summary: "Revokes your calendar feed",
    async handle({ viewer }) {
      await deleteFeed(db, viewer.id);
    },
  },
  {
    method: "GET",
    path: "/calendars/:token/saved.ics",
    summary: "A person's saved events, for a calendar app to subscribe to",
    access: "open",
    params: z.object({ token: z.string().max(100) }),
    produces: CALENDAR_TYPE,
    async handle({ params, response }) {
      const reader = await findFeedReader(db, params.token).then(orNotFound("calendar"));
      const events = await listSavedEvents(db, reader, {
        from: new Date(Date.now() - FEED_HISTORY),
        limit: FEED_LIMIT,
      });
      sendCalendar(response, toCalendar(events.slice(0, FEED_LIMIT), settings, FEED));
    },
  },
];
