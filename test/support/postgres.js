import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { findProgram } from "./programs.js";

const DEBIAN_HOME = "/usr/lib/postgresql";
const debianFolders = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).map((v) => join(DEBIAN_HOME, v, "bin")) : [];
const pgCtl = findProgram(["pg_ctl"], debianFolders);

export const postgresIsInstalled = Boolean(pgCtl);

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedOwner(folder) {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ["-u", "-g"].map((flag) => Number(execFileSync("id", [flag, "nobody"])));
  chownSync(folder, uid, gid);
  return { uid, gid };
}

/** A PostgreSQL server of its own on loopback, in a temporary folder. Without `durable` it skips flushing to disk. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), "belltower-postgres-"));
  const owner = unprivilegedOwner(folder);
  const control = (...args) =>
    execFileSync(pgCtl, ["-D", join(folder, "data"), "-s", "-w", ...args], { ...owner, cwd: folder, stdio: "inherit" });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 -c fsync=${durable ? "on" : "off"}`;
  const start = () => control("start", "-l", join(folder, "log"), "-o", options);
  const stop = (mode = "fast") => control("stop", "-m", mode);

  control("initdb", "-o", "--username=postgres --auth=trust --encoding=UTF8 --locale=C --no-sync");
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      if (existsSync(join(folder, "data", "postmaster.pid"))) stop("immediate");
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
