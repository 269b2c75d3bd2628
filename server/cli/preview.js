import { InvalidArgumentError, Option } from "commander";
import * as z from "zod";
import { menuWeek } from "../../domain/meals.js";
import { campusDate } from "../../domain/time.js";
import { isWebAddress, toUrl } from "../imports/addresses.js";
import { download } from "../imports/download.js";
import { fetchEvents } from "../imports/events/fetchEvents.js";
import { countItems, listItems } from "../imports/listing.js";
import { fetchMenus, hallFromAddress, menuFormats, readMenu } from "../imports/menus/index.js";
import { EVENT_FORMATS, EVENT_SOURCE_TYPES } from "../settings/eventSources.js";
import { timeZoneSchema } from "../settings/schema.js";

const checkedBy = (schema) => (value) => {
  const { data, error } = schema.safeParse(value);
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return data;
};
const date = checkedBy(z.iso.date("Use a date such as 2027-01-31."));

async function previewEvents(url, { format, type, timeZone, from, to }) {
  if (from > to) throw new Error("--from is after --to.");
  const { events, warnings } = await fetchEvents({ id: "preview", url, format, type }, { timeZone, from, to });
  const outside = ({ start, end, endKnown }) =>
    campusDate(start, timeZone) > to || campusDate(endKnown ? end - 1 : start, timeZone) < from;
  return { items: events.filter((event) => !outside(event)).map(asInApi), warnings };
}

function asInApi({ search, fingerprint, occurrence, picture, start, end, ...event }) {
  return {
    ...event,
    start: new Date(start),
    end: new Date(end),
    imageUrl: `/pictures/${picture}-1.webp`,
    status: "approved",
  };
}

async function previewMenu(address, { format, timeZone, date: day, meal }) {
  const hall = isWebAddress(address) && hallAt(toUrl(address), format);
  if (!hall) return readMenu(format, (await download(address)).text, { date: day, meal });
  const dates = day ? [day] : menuWeek(Date.now(), timeZone);
  const { items, warnings } = await fetchMenus(hall, { dates });
  return { items: items.filter((item) => !meal || item.meal === meal), warnings };
}

/** The hall that an address stands for, unless it is the address of one document, which is read like a file. */
function hallAt(url, format) {
  if (format === "csv" || /\/api\/|\.json$/.test(url.pathname) || url.searchParams.has("date")) return undefined;
  const hall = hallFromAddress(url.href) ?? (url.pathname === "/" && { format: "nutrislice", url: url.origin });
  return hall?.format === format ? hall : undefined;
}

async function preview(address, options) {
  const kind = EVENT_FORMATS.includes(options.format) ? "events" : "menus";
  const { items, warnings } = await (kind === "events" ? previewEvents : previewMenu)(address, options);
  if (options.json) console.log(JSON.stringify(items, null, 2));
  else console.log([...listItems(kind, items, options.timeZone), countItems(kind, items)].join("\n"));
  for (const warning of warnings) console.error(`warning: ${warning}`);
}

export default function define(command) {
  command
    .description("show what a calendar or a menu would give, without settings or a database")
    .argument("<file-or-url>", "the feed")
    .addOption(
      new Option("--format <format>", "the feed's format")
        .choices([...EVENT_FORMATS, ...menuFormats])
        .makeOptionMandatory(),
    )
    .requiredOption("--time-zone <zone>", "the campus's time zone, such as America/New_York", checkedBy(timeZoneSchema))
    .addOption(new Option("--type <type>", "the kind of calendar").choices(EVENT_SOURCE_TYPES))
    .option("--from <date>", "only events on or after this campus date", date)
    .option("--to <date>", "only events on or before this campus date", date)
    .option("--date <date>", "the date of a menu that does not say", date)
    .option("--meal <meal>", "the meal of a menu that does not say")
    .option("--json", "print one JSON array, with the API's field names")
    .action(preview);
}
