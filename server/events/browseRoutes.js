import * as z from "zod";
import { EVENT_CATEGORIES } from "../../domain/categories.js";
import { calendarDate, commaList, id, instant, searchText } from "../../domain/schemas/fields.js";
import { addDays, campusDate, campusMidnight } from "../../domain/time.js";
import { createSharedList } from "../access/sharedList.js";
import { PackedJson } from "../http/json.js";
import { wholeList } from "../http/paging.js";
import { notFound } from "../http/refusals.js";
import { startPageQuery, toStartPage } from "./paging.js";
import { findEvent, listEvents, listMonthEvents, listMonths } from "./queries.js";

const TABLES = ["events", "users"];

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
  const sharedPage = createSharedList(db, TABLES, (event) => event.submitterId);
  const cached = db.cache(TABLES);
  const sourceNames = new Map(settings.eventSources.map((source) => [source.id, source.name]));

  const toInstant = (bound, daysLater) =>
    !bound || bound.includes("T") ? bound : campusMidnight(addDays(bound, daysLater), timeZone);
  // Months count from midnight and not from now, so that they stay the same all day while events end.
  const lastMidnight = () => campusMidnight(campusDate(Date.now(), timeZone), timeZone);
  const startOfMonth = (date) => campusMidnight(`${date.slice(0, 7)}-01`, timeZone);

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
      path: "/events/months",
      summary: "The months that have events from today on, each with a version that changes when its events do",
      access: "anyone",
      handle: ({ viewer }) =>
        cached(`months ${viewer?.blockedIds ?? ""}`, async () => {
          return new PackedJson(wholeList(await listMonths(db, viewer, { since: lastMidnight(), timeZone })));
        }),
    },
    {
      method: "GET",
      path: "/events/months/:month",
      summary: "A month's events in brief, to keep on a device. The current month includes those that began earlier",
      access: "anyone",
      params: z.object({ month: z.string().regex(/^[2-8]\d{3}-(0[1-9]|1[0-2])$/) }),
      handle: ({ viewer, params: { month } }) =>
        sharedPage(viewer, month, async (reader) => {
          const range = { from: startOfMonth(month), to: startOfMonth(addDays(`${month}-01`, 31)) };
          return wholeList(await listMonthEvents(db, reader, { since: lastMidnight(), ...range }));
        }),
    },
    {
      method: "GET",
      path: "/events/:id",
      summary: "One event. Until it is published, only its submitter and moderators see it",
      access: "anyone",
      params: z.object({ id }),
      async handle({ viewer, params }) {
        const event = await findEvent(db, viewer, params.id);
        if (!event) throw notFound("event");
        return { ...event, sourceName: sourceNames.get(event.sourceId) ?? null };
      },
    },
  ];
}
