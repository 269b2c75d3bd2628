import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { MAX_SAVED_SEARCHES } from "../../../domain/listings.js";
import { filterListings } from "../../../domain/listingSearch.js";
import { sql } from "../../../server/db/index.js";
import { MANY_MATCHES } from "../../../server/market/gridQueries.js";
import { gridTitles, sell } from "../../support/market.js";
import { ban, block } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
const { db, guest } = server;
after(() => server.close());

let ada, ben;
beforeEach(async () => {
  await db.run(sql`DELETE FROM users`);
  [ada, ben] = [await server.signUp("Ada"), await server.signUp("Ben")];
});

test("each sort pages through active listings and then sold ones, and filters combine", async () => {
  const sold = await sell(ada, { title: "Sold", priceCents: 700 });
  await sell(ada, { title: "Old", priceCents: 500 });
  await sell(ben, { title: "Dear", priceCents: 9000, category: "electronics" });
  await sell(ben, { title: "Free", priceCents: 0, category: "clothing" });
  await sell(ada, { title: "New", priceCents: 500 });
  await ada.patch(`/listings/${sold.id}`, { status: "sold" });

  for (const limit of [1, 2, 30]) {
    assert.deepEqual(await gridTitles(guest, { limit }), ["New", "Free", "Dear", "Old", "Sold"]);
    assert.deepEqual(await gridTitles(guest, { limit, sort: "price_asc" }), ["Free", "New", "Old", "Dear", "Sold"]);
    assert.deepEqual(await gridTitles(guest, { limit, sort: "price_desc" }), ["Dear", "New", "Old", "Free", "Sold"]);
  }
  assert.deepEqual(await gridTitles(guest, { category: "electronics,clothing" }), ["Free", "Dear"]);
  assert.deepEqual(await gridTitles(guest, { category: "electronics,clothing", free: true }), ["Free"]);
  assert.deepEqual(await gridTitles(guest, { sellerId: ada.id, q: "old" }), ["Old"]);

  const saved = (await guest.get("/listings")).body.items.reverse();
  for (const query of [
    { sort: "price_asc" },
    { sort: "price_desc" },
    { free: true },
    { sellerId: ada.id },
    { q: "deer" },
  ]) {
    const offline = filterListings(saved, query, Date.now()).map(({ title }) => title);
    assert.deepEqual(offline, await gridTitles(guest, query), "A phone's saved listings give the server's grid");
  }
  for (const query of ["sort=best", "category=pets", "cursor=nonsense", "limit=0", "sellerId=1", "q=a&q=b"]) {
    assert.equal((await guest.get(`/listings?${query}`)).status, 400, query);
  }
});

test("a sold listing leaves the grid 7 days after the sale, and returns if that is undone", async () => {
  const { id } = await sell(ada);
  await ada.patch(`/listings/${id}`, { status: "sold" });
  for (const [hours, titles] of [
    [166, ["Desk lamp"]],
    [170, []],
    [240, []],
  ]) {
    await db.run(sql`UPDATE listings SET sold_at = now() - make_interval(hours => ${hours})`);
    assert.equal(await server.runJob("clean:old-sales"), hours === 240 ? 1 : 0);
    assert.deepEqual(await gridTitles(guest), titles);
  }
  await ada.patch(`/listings/${id}`, { status: "active" });
  assert.deepEqual(await gridTitles(guest, { q: "lamp" }), ["Desk lamp"]);
});

test("search finds a course, either ISBN, a prefix, an accent and one wrong letter", async () => {
  await sell(ada, { title: "Organic reactions", category: "textbooks", courseCode: "CHEM 101", isbn: "080442957X" });
  await sell(ada, { title: "Café table", description: "Doubles as a desk" });
  const { id } = await sell(ada, { title: "Hard disk" });
  const searches = {
    "Organic reactions": [
      "chem101",
      "CHEM 101",
      "0-8044-2957-X",
      "978-0-8044-2957-3",
      "08044",
      "orgnic",
      "organic reactoins",
    ],
    "Café table": ["cafe", "CAFÉ tab", "desk", "tabel"],
  };
  for (const [title, texts] of Object.entries(searches)) {
    for (const q of texts) assert.deepEqual(await gridTitles(guest, { q }), [title], q);
  }
  for (const q of ["chem102", "%", "':*&|!", "hard table"]) assert.deepEqual(await gridTitles(guest, { q }), [], q);

  await ada.patch(`/listings/${id}`, { title: "Memory stick" });
  assert.deepEqual(await gridTitles(guest, { q: "memorry" }), ["Memory stick"]);
  assert.deepEqual(await gridTitles(guest, { q: "hard" }), []);
});

test("the word list holds no numbers, and loses the words of what was deleted", async () => {
  await sell(ada, { title: "Kayak paddle", description: "5555550123" });
  await sell(ben, { title: "Paddle" });
  await db.run(sql`DELETE FROM users WHERE id = ${ada.id}`);
  const known = () =>
    db.rows(sql`
      SELECT word FROM unnest('{5555550123,kayak,paddle}'::text[]) AS word
      WHERE hashtextextended(word, 0) IN (SELECT hash FROM listing_words) ORDER BY word`);
  assert.deepEqual(await known(), [{ word: "kayak" }, { word: "paddle" }]);
  await server.runJob("clean:listing-words");
  assert.deepEqual(await known(), [{ word: "paddle" }]);
  assert.deepEqual(await gridTitles(guest, { q: "padle" }), ["Paddle"]);
});

test("a common word and a rare one both give every match in price order", async () => {
  const count = MANY_MATCHES + 100;
  await db.run(sql`
    INSERT INTO listings (seller_id, title, category, price_cents, condition, search)
    SELECT ${ada.id}, n, 'furniture', n, 'good', (CASE WHEN n % 3 = 0 THEN 'chair oak' ELSE 'chair' END)::tsvector
    FROM generate_series(${count}::integer, 1, -1) AS n`);
  const prices = Array.from({ length: count }, (_, at) => String(at + 1));
  const found = (q) => gridTitles(guest, { q, sort: "price_asc", limit: 200 });
  assert.deepEqual(await found("chair"), prices);
  assert.deepEqual(await found("chiar"), prices);
  assert.deepEqual(
    await found("oak"),
    prices.filter((price) => price % 3 === 0),
  );
});

test("a cached grid shows a block to the blocker and a ban to everyone, at once", async () => {
  await sell(ben, { title: "From Ben" });
  const { id } = await sell(ada, { title: "From Ada" });
  const seen = () => Promise.all([guest, ada, ben].map((client) => gridTitles(client, { q: "from", limit: 1 })));
  const both = ["From Ada", "From Ben"];
  assert.deepEqual(await seen(), [both, both, both]);

  await block(db, ben, ada);
  assert.deepEqual(await seen(), [both, both, ["From Ben"]]);
  assert.equal((await ben.get(`/listings/${id}`)).status, 404);
  await ban(db, ben);
  assert.deepEqual(await seen(), [["From Ada"], ["From Ada"], []]);
});

test("a saved search counts other people's new matches until it is seen", async () => {
  await sell(ada, { title: "Earlier lamp" });
  const { body: saved } = await ben.post("/saved-searches", { q: "lamp", categories: ["furniture"] });
  const newCounts = async (account) => (await account.get("/saved-searches")).body.items.map((item) => item.newCount);
  assert.deepEqual(await newCounts(ben), [0]);

  await sell(ada, { title: "Floor lamp" });
  await sell(ada, { title: "Lamp shade" });
  await sell(ada, { title: "Lava lamp", category: "electronics" });
  await sell(ben, { title: "My own lamp" });
  await ada.patch(`/listings/${(await sell(ada)).id}`, { status: "sold" });
  assert.equal((await ada.post(`/saved-searches/${saved.id}/seen`)).status, 404);
  await ada.delete(`/saved-searches/${saved.id}`);
  assert.deepEqual([await newCounts(ben), await newCounts(ada)], [[2], []]);

  await ben.post(`/saved-searches/${saved.id}/seen`);
  assert.deepEqual(await newCounts(ben), [0]);
  await ben.delete(`/saved-searches/${saved.id}`);
  assert.deepEqual(await newCounts(ben), []);
});

test("a search is saved once, never empty, and up to the limit", async () => {
  const save = (search) => ben.post("/saved-searches", search);
  assert.equal((await save({ q: " " })).status, 400);
  const first = await save({ q: "Lamp", categories: ["tickets", "clothing"] });
  await Promise.all(Array.from({ length: 25 }, (_, n) => save({ q: `thing ${n}` })));
  assert.equal((await save({ q: "lamp ", categories: ["clothing", "tickets"] })).body.id, first.body.id);
  assert.equal((await save({ free: true })).body.error.code, "saved_search_limit");
  assert.equal((await ben.get("/saved-searches")).body.items.length, MAX_SAVED_SEARCHES);
});
