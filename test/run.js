// `npm test`, or `npm test -- lint server` for some stages. Nothing here may import a package before the install.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { ensureInstalled } from "../scripts/install.js";
import { postgresIsInstalled, startPostgres } from "./support/postgres.js";

const root = fileURLToPath(new URL("..", import.meta.url));
const appFolder = join(root, "app");

const passes = (program, args, options) =>
  spawnSync(program, args, { cwd: root, stdio: "inherit", ...options }).status === 0;

function nodeTests(folders, { databaseUrl = "", concurrency = availableParallelism() } = {}) {
  const files = folders.flatMap((folder) =>
    readdirSync(join(root, "test", folder), { recursive: true })
      .filter((file) => file.endsWith(".test.js"))
      .map((file) => join("test", folder, file)),
  );
  const timeout = (process.env.LONG_TESTS ? 60 : 10) * 60_000;
  const flags = ["--test", "--test-reporter=spec", `--test-timeout=${timeout}`, `--test-concurrency=${concurrency}`];
  return passes(process.execPath, [...flags, ...files], { env: { ...process.env, TEST_DATABASE_URL: databaseUrl } });
}

const STAGES = {
  lint: () => passes("npm", ["run", "lint"]),
  rules: () => nodeTests(["domain", "imports", "settings"]),
  server: () => nodeTests(["server"]),
  async postgres() {
    if (!postgresIsInstalled) {
      console.log("PostgreSQL is not installed, so the server was tested on the embedded database alone.");
      return true;
    }
    const postgres = await startPostgres();
    const passed = nodeTests(["server"], { databaseUrl: postgres.url });
    postgres.remove();
    return passed;
  },
  phone: () => passes("npm", ["test"], { cwd: appFolder }),
  async browser() {
    const { buildWeb } = await import("../scripts/build-web.js");
    const { ensureChromium } = await import("./support/chromium.js");
    await buildWeb();
    ensureChromium();
    // Each file keeps a browser and a server busy.
    return nodeTests(["browser"], { concurrency: Math.max(2, Math.floor(availableParallelism() / 2)) });
  },
  faults: () => nodeTests(["faults"], { concurrency: 2 }),
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (!asked.every((name) => Object.hasOwn(STAGES, name))) {
  console.error(`The stages are: ${Object.keys(STAGES).join(", ")}`);
  process.exit(1);
}

ensureInstalled(root);
ensureInstalled(appFolder);
const { prepareEmbeddedTemplate } = await import("./support/database.js");
await prepareEmbeddedTemplate();

const failed = [];
for (const name of asked) {
  console.log(`\n=== ${name} ===`);
  if (!(await STAGES[name]())) failed.push(name);
}
console.log(failed.length > 0 ? `\nFailed stages: ${failed.join(", ")}` : "\nEvery stage passed.");
process.exitCode = failed.length > 0 ? 1 : 0;
