import { FeedError } from "../../FeedError.js";
import { DAY, MINUTE } from "../units.js";
import { allDaySpan, instantOf, midnightOf, readStamp, wallOf } from "../wallClock.js";

const DURATION = /^\+?P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,7})M)?(?:(\d{1,9})S)?)?$/i;

export const isYes = (value) => /^(1|true|yes)$/i.test(value ?? "");

/** Everything that one VEVENT says about time. */
export function readSchedule({ all, text }, zoneOf) {
  const stamps = (name) =>
    all(name).flatMap(({ value, params }) =>
      value.split(",").flatMap((item) => readStamp(item.split("/")[0], zoneOf(params.TZID)) ?? []),
    );
  const [written] = stamps("DTSTART");
  const [replaces] = stamps("RECURRENCE-ID");
  const start = written ?? (text("DTSTART") ? undefined : replaces);
  if (!start) throw new FeedError("it has no valid start");

  const [end] = stamps("DTEND");
  const allDay =
    start.dateOnly || fillsItsDays(start, end) || isYes(text("MICROSOFT-CDO-ALLDAYEVENT") ?? text("LIVEWHALE-ALL-DAY"));
  const local = (stamp) => localWall(stamp, zoneOf());
  const firstDay = allDay && midnightOf(local(start));
  const lengthTo = (stamp) =>
    allDay
      ? { days: Math.ceil((local(stamp) - firstDay) / DAY), ms: 0 }
      : { days: 0, ms: stamp.instant - start.instant };

  return {
    start: allDay ? { wall: firstDay, timeZone: zoneOf(), dateOnly: true } : start,
    length: end ? lengthTo(end) : readDuration(text("DURATION")),
    rules: all("RRULE").flatMap(({ value }) => value.trim() || []),
    added: stamps("RDATE"),
    excluded: stamps("EXDATE"),
    replaces,
    replacesLater: all("RECURRENCE-ID")[0]?.params.RANGE === "THISANDFUTURE",
  };
}

/** WordPress writes an all-day event as running from 00:00 to 23:59:59. */
const fillsItsDays = (start, end) =>
  start.timeZone !== "UTC" && start.wall % DAY === 0 && end?.wall % DAY >= DAY - MINUTE;

/** The wall time meant by a stamp that stands for a day. Outlook writes a local midnight in UTC. */
export function localWall(stamp, timeZone) {
  const convertedToUtc = stamp.timeZone === "UTC" && stamp.wall !== midnightOf(stamp.wall);
  return convertedToUtc ? wallOf(stamp.instant, timeZone) : stamp.wall;
}

/** Days follow the clock across daylight saving; hours and less are exact. */
function readDuration(text = "") {
  const match = DURATION.exec(text);
  if (!match) return undefined;
  const [weeks, days, hours, minutes, seconds] = match.slice(1).map((part) => Number(part ?? 0));
  return { days: weeks * 7 + days, ms: ((hours * 60 + minutes) * 60 + seconds) * 1000 };
}

/** The instants of the occurrence that begins at a wall time. */
export function spanAt(wall, { start, length: { days, ms } = { days: 0, ms: 0 } }, campusZone) {
  if (start.dateOnly) return allDaySpan(wall, days + Math.ceil(ms / DAY), campusZone);
  const instantAt = (time) => (time === start.wall ? start.instant : instantOf(time, start.timeZone));
  return { start: instantAt(wall), end: instantAt(wall + days * DAY) + ms, allDay: false };
}
