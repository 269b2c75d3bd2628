import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { connectAs, fillThread, startConversation, storedBodies } from "../support/chat.js";
import { eventually } from "../support/eventually.js";
import { startTestServer } from "../support/server.js";
import { signInAs } from "../support/signIn.js";

const server = await startTestServer();
const browser = await launchBrowser();
after(() => browser.close().then(server.close));

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page) => page.getByRole("textbox", { name: "Message" });

async function phoneOf(t, account) {
  const page = await openPhone(t, browser, server);
  await signInAs(page, account);
  return page;
}

async function openThread(t, account, thread) {
  const page = await phoneOf(t, account);
  await page.goto(`/app/messages/${thread.id}`);
  return page;
}

async function write(page, text) {
  await field(page).fill(text);
  await button(page, "Send").click();
}

const shownOn = (page) => page.getByTestId("message").allTextContents();
const assertShown = (page, texts) => eventually(async () => assert.deepEqual(await shownOn(page), texts));

/** Relays the page's socket, cuts it at the first frame of type `cutAt`, and keeps it cut until mended. */
async function fragileLink(page, cutAt) {
  let state = "whole";
  await page.routeWebSocket("**/ws", (toPage) => {
    if (state === "cut") return toPage.close();
    const toServer = toPage.connectToServer();
    const relayTo = (end) => (text) => {
      if (state === "whole" && JSON.parse(text).type === cutAt) state = "cut";
      return state === "cut" ? Promise.all([toPage.close(), toServer.close()]) : end.send(text);
    };
    toPage.onMessage(relayTo(toServer));
    return toServer.onMessage(relayTo(toPage));
  });
  return { mend: () => (state = "mended") };
}

async function offerOverFragileLink(t, cutAt) {
  const { buyer, seller, thread } = await startConversation(server);
  const [buying, selling] = [await phoneOf(t, buyer), await openThread(t, seller, thread)];
  const link = await fragileLink(buying, cutAt);
  // The app fetches its threads once its socket is ready.
  await Promise.all([buying.waitForResponse(/\/threads\?/), buying.goto(`/app/messages/${thread.id}`)]);
  await write(buying, "Would you take $70?");

  async function assertEverywhere(texts) {
    for (const page of [selling, buying]) await assertShown(page, texts);
    await buying.getByText("Sent", { exact: true }).waitFor();
    assert.deepEqual(await storedBodies(buyer, thread), texts);
  }
  return { buying, selling, link, assertEverywhere };
}

test("two browsers hold a live conversation, from the listing to the unread badge", async (t) => {
  const { seller, listing } = await startConversation(server);
  const [buying, selling] = [await phoneOf(t, await server.signUp("Ada Asker")), await phoneOf(t, seller)];
  await selling.goto("/app/messages");
  await selling.getByText("No messages yet").waitFor();
  await button(selling, "Open the marketplace").click();

  await buying.goto(`/app/marketplace/${listing.id}`);
  await button(buying, "Message seller").click();
  await buying.getByText("Say hello").waitFor();
  await assertAccessible(buying);
  await button(buying, "Is this still available?").click();
  await buying.getByText("Sent", { exact: true }).waitFor();

  await button(selling, "Messages, 1 unread").click();
  const card = selling.getByRole("button", { name: /Ada Asker, 27-inch monitor, 1 unread, Is this still/ });
  await card.waitFor();
  await assertAccessible(selling);
  await card.click();
  await field(selling).fill("<b>Yes</b>, after 3");
  await field(selling).press("Enter");

  for (const page of [buying, selling]) await assertShown(page, ["Is this still available?", "<b>Yes</b>, after 3"]);
  await eventually(async () => assert.equal((await seller.get("/threads")).body.items[0].unreadCount, 0));
});

test("with the link cut before the commit, the text outlasts a restart and Retry stores it once", async (t) => {
  const { buying, selling, link, assertEverywhere } = await offerOverFragileLink(t, "message:send");
  await write(selling, "Hello there");
  await button(buying, "Retry").waitFor();
  await assertAccessible(buying);
  await assertShown(selling, ["Hello there"]);

  link.mend();
  await buying.reload();
  await button(buying, "Retry").click();
  await assertEverywhere(["Hello there", "Would you take $70?"]);
});

test("with the link cut after the commit, Retry doubles nothing and the missed reply arrives", async (t) => {
  const { buying, selling, link, assertEverywhere } = await offerOverFragileLink(t, "message:new");
  await assertShown(selling, ["Would you take $70?"]);
  await write(selling, "Deal");
  await selling.getByText("Sent", { exact: true }).waitFor();
  await button(buying, "Retry").click();

  link.mend();
  await write(buying, "See you soon");
  await assertEverywhere(["Would you take $70?", "Deal", "See you soon"]);
});

test("offline, the conversation stays, sending is blocked, and coming back catches up", async (t) => {
  const { buyer, seller, thread } = await startConversation(server);
  await fillThread(server.db, thread, 1);
  const page = await openThread(t, buyer, thread);
  await assertShown(page, ["Message 1"]);

  await page.context().setOffline(true);
  await page.getByPlaceholder("Reconnect to send messages").waitFor();
  await write(page, "Kept for later");
  await page
    .getByTestId("toast")
    .getByText(/offline/)
    .waitFor();
  await (await connectAs(t, server, seller)).say(thread.id, "Meanwhile");

  await page.context().setOffline(false);
  await assertShown(page, ["Message 1", "Meanwhile"]);
  assert.equal(await field(page).inputValue(), "Kept for later");
});

test("scrolling back loads a long conversation to its start", async (t) => {
  const { buyer, thread } = await startConversation(server);
  await fillThread(server.db, thread, 120);
  const page = await openThread(t, buyer, thread);
  await page.getByText("Message 120").waitFor();

  await eventually(async () => {
    await page.getByRole("log").evaluate((list) => (list.scrollTop = -list.scrollHeight));
    assert.deepEqual(await shownOn(page), await storedBodies(buyer, thread, "?limit=120"));
  });
  await button(page, "Go to the latest message").click();
  await button(page, "Go to the latest message").waitFor({ state: "detached" });
});

test("a seller blocks a buyer from the thread, and the buyer's open thread closes", async (t) => {
  const { buyer, seller, thread } = await startConversation(server);
  const [buying, selling] = [await openThread(t, buyer, thread), await openThread(t, seller, thread)];
  await write(buying, "Pay me first");
  await assertShown(selling, ["Pay me first"]);

  for (const name of ["More options", "Block Bea Buyer", "Block", "Messages"]) await button(selling, name).click();
  await selling.getByText("No messages yet").waitFor();

  await buying.getByText("You can't message this person.", { exact: true }).waitFor();
  assert.equal(await field(buying).count(), 0);
  await assertShown(buying, ["Pay me first"]);
});

test("a deleted account leaves the other's device, and so does everything when the session ends", async (t) => {
  const { buyer, seller, thread } = await startConversation(server);
  await fillThread(server.db, thread, 2);
  const page = await openThread(t, buyer, thread);
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await eventually(async () => assert.match(await saved(), /Message 2/));

  await seller.delete("/me");
  await page.getByRole("heading", { name: "Deleted user" }).waitFor();
  await assertShown(page, ["Message 1"]);
  assert.equal(await field(page).count(), 0);
  await assertAccessible(page);
  await eventually(async () => assert.doesNotMatch(await saved(), /Message 2|Sol Seller/));

  await buyer.delete("/auth/session");
  await page.getByText("Your session has ended.").waitFor();
  await eventually(async () => assert.doesNotMatch(await saved(), /Message 1/));
});
