import { isIPv6 } from "node:net";
import pino from "pino";
import { startServer } from "../app.js";
import { assertFitForPublic, readHost } from "../settings/host.js";
import { readSettings } from "../settings/index.js";
import { stopOnSignal } from "./signals.js";

// Lines are written in batches, since a write for each request would cost a fifth of the server's speed.
const createLog = (level) =>
  pino({ level, base: null }, pino.destination({ sync: false, minLength: 4096, periodicFlush: 500 }));

async function serve(options, command) {
  const settings = readSettings(command.optsWithGlobals().settings);
  const host = readHost();
  assertFitForPublic(settings, host);

  const server = await startServer({ settings, host, log: createLog(host.logLevel) });
  server.startJobs();
  stopOnSignal(server.close);

  const name = isIPv6(host.address) ? `[${host.address}]` : host.address;
  console.log(`Belltower for ${settings.campus.name} is listening on http://${name}:${server.port}`);
  if (!host.smtpUrl) console.log("SMTP_URL is not set, so guests can browse but nobody can sign in.");
}

export default function define(command) {
  command.description("serve the API and the web app, and run imports when they are due").action(serve);
}
