import { env } from "node:process";
import { download } from "../download.js";
import { FeedError } from "../FeedError.js";
import * as campusdish from "./campusdish.js";
import * as csv from "./csv.js";
import * as dineoncampus from "./dineoncampus.js";
import { titleCase } from "./labels.js";
import * as nutrislice from "./nutrislice.js";
import * as sodexo from "./sodexo.js";
import { toMenuItems } from "./toMenuItems.js";

// A reader has `read(text, {date, meal})`, which gives one page, `{rows, days?, warnings?}`; `pages(hall, {dates, get})`,
// which fetches and yields every page for those dates; and `recognize(url)`, which gives the settings in an address.
const READERS = { nutrislice, dineoncampus, sodexo, campusdish, csv };

// Each is many times what the largest hall needs.
const MOST_PAGES = 200;
const MOST_ROWS = 20_000;

export const menuFormats = Object.keys(READERS);

/** Every menu item in one file. `date` and `meal` are for a file that names none. */
export function readMenu(format, text, { date, meal, hall } = {}) {
  const { rows, days = [], warnings = [] } = READERS[format].read(text, { date, meal, hall });
  const items = toMenuItems(rows, { meal });
  const notes = [
    days.some(({ closed }) => closed) && "The hall is closed that day.",
    items.some((item) => !item.date) && "The file does not say its date. Give one with --date.",
    items.some((item) => !item.meal) && "The file does not say its meal. Give one with --meal.",
  ];
  return { items, warnings: [...warnings, ...notes.filter(Boolean)] };
}

/** A hall's menu `items` for `dates`, and `days`: a `{date, closed, hours}` for each. One failed request fails all. */
export async function fetchMenus(hall, { dates, signal }) {
  const headers = keyHeader(hall);
  async function get(path, query) {
    const address = path ? hall.url.replace(/\/$/, "") + path : hall.url;
    const { text } = await download(query ? `${address}?${new URLSearchParams(query)}` : address, { headers, signal });
    return text;
  }

  const pages = [];
  for await (const page of READERS[hall.format].pages(hall, { dates, get })) {
    if (pages.push(page) > MOST_PAGES)
      throw new FeedError(`One week of this menu takes more than ${MOST_PAGES} requests.`);
  }
  const all = (field) => pages.flatMap((page) => page[field] ?? []);

  const rows = all("rows").filter(({ date }) => dates.includes(date));
  if (rows.length > MOST_ROWS) throw new FeedError("One week of this menu has more than 20,000 dishes.");
  const items = toMenuItems(rows, { meal: "All Day" });
  const days = dates.map((date) => {
    const { closed = false, hours = [] } = all("days").find((day) => day.date === date) ?? {};
    return { date, closed: closed && !items.some((item) => item.date === date), hours };
  });
  return { items, days, warnings: all("warnings") };
}

function keyHeader({ keyVariable }) {
  if (!keyVariable) return {};
  const key = env[keyVariable];
  if (!key) throw new FeedError(`Set ${keyVariable} in the environment to the key that the dining vendor gave you.`);
  return { "Api-Key": key };
}

/** A hall's settings from the address of its menu page or feed, or null when no reader knows the address. */
export function hallFromAddress(address) {
  const url = URL.parse(address);
  for (const format of url ? menuFormats : []) {
    const found = READERS[format].recognize(url);
    if (!found) continue;
    const id = /^[a-z][a-z-]*$/.test(found.location ?? "") ? found.location : "dining-hall";
    return { id, name: titleCase(id.replaceAll("-", " ")), format, ...found };
  }
  return null;
}
