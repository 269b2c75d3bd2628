import * as z from "zod";
import { id, instant } from "../../domain/schemas/fields.js";
import { PackedJson } from "../http/json.js";
import { pageQuery, toPage } from "../http/paging.js";
import { editingRoutes } from "./editingRoutes.js";
import { listAnnouncements, listLinks } from "./queries.js";

export function campusRoutes({ db, settings }) {
  const cached = db.cache(["campus_links", "announcements"]);
  const { name, timeZone, contactEmail, emailDomains } = settings.campus;
  const facts = { name, timeZone, contactEmail, emailDomains, smsSignIn: Boolean(settings.smsGateway) };

  const announcementsPage = async (query) =>
    toPage(await listAnnouncements(db, query), query.limit, (row) => [row.postedAt, row.id]);

  return [
    {
      method: "GET",
      path: "/campus",
      summary: "The campus's name, time zone, emergency contacts and quick links",
      access: "anyone",
      handle: () =>
        cached(
          "campus",
          async () => new PackedJson({ ...facts, publicUrl: settings.publicUrl, links: await listLinks(db) }),
        ),
    },
    {
      method: "GET",
      path: "/announcements",
      summary: "Announcements that have not expired, newest first",
      access: "anyone",
      query: z.object(pageQuery([instant, id])),
      handle: ({ query, request }) => cached(request.url, async () => new PackedJson(await announcementsPage(query))),
    },
    {
      method: "GET",
      path: "/moderation/announcements",
      summary: "Every announcement, expired ones too, newest first",
      access: "moderator",
      query: z.object(pageQuery([instant, id])),
      handle: ({ query }) => announcementsPage({ ...query, withExpired: true }),
    },
    ...editingRoutes(db),
  ];
}
