import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import { text } from "node:stream/consumers";

/**
 * Stands between a browser and a test server. Playwright's own routing does not reach a service worker, so this is
 * how a test cuts the line (`relay.down = true`), or changes or holds up a text file (`relay.edits[path] = edit`).
 */
export async function startRelay(t, server) {
  const relay = { down: false, edits: {} };
  const listener = createServer((request, response) => {
    if (relay.down) return request.socket.destroy();
    const edit = relay.edits[request.url.split("?")[0]];
    const options = { method: request.method, headers: edit ? {} : request.headers };
    const upstream = forward(server.url + request.url, options, async (answer) => {
      if (!edit) return answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      const { "content-length": length, etag, ...headers } = answer.headers;
      return response.writeHead(answer.statusCode, headers).end(await edit(await text(answer)));
    });
    return request.pipe(upstream).on("error", () => response.destroy());
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  t.after(() => listener.close().closeAllConnections());
  return Object.assign(relay, { url: `http://127.0.0.1:${listener.address().port}` });
}
