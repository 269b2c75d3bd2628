import * as z from "zod";
import { EVENT_CATEGORIES } from "../../domain/categories.js";
import { calendarDate, commaList, id, instant, searchText } from "../../domain/schemas/fields.js";
import { addDays, campusMidnight } from "../../domain/time.js";
import { createSharedList } from "../access/sharedList.js";
import { orNotFound } from "../http/refusals.js";
import { EVENT_TABLES } from "./columns.js";
import { startPageQuery, toStartPage } from "./paging.js";
import { findEvent, listEvents } from "./queries.js";

const dateOrInstant = z.union([calendarDate, instant], {
  error: "Use a date such as 2027-01-31 or a time such as 2027-01-31T18:00:00Z.",
});

const listQuery = z.object({
  from: dateOrInstant.optional().describe("Events that end after this instant or campus date begins. Default: now."),
  to: dateOrInstant.optional().describe("Events that start before this instant, or by the end of this campus date."),
  category: commaList(EVENT_CATEGORIES, `Choose from: ${EVENT_CATEGORIES.join(", ")}.`).optional(),
  q: searchText.optional(),
  ...startPageQuery,
});

export function browseRoutes({ db, settings }) {
  const { timeZone } = settings.campus;
  const sharedPage = createSharedList(db, EVENT_TABLES, (event) => event.submitterId);
  const sourceNames = new Map(settings.eventSources.map((source) => [source.id, source.name]));

  const toInstant = (bound, daysLater) =>
    !bound || bound.includes("T") ? bound : campusMidnight(addDays(bound, daysLater), timeZone);

  return [
    {
      method: "GET",
      path: "/events",
      summary: "Published events by start, one item for each occurrence",
      access: "anyone",
      query: listQuery,
      handle: ({ viewer, query, request }) =>
        sharedPage(viewer, request.url, async (reader) => {
          const range = { from: toInstant(query.from, 0), to: toInstant(query.to, 1) };
          return toStartPage(await listEvents(db, reader, { ...query, ...range }), query);
        }),
    },
    {
      method: "GET",
      path: "/events/:id",
      summary: "One event. Until it is published, only its submitter and moderators see it",
      access: "anyone",
      params: z.object({ id }),
      async handle({ viewer, params }) {
        const event = await findEvent(db, viewer, params.id).then(orNotFound("event"));
        return { ...event, sourceName: sourceNames.get(event.sourceId) ?? null };
      },
    },
  ];
}
