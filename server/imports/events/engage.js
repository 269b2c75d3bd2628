import * as z from "zod";
import { listOf, optionalId, optionalText, readEnvelope, readTimes, rowOf } from "./jsonRows.js";
import { Page } from "./Page.js";

const SEARCH_PATH = "/api/discovery/event/search";

const envelope = z.object({
  "@odata.count": z.int().min(0).nullish(),
  value: z.array(
    rowOf({
      id: optionalId,
      name: optionalText,
      description: optionalText,
      location: optionalText,
      organizationName: optionalText,
      startsOn: optionalText,
      endsOn: optionalText,
      theme: optionalText,
      categoryNames: listOf(optionalText),
      benefitNames: listOf(optionalText),
      visibility: z.unknown().default("Public"),
      status: optionalText,
    }),
  ),
});

/** The site's root, which is at /engage on some campuses. */
function baseOf(url) {
  const { origin, pathname } = new URL(url);
  return origin + pathname.replace(/(\/api\/discovery\/.*|\/events)?\/?$/, "");
}

/** Takes the site's own address, or the API's with any filters of the operator's. */
export function pageAddress(url, { rowsRead, pageSize, from }) {
  const query = new URL(url).searchParams;
  const ours = {
    endsAfter: new Date(from).toISOString(),
    status: "Approved",
    orderByField: "endsOn",
    orderByDirection: "ascending",
    take: pageSize,
    skip: rowsRead,
  };
  for (const [name, value] of Object.entries(ours)) query.set(name, value);
  return `${baseOf(url)}${SEARCH_PATH}?${query}`;
}

export function readPage(text, { timeZone, rowsRead, pageSize, url }) {
  const body = readEnvelope(text, envelope, "Engage");
  const page = new Page();
  page.rows = body.value.length;
  page.total = body["@odata.count"] ?? undefined;
  page.more = page.total === undefined ? page.rows >= pageSize : rowsRead + page.rows < page.total;

  for (const row of body.value.filter(({ visibility }) => visibility === "Public")) {
    page.add({ externalId: row.id, title: row.name }, () => {
      const { start, end } = readTimes({ id: row.id, start: row.startsOn, end: row.endsOn }, timeZone);
      const entry = {
        title: row.name,
        description: row.description,
        location: row.location,
        organizer: row.organizationName,
        link: url && `${baseOf(url)}/event/${row.id}`,
        labels: [row.theme, ...row.categoryNames, ...row.benefitNames],
        start: start.instant,
        end: end?.instant,
        allDay: false,
        cancelled: /^cancell?ed$/i.test(row.status),
        studentRun: true,
      };
      return [entry];
    });
  }
  return page;
}
