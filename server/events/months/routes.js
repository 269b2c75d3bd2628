import * as z from "zod";
import { campusDate, campusMidnight } from "../../../domain/time.js";
import { PackedJson } from "../../http/json.js";
import { wholeList } from "../../http/paging.js";
import { EVENT_TABLES, sharedEventList } from "../paging.js";
import { listMonths, readMonth } from "./queries.js";

export function monthRoutes({ db, settings }) {
  const { timeZone } = settings.campus;
  const sharedPage = sharedEventList(db);
  const cached = db.cache(EVENT_TABLES);
  // From midnight and not from now, so that a month stays the same all day while its events end.
  const calendar = () => ({ since: campusMidnight(campusDate(Date.now(), timeZone), timeZone), timeZone });

  return [
    {
      method: "GET",
      path: "/events/months",
      summary: "The months that have events from today on, each with a version that changes when its events do",
      access: "anyone",
      handle: ({ viewer }) =>
        cached(
          `without ${viewer?.blockedIds ?? ""}`,
          async () => new PackedJson(wholeList(await listMonths(db, viewer, calendar()))),
        ),
    },
    {
      method: "GET",
      path: "/events/months/:month",
      summary: "One of those months whole, with descriptions cut to 1,000 characters, for a device to keep",
      access: "anyone",
      params: z.object({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/) }),
      handle: ({ viewer, params: { month } }) =>
        sharedPage(viewer, month, async (reader) => {
          const { version, events } = await readMonth(db, reader, calendar(), month);
          return { month, version, ...wholeList(events) };
        }),
    },
  ];
}
