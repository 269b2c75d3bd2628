// A "wall" time is what a clock shows, held as the milliseconds that it would be in UTC. Arithmetic on wall times
// knows no daylight saving and no process zone, which is how calendars repeat and how all-day events are counted.
import { DAY, HOUR, MINUTE } from "./units.js";

const zones = new Map();

function zoneNamed(timeZone) {
  if (!zones.has(timeZone)) {
    const names = new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "longOffset" });
    zones.set(timeZone, { names, offsetByDay: new Map() });
  }
  return zones.get(timeZone);
}

export function isTimeZone(name) {
  try {
    return Boolean(name && zoneNamed(name));
  } catch {
    return false;
  }
}

function offsetAt(instant, zone) {
  const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(zone.names.format(instant));
  return (sign === "-" ? -1 : 1) * (hours * HOUR + minutes * MINUTE);
}

function offsetOnDay(day, zone) {
  if (!zone.offsetByDay.has(day)) zone.offsetByDay.set(day, offsetAt(day * DAY, zone));
  return zone.offsetByDay.get(day);
}

/** The instant of a wall time. As RFC 5545 has it, a repeated time means the first, and a skipped one moves forward. */
export function instantOf(wall, timeZone) {
  const zone = zoneNamed(timeZone);
  const day = Math.floor(wall / DAY);
  const before = offsetOnDay(day - 1, zone);
  const after = offsetOnDay(day + 2, zone);
  if (before === after) return wall - before;
  return wall - ([before, after].find((offset) => offsetAt(wall - offset, zone) === offset) ?? before);
}

export const wallOf = (instant, timeZone) => instant + offsetAt(instant, zoneNamed(timeZone));

export const midnightOf = (wall) => Math.floor(wall / DAY) * DAY;

const STAMP = /^((?:19|2\d)\d\d)-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?)?$/i;

/**
 * Reads an iCalendar or ISO 8601 date or time as `{wall, timeZone, dateOnly, instant}`, or gives undefined.
 * `timeZone` applies unless the text has an offset of its own.
 */
export function readStamp(text, timeZone) {
  const [, year, month, day, hour, minute, second = "00", offset] = STAMP.exec(text.trim()) ?? [];
  const date = `${year}-${month}-${day}`;
  const clock = `${date}T${hour ?? "00"}:${minute ?? "00"}:${second}`;
  const wall = Date.parse(`${clock}Z`);
  // Date would take 30 February for a day in March.
  if (Number.isNaN(wall) || new Date(date).getUTCDate() !== Number(day)) return undefined;

  const instant = offset ? Date.parse(clock + offset) : instantOf(wall, timeZone);
  if (Number.isNaN(instant)) return undefined;
  return { wall, timeZone: /z/i.test(offset ?? "") ? "UTC" : timeZone, dateOnly: !hour, instant };
}

/** From campus midnight to campus midnight: `days` whole days, at least one. */
export function allDaySpan(wall, days, timeZone) {
  const first = midnightOf(wall);
  const start = instantOf(first, timeZone);
  return { start, end: instantOf(first + Math.max(days, 1) * DAY, timeZone), allDay: true };
}
