import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "../../../server/db/index.js";
import { listForSale, startConversation, startLiveConversation, storedBodies } from "../../support/chat.js";
import { ban, block } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
const { db } = server;
after(server.close);

const threadsOf = async (account) => (await account.get("/threads")).body.items;
const ask = (account, listing) => account.post("/threads", { listingId: listing.id });
const changeListing = (listing, change) => db.run(sql`UPDATE listings SET ${change} WHERE id = ${listing.id}`);
const deleteAccount = (account) => db.run(sql`DELETE FROM users WHERE id = ${account.id}`);

test("a buyer has one thread for each listing, however many requests race", async () => {
  const { seller, listing, thread } = await startConversation(server);
  const rival = await server.signUp();
  const answers = await Promise.all(Array.from({ length: 10 }, () => ask(rival, listing)));

  assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
  assert.equal((await threadsOf(seller)).length, 2);
  assert.deepEqual(thread.otherUser, { id: seller.id, displayName: "Sol Seller" });
  assert.equal(thread.listing.title, listing.title);
  assert.doesNotMatch(JSON.stringify(thread), /example\.edu/);
});

test("a guest, the seller and a banned student cannot open a thread", async () => {
  const { seller, listing } = await startConversation(server);
  assert.equal((await ask(server.guest, listing)).status, 401);
  assert.equal((await ask(seller, listing)).body.error.code, "own_listing");
  assert.equal((await ask(await server.signUp("Barred", { banned: true }), listing)).status, 403);
});

test("a sold listing takes no new thread, and a standing one goes on", async (t) => {
  const { buyer, buying, listing, thread } = await startLiveConversation(t, server);
  await changeListing(listing, sql`status = 'sold', sold_at = now()`);

  assert.equal((await ask(await server.signUp(), listing)).body.error.code, "listing_sold");
  assert.equal((await ask(buyer, listing)).body.id, thread.id);
  assert.equal((await buying.say(thread.id, "Thanks again")).type, "message:new");
});

test("a hidden listing takes no new thread and shows in a standing one only to its owner", async () => {
  const { buyer, seller, listing } = await startConversation(server);
  await changeListing(listing, sql`hidden_by_moderator = true`);

  assert.equal((await ask(await server.signUp(), listing)).status, 404);
  assert.equal((await threadsOf(buyer))[0].listing, null);
  assert.equal((await threadsOf(seller))[0].listing.status, "hidden");
});

test("nobody else sees a thread, not even a moderator", async () => {
  const { thread } = await startConversation(server);
  for (const role of ["student", "moderator"]) {
    const outsider = await server.signUp("Outsider", { role });
    assert.deepEqual(await threadsOf(outsider), []);
    assert.equal((await outsider.get(`/threads/${thread.id}`)).status, 404);
    assert.equal((await outsider.get(`/threads/${thread.id}/messages`)).status, 404);
    assert.equal((await outsider.put(`/threads/${thread.id}/read`, { seq: 1 })).status, 404);
  }
});

test("threads are paged with the latest message first", async (t) => {
  const { buyer, buying, seller, thread } = await startLiveConversation(t, server);
  const { body: newer } = await ask(buyer, await listForSale(db, seller, "Desk lamp"));
  await db.run(sql`UPDATE threads SET last_message_at = now() - interval '1 minute' WHERE buyer_id = ${buyer.id}`);
  await buying.say(thread.id, "Hello");

  const { body: first } = await buyer.get("/threads?limit=1");
  const { body: second } = await buyer.get(`/threads?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual([first.items[0].id, second.items[0].id, second.nextCursor], [thread.id, newer.id, null]);
  assert.deepEqual(first.items[0].lastMessage, { senderId: buyer.id, body: "Hello" });
});

test("messages page forward from a seq, and backward from the newest", async (t) => {
  const { seller, buying, thread } = await startLiveConversation(t, server);
  for (const body of "abcde") await buying.say(thread.id, body);
  const read = async (query) => (await storedBodies(seller, thread, query)).join("");
  const cursorOf = async (query) => (await seller.get(`/threads/${thread.id}/messages${query}`)).body.nextCursor;

  assert.equal(await read(), "abcde");
  assert.equal(await read("?after=3"), "de");
  assert.equal(await read(`?after=1&cursor=${await cursorOf("?after=1&limit=2")}`), "de");
  assert.equal(await read("?order=newest&limit=2&before=4"), "cb");
  assert.equal(await read(`?order=newest&cursor=${await cursorOf("?order=newest&limit=2")}`), "cba");
  for (const bad of ["-1", "1.5", "abc", "99999999999"]) {
    assert.equal((await seller.get(`/threads/${thread.id}/messages?after=${bad}`)).status, 400);
  }
});

test("a read mark lowers only the reader's count, never raises it, and reaches their other devices", async (t) => {
  const { buyer, seller, buying, selling, thread } = await startLiveConversation(t, server);
  for (const body of "abc") await buying.say(thread.id, body);
  const unread = async (account) => (await threadsOf(account))[0].unreadCount;
  const markRead = (account, seq) => account.put(`/threads/${thread.id}/read`, { seq });

  await markRead(buyer, 3);
  assert.deepEqual([await unread(buyer), await unread(seller)], [0, 3]);
  await markRead(seller, 2);
  await markRead(seller, 1);
  assert.equal(await unread(seller), 1);
  assert.equal((await selling.receive((frame) => frame.type === "thread:read")).seq, 2);

  await markRead(seller, 99);
  await buying.say(thread.id, "d");
  assert.equal(await unread(seller), 1);
});

test("a block hides the thread one way and stops messages both ways, until it is lifted", async (t) => {
  const { buyer, seller, buying, selling, listing, thread } = await startLiveConversation(t, server);
  await buying.say(thread.id, "Before");
  await block(db, seller, buyer);

  assert.deepEqual(await threadsOf(seller), []);
  assert.equal((await seller.get(`/threads/${thread.id}/messages`)).status, 404);
  assert.equal((await selling.say(thread.id, "No")).error.code, "not_found");
  assert.equal((await buying.say(thread.id, "No")).error.code, "blocked");
  assert.equal((await ask(buyer, listing)).status, 403);
  assert.equal((await ask(buyer, await listForSale(db, seller))).status, 403);
  assert.deepEqual(await storedBodies(buyer, thread), ["Before"]);

  await db.run(sql`DELETE FROM blocks WHERE blocker_id = ${seller.id}`);
  await buying.say(thread.id, "After");
  assert.deepEqual(await storedBodies(seller, thread), ["Before", "After"]);
});

test("a ban stops the next message on an open socket, and leaves reading", async (t) => {
  const { buyer, buying, thread } = await startLiveConversation(t, server);
  await buying.say(thread.id, "Before");
  await ban(db, buyer);

  assert.equal((await buying.say(thread.id, "After")).error.code, "banned");
  assert.deepEqual(await storedBodies(buyer, thread), ["Before"]);
});

test("deleting a listing closes its threads and keeps their messages", async (t) => {
  const { buyer, buying, selling, listing, thread } = await startLiveConversation(t, server);
  await buying.say(thread.id, "Still there?");
  await changeListing(listing, sql`status = 'deleted'`);

  const [closed] = await threadsOf(buyer);
  assert.deepEqual([closed.closed, closed.closedReason, closed.listing], [true, "listing_deleted", null]);
  for (const client of [buying, selling]) assert.equal((await client.say(thread.id, "Hi")).error.code, "thread_closed");
  assert.deepEqual(await storedBodies(buyer, thread), ["Still there?"]);
});

for (const [leaver, stayer] of [
  ["seller", "buyer"],
  ["buyer", "seller"],
]) {
  test(`when the ${leaver}'s account is deleted, the ${stayer} keeps only their own messages`, async (t) => {
    const { buying, selling, thread, listing, ...people } = await startLiveConversation(t, server);
    await buying.say(thread.id, "From the buyer");
    await selling.say(thread.id, "From the seller");
    await deleteAccount(people[leaver]);

    const [closed] = await threadsOf(people[stayer]);
    assert.deepEqual(closed.otherUser, { id: null, displayName: "Deleted user" });
    assert.deepEqual([closed.closedReason, closed.unreadCount], ["account_deleted", 0]);
    assert.equal(closed.listing?.title, leaver === "seller" ? undefined : listing.title);
    assert.deepEqual(await storedBodies(people[stayer], thread), [`From the ${stayer}`]);
    const rows = await db.rows(sql`SELECT threads::text FROM threads UNION ALL SELECT messages::text FROM messages`);
    assert.ok(!JSON.stringify([closed, rows]).includes(people[leaver].id));

    await server.runJob("clean:threads");
    await deleteAccount(people[stayer]);
    assert.equal(await server.runJob("clean:threads"), 1);
  });
}
