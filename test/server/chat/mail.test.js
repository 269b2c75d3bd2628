import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { sql } from "../../../server/db/index.js";
import { listForSale, startLiveConversation } from "../../support/chat.js";
import { ban, block } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.close);

async function mailsAfter(minutes, account) {
  await server.db.run(sql`UPDATE messages SET sent_at = sent_at - make_interval(mins => ${minutes})`);
  await server.runJob("mail:unread-messages");
  await server.runJob("mail:outbox");
  return server.inbox.to(account.email);
}

async function leaveUnread(t) {
  const conversation = await startLiveConversation(t, server);
  await conversation.buying.say(conversation.thread.id, "Meet at the fountain");
  return conversation;
}

const getsMail = async (account) => (await account.get("/me/message-mail")).body.enabled;

test("one mail covers all that is unread after ten minutes, and quotes none of it", async (t) => {
  const { buyer, seller, buying, thread } = await leaveUnread(t);
  assert.deepEqual(await mailsAfter(7, seller), []);
  const { body: other } = await buyer.post("/threads", { listingId: (await listForSale(server.db, seller)).id });
  await buying.say(other.id, "And this one?");

  const [mail] = await mailsAfter(3, seller);
  assert.equal(mail.subject, "You have 2 unread messages on Belltower");
  assert.doesNotMatch(mail.text, /fountain|Bea|monitor/);
  assert.equal((await mailsAfter(60, seller)).length, 1);
  assert.deepEqual(server.inbox.to(buyer.email), []);

  await buying.say(thread.id, "Hello?");
  assert.ok((await mailsAfter(10, seller))[1].text.includes(`/app/messages/${thread.id}`));
});

const REASONS_FOR_SILENCE = {
  "it was read": ({ seller, thread }) => seller.put(`/threads/${thread.id}/read`, { seq: 1 }),
  "the setting is off": ({ seller }) => seller.put("/me/message-mail", { enabled: false }),
  "the sender is blocked": ({ seller, buyer }) => block(server.db, seller, buyer),
  "the sender is banned": ({ buyer }) => ban(server.db, buyer),
};

for (const [reason, arrange] of Object.entries(REASONS_FOR_SILENCE)) {
  test(`no mail goes when ${reason}`, async (t) => {
    const conversation = await leaveUnread(t);
    await arrange(conversation);
    assert.deepEqual(await mailsAfter(10, conversation.seller), []);
  });
}

test("opening the unsubscribe link only asks, and posting to it needs no sign-in", async (t) => {
  const { buyer, seller } = await leaveUnread(t);
  const [mail] = await mailsAfter(10, seller);
  const { unsubscribe, "unsubscribe-post": oneClick } = mail.headers.get("list");
  const path = new URL(unsubscribe.url).pathname;
  assert.ok(mail.text.includes(unsubscribe.url));

  assert.match(String((await server.guest.get(path)).body), /<form method="post">/);
  assert.equal(await getsMail(seller), true);

  const answer = await fetch(server.url + path, { method: "POST", body: new URLSearchParams(oneClick.name) });
  assert.match(await answer.text(), /You're unsubscribed/);
  assert.deepEqual([await getsMail(seller), await getsMail(buyer)], [false, true]);
  assert.equal((await server.guest.post(`/unsubscribe/${randomUUID()}`)).status, 404);
});
