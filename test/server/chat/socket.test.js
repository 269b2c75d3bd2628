import assert from "node:assert/strict";
import { after, test } from "node:test";
import { accepted } from "../../../dev/apiClient.js";
import { openChatSocket } from "../../../dev/chatClient.js";
import { CLOSE_CODES, FRAME_MAX_BYTES } from "../../../domain/chat.js";
import { createSession } from "../../../server/access/sessions.js";
import { createSendMessage } from "../../../server/chat/conversations.js";
import { SOCKETS_PER_PERSON } from "../../../server/chat/switchboard.js";
import { isMissingReference } from "../../../server/db/errors.js";
import { sql } from "../../../server/db/index.js";
import {
  connectAs,
  messagesHeardBy,
  startConversation,
  startLiveConversation,
  storedBodies,
} from "../../support/chat.js";
import { block, reportAndDecide, undo } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.close);

const isError = (frame) => frame.type === "message:error";

test("a message reaches every device of both people, as it is stored, and nobody else", async (t) => {
  const { buyer, seller, buying, selling, thread } = await startLiveConversation(t, server);
  const [laptop, outsider] = [await connectAs(t, server, buyer), await connectAs(t, server, await server.signUp())];

  const { type, ...message } = await buying.say(thread.id, "  <b>Hi</b>'); --\n\0there ", "first");
  assert.equal(type, "message:new");
  assert.deepEqual([message.senderId, message.seq, message.body], [buyer.id, 1, "<b>Hi</b>'); --\nthere"]);
  assert.deepEqual((await seller.get(`/threads/${thread.id}/messages`)).body.items, [message]);
  for (const client of [selling, laptop])
    assert.deepEqual(await client.receive(({ seq }) => seq), { type, ...message });

  assert.equal((await outsider.say(thread.id, "Let me in")).error.code, "not_found");
  assert.deepEqual(messagesHeardBy(outsider), []);
});

test("a message has 1 to 1,000 characters, however many bytes they take", async (t) => {
  const { buying, thread } = await startLiveConversation(t, server);
  for (const body of ["😀".repeat(1000), '"'.repeat(1000)]) {
    assert.equal((await buying.say(thread.id, body, `${body.length}`.padEnd(100, "\\"))).body, body);
  }
  for (const body of ["", " \n ", "x".repeat(1001), 7, null]) {
    assert.ok((await buying.say(thread.id, body)).error.fields.body);
  }
});

test("when both write at once, both hear one order with no gaps", async (t) => {
  const { buyer, buying, selling, thread } = await startLiveConversation(t, server);
  const lines = (name) => Array.from({ length: 20 }, (_, index) => `${name} ${index}`);
  for (const [name, client] of Object.entries({ buying, selling })) {
    for (const body of lines(name)) client.send({ type: "message:send", threadId: thread.id, body });
  }
  for (const client of [buying, selling]) await client.receive(({ seq }) => seq === 40);

  const stored = await storedBodies(buyer, thread);
  for (const [name, client] of Object.entries({ buying, selling })) {
    const heard = messagesHeardBy(client).map(({ body }) => body);
    const own = stored.filter((body) => body.startsWith(name));
    assert.deepEqual(heard, stored);
    assert.deepEqual(own, lines(name));
  }
});

test("a resend is confirmed with the first row, even in a race or after a block, and is delivered once", async (t) => {
  const { buyer, seller, buying, selling, thread } = await startLiveConversation(t, server);
  const devices = await Promise.all(Array.from({ length: 5 }, () => connectAs(t, server, buyer)));
  const answers = await Promise.all(devices.map((device) => device.say(thread.id, "Once", "same")));
  assert.deepEqual(new Set(answers.map(({ seq }) => seq)), new Set([1]));

  selling.send({ type: "message:send", threadId: thread.id, body: "Mine", clientId: "same" });
  await selling.receive(({ seq }) => seq === 2);
  await buying.receive(({ seq }) => seq === 2);
  await block(server.db, seller, buyer);
  assert.equal((await buying.say(thread.id, "Changed", "same")).id, answers[0].id);
  assert.equal(messagesHeardBy(selling).length, 2);
  assert.deepEqual(await storedBodies(buyer, thread), ["Once", "Mine"]);
});

test("messages that share a commit are numbered in turn, and one's refusal or repeat spares the rest", async (t) => {
  const { selling, thread, ...people } = await startLiveConversation(t, server);
  const accounts = [people.buyer, people.seller, await server.signUp()];
  const [buyer, seller, outsider] = await Promise.all(accounts.map(({ token }) => server.context.identify(token)));
  const sendMessage = createSendMessage(server.db);
  const send = (sender, body) =>
    sendMessage(sender, { threadId: thread.id, body, clientId: body }).then(
      (original) => (original ? "repeat" : "stored"),
      (error) => error.code,
    );

  const first = await Promise.all([send(buyer, "a"), send(outsider, "x"), send(seller, "b"), send(buyer, "c")]);
  assert.deepEqual(first, ["stored", "not_found", "stored", "stored"]);
  assert.deepEqual(await Promise.all([send(buyer, "a"), send(seller, "NULL")]), ["repeat", "stored"]);
  await selling.receive(({ seq }) => seq === 4);
  const heard = messagesHeardBy(selling).map(({ seq, body }) => `${seq} ${body}`);
  assert.deepEqual(heard, ["1 a", "2 b", "3 c", "4 NULL"]);
});

test("a socket that does not open with a good token is told so and closed", async () => {
  for (const frame of [{ type: "auth", token: "wrong" }, { type: "auth", token: 7 }, { type: "message:send" }]) {
    const client = await openChatSocket(server.url);
    client.send(frame);
    assert.equal(await client.closed, CLOSE_CODES.signedOut);
    assert.equal(client.frames[0].error.code, "sign_in_required");
  }
});

test("ending a session closes its sockets and leaves the person's others", async (t) => {
  const { buyer, buying, thread } = await startLiveConversation(t, server);
  const { sessionId } = await server.context.identify(buyer.token);
  const laptop = await connectAs(t, server, { token: await createSession(server.db, buyer.id) });
  await server.db.run(sql`DELETE FROM sessions WHERE id = ${sessionId}`);

  assert.equal(await buying.closed, CLOSE_CODES.signedOut);
  assert.equal((await laptop.say(thread.id, "Still here")).seq, 1);
});

test("a session that has expired cannot send on its open socket", async (t) => {
  const { buyer, buying, thread } = await startLiveConversation(t, server);
  await server.db.run(sql`UPDATE sessions SET created_at = now() - interval '181 days' WHERE user_id = ${buyer.id}`);
  assert.equal((await buying.say(thread.id, "Late")).error.code, "sign_in_required");
  assert.equal(await buying.closed, CLOSE_CODES.signedOut);
});

test("a malformed or oversized frame gets an error, and the socket goes on", async (t) => {
  const { buying, selling, thread } = await startLiveConversation(t, server);
  const cases = [
    ...["{", "", "null", "[]", '"text"', "[".repeat(9000), Buffer.from([0xff])].map((bytes) => [bytes, "malformed"]),
    ['{"type":"dance"}', "invalid"],
    ['{"type":"message:send","threadId":"1","body":"x","clientId":{}}', "invalid"],
    ["x".repeat(FRAME_MAX_BYTES + 1), "too_large"],
  ];
  for (const [bytes] of cases) buying.socket.send(bytes);

  assert.equal((await buying.say(thread.id, "Fine")).seq, 1);
  const codes = buying.frames.filter(isError).map(({ error }) => error.code);
  assert.deepEqual(
    codes,
    cases.map(([, code]) => code),
  );

  buying.socket.send("x".repeat(100 * FRAME_MAX_BYTES));
  assert.equal(await buying.closed, 1009);
  assert.equal((await selling.say(thread.id, "Undisturbed")).seq, 2);
});

test("a flood is cut off at 60 frames, stays so on a new socket, and disturbs nobody else", async (t) => {
  const { buyer, buying, selling, thread } = await startLiveConversation(t, server);
  // The minute is stretched, so that it cannot end under a slow machine.
  await server.db.run(sql`INSERT INTO rate_limits VALUES (${buyer.id}, 'chat frame', 0, now() + interval '1 hour')`);
  for (let sent = 0; sent < 2000; sent++) buying.send({ type: "message:send", threadId: thread.id, body: "Spam" });

  assert.equal(await buying.closed, CLOSE_CODES.abuse);
  assert.equal(buying.frames.find(isError).error.code, "rate_limited");
  assert.equal((await (await connectAs(t, server, buyer)).say(thread.id, "Again")).error.code, "rate_limited");
  assert.equal((await selling.say(thread.id, "Undisturbed")).seq, 61);
});

test("one person cannot hold sockets without limit", async (t) => {
  const student = await server.signUp();
  await Promise.all(Array.from({ length: SOCKETS_PER_PERSON }, () => connectAs(t, server, student)));
  await assert.rejects(connectAs(t, server, student), new RegExp(`${CLOSE_CODES.tryLater}`));
});

test("the log holds no token and no message text", async (t) => {
  const { buyer, buying, thread } = await startLiveConversation(t, server);
  await buying.say(thread.id, "Meet at the fountain");
  assert.ok(server.logLines.every((line) => !line.includes("fountain") && !line.includes(buyer.token)));
});

test("a client that watches its threads hears of whatever changes one, and other clients do not", async (t) => {
  const { buyer, seller, buying, listing, thread } = await startLiveConversation(t, server);
  const moderator = await server.signUp("Morgan", { role: "moderator" });
  const watching = await openChatSocket(server.url);
  t.after(watching.close);
  watching.send({ type: "auth", token: buyer.token, watchThreads: true });
  await watching.receive(({ type }) => type === "ready");

  async function announces(change) {
    watching.frames.length = 0;
    const result = await change();
    assert.deepEqual(await watching.receive(Boolean), { type: "thread:changed", threadId: thread.id });
    return result;
  }
  await announces(() => accepted(seller.patch(`/listings/${listing.id}`, { status: "sold" })));
  await announces(() => seller.post("/blocks", { blockedId: buyer.id }));
  await announces(() => seller.delete(`/blocks/${buyer.id}`));
  const ban = await announces(() => reportAndDecide(moderator, "ban", "user", seller));
  await announces(() => undo(moderator, ban));
  await announces(() => reportAndDecide(moderator, "hide", "listing", listing));
  await announces(() => seller.delete(`/listings/${listing.id}`));
  await announces(() => seller.delete("/me"));
  assert.deepEqual(buying.frames, [{ type: "ready" }]);
});

test("messages that race the other person's deletion are stored or refused, and never fail", async () => {
  const sendMessage = createSendMessage(server.db);
  for (let round = 0; round < 10; round += 1) {
    const { buyer, seller, thread } = await startConversation(server);
    const sender = await server.context.identify(buyer.token);
    const deletion = seller.delete("/me");
    const keepWriting = () => sendMessage(sender, { threadId: thread.id, body: "Hello?" }).then(keepWriting);
    await assert.rejects(keepWriting(), (error) => error.code === "thread_closed" || isMissingReference(error));
    assert.equal((await deletion).status, 204);
  }
});
