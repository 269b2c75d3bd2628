import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "../../../server/db/index.js";
import { marketPreviews } from "../../../server/market/previews.js";
import { gridTitles, listingBody, sell, uploadPhoto } from "../../support/market.js";
import { ban, block } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ settings: { blockedWords: ["fake id"] } });
const { db, guest, signUp } = server;
after(() => server.close());

const pathOf = (listing) => `/listings/${listing.id}`;
const times = (count, make) => Promise.all(Array.from({ length: count }, make));
const ownListings = async (account) => (await account.get("/me/listings")).body.items;

test("a listing is created, edited field by field, and names its seller without an address", async () => {
  const ada = await signUp("Ada");
  const book = await sell(ada, {
    category: "textbooks",
    description: "Clean",
    courseCode: "chem101",
    isbn: "0306406152",
  });
  assert.deepEqual(
    [book.status, book.sellerName, book.courseCode, book.isbn],
    ["active", "Ada", "CHEM 101", "9780306406157"],
  );
  assert.equal(new Date(book.createdAt).toISOString(), book.createdAt);
  assert.ok(!JSON.stringify(book).includes(ada.email));

  const { body: edited } = await ada.patch(pathOf(book), { priceCents: 1200, sellerId: book.id });
  assert.deepEqual(edited, { ...book, priceCents: 1200, updatedAt: edited.updatedAt });
  assert.deepEqual((await guest.get(pathOf(book))).body, edited);
  const { body: moved } = await ada.patch(pathOf(book), { category: "furniture" });
  assert.deepEqual([moved.courseCode, moved.isbn], [null, null]);
});

test("each bad field is refused by name, on create and on edit", async () => {
  const ada = await signUp();
  const listing = await sell(ada);
  const good = await listingBody(ada);
  const faults = {
    title: ["ab", "x".repeat(81), "   ", 7, "A FAKE ID"],
    description: ["x".repeat(1001), "fake-id here"],
    priceCents: [-1, 1000001, 12.5, "15", null],
    category: ["pets"],
    condition: ["broken"],
    photoKeys: [[], await times(7, () => uploadPhoto(ada)), [...good.photoKeys, ...good.photoKeys], [listing.id]],
    isbn: ["0306406153"],
    courseCode: ["chemistry"],
  };
  for (const [field, values] of Object.entries(faults)) {
    for (const value of values) {
      const answers = [
        await ada.post("/listings", { ...good, [field]: value }),
        await ada.patch(pathOf(listing), { [field]: value }),
      ];
      for (const { status, body } of answers)
        assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
    }
  }
  assert.equal((await ada.patch(pathOf(listing), { status: "hidden" })).status, 400);
  assert.deepEqual(await ownListings(ada), [{ ...listing, stale: false }]);
  await sell(ada, { title: "x".repeat(80), description: "📚".repeat(1000), priceCents: 1000000 });
});

test("only the seller changes a listing, and only with their own unused photos", async () => {
  const [ada, ben, moderator] = [await signUp(), await signUp(), await signUp("Mo", { role: "moderator" })];
  const listing = await sell(ada);
  for (const [caller, status] of [
    [guest, 401],
    [ben, 403],
    [moderator, 403],
  ]) {
    assert.equal((await caller.patch(pathOf(listing), { priceCents: 1 })).status, status);
    assert.equal((await caller.post(`${pathOf(listing)}/confirm`)).status, status);
    assert.equal((await caller.delete(pathOf(listing))).status, status);
  }
  for (const photoKeys of [listing.photoKeys, [await uploadPhoto(ben)]]) {
    assert.equal((await ada.post("/listings", await listingBody(ada, { photoKeys }))).status, 400);
  }
});

test("thirty creates at once leave 20 active, and undoing a sale needs a free place", async () => {
  const ada = await signUp();
  const bodies = await times(30, () => listingBody(ada));
  const answers = await Promise.all(bodies.map((body) => ada.post("/listings", body)));
  const made = answers.filter(({ status }) => status === 201).map(({ body }) => body);
  assert.equal(made.length, 20);
  assert.equal(answers.filter(({ body }) => body.error?.code === "listing_limit").length, 10);

  const sold = made.slice(0, 5);
  for (const listing of sold) await ada.patch(pathOf(listing), { status: "sold" });
  const refused = bodies.filter((_, at) => answers[at].status === 409);
  await ada.post("/listings", refused.pop());
  const race = await Promise.all([
    ...sold.map((listing) => ada.patch(pathOf(listing), { status: "active" })),
    ...refused.map((body) => ada.post("/listings", body)),
  ]);
  assert.equal(race.filter(({ status }) => status < 300).length, 4);
  assert.equal((await ownListings(ada)).filter(({ status }) => status === "active").length, 20);
});

test("a create sent again makes one listing", async () => {
  const ada = await signUp();
  const body = await listingBody(ada, { clientId: "once" });
  const answers = await times(5, () => ada.post("/listings", body));
  const [only, ...others] = await ownListings(ada);
  assert.deepEqual(others, []);
  assert.deepEqual(
    answers.map((answer) => answer.body.id),
    Array(5).fill(only.id),
  );
  assert.notEqual((await sell(await signUp(), { clientId: "once" })).id, only.id);
});

test("a sale clears Reserved, keeps its first date, and can be undone", async () => {
  const ada = await signUp();
  const listing = await sell(ada);
  const change = async (changes) => (await ada.patch(pathOf(listing), changes)).body;
  const reserved = await change({ reserved: true });
  assert.deepEqual([reserved.status, reserved.reserved], ["active", true]);
  const sold = await change({ status: "sold" });
  assert.deepEqual([sold.status, sold.reserved], ["sold", false]);
  assert.equal((await change({ status: "sold", priceCents: 5 })).soldAt, sold.soldAt);
  assert.ok((await change({ reserved: true })).error.fields.reserved);
  const undone = await change({ status: "active" });
  assert.deepEqual([undone.status, undone.soldAt], ["active", null]);
});

test("photos are reordered, replaced, and go with the listing, whose threads close", async () => {
  const [ada, ben] = [await signUp(), await signUp()];
  const [first, second, third] = await times(3, () => uploadPhoto(ada));
  const listing = await sell(ada, { photoKeys: [first, second] });
  const { body: thread } = await ben.post("/threads", { listingId: listing.id });
  assert.deepEqual((await ada.patch(pathOf(listing), { photoKeys: [third, second] })).body.photoKeys, [third, second]);
  assert.equal((await ada.get(`/media/${first}`)).status, 404);

  assert.equal((await ada.delete(pathOf(listing))).status, 204);
  assert.deepEqual(await db.rows(sql`SELECT key FROM media WHERE owner_id = ${ada.id}`), []);
  assert.equal((await ada.get(pathOf(listing))).status, 404);
  assert.equal((await ada.patch(pathOf(listing), { status: "active" })).status, 404);
  assert.equal((await ben.get(`/threads/${thread.id}`)).body.closed, true);
});

test("a hidden listing stays open to its seller, who may only delete it", async () => {
  const ada = await signUp();
  const listing = await sell(ada);
  await db.run(sql`UPDATE listings SET hidden_by_reports = true WHERE id = ${listing.id}`);
  assert.equal((await guest.get(pathOf(listing))).status, 404);
  assert.deepEqual(await gridTitles(ada, { sellerId: ada.id }), []);
  assert.equal((await ada.get(pathOf(listing))).body.status, "hidden");
  for (const changes of [{ status: "active" }, { title: "Something else" }]) {
    assert.equal((await ada.patch(pathOf(listing), changes)).status, 403);
  }
  assert.equal((await ada.delete(pathOf(listing))).status, 204);
});

test("after 30 days a seller gets one mail, and the app's question until they answer", async () => {
  const ada = await signUp();
  const [rug, fan, gone] = [await sell(ada, { title: "Rug" }), await sell(ada, { title: "Fan" }), await sell(ada)];
  await ada.patch(pathOf(gone), { status: "sold" });
  await db.run(sql`UPDATE listings SET confirmed_at = now() - interval '31 days' WHERE seller_id = ${ada.id}`);
  await sell(ada, { title: "Fresh kettle" });
  for (const job of ["mail:still-for-sale", "mail:still-for-sale", "mail:outbox"]) await server.runJob(job);

  const mails = server.inbox.to(ada.email);
  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ["Are your 2 listings still for sale?"],
  );
  assert.match(mails[0].text, /- Rug\n- Fan\n[^]*\/app\/my-listings/);
  const staleTitles = async () => (await ownListings(ada)).filter(({ stale }) => stale).map(({ title }) => title);
  assert.deepEqual(await staleTitles(), ["Fan", "Rug"]);
  await ada.post(`${pathOf(rug)}/confirm`);
  await ada.patch(pathOf(fan), { priceCents: 500 });
  assert.deepEqual(await staleTitles(), []);
});

test("a seller's page and the share previews show what a guest may see", async () => {
  const [ada, ben] = [await signUp("Ada"), await signUp()];
  const [ofListing, ofSeller] = marketPreviews(server.context).map(({ describe }) => describe);
  const listing = await sell(ada);
  await ada.patch(pathOf(await sell(ada)), { status: "sold" });

  const { joinedAt, ...page } = (await guest.get(`/sellers/${ada.id}`)).body;
  assert.deepEqual(page, { id: ada.id, displayName: "Ada", activeCount: 1, soldCount: 1 });
  assert.equal((await ofListing(listing.id)).title, "Desk lamp · $15");
  assert.equal((await ofSeller(ada.id)).description, "Desk lamp ($15)");
  assert.equal((await guest.get(`/sellers/${ben.id}`)).status, 404);
  await block(db, ben, ada);
  assert.equal((await ben.get(`/sellers/${ada.id}`)).status, 404);

  await ban(db, ada);
  assert.equal((await guest.get(`/sellers/${ada.id}`)).status, 404);
  assert.ok(!(await ofListing(listing.id)) && !(await ofSeller(ada.id)));
});
