import assert from "node:assert/strict";
import { openPhone } from "./browser.js";
import { eventually } from "./eventually.js";
import { startRelay } from "./relay.js";
import { signInAs } from "./signIn.js";

/** A first visit, through a relay, up to the point where the service worker has taken over. */
export async function installWebApp(t, browser, server, { path, account }) {
  const relay = await startRelay(t, server);
  const page = await openPhone(t, browser, relay, { serviceWorkers: "allow" });
  if (account) await signInAs(page, account);
  await page.goto(path);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  return { relay, page };
}

/**
 * Waits until a new worker that is free to take over has done so. Chromium swaps workers when the old one stops for
 * lack of work. Under a debugger, as Playwright is, it tries that only once, and drops a navigation that arrives just
 * then. So the old worker is stopped from here, and a test opens no page until this has resolved.
 */
export async function finishTakeover(page) {
  const devtools = await page.context().newCDPSession(page);
  const workers = new Map();
  devtools.on("ServiceWorker.workerVersionUpdated", ({ versions }) => {
    for (const { versionId, status } of versions) workers.set(versionId, status);
  });
  const idOf = (status) => [...workers.keys()].find((id) => workers.get(id) === status);
  await devtools.send("ServiceWorker.enable");
  await eventually(async () => {
    const [active, waiting] = [idOf("activated"), idOf("installed")];
    if (active && waiting) await devtools.send("ServiceWorker.stopWorker", { versionId: active });
    assert.ok(active && !waiting, `The workers are ${[...workers.values()].join(" and ")}`);
  });
  await devtools.detach();
}
