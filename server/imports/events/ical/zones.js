import { isTimeZone } from "../wallClock.js";
import { parseEvent } from "./components.js";

// For these node-ical would answer with the process's zone.
const UNNAMED = /^(tzone:|Customized Time Zone|\(no TZ)/;

/**
 * Gives a function from a TZID (IANA, Windows, an Outlook label, the calendar's own definition, or none) to an IANA
 * zone. A time without one is in the calendar's zone, else the campus's.
 */
export function zoneResolver(calendar, campusZone, warn) {
  const definitions = new Map(calendar.zones.map((block) => [tidy(/^TZID[^:]*:(.*)/m.exec(block)?.[1]), block]));
  const identify = (name) => byPath(name) ?? byLabel(name) ?? byDefinition(definitions.get(name)) ?? byOffset(name);

  const onlyDefined = definitions.size === 1 ? [...definitions.keys()][0] : "";
  const calendarZone = identify(tidy(calendar.property("X-WR-TIMEZONE"))) ?? identify(onlyDefined) ?? campusZone;
  const known = new Map([[undefined, calendarZone]]);

  return (tzid) => {
    if (!known.has(tzid)) {
      const zone = identify(tidy(tzid));
      if (!zone) warn(`The time zone "${tzid}" is unknown, so its times were read as ${calendarZone}.`);
      known.set(tzid, zone ?? calendarZone);
    }
    return known.get(tzid);
  };
}

const tidy = (name = "") => String(name).replace(/["\\]/g, "").trim();

const ifZone = (name) => (isTimeZone(name) ? name : undefined);

/** "America/Chicago", also behind a vendor's prefix. */
function byPath(name) {
  const parts = name.split("/");
  return parts.length > 1 ? (ifZone(parts.slice(-3).join("/")) ?? ifZone(parts.slice(-2).join("/"))) : undefined;
}

const byLabel = (name) => (name.includes(" ") && !UNNAMED.test(name) ? zoneOfSample("", `;TZID="${name}"`) : undefined);

// Its offsets tell the zone. Its rules are left out, since node-ical throws on one that it cannot read.
const byDefinition = (block) => block && zoneOfSample(block.replace(/^(?!BEGIN|END|TZ|DTSTART).*\n/gm, ""), "");

/** "UTC", "EST5EDT" or "GMT-0500". The Etc zones count westwards. */
function byOffset(name) {
  // Publishers write EST all year, but the zone of that name has no daylight saving.
  if (name === "EST") return "America/New_York";
  const [, sign, hours] = /(?:GMT|UTC) ?([+-])(\d\d?)(?::?00)?(?![\d:])/.exec(name) ?? [];
  return ifZone(sign ? `Etc/GMT${sign === "-" ? "+" : "-"}${Number(hours)}` : name);
}

/** node-ical knows the Windows names and can match a definition, and says what it found on each date that it reads. */
function zoneOfSample(definition, parameter) {
  const start = `DTSTART${parameter}:${new Date().getUTCFullYear()}0115T120000`;
  return ifZone(parseEvent(`${definition}\nBEGIN:VEVENT\n${start}\nEND:VEVENT`)?.start?.tz);
}
