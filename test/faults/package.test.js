import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, mkdirSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { apiClient } from "../../dev/apiClient.js";
import { sampleSettings } from "../../dev/campus/settings.js";
import { startInbox } from "../../dev/inbox.js";
import { TEST_LOGINS } from "../../dev/logins.js";
import { openPhone } from "../support/browser.js";
import { everyItem } from "../support/calls.js";
import { ensureChromium, launchBrowser } from "../support/chromium.js";
import { signInByMail } from "../support/codes.js";
import { runCommand, scratchFolder, spawnServer } from "../support/command.js";
import { eventually } from "../support/eventually.js";
import { calendar, startPublisher, vevent } from "../support/feeds.js";
import { sell } from "../support/market.js";
import { isLongForm } from "./support/deployment.js";

const ROOT = new URL("../..", import.meta.url);
const CAMPUS = "--name Example --time-zone America/Chicago --email-domain example.edu --contact-email team@example.org";

const npm = (cwd, ...args) => promisify(execFile)("npm", [...args, "--loglevel=error"], { cwd });

const packed = scratchFolder();
const [tarball] = JSON.parse((await npm(ROOT, "pack", "--json", "--pack-destination", packed)).stdout);

test("the tarball holds no development files, sample campus or test login", () => {
  const paths = tarball.files.map(({ path }) => path);
  const shipped = /^(app\/dist|deploy|docs|domain|server)\/|^(package\.json|README\.md|LICENSE)/;
  assert.deepEqual(
    paths.filter((path) => !shipped.test(path)),
    [],
  );

  const logins = Object.values(TEST_LOGINS).flatMap(({ email, displayName }) => [email, displayName]);
  for (const path of paths) {
    const bytes = readFileSync(join(fileURLToPath(ROOT), path));
    for (const text of [...logins, sampleSettings("").campus.name])
      assert.ok(!bytes.includes(text), `${path}: ${text}`);
  }
});

/** Installs under a dot-folder, as nvm does, and resolves to the path of the `belltower` command. */
async function install(source, isGlobal) {
  const prefix = join(scratchFolder(), ".node");
  mkdirSync(prefix);
  await npm(prefix, "install", source, `--global=${isGlobal}`, "--prefix", prefix, "--prefer-offline", "--no-audit");
  const files = readdirSync(prefix, { recursive: true });
  assert.deepEqual(
    files.filter((path) => /node_modules\/(expo|react-native)\/package\.json$/.test(path)),
    [],
  );
  return join(prefix, isGlobal ? "bin" : "node_modules/.bin", "belltower");
}

async function initAndServe(t, program) {
  const [publisher, inbox] = [await startPublisher(), await startInbox()];
  t.after(() => Promise.all([publisher.close(), inbox.close()]));
  const feed = publisher.serve("/events.ics", calendar([vevent("concert", "Spring Concert", "20900306T230000Z")]));
  const options = { program, cwd: scratchFolder(), environment: { SMTP_URL: inbox.smtpUrl } };
  const { code, stderr } = await runCommand(["init", ...CAMPUS.split(" "), "--events", feed], options);
  assert.equal(code, 0, stderr);
  const { url, stop } = await spawnServer("belltower.json", options);
  t.after(() => stop());
  return { url, inbox, guest: apiClient(url) };
}

async function assertWholeProduct(t, server) {
  await sell(await signInByMail(server, "first@example.edu"), { title: "Desk lamp" });
  const eventId = await eventually(async () => (await everyItem(server.guest, "/events"))[0].id);

  ensureChromium();
  const browser = await launchBrowser();
  const page = await openPhone(t, browser, server, { serviceWorkers: "allow" });
  t.after(() => browser.close());
  const picture = page.waitForResponse(/\/pictures\//);
  await page.goto(`/app/events/${eventId}`);
  await page.getByRole("heading", { name: "Spring Concert" }).waitFor();
  assert.equal((await picture).status(), 200);
  // The service worker takes over only once it has fetched every file of the build.
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");

  await page.goto("/app/marketplace");
  await page.getByText("Desk lamp").waitFor();
  await page.waitForFunction(() =>
    [...document.fonts].some((font) => /ionicons/i.test(font.family) && font.status === "loaded"),
  );
}

const skipInShortForm = !isLongForm && "in the long form only";
const skipGit = skipInShortForm || (!existsSync(new URL(".git", ROOT)) && "this is not a git checkout");

for (const [name, source, isGlobal, skip] of [
  ["the tarball, globally", join(packed, tarball.filename), true, false],
  ["the tarball, in a project", join(packed, tarball.filename), false, skipInShortForm],
  ["git, globally", `git+${ROOT}`, true, skipGit],
  ["git, in a project", `git+${ROOT}`, false, skipGit],
]) {
  test(`installed from ${name}, init and serve give the whole product`, { skip }, async (t) => {
    await assertWholeProduct(t, await initAndServe(t, await install(source, isGlobal)));
  });
}
