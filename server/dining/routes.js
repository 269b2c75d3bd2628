import { hash } from "node:crypto";
import { LRUCache } from "lru-cache";
import * as z from "zod";
import { openingOn, weekdayName } from "../../domain/hallHours.js";
import { MENU_DAYS } from "../../domain/meals.js";
import { calendarDate } from "../../domain/schemas/fields.js";
import { addDays, campusDate, campusMidnight, datesFrom } from "../../domain/time.js";
import { PackedJson } from "../http/json.js";
import { wholeList } from "../http/paging.js";
import { listMenuDays, listMenuItems } from "./queries.js";

/** Hours in the settings beat the feed's, and a day that they leave out is a closed day. */
function hoursOn(date, hall, importedDays, timeZone) {
  const fromFeed = importedDays.find((day) => day.hallId === hall.id && day.date === date);
  if (!hall.hours) return { closed: fromFeed?.closed ?? false, hours: fromFeed?.hours ?? [] };
  const openings = fromFeed?.closed ? [] : hall.hours.filter(({ days }) => days.includes(weekdayName(date)));
  return { closed: openings.length === 0, hours: openings.map((entry) => openingOn(date, entry, timeZone)) };
}

function hallOn(date, hall, importedDays, timeZone) {
  const dayBefore = hoursOn(addDays(date, -1), hall, importedDays, timeZone);
  return {
    id: hall.id,
    name: hall.name,
    ...hoursOn(date, hall, importedDays, timeZone),
    overnightHours: dayBefore.hours.filter(({ end }) => new Date(end) > campusMidnight(date, timeZone)),
  };
}

export function diningRoutes({ db, settings }) {
  const { timeZone } = settings.campus;
  const today = () => campusDate(Date.now(), timeZone);
  const cached = db.cache(["menu_days"]);
  const hallIds = settings.diningHalls.map(({ id }) => id);
  // A menu changes once a day, so its answer outlives the read cache, which then only has to look up the revisions.
  const answers = new LRUCache({ max: 4 * MENU_DAYS });

  /** `{date, version, halls}` for `count` days. A hall's dishes change only by an import, which gives a new revision. */
  async function outlinesFrom(first, count) {
    const imported = await listMenuDays(db, datesFrom(addDays(first, -1), count + 1));
    return datesFrom(first, count).map((date) => {
      const halls = settings.diningHalls.map((hall) => hallOn(date, hall, imported, timeZone));
      const revisions = imported.filter((day) => day.date === date).map(({ revision }) => revision);
      return { date, version: hash("sha1", JSON.stringify([date, halls, revisions]), "base64url"), halls };
    });
  }

  async function menuOn(date) {
    const [outline] = await outlinesFrom(date, 1);
    if (answers.has(outline.version)) return answers.get(outline.version);

    const items = await listMenuItems(db, date, hallIds);
    const answer = new PackedJson({ ...outline, ...wholeList(items) });
    if (items.length > 0) answers.set(outline.version, answer);
    return answer;
  }

  async function weekFrom(first) {
    const outlines = await outlinesFrom(first, MENU_DAYS);
    return new PackedJson(wholeList(outlines.map(({ date, version }) => ({ date, version }))));
  }

  return [
    {
      method: "GET",
      path: "/menu",
      summary: "Every hall's dishes for a campus date (today by default), with each hall's hours in `halls`",
      access: "anyone",
      query: z.object({ date: calendarDate.optional() }),
      handle: ({ query: { date = today() } }) => cached(date, () => menuOn(date)),
    },
    {
      method: "GET",
      path: "/menu/week",
      summary: "Seven campus dates (from today by default), each with a version that changes when its menu does",
      access: "anyone",
      query: z.object({ from: calendarDate.optional() }),
      handle: ({ query: { from = today() } }) => cached(`week from ${from}`, () => weekFrom(from)),
    },
  ];
}
