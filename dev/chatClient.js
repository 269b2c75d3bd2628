import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { WebSocket } from "ws";

const PATIENCE_MS = 30_000;

/** A socket to the server at `url`, not yet signed in, that keeps what it receives in `frames`. */
export async function openChatSocket(url, options) {
  const socket = new WebSocket(`${url.replace(/^http/, "ws")}/ws`, options);
  const frames = [];
  const changes = new EventEmitter().setMaxListeners(0);
  socket.on("message", (bytes) => frames.push(JSON.parse(bytes)));
  for (const event of ["message", "close", "error"]) socket.on(event, () => changes.emit("change"));
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  const send = (frame) => socket.send(JSON.stringify(frame));

  /** Resolves to the first frame, past or future, that `matches`. */
  async function receive(matches) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    while (!frames.some(matches)) {
      if (socket.readyState === WebSocket.CLOSED) throw new Error(`The socket closed with ${await closed}.`);
      await once(changes, "change", { signal });
    }
    return frames.find(matches);
  }

  return {
    socket,
    frames,
    send,
    receive,
    /** Resolves to the close code. */
    closed,

    /** Sends a message, and resolves to the `message:new` or `message:error` that answers it. */
    say(threadId, body, clientId = randomUUID()) {
      const earlier = frames.length;
      send({ type: "message:send", threadId, body, clientId });
      return receive((frame, index) => index >= earlier && frame.clientId === clientId);
    },

    close() {
      socket.close();
      return closed;
    },
  };
}

/** A socket that is signed in and ready. */
export async function connectToChat(url, token, options) {
  const client = await openChatSocket(url, options);
  client.send({ type: "auth", token });
  await client.receive((frame) => frame.type === "ready");
  return client;
}
