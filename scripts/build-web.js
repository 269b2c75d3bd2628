import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join, relative } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { APP_FOLDER, runExpo } from "./expo.js";

const DIST = join(APP_FOLDER, "dist");
const RECEIPT = join(DIST, ".sources");
const SOURCES = [
  ...["src", "public", "index.js", "package.json", "package-lock.json", "../domain", "../scripts/build-web.js"],
  ...["app", "babel", "metro", "workbox"].map((tool) => `${tool}.config.js`),
];
const COMPRESSIBLE = /\.(js|css|html|json|ttf)$/;
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1", EXPO_UNSTABLE_TREE_SHAKING: "1" };

function filesAt(path) {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap((name) => filesAt(join(path, name)));
}

function hashSources() {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap((source) => filesAt(join(APP_FOLDER, source))).sort()) {
    hash.update(relative(APP_FOLDER, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

function writeServiceWorker() {
  const fromApp = createRequire(join(APP_FOLDER, "package.json"));
  return fromApp("workbox-build").generateSW(fromApp("./workbox.config.js"));
}

async function compress(file) {
  const bytes = readFileSync(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
}

/** Builds the web app into app/dist, unless what is there was built from the same sources. */
export async function buildWeb() {
  const sources = hashSources();
  if (existsSync(RECEIPT) && readFileSync(RECEIPT, "utf8") === sources) return;

  console.error("Building the web app");
  await runExpo(["export", "--platform", "web"], { ...TREE_SHAKING, NODE_ENV: "production", BELLTOWER_WEB: "1" });
  await writeServiceWorker();
  await Promise.all(filesAt(DIST).map((file) => COMPRESSIBLE.test(file) && compress(file)));
  // Written last, so that an interrupted build counts as missing.
  await writeFile(RECEIPT, sources);
}

if (process.argv[1] === import.meta.filename) await buildWeb();
