import { once } from "node:events";
import { createServer } from "node:http";
import escapeHtml from "escape-html";

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; background: #f5f5f5; color: #272727; max-width: 640px; margin: auto; padding: 16px }
  h1, h2 { color: #384684 } h2 { font-size: 17px; margin: 0 } small { color: #666 }
  article { background: white; border-radius: 14px; padding: 16px; margin: 12px 0; box-shadow: 0 2px 6px #0001 }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; margin-bottom: 0 }`;

const card = ({ to, subject = "", text = "", at }) => `
  <article>
    <h2>${escapeHtml(subject)}</h2>
    <small>To ${escapeHtml(to)} at ${at.toLocaleTimeString()}</small>
    <pre>${escapeHtml(text)}</pre>
  </article>`;

const page = (messages) => `<!doctype html>
  <html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
  <meta http-equiv="refresh" content="5"><title>Belltower local inbox</title><style>${STYLE}</style>
  <h1>Local inbox</h1>
  ${messages.slice(-50).reverse().map(card).join("") || "<p>No mail yet. Sign-in codes will show here.</p>"}`;

export async function startInboxPage(inbox) {
  const server = createServer((request, response) => {
    response.writeHead(200, { "Content-Type": "text/html; charset=utf-8" }).end(page(inbox.messages));
  });
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}
