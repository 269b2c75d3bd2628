import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { testSettings } from "./campus.js";

const BELLTOWER = fileURLToPath(new URL("../../server/cli/index.js", import.meta.url));

const scratchRoot = mkdtempSync(join(tmpdir(), "belltower-test-"));
process.on("exit", () => rmSync(scratchRoot, { recursive: true, force: true }));

/** An empty folder that goes when this process ends. */
export const scratchFolder = () => mkdtempSync(join(scratchRoot, "folder-"));

export function writeSettingsFile(settings, folder = scratchFolder()) {
  const file = join(folder, "belltower.json");
  writeFileSync(file, JSON.stringify(testSettings(settings)));
  return file;
}

function start(args, { environment, cwd = scratchFolder(), program = BELLTOWER }) {
  const env = { ...process.env, DATABASE_URL: "", SMTP_URL: "", DATA_DIR: "", ...environment };
  const child = spawn(process.execPath, [program, ...args], { cwd, env });
  const output = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"])
    child[stream].setEncoding("utf8").on("data", (text) => (output[stream] += text));
  return { child, output, ended: once(child, "close").then(([code]) => ({ code, ...output })) };
}

/** Runs `belltower` to its end, and resolves to `{ code, stdout, stderr }`. */
export function runCommand(args, { input, ...options } = {}) {
  const { child, ended } = start(args, options);
  child.stdin.end(input);
  return ended;
}

/** Runs `belltower serve` as a process of its own, and resolves once it listens. */
export async function spawnServer(settingsFile, { environment, ...options } = {}) {
  const args = ["serve", "--settings", settingsFile];
  const { child, output, ended } = start(args, { ...options, environment: { PORT: "0", ...environment } });
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", function findAddress() {
      const address = output.stdout.match(/listening on (\S+)\n/)?.[1];
      if (!address) return;
      child.stdout.off("data", findAddress);
      resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start. ${stderr}`)));
  });
  return {
    url,
    pid: child.pid,
    output,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
