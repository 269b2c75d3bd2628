import { submission } from "../../support/events.js";
import * as given from "./scenery.js";

/** The order of every row's statuses. "student" owns the thing in the path, and "banned" is that owner, banned. */
export const CALLERS = ["guest", "student", "anotherStudent", "banned", "moderator"];

const PUBLIC = [200, 200, 200, 200, 200];
const ACCOUNT_READ = [401, 200, 200, 200, 200];
const UNPUBLISHED = [404, 200, 404, 200, 200];
const PRIVATE_READ = [401, 200, 404, 200, 404];
const LEAVING = [401, 204, 204, 204, 204];
const accountWrite = (ok) => [401, ok, ok, 403, ok];
const ownersWrite = (ok) => [401, ok, 403, 403, 403];
const privateWrite = (ok) => [401, ok, 404, 403, 404];
const moderators = (ok) => [401, 403, 403, 403, ok];

/** By route: the statuses, then `at` for the path's parameter and `body`, both functions of the scene. */
export const ROUTE_TABLE = {
  "GET /health": [PUBLIC],
  "GET /campus": [PUBLIC],
  "GET /announcements": [PUBLIC],
  "GET /menu": [PUBLIC],
  "GET /menu/week": [PUBLIC],

  "POST /auth/code": [PUBLIC, { body: given.newAddress }],
  "POST /auth/session": [PUBLIC, { body: given.mailedCode }],
  "DELETE /auth/session": [LEAVING],
  "DELETE /auth/sessions": [LEAVING],
  "GET /me": [ACCOUNT_READ],
  "PATCH /me": [accountWrite(200), { body: () => ({ displayName: "Renamed" }) }],
  "DELETE /me": [LEAVING],
  "POST /me/phone/code": [accountWrite(200), { body: given.newPhone }],
  "PUT /me/phone": [accountWrite(200), { body: given.textedCode }],
  "DELETE /me/phone": [accountWrite(200)],

  "GET /events": [PUBLIC],
  "GET /events/months": [PUBLIC],
  "GET /events/months/:month": [PUBLIC, { at: () => "2027-01" }],
  "GET /events/:id": [UNPUBLISHED, { at: given.pendingEvent }],
  "GET /events/:id/calendar.ics": [UNPUBLISHED, { at: given.pendingEvent }],
  "GET /pictures/:file": [PUBLIC, { at: () => "game-1.webp" }],
  "POST /events": [accountWrite(201), { body: () => submission() }],
  "DELETE /events/:id": [[401, 204, 404, 403, 403], { at: given.pendingEvent }],
  "GET /me/submissions": [ACCOUNT_READ],
  "GET /saves": [ACCOUNT_READ],
  "PUT /saves/:eventId": [[401, 204, 404, 403, 204], { at: given.pendingEvent }],
  "DELETE /saves/:eventId": [accountWrite(204), { at: given.importedEvent }],
  "GET /me/calendar-feed": [ACCOUNT_READ],
  "POST /me/calendar-feed": [accountWrite(201)],
  "DELETE /me/calendar-feed": [accountWrite(204)],
  "GET /calendars/:token/saved.ics": [PUBLIC, { at: given.calendarToken }],

  "POST /media": [accountWrite(201), { body: given.photoUpload }],
  "GET /media/:key": [[404, 200, 404, 200, 404], { at: given.unusedPhoto }],

  "GET /listings": [PUBLIC],
  "GET /listings/:id": [PUBLIC, { at: given.listing }],
  "GET /sellers/:id": [[200, 200, 200, 404, 200], { at: given.seller }],
  "POST /listings": [accountWrite(201), { body: given.newListing }],
  "PATCH /listings/:id": [ownersWrite(200), { at: given.listing, body: () => ({ priceCents: 1200 }) }],
  "DELETE /listings/:id": [ownersWrite(204), { at: given.listing }],
  "POST /listings/:id/confirm": [ownersWrite(204), { at: given.listing }],
  "GET /me/listings": [ACCOUNT_READ],
  "GET /saved-searches": [ACCOUNT_READ],
  "POST /saved-searches": [accountWrite(201), { body: () => ({ q: "lamp" }) }],
  "POST /saved-searches/:id/seen": [privateWrite(204), { at: given.savedSearch }],
  "DELETE /saved-searches/:id": [accountWrite(204), { at: given.savedSearch }],

  "GET /threads": [ACCOUNT_READ],
  "POST /threads": [[401, 409, 200, 403, 200], { body: async (scene) => ({ listingId: await given.listing(scene) }) }],
  "GET /threads/:id": [PRIVATE_READ, { at: given.thread }],
  "GET /threads/:id/messages": [PRIVATE_READ, { at: given.thread }],
  "PUT /threads/:id/read": [privateWrite(204), { at: given.thread, body: () => ({ seq: 1 }) }],
  "GET /me/message-mail": [ACCOUNT_READ],
  "PUT /me/message-mail": [accountWrite(200), { body: () => ({ enabled: false }) }],
  "GET /unsubscribe/:key": [PUBLIC, { at: given.unsubscribeKey }],
  "POST /unsubscribe/:key": [PUBLIC, { at: given.unsubscribeKey }],

  "POST /reports": [
    accountWrite(201),
    { body: async (scene) => ({ targetType: "user", targetId: await given.stranger(scene), reason: "spam" }) },
  ],
  "GET /blocks": [ACCOUNT_READ],
  "POST /blocks": [accountWrite(201), { body: async (scene) => ({ blockedId: await given.stranger(scene) }) }],
  "DELETE /blocks/:userId": [accountWrite(204), { at: given.stranger }],

  "GET /moderation/counts": [moderators(200)],
  "GET /moderation/events": [moderators(200)],
  "POST /moderation/events/:id/approve": [moderators(200), { at: given.pendingEvent }],
  "POST /moderation/events/:id/reject": [moderators(200), { at: given.pendingEvent, body: () => ({ reason: "No." }) }],
  "POST /moderation/events/:id/hide": [moderators(200), { at: given.importedEvent }],
  "PUT /moderation/events/:id/category": [
    moderators(200),
    { at: given.importedEvent, body: () => ({ category: "clubs" }) },
  ],
  "GET /moderation/reports": [moderators(200)],
  "POST /moderation/reports/:id/dismiss": [moderators(200), { at: given.openReport }],
  "POST /moderation/reports/:id/hide": [moderators(200), { at: given.openReport }],
  "POST /moderation/reports/:id/ban": [moderators(200), { at: given.openReport }],
  "GET /moderation/log": [moderators(200)],
  "POST /moderation/log/:id/undo": [moderators(200), { at: given.decision }],
  "GET /moderation/announcements": [moderators(200)],
  "POST /moderation/announcements": [moderators(201), { body: given.announcementBody }],
  "PUT /moderation/announcements/:id": [moderators(200), { at: given.announcement, body: given.announcementBody }],
  "DELETE /moderation/announcements/:id": [moderators(204), { at: given.announcement }],
  "POST /moderation/links": [moderators(201), { body: given.linkBody }],
  "PUT /moderation/links/order": [moderators(200), { body: async (scene) => ({ ids: [await given.link(scene)] }) }],
  "PUT /moderation/links/:id": [moderators(200), { at: given.link, body: given.linkBody }],
  "DELETE /moderation/links/:id": [moderators(204), { at: given.link }],
  "GET /moderation/sources": [moderators(200)],
  "POST /moderation/sources/:id/run": [moderators(202), { at: given.source }],
};
