import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, before, test } from "node:test";
import { launchBrowser, openPhone } from "../support/browser.js";
import { eventually } from "../support/eventually.js";
import { sell } from "../support/market.js";
import { startTestServer } from "../support/server.js";
import { installWebApp } from "../support/serviceWorker.js";

let server;
let browser;
before(async () => ([server, browser] = await Promise.all([startTestServer(), launchBrowser()])));
after(async () => {
  await browser.close();
  await server.close();
});

const install = (t, path, account) => installWebApp(t, browser, server, { path, account });

const savedPhotos = (page) =>
  page.evaluate(async () =>
    (await (await caches.open("photos")).matchAll()).filter((copy) => copy.ok).map((copy) => copy.url),
  );

async function savedAddressOf(page, listing) {
  const find = async () => (await savedPhotos(page)).find((url) => url.includes(listing.photoKeys[0]));
  await eventually(async () => assert.ok(await find()));
  return find();
}

test("the browser finds the app installable", async (t) => {
  const { page } = await install(t, "/app/");
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send("Page.getAppManifest");
  const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
  // Playwright's contexts are private windows.
  assert.deepEqual([...errors, ...installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")], []);
  for (const { src } of JSON.parse(data).icons) assert.equal((await fetch(server.url + src)).status, 200);
});

test("after one visit the app reopens without the server, pictures included, and catches up by itself", async (t) => {
  const seller = await server.signUp();
  const listing = await sell(seller, { title: "Green armchair" });
  const { relay, page } = await install(t, "/app/marketplace");
  await savedAddressOf(page, listing);

  relay.down = true;
  await page.goto("/");
  await page.getByRole("tab", { name: "Marketplace" }).click();
  const offlineBar = page.getByRole("status").getByText("Offline – showing saved data");
  await offlineBar.waitFor();
  await page.getByText("Green armchair").waitFor();
  await page.waitForFunction((key) => document.querySelector(`img[src*="${key}"]`)?.naturalWidth, listing.photoKeys[0]);

  // Its code was never asked for while online.
  await page.getByRole("button", { name: "Profile" }).click();
  await page.getByRole("button", { name: "About" }).waitFor();
  await page.getByRole("button", { name: "Back" }).click();

  await sell(seller, { title: "Standing fan" });
  relay.down = false;
  await page.getByText("Standing fan").waitFor();
  assert.equal(await offlineBar.count(), 0);
});

test("a photo that the server has withdrawn does not come back offline", async (t) => {
  const seller = await server.signUp();
  const listing = await sell(seller);
  const { relay, page } = await install(t, "/app/marketplace");
  const address = await savedAddressOf(page, listing);
  const status = () => page.evaluate(async (url) => (await fetch(url)).status, address);

  await seller.delete(`/listings/${listing.id}`);
  assert.equal(await status(), 404);
  await eventually(async () => assert.ok(!(await savedPhotos(page)).includes(address)));
  relay.down = true;
  assert.equal(await status(), 404);
});

test("when a session ends, its token and saved photos leave the browser", async (t) => {
  const seller = await server.signUp();
  const listing = await sell(seller);
  const { page } = await install(t, "/app/marketplace", seller);
  await savedAddressOf(page, listing);

  await seller.delete("/auth/session");
  await page.goto("/app/campus");
  await page.getByText("Your session has ended").waitFor();
  await eventually(async () => assert.deepEqual(await savedPhotos(page), []));
  assert.ok(!(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).includes(seller.token));
});

test("the first screen takes at most 600 kB of gzipped code and 400 kB of fonts", async (t) => {
  const page = await openPhone(t, browser, server);
  const paths = new Set();
  page.on("request", (request) => paths.add(new URL(request.url()).pathname));
  await Promise.all([page.waitForRequest(/\.ttf$/), page.goto("/app/")]);
  await page.getByRole("tab", { name: "Home" }).waitFor();

  function bytesOf(pattern, suffix) {
    const files = [...paths]
      .filter((path) => pattern.test(path))
      .map((path) => path.replace("/app/", "../../app/dist/"));
    assert.ok(files.length > 0);
    return files.reduce((sum, file) => sum + readFileSync(new URL(file + suffix, import.meta.url)).length, 0);
  }
  const [code, fonts] = [bytesOf(/\.js$/, ".gz"), bytesOf(/\.(ttf|otf|woff2?)$/, "")];
  assert.ok(code <= 600_000 && fonts <= 400_000, `${code} bytes of code and ${fonts} of fonts`);
});
