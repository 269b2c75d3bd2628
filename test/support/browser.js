import assert from "node:assert/strict";
import { AxeBuilder } from "@axe-core/playwright";

export { launchBrowser } from "./chromium.js";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/**
 * A fresh install of the web app on a phone that is not in the campus's time zone. `options` are Playwright's.
 * When the test `t` ends it fails if the app logged an error or asked any host but the server.
 */
export async function openPhone(t, browser, server, options = {}) {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: "Asia/Tokyo",
    reducedMotion: "reduce",
    serviceWorkers: "block",
    ...options,
  });
  const page = await context.newPage();
  const faults = [];
  page.on("pageerror", (error) => faults.push(error.stack));
  page.on("console", (message) => {
    // The browser itself reports each refused or offline request, which tests cause on purpose.
    const fromBrowser = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (message.type() === "error" && !fromBrowser) faults.push(message.text());
  });
  page.on("request", (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith("http") && origin !== server.url) faults.push(`Asked another host: ${request.url()}`);
  });
  t.after(async () => {
    await context.close();
    assert.deepEqual(faults, []);
  });
  return page;
}

/** Checks what the page shows now against WCAG 2.2 AA, in dark and in light. */
export async function assertAccessible(page) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA).analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    assert.deepEqual(found, [], `${page.url()} in ${colorScheme} mode:\n${found.join("\n")}`);
  }
}
