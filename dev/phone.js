// `npm run phone`: the local server, open to this network, and Expo's QR code for a phone on it.
import { mkdirSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { runExpo } from "../scripts/expo.js";
import { ensureInstalled } from "../scripts/install.js";

const root = resolve(import.meta.dirname, "..");
const port = process.env.PORT || "4000";
process.env.HOST ||= "0.0.0.0";

/** The app is configured from a settings file, which the sample campus otherwise does without. */
async function writeSampleSettings() {
  const { sampleSettings } = await import("./campus/settings.js");
  const { campus, links } = sampleSettings("");
  const file = join(root, ".data", "phone.json");
  mkdirSync(join(root, ".data"), { recursive: true });
  writeFileSync(file, JSON.stringify({ campus, links }));
  return file;
}

try {
  const { settings } = parseArgs({ options: { settings: { type: "string" } } }).values;
  ensureInstalled(root);
  const { launch } = await import("./launch.js");
  await launch(settings);
  const file = settings ? resolve(process.env.INIT_CWD ?? ".", settings) : await writeSampleSettings();
  await runExpo(["start", "--go"], { BELLTOWER_SETTINGS: file, BELLTOWER_LOCAL_PORT: port });
  // Expo reads Ctrl-C itself, so the server has to be told.
  process.kill(process.pid, "SIGTERM");
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exit(1);
}
