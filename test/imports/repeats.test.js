import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, HOUR } from "../../domain/time.js";
import { repeatsBetween } from "../../server/imports/events/ical/repeats.js";

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

function factsOf(wall) {
  const date = new Date(wall);
  const day = Math.floor(wall / DAY);
  return {
    DAILY: day,
    WEEKLY: Math.floor((day + 3) / 7),
    MONTHLY: date.getUTCFullYear() * 12 + date.getUTCMonth(),
    YEARLY: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
    weekday: WEEKDAYS[date.getUTCDay()],
    nth: Math.ceil(date.getUTCDate() / 7),
    isLast: new Date(wall + 7 * DAY).getUTCMonth() !== date.getUTCMonth(),
  };
}

// The rules that calendar programs offer, each with a plain test of one day against the first.
const rulesFrom = (first) => [
  ["DAILY", "", () => true],
  ["DAILY", ";BYDAY=MO,TU,WE,TH,FR", (day) => !day.weekday.startsWith("S")],
  ["WEEKLY", "", (day) => day.weekday === first.weekday],
  ["WEEKLY", ";BYDAY=SU,TU,TH", (day) => "SU TU TH".includes(day.weekday)],
  ["MONTHLY", "", (day) => day.dayOfMonth === first.dayOfMonth],
  ["MONTHLY", ";BYMONTHDAY=1,30", (day) => [1, 30].includes(day.dayOfMonth)],
  ["MONTHLY", `;BYDAY=${first.nth}${first.weekday}`, (day) => day.weekday === first.weekday && day.nth === first.nth],
  ["MONTHLY", ";BYDAY=WE;BYSETPOS=2", (day) => day.weekday === "WE" && day.nth === 2],
  ["MONTHLY", ";BYDAY=-1FR", (day) => day.weekday === "FR" && day.isLast],
  ["YEARLY", "", (day) => day.month === first.month && day.dayOfMonth === first.dayOfMonth],
  ["YEARLY", ";BYMONTH=11;BYDAY=4TH", (day) => day.month === 11 && day.weekday === "TH" && day.nth === 4],
];

test("common rules give the days that counting one by one gives, in any window", () => {
  const numbers = [
    fc.nat(10),
    fc.nat(1500),
    fc.nat(900),
    fc.integer({ min: 1, max: 3 }),
    fc.option(fc.integer({ min: 1, max: 60 }), { freq: 2 }),
  ];
  const property = fc.property(...numbers, (kind, startDay, daysLater, interval, count) => {
    const wall = Date.UTC(2024, 0, 1) + startDay * DAY + 19 * HOUR;
    const from = wall + (daysLater - 30) * DAY - 5 * HOUR;
    const first = factsOf(wall);
    const [frequency, parts, fits] = rulesFrom(first)[kind];
    const rule = `FREQ=${frequency};INTERVAL=${interval}${parts}${count ? `;COUNT=${count}` : ""}`;

    const expected = Array.from({ length: daysLater + 30 }, (_, index) => wall + index * DAY)
      .filter((time) => (factsOf(time)[frequency] - first[frequency]) % interval === 0 && fits(factsOf(time)))
      .slice(0, count ?? Infinity)
      .filter((time) => time >= from);
    assert.deepEqual(repeatsBetween(rule, { wall, timeZone: "UTC" }, from, from + 60 * DAY), expected, rule);
  });
  fc.assert(property, { seed: 5545, numRuns: Number(process.env.FUZZ_RUNS ?? 400) });
});
