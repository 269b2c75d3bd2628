import { LRUCache } from "lru-cache";
import * as z from "zod";
import { openingOn, weekdayName } from "../../domain/hallHours.js";
import { MENU_DAYS } from "../../domain/meals.js";
import { calendarDate } from "../../domain/schemas/fields.js";
import { campusDate } from "../../domain/time.js";
import { PackedJson } from "../http/json.js";
import { listMenuDays, listMenuItems } from "./queries.js";

/** A hall on one date. Hours in the settings beat the feed's, and a day that they leave out is a closed day. */
function hallOn(date, { id, name, hours }, fromFeed, timeZone) {
  if (!hours) return { id, name, closed: fromFeed?.closed ?? false, hours: fromFeed?.hours ?? [] };
  const openings = fromFeed?.closed ? [] : hours.filter(({ days }) => days.includes(weekdayName(date)));
  return { id, name, closed: openings.length === 0, hours: openings.map((entry) => openingOn(date, entry, timeZone)) };
}

export function diningRoutes({ db, settings }) {
  const cached = db.cache(["menu_days"]);
  const hallIds = settings.diningHalls.map(({ id }) => id);
  // A menu changes once a day, so its answer outlives the read cache, which then only has to look up the revisions.
  const answers = new LRUCache({ max: 4 * MENU_DAYS });

  async function menuOn(date) {
    const days = await listMenuDays(db, date);
    const key = [date, ...days.map(({ revision }) => revision)].join();
    if (answers.has(key)) return answers.get(key);

    const halls = settings.diningHalls.map((hall) => {
      const fromFeed = days.find(({ hallId }) => hallId === hall.id);
      return hallOn(date, hall, fromFeed, settings.campus.timeZone);
    });
    const answer = new PackedJson({ date, halls, items: await listMenuItems(db, date, hallIds), nextCursor: null });
    if (days.length > 0) answers.set(key, answer);
    return answer;
  }

  return [
    {
      method: "GET",
      path: "/menu",
      summary: "Every hall's dishes for a campus date (today by default), with each hall's hours in `halls`",
      access: "anyone",
      query: z.object({ date: calendarDate.optional() }),
      handle: ({ query: { date = campusDate(Date.now(), settings.campus.timeZone) } }) =>
        cached(date, () => menuOn(date)),
    },
  ];
}
