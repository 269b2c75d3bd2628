import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  campusClock,
  campusDate,
  campusInstant,
  formatAge,
  formatClock,
  formatDay,
  latestCampusTime,
} from "../../domain/time.js";

const NEW_YORK = "America/New_York";

test("campus dates and clocks agree with Intl in any zone, whatever zone the device is in", () => {
  const zones = fc.constantFrom(
    NEW_YORK,
    "America/Phoenix",
    "Pacific/Honolulu",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
  );
  const instants = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2029, 0, 1) });
  fc.assert(
    fc.property(zones, zones, instants, (timeZone, deviceZone, time) => {
      process.env.TZ = deviceZone;
      const expected = new Date(time).toLocaleString("sv-SE", { timeZone }).slice(0, 16);
      assert.equal(`${campusDate(time, timeZone)} ${campusClock(time, timeZone)}`, expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("the clock jumps at the minute that daylight saving begins", () => {
  assert.equal(campusClock("2027-03-14T06:59:00Z", NEW_YORK), "01:59");
  assert.equal(campusClock("2027-03-14T07:00:00Z", NEW_YORK), "03:00");
});

test("a typed time is campus time, even one that the device's own clock skips", () => {
  process.env.TZ = "Europe/Berlin";
  assert.equal(campusInstant("2027-03-28", "02:30", NEW_YORK).toISOString(), "2027-03-28T06:30:00.000Z");
});

test("the latest 04:00 follows daylight saving", () => {
  const latest = (now) => latestCampusTime("04:00", now, NEW_YORK).toISOString();
  assert.equal(latest("2027-03-14T07:59:00Z"), "2027-03-13T09:00:00.000Z");
  assert.equal(latest("2027-03-14T08:00:00Z"), "2027-03-14T08:00:00.000Z");
  assert.equal(latest("2027-11-07T08:30:00Z"), "2027-11-06T08:00:00.000Z");
  assert.equal(latest("2027-11-07T09:00:00Z"), "2027-11-07T09:00:00.000Z");
});

test("times, days and ages read as people say them", () => {
  assert.deepEqual(["00:05", "12:00", "23:59"].map(formatClock), ["12:05 AM", "12:00 PM", "11:59 PM"]);
  assert.equal(formatDay("2027-01-01", "2026-12-31"), "Tomorrow");
  assert.equal(formatDay("2027-01-02", "2026-12-31"), "Sat, Jan 2, 2027");
  assert.equal(formatAge("2027-01-07T10:00:00Z", "2027-01-07T12:30:00Z", NEW_YORK), "2 h ago");
  assert.equal(formatAge("2027-01-06T10:00:00Z", "2027-01-07T12:30:00Z", NEW_YORK), "Yesterday");
});
