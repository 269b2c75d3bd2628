import { LRUCache } from "lru-cache";
import * as z from "zod";
import { openingOn, weekdayName } from "../../domain/hallHours.js";
import { MENU_DAYS } from "../../domain/meals.js";
import { calendarDate } from "../../domain/schemas/fields.js";
import { addDays, campusDate, campusMidnight } from "../../domain/time.js";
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
  const cached = db.cache(["menu_days"]);
  const hallIds = settings.diningHalls.map(({ id }) => id);
  // A menu changes once a day, so its answer outlives the read cache, which then only has to look up the revisions.
  const answers = new LRUCache({ max: 4 * MENU_DAYS });

  async function menuOn(date) {
    const days = await listMenuDays(db, [addDays(date, -1), date]);
    const key = [date, ...days.map(({ revision }) => revision)].join();
    if (answers.has(key)) return answers.get(key);

    const halls = settings.diningHalls.map((hall) => hallOn(date, hall, days, settings.campus.timeZone));
    const answer = new PackedJson({ date, halls, ...wholeList(await listMenuItems(db, date, hallIds)) });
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
