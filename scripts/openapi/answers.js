import * as z from "zod";
import { count, date, flag, id, listOf, text, thing, time } from "./fields.js";
import * as shapes from "./shapes.js";

const { Announcement, Block, CampusLink, Decision, Event, Listing, SavedSearch, Source, Thread, User } = shapes;
const codeSent = thing({ requestId: id });
const mailSetting = thing({ enabled: flag });

/** The JSON that each route answers with. A route that is not here answers 204, or with the file that it `produces`. */
export const ANSWERS = {
  "GET /health": thing({ status: z.literal("ok") }),
  "GET /campus": shapes.Campus,
  "GET /announcements": listOf(Announcement),
  "GET /menu": listOf(shapes.MenuItem).extend({ date, version: text, halls: z.array(shapes.Hall) }),
  "GET /menu/week": listOf(thing({ date, version: text })),

  "POST /auth/code": codeSent,
  "POST /auth/session": thing({ token: text, user: User }),
  "GET /me": User,
  "PATCH /me": User,
  "POST /me/phone/code": codeSent,
  "PUT /me/phone": User,
  "DELETE /me/phone": User,

  "GET /events": listOf(Event),
  "GET /events/:id": Event.extend({ sourceName: text.nullable() }),
  "GET /events/months": listOf(thing({ month: text, version: text })),
  "GET /events/months/:month": listOf(shapes.BriefEvent).extend({ month: text, version: text.nullable() }),
  "POST /events": Event,
  "GET /me/submissions": listOf(Event.extend({ createdAt: time })),
  "GET /saves": listOf(Event),
  "GET /me/calendar-feed": thing({ createdAt: time.nullable() }),
  "POST /me/calendar-feed": thing({ createdAt: time, url: text }),

  "POST /media": thing({ key: id }),
  "GET /listings": listOf(Listing),
  "GET /listings/:id": Listing,
  "POST /listings": Listing,
  "PATCH /listings/:id": Listing,
  "GET /me/listings": listOf(Listing.extend({ stale: flag })),
  "GET /sellers/:id": shapes.Seller,
  "GET /saved-searches": listOf(SavedSearch),
  "POST /saved-searches": SavedSearch,

  "GET /threads": listOf(Thread),
  "POST /threads": Thread,
  "GET /threads/:id": Thread,
  "GET /threads/:id/messages": listOf(shapes.Message),
  "GET /me/message-mail": mailSetting,
  "PUT /me/message-mail": mailSetting,

  "POST /reports": shapes.Report,
  "GET /blocks": listOf(Block),
  "POST /blocks": Block,

  "GET /moderation/counts": thing({ events: count, reports: count }),
  "GET /moderation/events": listOf(
    Event.extend({ photoKey: id.nullable(), createdAt: time, submitter: shapes.Person }),
  ),
  "POST /moderation/events/:id/approve": Decision,
  "POST /moderation/events/:id/reject": Decision,
  "POST /moderation/events/:id/hide": Decision,
  "PUT /moderation/events/:id/category": Event,
  "GET /moderation/reports": listOf(shapes.QueuedReport),
  "POST /moderation/reports/:id/dismiss": Decision,
  "POST /moderation/reports/:id/hide": Decision,
  "POST /moderation/reports/:id/ban": Decision,
  "GET /moderation/log": listOf(Decision),
  "POST /moderation/log/:id/undo": Decision,
  "GET /moderation/announcements": listOf(Announcement),
  "POST /moderation/announcements": Announcement,
  "PUT /moderation/announcements/:id": Announcement,
  "POST /moderation/links": CampusLink,
  "PUT /moderation/links/:id": CampusLink,
  "PUT /moderation/links/order": listOf(CampusLink),
  "GET /moderation/sources": listOf(Source),
  "POST /moderation/sources/:id/run": Source,
};

export const successStatus = (route) => route.status ?? (ANSWERS[route.name] || route.produces ? 200 : 204);
