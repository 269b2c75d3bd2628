import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { accepted } from "../../dev/apiClient.js";
import { sql } from "../../server/db/index.js";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { everyItem } from "../support/calls.js";
import { connectAs } from "../support/chat.js";
import { eventually } from "../support/eventually.js";
import { gridTitles, sell, uploadPhoto } from "../support/market.js";
import { report, submitEvent } from "../support/moderation.js";
import { startTestServer } from "../support/server.js";
import { signInAs, signInThroughScreen } from "../support/signIn.js";

const links = [{ label: "Public safety", kind: "emergency", value: "555-0100" }];
const [server, browser] = await Promise.all([startTestServer({ settings: { links } }), launchBrowser()]);
after(() => browser.close().then(server.close));

let ada, ben, moderator;
beforeEach(async () => {
  await server.db.run(sql`TRUNCATE reports, decisions CASCADE`);
  await server.db.run(sql`DELETE FROM users`);
  [ada, ben] = [await server.signUp("Ada"), await server.signUp("Ben")];
  moderator = await server.signUp("Morgan", { role: "moderator" });
});

const tap = (within, name) => within.getByRole("button", { name, exact: true }).click();
const agree = (page, name) => tap(page.getByRole("dialog", { name: /\?$/ }), name);
const type = (page, name, text) => page.getByRole("textbox", { name, exact: true }).fill(text);
const words = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function visit(t, account, path) {
  const page = await openPhone(t, browser, server);
  if (account) await signInAs(page, account);
  await page.goto(`/app/${path}`);
  return page;
}

test("Acceptance check 4: Submission review", async (t) => {
  const student = await visit(t, null, "events");
  await tap(student, "Submit an event");
  await signInThroughScreen(student, server, { email: "newcomer@example.edu" });
  await type(student, "Title", "Rooftop stargazing");
  await type(student, "Location (optional)", "Physics roof");
  await tap(student, "Academic");
  await tap(student, "Submit for review");
  await student
    .getByTestId("submission")
    .filter({ hasText: "Rooftop stargazing" })
    .getByText("Pending review")
    .waitFor();

  await student.goto("/app/events");
  await words(student, /No (upcoming )?events/).waitFor();
  assert.deepEqual(await everyItem(server.guest, "/events"), []);

  const reviewer = await visit(t, moderator, "profile");
  await tap(reviewer, /^Moderation/);
  await reviewer.getByRole("button", { name: "Pending events, 1 waiting" }).waitFor();
  await assertAccessible(reviewer);
  await tap(reviewer, /^Pending events/);
  await tap(reviewer.getByRole("group", { name: "Rooftop stargazing" }), "Approve");
  await words(reviewer, "No events to review").waitFor();

  await student.reload();
  await words(student, "Rooftop stargazing").waitFor();
});

test("Acceptance check 10: Blocking", async (t) => {
  await Promise.all([sell(ben, { title: "Futon" }), sell(ben, { title: "Kettle" })]);
  const thread = await accepted(ben.post("/threads", { listingId: (await sell(ada, { title: "Rug" })).id }));
  const blocked = await visit(t, ben, `messages/${thread.id}`);
  await type(blocked, "Message", "Still there?");

  const blocker = await visit(t, ada, "marketplace");
  await tap(blocker, /^Futon/);
  await tap(blocker, "Block seller");
  await agree(blocker, "Block");
  await blocker.getByRole("button", { name: /^Rug/ }).waitFor();
  assert.equal(await blocker.getByRole("button", { name: /^(Futon|Kettle)/ }).count(), 0);

  await words(blocked, "You can't message this person.").waitFor();
  assert.equal(await blocked.getByRole("button", { name: "Send" }).count(), 0);
  assert.equal((await (await connectAs(t, server, ben)).say(thread.id, "Still there?")).error.code, "blocked");
  assert.deepEqual(await server.db.rows(sql`SELECT body FROM messages`), []);

  await blocker.goto("/app/profile/blocked");
  await words(blocker, "Ben").waitFor();
  await assertAccessible(blocker);
  await tap(blocker, "Unblock Ben");
  await agree(blocker, "Unblock");
  await words(blocker, "You haven’t blocked anyone").waitFor();
  assert.equal((await gridTitles(ada)).length, 3);
});

test("a rejection takes a reason and can be undone, and a slower moderator is told", async (t) => {
  const event = await submitEvent(ada, { photoKey: await uploadPhoto(ada), linkUrl: "https://example.org/games" });
  const page = await visit(t, moderator, "moderation/events");
  await words(page, event.title).waitFor();
  await assertAccessible(page);

  await tap(page, "Reject");
  await tap(page, "Reject event");
  await words(page, "A reason is required.").waitFor();
  await assertAccessible(page);
  await tap(page, "Already listed");
  await tap(page, "Reject event");
  await words(page, "No events to review").waitFor();
  assert.equal((await accepted(ada.get(`/events/${event.id}`))).rejectReason, "This event is already on Belltower.");

  await tap(page.getByTestId("toast"), "Undo");
  await words(page, event.title).waitFor();
  await accepted(moderator.post(`/moderation/events/${event.id}/approve`));
  await tap(page, "Approve");
  await words(page, "A moderator has already reviewed this event.").waitFor();
  await words(page, "No events to review").waitFor();
});

test("a reported listing is hidden, loses its share preview, and is unhidden from the log", async (t) => {
  const listing = await sell(ben, { title: "Sealed phone" });
  const isPreviewed = async () =>
    String((await server.guest.get(`/app/marketplace/${listing.id}`)).body).includes("Sealed phone");

  const student = await visit(t, ada, `marketplace/${listing.id}`);
  await tap(student, "Report");
  await tap(student, "Send report");
  await words(student, "Choose a reason.").waitFor();
  await assertAccessible(student);
  await student.getByRole("radio", { name: /^Scam/ }).click();
  await type(student, "Note (optional)", "Wants gift cards.");
  await tap(student, "Send report");
  await tap(student, "Done");
  await words(student, "Message seller").waitFor();

  const page = await visit(t, moderator, "moderation/reports");
  await words(page, "Wants gift cards.").waitFor();
  await tap(page, "Hide content");
  await words(page, "No open reports").waitFor();
  assert.equal(await isPreviewed(), false);

  await page.goto("/app/moderation/log");
  await words(page, "Hid “Sealed phone”").waitFor();
  await assertAccessible(page);
  await tap(page, "Unhide");
  await agree(page, "Unhide");
  await words(page, "Undone by Morgan").waitFor();
  assert.equal(await isPreviewed(), true);
});

test("a buyer reported from a thread is blocked there, and banned on the kept messages", async (t) => {
  const thread = await accepted(ben.post("/threads", { listingId: (await sell(ada)).id }));
  await (await connectAs(t, server, ben)).say(thread.id, "Read me the code you just got");
  await accepted(report(ada, "listing", await sell(ben)));

  const seller = await visit(t, ada, `messages/${thread.id}`);
  await tap(seller, "More options");
  await tap(seller, "Report Ben");
  await seller.getByRole("radio", { name: /^Scam/ }).click();
  await tap(seller, "Send report");
  await tap(seller, "Block Ben");
  await agree(seller, "Block");
  await eventually(async () => assert.deepEqual(await everyItem(ada, "/threads"), []));

  const page = await visit(t, moderator, "moderation/reports");
  const card = page.getByRole("group", { name: "Ben" });
  await card.getByText("Read me the code you just got").waitFor();
  await assertAccessible(page);
  await tap(card, "Ban user");
  await agree(page, "Ban");
  await card.waitFor({ state: "detached" });
  assert.equal((await accepted(ben.get("/me"))).banned, true);
});

test("an announcement survives a slip of the thumb and an ended session, shows on Home and is removed", async (t) => {
  const page = await visit(t, moderator, "moderation/announcements");
  await tap(page, "Write an announcement");
  await type(page, "Title", "Snow day");
  await type(page, "Message", "Classes are off.");
  await tap(page, "1 week");
  await assertAccessible(page);
  await tap(page, "Close");
  await agree(page, "Keep editing");
  await accepted(moderator.delete("/auth/session"));
  await signInThroughScreen(page, server, moderator);
  await tap(page, "Post");
  await page.getByRole("button", { name: /^Edit Snow day\. Through/ }).waitFor();
  await assertAccessible(page);

  await tap(page, "Back");
  await page.getByRole("button", { name: /^Snow day/ }).waitFor();

  await page.goto("/app/moderation/announcements");
  await tap(page, /^Edit Snow day/);
  await tap(page, "Remove");
  await agree(page, "Remove");
  await words(page, "No announcements").waitFor();
});

test("a new contact is checked, moved up and shown on the Campus tab", async (t) => {
  const page = await visit(t, moderator, "moderation/links");
  await tap(page, "Add a contact or link");
  await type(page, "Name", "Night nurse");
  await type(page, "Phone number or web address", "call us");
  await tap(page, "Save");
  await words(page, /^Use a phone number/).waitFor();
  await type(page, "Phone number or web address", "555-0117");
  await tap(page, "Save");
  await tap(page, "Move Night nurse up");
  await page.getByRole("button", { name: "Move Night nurse up", disabled: true }).waitFor();
  await assertAccessible(page);

  await tap(page, "Back");
  await page.getByRole("tab", { name: "Campus" }).click();
  assert.match(
    await page
      .getByRole("button", { name: /^Call .*, 555/ })
      .first()
      .innerText(),
    /Night nurse/,
  );
});

test("a double tap on Approve does not approve the event that moves up into its place", async (t) => {
  await Promise.all([submitEvent(ada), submitEvent(ben)]);
  const page = await openPhone(t, browser, server);
  await page.clock.install();
  await signInAs(page, moderator);
  await page.goto("/app/moderation/events");
  const approve = page.getByRole("button", { name: "Approve" });
  await approve.first().hover();
  const { x, y } = await approve.first().boundingBox();

  // With the page's clock stopped, the two taps are as close together on a slow machine as on a fast one.
  await page.clock.pauseAt(Date.now() + 60_000);
  const approvals = [];
  page.on("request", (request) => request.url().endsWith("/approve") && approvals.push(request));
  await page.mouse.click(x + 20, y + 20);
  await eventually(async () => assert.equal(await approve.count(), 1));
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  await approve.hover();
  assert.equal(approvals.length, 1);
});
