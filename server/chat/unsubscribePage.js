const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; text-align: center }
  body { margin: 0; background: #f5f5f5; color: #272727 }
  header, .action { background: #5565e6 linear-gradient(90deg, #5565e6, #0f7cb0); color: #fff }
  header { padding: 20px; font-size: 20px; font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase }
  main { box-sizing: border-box; width: min(420px, 100% - 32px); margin: 32px auto; padding: 24px;
    border-radius: 14px; background: #fff; box-shadow: 0 2px 8px #00000014 }
  h1 { margin: 0; font-size: 20px; color: #384684 }
  .action { display: block; box-sizing: border-box; width: 100%; padding: 12px; border: 0; border-radius: 12px;
    font: inherit; font-weight: 700; text-decoration: none; cursor: pointer }
  @media (prefers-color-scheme: dark) {
    body { background: #10131f; color: #e9ebf4 } main { background: #1c2033 } h1 { color: #dbe1ff }
  }`;

const page = (heading, text, action = `<a class="action" href="/app/">Open Belltower</a>`) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading} · Belltower</title>
<style>${STYLE}</style>
<header>Belltower</header>
<main><h1>${heading}</h1><p>${text}</p>${action}</main>
</html>`;

const ASK = page(
  "Stop emails about unread messages?",
  "Your messages will still be waiting for you in the app.",
  `<form method="post"><button class="action">Unsubscribe</button></form>`,
);
const DONE = page("You're unsubscribed", "You can turn emails about unread messages back on in your profile.");
const UNKNOWN = page("This link no longer works", "You can change your email setting in your profile.");

/** `setting` is the subscriber's `{ enabled }`, or nothing for a link that belongs to nobody. */
export function sendUnsubscribePage(response, setting) {
  response.set("Cache-Control", "no-store");
  if (setting) response.send(setting.enabled ? ASK : DONE);
  else response.status(404).send(UNKNOWN);
}
