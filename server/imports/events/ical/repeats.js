import { RRuleTemporal } from "rrule-temporal";
import { FeedError } from "../../FeedError.js";
import { DAY } from "../units.js";
import { midnightOf, readStamp, wallOf } from "../wallClock.js";

const MOST_A_DAY = 24;
const MOST_IN_A_BURST = 200;
const STEPS_A_DAY = {
  SECONDLY: 86_400,
  MINUTELY: 1_440,
  HOURLY: 24,
  DAILY: 1,
  WEEKLY: 1 / 7,
  MONTHLY: 1 / 28,
  YEARLY: 1 / 365,
};
const SPARE_STEPS = 50;
const MOST_STEPS = 20_000;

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
  if (!STEPS_A_DAY[parts.FREQ] || Number.isNaN(last)) throw unreadable();
  if (tooOften(parts, (last - start.wall) / DAY)) throw new FeedError("it repeats more often than once an hour");

  const until = Math.min(to, last);
  if (until < Math.max(from, start.wall)) return [];
  // Monthly and yearly rules are cheap to follow from their start, so that no short month can put them out of step.
  const after = ["MONTHLY", "YEARLY"].includes(parts.FREQ) ? start.wall : Math.max(from - 7 * DAY, start.wall);
  return expand({ ...impliedParts(parts, start), ...parts }, start.wall, after, until).filter((wall) => wall >= from);
}

const unreadable = () => new FeedError("its repeat rule cannot be read");

/** Left to infer the day, the library would turn "the 31st" into "the 28th" from February on. */
function impliedParts({ FREQ, BYDAY, BYMONTHDAY, BYYEARDAY, BYWEEKNO }, start) {
  if (BYDAY || BYMONTHDAY || BYYEARDAY || BYWEEKNO) return {};
  const first = new Date(start.wall);
  const day = { BYMONTHDAY: first.getUTCDate() };
  return { MONTHLY: day, YEARLY: { ...day, BYMONTH: first.getUTCMonth() + 1 } }[FREQ];
}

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
  const steps = STEPS_A_DAY[FREQ] > 1 ? STEPS_A_DAY[FREQ] / INTERVAL : timesOf(BYHOUR);
  const aDay = steps * timesOf(BYMINUTE) * timesOf(BYSECOND);
  return !(aDay <= MOST_A_DAY || Math.min(COUNT, aDay * days) <= MOST_IN_A_BURST);
}

function expand(parts, first, after, until) {
  const stamp = new Date(first).toISOString().replace(/[-:]|\.\d+/g, "");
  const rule = Object.entries(parts).map((part) => part.join("="));
  // A rule that never matches, such as 30 February, is searched until this runs out.
  const steps = Math.ceil(((until - first) / DAY) * STEPS_A_DAY[parts.FREQ]);
  const maxIterations = Math.min(steps + SPARE_STEPS, MOST_STEPS);
  try {
    return new RRuleTemporal({ rruleString: `DTSTART:${stamp}\nRRULE:${rule.join(";")}`, maxIterations })
      .between(new Date(after), new Date(until), true)
      .map((time) => time.epochMilliseconds);
  } catch {
    throw unreadable();
  }
}
