import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "../../support/command.js";
import { eventually } from "../../support/eventually.js";
import { freePort } from "../../support/postgres.js";
import { findProgram } from "../../support/programs.js";

const EXAMPLE = readFileSync(new URL("../../../deploy/nginx.conf", import.meta.url), "utf8");
const nginx = findProgram(["nginx"], ["/usr/sbin"]);

export const withoutNginx = !(nginx && findProgram(["openssl"])) && "nginx or openssl is not installed";

function makeCertificate(folder) {
  const request = "req -x509 -nodes -newkey rsa:2048 -keyout privkey.pem -out fullchain.pem -subj /CN=127.0.0.1";
  execFileSync("openssl", [...request.split(" "), "-addext", "subjectAltName=IP:127.0.0.1"], {
    cwd: folder,
    stdio: "pipe",
  });
  return readFileSync(join(folder, "fullchain.pem"));
}

/**
 * Runs deploy/nginx.conf on loopback, in front of two processes. Only ports and the certificate differ.
 * `url` reaches the same site as `secureUrl` without TLS, since fetch cannot be given a certificate to trust.
 */
export async function startNginx(processes) {
  const folder = scratchFolder();
  const ca = makeCertificate(folder);
  const ports = await Promise.all([freePort(), freePort(), freePort()]);
  const [redirect, secure, plain] = ports.map((port) => `127.0.0.1:${port}`);
  const site = EXAMPLE.replace(/127\.0\.0\.1:400(\d)/g, (address, index) => new URL(processes[index].url).host)
    .replace(/listen \[::\].*/g, "")
    .replace("listen 80", `listen ${redirect}`)
    .replace("listen 443", `listen ${plain}; listen ${secure}`)
    .replaceAll("/etc/letsencrypt/live/belltower.example.edu", folder);
  const buffers = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map((name) => `${name}_temp_path ${name};`);
  const user = process.getuid() === 0 ? "user root;" : "";
  writeFileSync(
    join(folder, "nginx.conf"),
    `${user} daemon off; pid nginx.pid; events {} http { ${buffers.join(" ")}\n${site} }`,
  );

  const child = spawn(nginx, ["-p", folder, "-c", "nginx.conf", "-e", "error.log"], { stdio: ["ignore", 2, 2] });
  // nginx writes this file once it holds its ports.
  await eventually(() => assert.equal(Number(readFileSync(join(folder, "nginx.pid"), "utf8")), child.pid));
  return {
    url: `http://${plain}`,
    secureUrl: `https://${secure}`,
    redirectUrl: `http://${redirect}`,
    ca,
    errorLog: () => readFileSync(join(folder, "error.log"), "utf8"),
    close: () => child.kill() && once(child, "exit"),
  };
}
