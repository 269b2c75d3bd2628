// One sale from sign-up to report, as mixed writes, and what the database must hold once all of them are confirmed.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { accepted, apiClient } from "../../../dev/apiClient.js";
import { connectToChat } from "../../../dev/chatClient.js";
import { sql } from "../../../server/db/index.js";
import { signInByMail } from "../../support/codes.js";
import { sell, uploadPhoto } from "../../support/market.js";
import { report, submitEvent } from "../../support/moderation.js";

const LINES = ["Still there?", "Yes", "Noon?", "See you"];

/** A resend may be refused with `statusIfDone`, which shows that the first try got through. */
async function doneOnce(call, isResend, statusIfDone) {
  const { status } = await call;
  assert.ok(status < 300 || (isResend && status === statusIfDone), `Answered ${status}`);
}

/** `confirm(write)` repeats `write(server, isResend)` until a server lives to answer it. */
export async function trade(confirm, moderator, { sellerLeaves }) {
  const as = ({ token }, write) => confirm(({ url }, isResend) => write(apiClient(url, token), isResend));
  const signUp = () => confirm((server) => signInByMail(server, `${randomUUID()}@example.edu`));
  const [seller, buyer] = [await signUp(), await signUp()];
  const upload = () => as(seller, uploadPhoto);

  const [first, second, third, photoKey] = [await upload(), await upload(), await upload(), await upload()];
  const listing = await as(seller, (api) => sell(api, { photoKeys: [first, second], clientId: "lamp" }));
  const changes = { priceCents: 900, photoKeys: [second, third] };
  await as(seller, (api) => accepted(api.patch(`/listings/${listing.id}`, changes)));

  const thread = await as(buyer, (api) => accepted(api.post("/threads", { listingId: listing.id })));
  for (const [index, line] of LINES.entries()) {
    await confirm(async ({ url }) => {
      const chat = await connectToChat(url, [buyer, seller][index % 2].token);
      assert.equal((await chat.say(thread.id, line, `line-${index}`)).seq, index + 1);
      chat.socket.terminate();
    });
  }

  const event = await as(seller, (api) => submitEvent(api, { photoKey, clientId: "party" }));
  await as(moderator, (api, isResend) => doneOnce(api.post(`/moderation/events/${event.id}/approve`), isResend, 409));
  await as(buyer, (api) => accepted(api.put(`/saves/${event.id}`)));
  await as(buyer, (api) => accepted(report(api, "user", seller, { threadId: thread.id })));
  if (sellerLeaves) await as(seller, (api, isResend) => doneOnce(api.delete("/me"), isResend, 401));
  return { seller, buyer, listing, thread, event, photoKey, changes, sellerLeaves };
}

export async function assertStoredOnce(db, inbox, { seller, buyer, listing, thread, event, ...done }) {
  const { queuedMail, ...stored } = await db.row(sql`SELECT
    ARRAY(SELECT id || ' ' || price_cents FROM listings WHERE seller_id = ${seller.id}) AS listings,
    ARRAY(SELECT id || ' ' || status FROM events WHERE submitter_id = ${seller.id}) AS events,
    ARRAY(SELECT key::text FROM media WHERE listing_id = ${listing.id} OR event_id = ${event.id} ORDER BY key) AS photos,
    ARRAY(SELECT id || ' ' || last_seq FROM threads WHERE buyer_id = ${buyer.id}) AS threads,
    ARRAY(SELECT body FROM messages WHERE thread_id = ${thread.id} ORDER BY seq) AS messages,
    ARRAY(SELECT body FROM reported_messages JOIN reports ON id = report_id WHERE reporter_id = ${buyer.id} ORDER BY seq)
      AS reported,
    (SELECT count(*) FROM saves WHERE user_id = ${buyer.id}) AS saves,
    (SELECT count(*) FROM decisions WHERE target_id = ${event.id}) AS decisions,
    (SELECT count(*) FROM sessions WHERE user_id IN (${seller.id}, ${buyer.id})) AS sessions,
    (SELECT count(kept_address) FROM reports WHERE reporter_id = ${buyer.id}) AS "keptAddresses",
    EXISTS (SELECT FROM outbox WHERE user_id = ${seller.id}) AS "queuedMail"`);

  const unlessGone = (...values) => (done.sellerLeaves ? [] : values.sort());
  const lines = LINES.filter((line, index) => !done.sellerLeaves || index % 2 === 0);
  const gone = Number(done.sellerLeaves);
  assert.deepEqual(stored, {
    listings: unlessGone(`${listing.id} ${done.changes.priceCents}`),
    events: unlessGone(`${event.id} approved`),
    photos: unlessGone(...done.changes.photoKeys, done.photoKey),
    threads: [`${thread.id} ${LINES.length}`],
    messages: lines,
    reported: lines,
    saves: 1 - gone,
    decisions: 1,
    sessions: 2 - gone,
    keptAddresses: gone,
  });
  assert.ok(
    gone || queuedMail || inbox.to(seller.email).some(({ text }) => text.includes(event.id)),
    "A mail was lost",
  );
}
