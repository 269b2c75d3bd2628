import assert from "node:assert/strict";
import { test } from "node:test";
import appConfig from "../../../app/app.config.js";
import { parseSettings } from "../../../server/settings/index.js";
import { testSettings } from "../../support/campus.js";
import { writeSettingsFile } from "../../support/command.js";
import { startTestServer } from "../../support/server.js";

const fingerprint = Array(32).fill("AB").join(":");
const app = { id: "org.example.belltower", appleTeamId: "ABCDE12345", androidFingerprints: [fingerprint] };

test("a phone app is built with the campus's address, zone and contacts, and no private address", () => {
  const links = [{ label: "Public safety", kind: "emergency", value: "(555) 555-0100" }];
  const campus = { allowedEmails: ["friend@example.org"] };
  process.env.BELLTOWER_SETTINGS = writeSettingsFile({
    app,
    campus,
    links,
    publicUrl: "https://belltower.example.org",
  });

  const config = appConfig();
  assert.deepEqual([config.ios.bundleIdentifier, config.android.package], [app.id, app.id]);
  assert.equal(config.extra.serverUrl, "https://belltower.example.org");
  assert.equal(config.extra.campus.timeZone, "America/New_York");
  assert.equal(config.extra.campus.links[0].value, "(555) 555-0100");
  assert.doesNotMatch(JSON.stringify(config), /friend@/);
});

test("an identifier that a store would refuse is named as the mistake", () => {
  assert.throws(() => parseSettings(testSettings({ app: { id: "org.my-campus.app" } })), /app\.id/);
});

test("the server vouches for the phone apps, so that shared links open in them", async (t) => {
  const server = await startTestServer({ settings: { app } });
  t.after(server.close);
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();

  assert.deepEqual((await read("apple-app-site-association")).applinks.details[0].appIDs, [`ABCDE12345.${app.id}`]);
  assert.deepEqual((await read("assetlinks.json"))[0].target.sha256_cert_fingerprints, [fingerprint]);
});
