import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { accepted } from "../../../dev/apiClient.js";
import { everyItem, refusal } from "../../support/calls.js";
import { connectAs } from "../../support/chat.js";
import { signInByMail } from "../../support/codes.js";
import { sell } from "../../support/market.js";
import { openReportsOn, publishEvent, report, reportAndDecide, submitEvent, undo } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(() => server.close());
const moderator = await server.signUp("Morgan", { role: "moderator" });

const students = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const decide = ({ id }, action, by = moderator) => by.post(`/moderation/reports/${id}/${action}`);
const isPublic = async ({ id }, kind = "listings") => (await server.guest.get(`/${kind}/${id}`)).status === 200;

async function reportedListing(count) {
  const [seller, ...reporters] = await students(count + 1);
  const listing = await sell(seller);
  const reports = await Promise.all(reporters.map((reporter) => accepted(report(reporter, "listing", listing))));
  return { seller, listing, reporters, reports };
}

describe("auto-hiding", () => {
  test("takes three people, however often two of them report", async () => {
    const { listing, reporters } = await reportedListing(2);
    await Promise.all([1, 2, 3].map(() => accepted(report(reporters[0], "listing", listing, { note: "Again" }))));
    assert.equal((await openReportsOn(moderator, listing)).length, 2);
    assert.equal(await isPublic(listing), true);

    await accepted(report(await server.signUp(), "listing", listing));
    assert.equal(await isPublic(listing), false);
  });

  test("holds when the three report at the same moment", async () => {
    for (let round = 0; round < 8; round++) assert.equal(await isPublic((await reportedListing(3)).listing), false);
  });

  test("covers a student's event, and never a person", async () => {
    const [author, ...reporters] = await students(4);
    const [event, listing] = [await publishEvent(author, moderator), await sell(author)];
    for (const reporter of reporters) {
      await accepted(report(reporter, "event", event));
      await accepted(report(reporter, "user", author));
    }
    assert.deepEqual([await isPublic(event, "events"), await isPublic(listing)], [false, true]);
  });

  test("stops counting a reporter who is banned or deleted", async () => {
    const { listing, reporters } = await reportedListing(3);
    const ban = await reportAndDecide(moderator, "ban", "user", reporters[0]);
    assert.equal(await isPublic(listing), true);
    await accepted(undo(moderator, ban));
    assert.equal(await isPublic(listing), false);
    await accepted(reporters[1].delete("/me"));
    assert.equal(await isPublic(listing), true);
  });
});

describe("decisions", () => {
  test("a dismissal covers every open report, and bars its reporters until the thing changes", async () => {
    const { seller, listing, reporters, reports } = await reportedListing(3);
    await accepted(decide(reports[0], "dismiss"));
    assert.equal(await isPublic(listing), true);
    assert.deepEqual(await openReportsOn(moderator, listing), []);

    await accepted(seller.patch(`/listings/${listing.id}`, { reserved: true }));
    assert.equal(await refusal(report(reporters[1], "listing", listing)), "409 already_reviewed");
    await accepted(seller.patch(`/listings/${listing.id}`, { description: "Wire me the money." }));
    await accepted(report(reporters[1], "listing", listing));
  });

  test("a dismissal leaves a moderator's hiding in place", async () => {
    const { seller, listing, reports } = await reportedListing(1);
    const hiding = await accepted(decide(reports[0], "hide"));
    await reportAndDecide(moderator, "dismiss", "listing", listing);
    assert.equal((await accepted(seller.get(`/listings/${listing.id}`))).status, "hidden");

    await accepted(undo(moderator, hiding));
    assert.equal(await isPublic(listing), true);
    assert.equal((await openReportsOn(moderator, listing))[0].id, reports[0].id);
  });

  test("a ban stops writes, takes listings off the grid, and lasts until every ban is undone", async () => {
    const { seller, listing, reports } = await reportedListing(1);
    const other = await sell(seller);
    const bans = [await accepted(decide(reports[0], "ban")), await reportAndDecide(moderator, "ban", "user", seller)];

    for (const ban of bans) {
      assert.equal(await refusal(seller.delete(`/listings/${other.id}`)), "403 banned");
      assert.equal(await isPublic(other), false);
      await accepted(undo(moderator, ban));
    }
    assert.deepEqual([await isPublic(listing), await isPublic(other)], [true, true]);
  });

  test("of moderators deciding at once, only one is logged and the others are told", async () => {
    const { listing, reports } = await reportedListing(3);
    const answers = await Promise.all(["dismiss", "hide", "ban"].map((action, n) => decide(reports[n], action)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409]);
    const log = await everyItem(moderator, "/moderation/log?limit=3");
    assert.equal(log.filter(({ targetId }) => targetId === listing.id).length, 1);
  });

  test("deleting the account at the moment of the ban does not escape it", async () => {
    for (let round = 0; round < 4; round++) {
      const { seller, reports } = await reportedListing(1);
      const calls = [() => seller.delete("/me"), () => decide(reports[0], "ban")];
      await Promise.all((round % 2 ? calls : calls.reverse()).map((call) => accepted(call())));
      assert.equal((await signInByMail(server, seller.email)).banned, true);
    }
  });

  test("a reported moderator is not told by whom, and can neither hide nor ban themselves", async () => {
    const filed = await accepted(report(await server.signUp(), "user", moderator));
    const [seen] = await openReportsOn(moderator, moderator);
    assert.deepEqual([seen.reporterId, seen.reporter], [null, null]);
    assert.equal(await refusal(decide(filed, "hide")), "409 nothing_to_hide");
    assert.equal(await refusal(decide(filed, "ban")), "409 own_account");
  });
});

describe("what a report keeps", () => {
  test("the text as it was, after an edit and a deletion", async () => {
    const { seller, listing } = await reportedListing(1);
    await accepted(seller.patch(`/listings/${listing.id}`, { title: "Nothing to see" }));
    const [edited] = await openReportsOn(moderator, listing);
    assert.deepEqual(
      [edited.copy.title, edited.photoKeys, edited.targetState],
      ["Desk lamp", listing.photoKeys, "visible"],
    );

    await accepted(seller.delete(`/listings/${listing.id}`));
    const [deleted] = await openReportsOn(moderator, listing);
    assert.deepEqual([deleted.copy.title, deleted.photoKeys, deleted.targetState], ["Desk lamp", [], "deleted"]);
    assert.equal((await accepted(decide(deleted, "ban"))).author.banned, true);
  });

  test("a thread's last 20 messages, from one of its two people, even after a block", async (t) => {
    const [seller, buyer, stranger] = await students(3);
    const { id: threadId } = await accepted(buyer.post("/threads", { listingId: (await sell(seller)).id }));
    const chat = await connectAs(t, server, buyer);
    const said = Array.from({ length: 23 }, (_, n) => `Message ${n}`);
    for (const body of said) await chat.say(threadId, body);
    await accepted(seller.post("/blocks", { blockedId: buyer.id }));

    assert.equal(await refusal(report(stranger, "user", buyer, { threadId })), "404 not_found");
    assert.equal(await refusal(report(seller, "user", stranger, { threadId })), "404 not_found");
    await accepted(report(seller, "user", buyer, { threadId }));
    const [{ messages }] = await openReportsOn(moderator, buyer);
    assert.deepEqual(
      messages.map(({ body }) => body),
      said.slice(3),
    );
  });

  test("nothing of what the reporter may not see or wrote themselves", async () => {
    const [author, reporter] = await students(2);
    assert.equal(await refusal(report(reporter, "event", await submitEvent(author))), "404 not_found");
    assert.equal(await refusal(report(reporter, "user", { id: randomUUID() })), "404 not_found");
    assert.equal(await refusal(report(author, "listing", await sell(author))), "400 invalid");
  });

  test("the queue keeps each target's reports together across pages", async () => {
    const whole = await everyItem(moderator, "/moderation/reports?limit=200");
    assert.deepEqual(await everyItem(moderator, "/moderation/reports?limit=4"), whole);
    const runs = whole.map(({ targetId }) => targetId).filter((id, index, ids) => id !== ids[index - 1]);
    assert.ok(runs.length > 1);
    assert.deepEqual(runs, [...new Set(runs)]);
  });
});

test("a block is made once, listed by name and undone", async () => {
  const [blocker, pest] = [await server.signUp(), await server.signUp("Pest")];
  const block = (blockedId) => blocker.post("/blocks", { blockedId });
  assert.equal(await refusal(block(blocker.id)), "400 invalid");
  assert.equal(await refusal(block(randomUUID())), "404 not_found");

  const [made] = await Promise.all([accepted(block(pest.id)), accepted(block(pest.id))]);
  assert.equal(made.displayName, "Pest");
  assert.deepEqual(await everyItem(blocker, "/blocks"), [made]);
  assert.deepEqual(await everyItem(pest, "/blocks"), []);

  await accepted(blocker.delete(`/blocks/${pest.id}`));
  assert.deepEqual(await everyItem(blocker, "/blocks"), []);
});
