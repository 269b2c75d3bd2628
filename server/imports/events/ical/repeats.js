import { RRuleTemporal } from "rrule-temporal";
import { DAY } from "../../../../domain/time.js";
import { FeedError } from "../../FeedError.js";
import { midnightOf, readStamp, wallOf } from "../wallClock.js";

const MOST_A_DAY = 24;
const MOST_IN_A_BURST = 200;
const STEPS_A_DAY = { SECONDLY: 86_400, MINUTELY: 1_440, HOURLY: 24 };

/** The wall times, between the wall times `from` and `to`, at which an RRULE repeats an event that begins at `start`. */
export function repeatsBetween(ruleText, start, from, to) {
  const { UNTIL, ...parts } = Object.fromEntries(
    ruleText
      .toUpperCase()
      .replace(/\s/g, "")
      .split(";")
      .map((part) => part.split("="))
      .filter(([, value]) => value),
  );
  const last = UNTIL ? lastWallTime(UNTIL, start) : Infinity;
  if (!parts.FREQ || Number.isNaN(last)) throw unreadable();
  if (tooOften(parts, (last - start.wall) / DAY)) throw new FeedError("it repeats more often than once an hour");

  const until = Math.min(to, last);
  if (until < Math.max(from, start.wall)) return [];
  // Skipping ahead by months would let the library turn "the 31st" into "the 30th" for good.
  const after = ["MONTHLY", "YEARLY"].includes(parts.FREQ) ? start.wall : Math.max(from - 7 * DAY, start.wall);
  return expand(parts, start.wall, after, until).filter((wall) => wall >= from);
}

const unreadable = () => new FeedError("its repeat rule cannot be read");

function lastWallTime(text, start) {
  // Year 9999 and the like stand for "never".
  if (/^[3-9]\d{7}/.test(text)) return Infinity;
  const until = readStamp(text, start.timeZone);
  if (!until) return NaN;
  const wholeDay = until.dateOnly || (start.dateOnly && until.wall === midnightOf(until.wall));
  return wholeDay ? until.wall + DAY - 1 : wallOf(until.instant, start.timeZone);
}

/** Judged from the rule alone, so that a rule for every second costs nothing to refuse. */
function tooOften({ FREQ, INTERVAL = 1, COUNT = Infinity, BYHOUR, BYMINUTE, BYSECOND }, days) {
  const timesOf = (list) => list?.split(",").length ?? 1;
  const steps = FREQ in STEPS_A_DAY ? STEPS_A_DAY[FREQ] / INTERVAL : timesOf(BYHOUR);
  const aDay = steps * timesOf(BYMINUTE) * timesOf(BYSECOND);
  return !(aDay <= MOST_A_DAY || Math.min(COUNT, aDay * days) <= MOST_IN_A_BURST);
}

function expand(parts, first, after, until) {
  const stamp = new Date(first).toISOString().replace(/[-:]|\.\d+/g, "");
  const rule = Object.entries(parts).map((part) => part.join("="));
  try {
    return new RRuleTemporal({ rruleString: `DTSTART:${stamp}\nRRULE:${rule.join(";")}`, maxIterations: 20_000 })
      .between(new Date(after), new Date(until), true)
      .map((time) => time.epochMilliseconds);
  } catch {
    throw unreadable();
  }
}
