import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { ensureInstalled } from "./install.js";

export const APP_FOLDER = fileURLToPath(new URL("../app", import.meta.url));

/** Runs an Expo command in the app's folder, without an Expo account or a call to Expo's servers. */
export async function runExpo(args, environment, folder = APP_FOLDER) {
  ensureInstalled(APP_FOLDER);
  const expo = spawn(process.execPath, [`${APP_FOLDER}/node_modules/expo/bin/cli`, ...args], {
    cwd: folder,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    // Standard output belongs to the caller: `npm pack --json` builds the web app too.
    stdio: ["inherit", 2, 2],
  });
  process.once("exit", () => expo.kill());
  const [code] = await once(expo, "exit");
  if (code !== 0) throw new Error(`expo ${args[0]} failed; its output is above.`);
}
