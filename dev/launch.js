import { hash } from "node:crypto";
import { basename, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { buildWeb } from "../scripts/build-web.js";
import { startServer } from "../server/app.js";
import { stopOnSignal } from "../server/cli/signals.js";
import { sql } from "../server/db/index.js";
import { importJobs } from "../server/imports/jobs.js";
import { isLoopback, readHost } from "../server/settings/host.js";
import { parseSettings, readSettings } from "../server/settings/index.js";
import { startSampleFeeds } from "./campus/feeds.js";
import { sampleSettings } from "./campus/settings.js";
import { startInbox } from "./inbox.js";
import { startInboxPage } from "./inboxPage.js";
import { ensureAccount, TEST_LOGINS } from "./logins.js";
import { seedSampleCampus } from "./seed/index.js";

const logins = Object.values(TEST_LOGINS);
const log = { info() {}, warn: console.warn, error: console.error };
const dataDirFor = (name) => fileURLToPath(new URL(`../.data/${name}`, import.meta.url));

function ownCampus(settingsFile) {
  // npm runs scripts from the project's root, but the path was typed where npm was called.
  const file = resolve(process.env.INIT_CWD ?? ".", settingsFile);
  const name = `${basename(file, ".json")}-${hash("sha256", file).slice(0, 8)}`;
  return { settings: readSettings(file), dataDir: dataDirFor(name), async fill() {} };
}

async function sampleCampus() {
  const feeds = await startSampleFeeds();
  return {
    settings: parseSettings(sampleSettings(feeds.url)),
    dataDir: dataDirFor("sample"),
    async fill(context, url) {
      // The sample feeds follow the calendar and have a new port each time, so they are always read afresh.
      for (const job of importJobs(context)) await context.scheduler.runNow(job);
      const used = await context.db.row(sql`SELECT true AS used FROM users LIMIT 1`);
      if (!used) await seedSampleCampus({ db: context.db, url });
    },
  };
}

/** A shell that has a real campus's DATABASE_URL or SMTP_URL must not send sample data and test logins there. */
export function localHost({ PORT, HOST, DATA_DIR, SMTP_URL }, { dataDir, inbox }) {
  const host = readHost({ PORT, HOST, SMTP_URL, DATA_DIR: DATA_DIR || dataDir });
  return host.smtpUrl && isLoopback(host.smtpUrl) ? host : { ...host, smtpUrl: inbox.smtpUrl };
}

/** Serves the sample campus, or the one in `settingsFile`, with a local inbox and the test logins. */
export async function launch(settingsFile) {
  const { settings, dataDir, fill } = settingsFile ? ownCampus(settingsFile) : await sampleCampus();
  settings.campus.allowedEmails.push(...logins.map(({ email }) => email));
  await buildWeb();

  const inbox = await startInbox();
  const host = localHost(process.env, { dataDir, inbox });
  const server = await startServer({ settings, host, log });
  stopOnSignal(server.close);

  const url = `http://127.0.0.1:${server.port}`;
  if (isLoopback(settings.publicUrl)) settings.publicUrl = url;
  await fill(server.context, url);
  for (const login of logins) await ensureAccount(server.context.db, login);
  server.startJobs();

  console.log(`
Belltower for ${settings.campus.name}
  App and API   ${url}
  Local inbox   ${host.smtpUrl === inbox.smtpUrl ? await startInboxPage(inbox) : "your own, at SMTP_URL"}
  DATA_DIR      ${host.dataDir}

Test logins (each gets its code in the local inbox)
${logins.map(({ email, role = "student" }) => `  ${email.padEnd(24)}${role}`).join("\n")}
`);
}
