import { LRUCache } from "lru-cache";
import * as z from "zod";
import { campusDate, campusMidnight, HOUR } from "../../../domain/time.js";
import { PackedJson } from "../../http/json.js";
import { wholeList } from "../../http/paging.js";
import { EVENT_TABLES } from "../columns.js";
import { listMonths, readMonth } from "./queries.js";

const KEPT_BYTES = 24_000_000;

export function monthRoutes({ db, settings }) {
  const { timeZone } = settings.campus;
  const cached = db.cache(EVENT_TABLES);
  const cachedFor = (viewer, key, load) => cached(`${key} without ${viewer?.blockedIds ?? ""}`, load);
  // A version names its events exactly, so a month that is slow to build can be kept for as long as it is asked for.
  const byVersion = new LRUCache({
    maxSize: KEPT_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
    ttl: HOUR,
    ttlAutopurge: true,
  });
  // From midnight and not from now, so that a month stays the same all day while its events end.
  const calendar = () => ({ since: campusMidnight(campusDate(Date.now(), timeZone), timeZone), timeZone });

  const currentMonths = (viewer) => cachedFor(viewer, "months", () => listMonths(db, viewer, calendar()));

  async function buildMonth(viewer, month) {
    const { version, events } = await readMonth(db, viewer, calendar(), month);
    const packed = new PackedJson({ month, version, ...wholeList(events) });
    if (version) byVersion.set(`${month} ${version}`, packed);
    return packed;
  }

  return [
    {
      method: "GET",
      path: "/events/months",
      summary: "The months that have events from today on, each with a version that changes when its events do",
      access: "anyone",
      handle: async ({ viewer }) => new PackedJson(wholeList(await currentMonths(viewer))),
    },
    {
      method: "GET",
      path: "/events/months/:month",
      summary: "One of those months whole, with descriptions cut to 1,000 characters, for a device to keep",
      access: "anyone",
      params: z.object({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/) }),
      async handle({ viewer, params: { month } }) {
        const current = (await currentMonths(viewer)).find((listed) => listed.month === month);
        if (!current) return { month, version: null, ...wholeList([]) };
        return (
          byVersion.get(`${month} ${current.version}`) ?? cachedFor(viewer, month, () => buildMonth(viewer, month))
        );
      },
    },
  ];
}
