import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { ensureInstalled } from "./install.js";

export const APP_FOLDER = fileURLToPath(new URL("../app", import.meta.url));

/** Runs an Expo command in the app's folder, without an Expo account or a call to Expo's servers. */
export function runExpo(args, environment = {}) {
  ensureInstalled(APP_FOLDER);
  execFileSync(process.execPath, ["node_modules/expo/bin/cli", ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    stdio: ["inherit", 2, 2],
  });
}
