import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { sql } from "../../../server/db/index.js";
import { digest } from "../../../server/imports/events/digest.js";
import { importEvents } from "../../../server/imports/events/importEvents.js";
import { engageRow, localistRow, startPublisher } from "../../support/feeds.js";
import { startTestServer } from "../../support/server.js";

const [publisher, server] = await Promise.all([startPublisher(), startTestServer()]);
after(() => Promise.all([server.close(), publisher.close()]));
beforeEach(() => server.db.run(sql`DELETE FROM events`));

const IDS = Array.from({ length: 250 }, (_, index) => index + 1);

const VENDORS = {
  localist: {
    path: "/api/2/events",
    isFirst: (query) => query.page === "1",
    pageOf: (ids, { page, pp }) => ({
      events: ids.slice((page - 1) * pp, page * pp).map((id) => localistRow(id)),
      page: { total: Math.ceil(ids.length / pp) },
    }),
  },
  engage: {
    path: "/api/discovery/event/search",
    isFirst: (query) => query.skip === "0",
    pageOf: (ids, { skip, take }) => ({
      value: ids.slice(Number(skip), Number(skip) + Number(take)).map((id) => engageRow(id)),
      "@odata.count": ids.length,
    }),
  },
};

async function shownIds() {
  const rows = await server.db.rows(sql`SELECT external_id::int AS id FROM events WHERE NOT hidden ORDER BY 1`);
  return rows.map((row) => row.id);
}

for (const [format, { path, isFirst, pageOf }] of Object.entries(VENDORS)) {
  /** `idsAt({answered, firstPage})` is the publisher's whole list at the moment of a request, or nothing for an error. */
  function importPaged(idsAt, envelope) {
    let answered = 0;
    publisher.serve(path, (response, params, headers) => {
      const query = Object.fromEntries(params);
      const ids = idsAt({ answered: answered++, firstPage: isFirst(query) });
      if (!ids) return response.writeHead(500).end();
      const body = JSON.stringify({ ...pageOf(ids, query), ...envelope });
      const etag = `"${digest(body)}"`;
      response.writeHead(headers["if-none-match"] === etag ? 304 : 200, { etag }).end(body);
    });
    return importEvents(server.context, { id: format, format, url: publisher.url });
  }

  const CHANGES = {
    "an event deleted": IDS.slice(1),
    "one event deleted and another added": [...IDS.slice(1), 251],
  };
  for (const [change, later] of Object.entries(CHANGES)) {
    test(`${format}: with ${change} between two pages, exactly the live events are shown`, async () => {
      await importPaged(() => IDS);
      const { warnings } = await importPaged(({ answered }) => (answered === 0 ? IDS : later));
      assert.deepEqual(await shownIds(), later);
      assert.deepEqual(warnings, []);
    });
  }

  test(`${format}: pages that never fit together hide nothing, until a steady reading`, async () => {
    await importPaged(() => IDS);
    for (const later of [IDS.slice(1), IDS.toReversed()]) {
      const { warnings } = await importPaged(({ firstPage }) => (firstPage ? IDS : later));
      assert.deepEqual(await shownIds(), IDS);
      assert.match(warnings[0], /changed while its pages were read/);
    }
    assert.equal((await importPaged(() => IDS.slice(1))).counts.removed, 1);
  });

  test(`${format}: a reading that cannot be confirmed hides nothing`, async () => {
    await importPaged(() => IDS);
    await assert.rejects(
      importPaged(({ answered }) => answered < 3 && IDS.slice(1)),
      /HTTP 500/,
    );
    assert.deepEqual(await shownIds(), IDS);
  });

  test(`${format}: a feed of one page is asked for once`, async () => {
    assert.equal((await importPaged(({ answered }) => answered === 0 && IDS.slice(0, 100))).counts.added, 100);
  });

  test(`${format}: a feed that gives no count is read until a page is not full`, async () => {
    await importPaged(() => IDS.slice(0, 200), { page: undefined, "@odata.count": null });
    assert.deepEqual(await shownIds(), IDS.slice(0, 200));
  });
}
