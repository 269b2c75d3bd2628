import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { sql } from "../../../server/db/index.js";
import { importEvents } from "../../../server/imports/events/importEvents.js";
import { engageRow, startPublisher } from "../../support/feeds.js";
import { startTestServer } from "../../support/server.js";

const [publisher, server] = await Promise.all([startPublisher(), startTestServer()]);
after(() => Promise.all([server.close(), publisher.close()]));
beforeEach(() => server.db.run(sql`DELETE FROM events`));

const ROWS = Array.from({ length: 200 }, (_, index) => engageRow(index + 1));

/** `rowsAt(skip)` is the publisher's whole list at the moment that a page is asked for. */
function importPaged(rowsAt, { counted = true } = {}) {
  publisher.serve("/api/discovery/event/search", (response, query) => {
    const skip = Number(query.get("skip"));
    const rows = rowsAt(skip);
    response.end(JSON.stringify({ "@odata.count": counted ? rows.length : null, value: rows.slice(skip, skip + 100) }));
  });
  return importEvents(server.context, { id: "clubs", format: "engage", url: publisher.url });
}

test("rows that move between pages while they are read hide nothing, until a steady reading", async () => {
  await importPaged(() => ROWS);
  const shortened = ROWS.slice(1);
  const reordered = ROWS.with(99, ROWS[100]).with(100, ROWS[99]);
  for (const later of [shortened, reordered]) {
    const { counts, warnings } = await importPaged((skip) => (skip === 0 ? ROWS : later));
    assert.equal(counts.removed, 0);
    assert.match(warnings[0], /changed while its pages were read/);
  }
  assert.equal((await importPaged(() => shortened)).counts.removed, 1);
});

test("a feed that gives no count is read until a page is not full", async () => {
  assert.equal((await importPaged(() => ROWS, { counted: false })).counts.added, ROWS.length);
});
