import * as z from "zod";
import { DAY } from "../../../domain/time.js";
import { listOf, optionalId, optionalText, readEnvelope, readTimes, rowOf } from "./jsonRows.js";
import { Page } from "./Page.js";
import { allDaySpan, midnightOf } from "./wallClock.js";
import { DAYS_AHEAD } from "./window.js";

const names = listOf(rowOf({ name: optionalText }).transform(({ name }) => name));

const instance = rowOf({ id: optionalId, start: optionalText, end: optionalText, all_day: z.boolean().catch(false) });

const event = rowOf({
  title: optionalText,
  description_text: optionalText,
  description: optionalText,
  location_name: optionalText,
  location: optionalText,
  room_number: optionalText,
  experience: optionalText,
  localist_url: optionalText,
  status: optionalText,
  private: z.coerce.boolean().optional(),
  group_name: optionalText,
  groups: names,
  departments: names,
  tags: listOf(optionalText),
  filters: rowOf({ event_types: names, departments: names }),
  event_instances: listOf(rowOf({ event_instance: instance })),
});

const envelope = z.object({
  events: z.array(rowOf({ event })),
  page: z.object({ total: z.int().min(0) }).optional(),
});

/** Takes the calendar's own address, or the API's with any filters of the operator's. */
export function pageAddress(url, { pagesRead, pageSize }) {
  const address = new URL(url);
  if (!address.pathname.includes("/api/2/"))
    address.pathname = address.pathname.replace(/(\/calendar)?\/?$/, "/api/2/events");
  if (!address.searchParams.has("end"))
    address.searchParams.set("days", address.searchParams.get("days") ?? DAYS_AHEAD);
  address.searchParams.set("pp", pageSize);
  address.searchParams.set("page", pagesRead + 1);
  return address.href;
}

export function readPage(text, { timeZone, pagesRead, pageSize }) {
  const body = readEnvelope(text, envelope, "Localist");
  const page = new Page();
  page.rows = body.events.length;
  page.total = body.page?.total;
  page.more = page.total === undefined ? page.rows >= pageSize : pagesRead + 1 < page.total;

  for (const { event: row } of body.events) {
    const instances = row.event_instances.map((item) => item.event_instance);
    for (const when of instances.length > 0 ? instances : [{ id: "" }]) {
      page.add({ externalId: when.id, title: row.title }, () =>
        row.private ? [] : [{ ...detailsOf(row), ...spanOf(when, timeZone) }],
      );
    }
  }
  return page;
}

function spanOf(when, timeZone) {
  const { start, end } = readTimes(when, timeZone);
  if (!when.all_day && !start.dateOnly) return { start: start.instant, end: end?.instant, allDay: false };
  return allDaySpan(start.wall, end ? Math.ceil((end.wall - midnightOf(start.wall)) / DAY) : 1, timeZone);
}

function detailsOf(row) {
  const place = [row.location_name || row.location, row.room_number].filter(Boolean).join(", ");
  return {
    title: row.title,
    description: row.description_text || row.description,
    location: place || (row.experience === "virtual" ? "Online" : ""),
    organizer: row.group_name ?? row.groups[0] ?? row.departments[0] ?? row.filters.departments[0],
    link: row.localist_url,
    labels: [...row.filters.event_types, ...row.tags],
    cancelled: /^(cancell?ed|postponed)$/i.test(row.status),
  };
}
