import assert from "node:assert/strict";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";
import { download, MAX_FEED_BYTES } from "../../server/imports/download.js";
import { fetchEvents } from "../../server/imports/events/fetchEvents.js";
import { calendar, engageRow, localistRow, startPublisher, vevent } from "../support/feeds.js";

const publisher = await startPublisher();
after(publisher.close);

const START = "20900305T180000Z";
const fetchFrom = (url, format, options) =>
  fetchEvents({ id: "test", format, url }, { timeZone: "UTC", now: Date.parse("2090-03-01"), ...options });

test("a download that is slow, cut short, too large or refused says so, without the address's secret", async () => {
  const failures = [
    [(response) => response.write("BEGIN"), /did not finish answering within 0.2 s/, { timeoutMs: 200 }],
    [
      (response) => response.writeHead(200, { "Content-Length": 99 }).write("BEGIN", () => response.destroy()),
      /cut short/,
    ],
    [
      (response) =>
        response.writeHead(200, { "Content-Encoding": "gzip" }).end(gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1))),
      /over 25 MB/,
    ],
    [(response) => response.writeHead(503).end("<html>"), /answered HTTP 503 \(Service Unavailable\)/],
  ];
  for (const [answer, reason, options] of failures) {
    const error = await download(publisher.serve("/s3cret.ics", answer), options).catch((thrown) => thrown);
    assert.match(error.message, reason);
    assert.doesNotMatch(error.message, /s3cret/);
  }
});

test("a short Retry-After is waited out, and a long one is passed on", async () => {
  let asked = 0;
  const busy = (seconds) => (response) => response.writeHead(429, { "Retry-After": seconds }).end();
  const once = publisher.serve("/once", (response) => (asked++ === 0 ? busy(0)(response) : response.end("here")));
  assert.equal((await download(once)).text, "here");
  await assert.rejects(fetchFrom(publisher.serve("/later", busy(7200)), "ics"), {
    name: "FeedError",
    status: 429,
    retryAfterMs: 7_200_000,
  });
});

test("a byte order mark and a line folded inside a character are read through", async () => {
  const bytes = Buffer.from(`\ufeff${calendar([vevent("a", "Café", START)])}`);
  const inside = bytes.indexOf("é") + 1;
  const folded = Buffer.concat([bytes.subarray(0, inside), Buffer.from("\r\n "), bytes.subarray(inside)]);
  const { events, warnings } = await fetchFrom(publisher.serve("/folded.ics", folded), "ics");
  assert.deepEqual([events[0].title, warnings], ["Café", []]);
});

test("a rule for every second is refused under a small memory cap, and the rest of its feed is read", async () => {
  const sixty = [...Array(60).keys()].join();
  const rules = ["FREQ=SECONDLY", "FREQ=SECONDLY;COUNT=2000000000", `FREQ=DAILY;BYMINUTE=${sixty};BYSECOND=${sixty}`];
  const text = calendar([
    ...rules.map((rule, id) => vevent(id, "Tick", START, `RRULE:${rule}`)),
    vevent("ok", "Talk", START),
  ]);
  const { events, warnings } = await fetchFrom(publisher.serve("/tick.ics", text), "ics", {
    limits: { memoryMb: 64, readingMs: 60_000 },
  });
  assert.deepEqual(
    events.map((event) => event.title),
    ["Talk"],
  );
  assert.deepEqual(
    warnings,
    rules.map(() => 'Skipped "Tick": it repeats more often than once an hour.'),
  );
});

test("a feed that needs too much time or memory is stopped", async () => {
  const text = calendar(
    Array.from({ length: 60_000 }, (_, id) =>
      vevent(id, `Talk ${id}`, START, `DESCRIPTION:${`word${id} `.repeat(25)}`),
    ),
  );
  const url = publisher.serve("/huge.ics", text);
  await assert.rejects(fetchFrom(url, "ics", { limits: { memoryMb: 512, readingMs: 1 } }), /took over 0.001 s to read/);
  await assert.rejects(fetchFrom(url, "ics", { limits: { memoryMb: 80, readingMs: 120_000 } }), /needs over 80 MB/);
});

function serveLocalist(pageAt) {
  publisher.serve("/api/2/events", (response, query) => {
    const events = pageAt(Number(query.get("page")), query);
    response.writeHead(events ? 200 : 500).end(JSON.stringify({ events, page: { total: 3 } }));
  });
  return fetchFrom(`${publisher.url}/?type=7`, "localist");
}

test("Localist is read page by page, with the operator's filter", async () => {
  const { events } = await serveLocalist((page, query) => [localistRow(page, { title: String(query) })]);
  assert.deepEqual(
    events.map((event) => event.title),
    [1, 2, 3].map((page) => `type=7&days=180&pp=100&page=${page}`),
  );
});

test("a later page that fails, is empty or repeats fails the whole fetch", async () => {
  await assert.rejects(
    serveLocalist((page) => page < 3 && [localistRow(page)]),
    /HTTP 500/,
  );
  await assert.rejects(
    serveLocalist((page) => (page < 3 ? [localistRow(page)] : [])),
    /incomplete: page 3/,
  );
  await assert.rejects(
    serveLocalist(() => [localistRow(1)]),
    /incomplete: page 2/,
  );
});

test("Engage is read to its count, even when it gives fewer rows than were asked for", async () => {
  const rows = [1, 2, 3, 4, 5].map((id) => engageRow(id));
  publisher.serve("/engage/api/discovery/event/search", (response, query) => {
    const skip = Number(query.get("skip"));
    response.end(JSON.stringify({ "@odata.count": rows.length, value: rows.slice(skip, skip + 2) }));
  });
  const { events } = await fetchFrom(`${publisher.url}/engage`, "engage");
  assert.equal(events.map((event) => event.externalId).join(), "1,2,3,4,5");
});
