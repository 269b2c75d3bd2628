import { once } from "node:events";

const GRACE_MS = 10_000;

/** Stops listening, and gives the requests under way a while to finish. */
export async function finishRequests(server) {
  const closed = once(server.close(), "close");
  // A connection that is busy now would otherwise be kept alive after its answer.
  server.prependListener("request", (request, response) => response.setHeader("Connection", "close"));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}
