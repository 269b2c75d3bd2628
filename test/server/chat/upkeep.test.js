import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, test } from "node:test";
import { openChatSocket } from "../../../dev/chatClient.js";
import { CLOSE_CODES } from "../../../domain/chat.js";
import { SECOND } from "../../../domain/time.js";
import { AUTH_DEADLINE_MS } from "../../../server/chat/Connection.js";
import { FRAME_CHANNEL } from "../../../server/chat/queries/messages.js";
import { attachChat, HEARTBEAT_SECONDS } from "../../../server/chat/socket.js";
import { sql } from "../../../server/db/index.js";
import { connectAs, startLiveConversation } from "../../support/chat.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.close);

/** The socket side alone, started inside a test so that the test's clock and end apply to it. */
async function startChat(t) {
  const listener = createServer();
  const chat = await attachChat(listener, server.context);
  await once(listener.listen(0, "127.0.0.1"), "listening");
  t.after(() => listener.close());
  return { ...chat, listener, url: `http://127.0.0.1:${listener.address().port}` };
}

async function roundTrip(client) {
  client.frames.length = 0;
  client.send({ type: "ping" });
  return client.receive(({ type }) => type === "pong");
}

test("a socket that never signs in is closed, and one that did stays", async (t) => {
  const student = await server.signUp();
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const silent = await openChatSocket(server.url);
  const signedIn = await connectAs(t, server, student);
  t.mock.timers.tick(AUTH_DEADLINE_MS);

  assert.equal(await silent.closed, CLOSE_CODES.authTimeout);
  assert.ok(await roundTrip(signedIn));
});

test("a socket that stops answering pings is dropped", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const chat = await startChat(t);
  const student = await server.signUp();
  const [alive, dead] = [await connectAs(t, chat, student), await connectAs(t, chat, student, { autoPong: false })];
  const waitOneRound = () => Array.from({ length: HEARTBEAT_SECONDS }, () => t.mock.timers.tick(SECOND));

  waitOneRound();
  await once(alive.socket, "ping");
  await roundTrip(alive);
  waitOneRound();

  assert.equal(await dead.closed, 1006);
  assert.ok(await roundTrip(alive));
});

test("a client that stops reading is dropped before it fills the server's memory", async (t) => {
  const chat = await startChat(t);
  const student = await server.signUp();
  const [[stream], stalled] = await Promise.all([once(chat.listener, "connection"), connectAs(t, chat, student)]);
  stalled.socket.pause();

  const aMegabyte = sql`
    SELECT pg_notify(${FRAME_CHANNEL}, json_build_object(
      'to', ARRAY[${student.id}], 'frame', json_build_object('seq', seq, 'body', repeat('x', 4000)))::text)
    FROM generate_series(1, 250) AS seq`;
  for (let megabytes = 0; megabytes < 64 && !stream.destroyed; megabytes++) await server.db.run(aMegabyte);
  assert.ok(stream.destroyed);
});

test("stopping tells clients to come back, and takes no new ones", async (t) => {
  const chat = await startChat(t);
  const { selling } = await startLiveConversation(t, server, chat);
  await chat.close();

  assert.equal(await selling.closed, CLOSE_CODES.goingAway);
  await assert.rejects(openChatSocket(chat.url), /503/);
});
