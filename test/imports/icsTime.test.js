import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { calendar, readText, vevent } from "../support/feeds.js";

const minute = (instant) => new Date(instant).toISOString().slice(0, 16);
const eventsOf = async (events, header, options) => (await readText(calendar(events, header), options)).events;
const startsOf = async (...feed) => (await eventsOf(...feed)).map(({ start }) => minute(start));
const daysOf = async (...feed) => (await startsOf(...feed)).map((start) => start.slice(5, 10)).join(" ");
const zoned = (zone, start, ...lines) => ["UID:a", "SUMMARY:Choir", `DTSTART;TZID=${zone}:${start}`, ...lines];
const weekly = (...lines) => zoned("America/New_York", "20300305T090000", "RRULE:FREQ=WEEKLY;COUNT=4", ...lines);

const customZone = (name) =>
  `BEGIN:VTIMEZONE|TZID:${name}|BEGIN:STANDARD|DTSTART:16010101T020000|TZOFFSETFROM:-0500|TZOFFSETTO:-0600|END:STANDARD|BEGIN:DAYLIGHT|DTSTART:16010101T020000|TZOFFSETFROM:-0600|TZOFFSETTO:-0500|END:DAYLIGHT|END:VTIMEZONE`.split(
    "|",
  );

for (const processZone of ["UTC", "America/Los_Angeles", "Pacific/Kiritimati"]) {
  describe(`with the server in ${processZone}`, () => {
    before(() => (process.env.TZ = processZone));

    test("a floating time follows the calendar's zone, falling back on the campus's", async () => {
      const floating = [vevent("a", "Choir", "20300705T190000")];
      assert.deepEqual(await startsOf(floating, ["X-WR-TIMEZONE:Europe/Madrid"]), ["2030-07-05T17:00"]);
      assert.deepEqual(await startsOf(floating), ["2030-07-05T23:00"]);
    });

    test("zones are known by their Windows, Outlook, vendor and self-defined names", async () => {
      const names = [
        "Central Standard Time",
        '"(UTC-06:00) Central Time (US & Canada)"',
        "/vendor.org/2019/America/Chicago",
        "GMT-0500",
      ];
      for (const name of names)
        assert.deepEqual(await startsOf([zoned(name, "20300705T090000")]), ["2030-07-05T14:00"], name);
      for (const name of ["Customized Time Zone", "Prairie"]) {
        assert.deepEqual(
          await startsOf([zoned(name, "20300705T090000")], customZone(name)),
          ["2030-07-05T14:00"],
          name,
        );
      }
    });

    test("an unknown zone is read as the campus's, with a warning", async () => {
      const { events, warnings } = await readText(calendar([zoned("Customized Time Zone", "20300705T090000")]));
      assert.equal(minute(events[0].start), "2030-07-05T13:00");
      assert.match(warnings[0], /"Customized Time Zone" is unknown/);
    });

    test("a skipped clock time moves forward, and a repeated one means the first", async () => {
      const events = [vevent("a", "Spring", "20300310T023000"), vevent("b", "Fall", "20301103T013000")];
      assert.deepEqual(await startsOf(events), ["2030-03-10T07:30", "2030-11-03T05:30"]);
    });

    test("an all-day event runs between campus midnights, however it is written", async () => {
      const ways = [
        ["DTSTART;VALUE=DATE:20300310"],
        ["DTSTART;VALUE=DATE:20300310", "DTEND;VALUE=DATE:20300311"],
        ["DTSTART:20300310", "DTEND:20300310"],
        ["DTSTART;VALUE=DATE:20300310", "DURATION:P1D"],
        ["DTSTART:20300310T000000", "DTEND:20300310T235959"],
        ["DTSTART:20300309T150000Z", "DTEND:20300310T150000Z", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"],
      ];
      for (const lines of ways) {
        const [{ start, end, allDay }] = await eventsOf([lines], ["X-WR-TIMEZONE:Asia/Tokyo"]);
        assert.deepEqual(
          [minute(start), minute(end), allDay],
          ["2030-03-10T05:00", "2030-03-11T04:00", true],
          lines.join(),
        );
      }
    });

    test("a missing or impossible end counts as two hours and is not known", async () => {
      const ends = {
        "DURATION:PT1H30M": ["19:30", true],
        "X-NONE:1": ["20:00", false],
        "DTEND:20300305T170000Z": ["20:00", false],
      };
      for (const [line, expected] of Object.entries(ends)) {
        const [{ end, endKnown }] = await eventsOf([vevent("a", "Talk", "20300305T180000Z", line)]);
        assert.deepEqual([minute(end).slice(11), endKnown], expected);
      }
    });

    test("a repeat keeps its clock time across daylight saving, up to and including UNTIL", async () => {
      for (const until of ["20300312T130000Z", "20300312", "20300319T125959Z"]) {
        const event = zoned("Eastern Standard Time", "20300305T090000", `RRULE:FREQ=WEEKLY;UNTIL=${until}`);
        assert.deepEqual(await startsOf([event]), ["2030-03-05T14:00", "2030-03-12T13:00"]);
      }
    });

    test("an endless rule gives today and 180 days, while listed events are all kept", async () => {
      const listed = [vevent("old", "Past", "20100101T120000Z"), vevent("far", "Future", "20400101T120000Z")];
      const starts = await startsOf([vevent("a", "Daily", "19990101T100000", "RRULE:FREQ=DAILY"), ...listed]);
      assert.equal(starts.length, 183);
      assert.deepEqual([starts[1], starts.at(-2)], ["2030-03-01T15:00", "2030-08-28T14:00"]);
    });

    test("repeats expand in a window that is years past", async () => {
      const event = vevent("a", "Payday", "20190131T100000", "RRULE:FREQ=MONTHLY");
      assert.equal(await daysOf([event], [], { from: "2021-03-15", to: "2021-07-31" }), "03-31 05-31 07-31");
    });

    test("EXDATE and RDATE work in UTC, in a zone and as dates", async () => {
      const changes = [
        "EXDATE:20300305T140000Z,20300312T130000Z",
        "EXDATE;VALUE=DATE:20300326",
        "RDATE;TZID=America/Chicago:20300401T080000",
      ];
      assert.deepEqual(await startsOf([weekly(...changes)]), ["2030-03-19T13:00", "2030-04-01T13:00"]);
    });

    test("one occurrence can be moved, even into the window, or canceled", async () => {
      const moved = ["UID:a", "RECURRENCE-ID:20300326T130000Z", "DTSTART:20300307T150000Z"];
      const canceled = ["UID:a", "RECURRENCE-ID;TZID=America/New_York:20300312T090000", "STATUS:CANCELLED"];
      const events = await eventsOf([moved, weekly(), canceled], [], { to: "2030-03-15" });
      assert.deepEqual(
        events.map(({ title, start, cancelled }) => `${title} ${minute(start)} ${cancelled}`),
        ["Choir 2030-03-05T14:00 false", "Choir 2030-03-07T15:00 false", "Choir 2030-03-12T13:00 true"],
      );
    });

    test("a change can apply to this and all later occurrences", async () => {
      const change = zoned("America/New_York", "20300320T090000", "RECURRENCE-ID;RANGE=THISANDFUTURE:20300319T130000Z");
      assert.equal(await daysOf([weekly(), change]), "03-05 03-12 03-20 03-27");
    });

    test("the latest revision's EXDATE beats a change to that occurrence", async () => {
      const change = vevent("a", "Choir", "20300313T130000Z", "RECURRENCE-ID:20300312T130000Z");
      assert.equal(
        await daysOf([weekly("SEQUENCE:2", "EXDATE:20300312T130000Z"), change, weekly("SEQUENCE:1")]),
        "03-05 03-19 03-26",
      );
    });

    test("rows without a master, without a UID, or sharing one are all events", async () => {
      const orphan = (day) => vevent("o", "Tour", `203003${day}T150000Z`, `RECURRENCE-ID:203003${day}T150000Z`);
      const shared = (day) => vevent("s", "Swim", `203003${day}T150000Z`);
      const nameless = (day) => ["SUMMARY:Tea", `DTSTART:203003${day}T150000Z`];
      const events = [orphan(11), orphan(12), shared(13), shared(14), shared(14), nameless(15), nameless(16)];
      assert.equal(await daysOf(events), "03-11 03-12 03-13 03-14 03-15 03-16");
    });
  });
}
