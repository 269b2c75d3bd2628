import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { openDatabase } from "../db/index.js";
import { countItems } from "../imports/listing.js";
import { listSources } from "../imports/sources.js";
import { hasModerator } from "../mail/queries.js";
import { createMail } from "../mail/smtp.js";
import { assertFitForPublic, databaseName, readHost, readHostOf } from "../settings/host.js";
import { readSettings } from "../settings/index.js";

// A check is `{name, run, advice}`. `run` resolves to `{found, warnings}` or throws, and `advice(error)` says what to do.

const settingsCheck = (settings, host) => ({
  name: "Settings",
  run() {
    assertFitForPublic(settings, host);
    const pictures = settings.picturesFolder && resolve(settings.folder, settings.picturesFolder);
    if (pictures && !existsSync(pictures)) throw new Error(`picturesFolder: there is no folder at ${pictures}.`);
    const noContact = !settings.links.some((link) => link.kind === "emergency");
    return {
      found: `${settings.campus.name}, ${settings.campus.timeZone}, at ${settings.publicUrl}`,
      warnings: [
        settings.eventSources.length === 0 && "eventSources is empty, so only students' own events will show.",
        settings.diningHalls.length === 0 && "diningHalls is empty, so Dining will have no menu.",
        noContact && 'links has nothing of kind "emergency", so Campus offers only 911. Add campus public safety.',
      ],
    };
  },
});

const databaseCheck = (settings, host) => ({
  name: "Database",
  async run() {
    const db = await openDatabase(readHostOf(settings));
    const moderated = await hasModerator(db).finally(db.close);
    return {
      found: `${databaseName(host)} is up to date`,
      warnings: [!moderated && "No moderator has signed in yet. Name one with: belltower moderator add EMAIL"],
    };
  },
  advice: () =>
    host.databaseUrl
      ? "Check that PostgreSQL 15 or later is running, and the host, user, password and database in DATABASE_URL."
      : "Set DATABASE_URL, or for a trial set DATA_DIR to a folder that this user can write to.",
});

const mailCheck = (settings, host) => ({
  name: "Mail",
  async run() {
    if (!host.smtpUrl) {
      return { found: "not set up", warnings: ["Nobody can sign in. Set SMTP_URL to smtp://user:password@host:587."] };
    }
    await createMail(host, settings).verify();
    return { found: `${new URL(host.smtpUrl).host} accepts the connection`, warnings: [] };
  },
  advice: ({ code }) =>
    code === "EAUTH"
      ? "Check the user and password in SMTP_URL. Characters such as @ and / must be percent-encoded."
      : "Check the host and port in SMTP_URL: smtp:// with port 587, or smtps:// with port 465.",
});

const sourceCheck = ({ entry, kind, settingsKey, sample }) => ({
  name: entry.name,
  async run() {
    const { items, warnings } = await sample();
    const empty = items.length === 0 && `That is usual out of season. Otherwise check ${settingsKey}.url.`;
    return { found: `${countItems(kind, items)} coming up`, warnings: [empty, ...warnings] };
  },
  advice({ status, unreachable }) {
    if (unreachable) return `Check the host name in ${settingsKey}.url, and that this server can reach it.`;
    if ([401, 403].includes(status))
      return "The publisher refuses this server. Ask them for access or a public address.";
    if (status === 429 || status >= 500) return "The trouble is at the publisher's end. Belltower retries by itself.";
    return `Check ${settingsKey}.url and ${settingsKey}.format. You can try another address with: belltower preview`;
  },
});

function report(verdict, headline, notes) {
  console.log(`${verdict.padEnd(8)}${headline}`);
  for (const note of notes.filter(Boolean)) console.log(`${" ".repeat(10)}${note}`);
}

async function doctor(options, command) {
  const settings = readSettings(command.optsWithGlobals().settings);
  const host = readHost();
  const checks = [
    settingsCheck(settings, host),
    databaseCheck(settings, host),
    mailCheck(settings, host),
    ...listSources(settings).map(sourceCheck),
  ];

  const failed = [];
  for (const { name, run, advice } of checks) {
    try {
      const { found, warnings } = await run();
      report(warnings.some(Boolean) ? "warning" : "ok", `${name}: ${found}`, warnings);
    } catch (error) {
      report("FAILED", `${name}: ${error.message}`, [advice?.(error)]);
      failed.push(name);
    }
  }
  if (failed.length > 0) throw new Error(`These need fixing: ${failed.join(", ")}.`);
}

export default function define(command) {
  command.description("check the settings, the database, mail and every source").action(doctor);
}
