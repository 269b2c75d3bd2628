import { once } from "node:events";
import { WebSocketServer } from "ws";
import { FRAME_MAX_BYTES } from "../../domain/chat.js";
import { SECOND } from "../../domain/time.js";
import { Connection } from "./Connection.js";
import { createSendMessage } from "./conversations.js";
import { createFrameCounter } from "./frames.js";
import { openSwitchboard } from "./switchboard.js";

export const HEARTBEAT_SECONDS = 30;

/** Serves /ws on an HTTP server. */
export async function attachChat(server, context) {
  const { db } = context;
  const chatContext = {
    ...context,
    switchboard: await openSwitchboard(db),
    countFrame: createFrameCounter(db),
    sendMessage: createSendMessage(db),
  };
  const sockets = new WebSocketServer({
    noServer: true,
    path: "/ws",
    // A frame somewhat over the limit is read so that it can be answered. A larger one closes the socket with 1009.
    maxPayload: 4 * FRAME_MAX_BYTES,
    closeTimeout: 2 * SECOND,
  });

  // One share of the sockets is pinged each second, since pinging thousands at once would hold up messages.
  const shares = Array.from({ length: HEARTBEAT_SECONDS }, () => new Set());
  let accepted = 0;
  let beats = 0;
  const heartbeat = setInterval(() => {
    for (const connection of shares[beats++ % shares.length]) connection.checkPulse();
  }, SECOND).unref();

  function accept(socket) {
    const connection = new Connection(socket, chatContext);
    const share = shares[accepted++ % shares.length].add(connection);
    socket.on("close", () => share.delete(connection));
  }
  server.on("upgrade", (request, stream, head) => sockets.handleUpgrade(request, stream, head, accept));

  return {
    async close() {
      clearInterval(heartbeat);
      const closed = once(sockets, "close");
      sockets.close();
      for (const share of shares) for (const connection of share) connection.finish();
      await closed;
    },
  };
}
