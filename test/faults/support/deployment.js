import assert from "node:assert/strict";
import { apiClient } from "../../../dev/apiClient.js";
import { startInbox } from "../../../dev/inbox.js";
import { openDatabase, sql } from "../../../server/db/index.js";
import { readHost } from "../../../server/settings/host.js";
import { scratchFolder, spawnServer, writeSettingsFile } from "../../support/command.js";
import { eventually } from "../../support/eventually.js";
import { postgresIsInstalled, startPostgres } from "../../support/postgres.js";
import { signUpAt } from "../../support/server.js";

/** Set by `npm run test:long`. */
export const isLongForm = Boolean(process.env.LONG_TESTS);

export const withoutPostgres = !postgresIsInstalled && "PostgreSQL is not installed";

/** A database and a mail server of their own. Each `serve()` starts a real process on them. */
export async function createDeployment({ settings, embedded = !postgresIsInstalled } = {}) {
  const postgres = embedded ? null : await startPostgres();
  const inbox = await startInbox();
  const settingsFile = writeSettingsFile(settings);
  const environment = { DATABASE_URL: postgres?.url ?? "", DATA_DIR: scratchFolder(), SMTP_URL: inbox.smtpUrl };
  const processes = [];

  return {
    postgres,
    inbox,
    environment,
    async serve(ownEnvironment) {
      const started = await spawnServer(settingsFile, { environment: { ...environment, ...ownEnvironment } });
      processes.push(started);
      return started;
    },
    async close() {
      await Promise.all([inbox.close(), ...processes.map(({ stop }) => stop("SIGKILL"))]);
      postgres?.remove();
    },
  };
}

/** A deployment that serves at `url`, in the shape of `startTestServer`, so that the same helpers work on it. */
export async function asTestServer(deployment, url) {
  const db = await openDatabase(readHost(deployment.environment));
  return {
    url,
    db,
    inbox: deployment.inbox,
    guest: apiClient(url),
    signUp: signUpAt({ db, url }),

    /** Makes a job due, and waits until a process has run it. */
    async runJob(name) {
      const { now } = await db.row(sql`SELECT now()`);
      await eventually(async () => {
        const waiting = sql`name = ${name} AND (succeeded_at > ${now}) IS NOT TRUE`;
        await db.run(sql`UPDATE jobs SET retry_at = ${now} WHERE ${waiting} AND lease IS NULL`);
        assert.ok(await db.row(sql`SELECT FROM jobs WHERE name = ${name} AND succeeded_at > ${now}`), `${name} waits`);
      });
    },

    close: () => db.close().then(deployment.close),
  };
}
