import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { apiClient } from "../../dev/apiClient.js";
import { startInbox } from "../../dev/inbox.js";
import { actAs } from "../../dev/logins.js";
import { allJobs, startServer } from "../../server/app.js";
import { readHost } from "../../server/settings/host.js";
import { parseSettings } from "../../server/settings/index.js";
import { testSettings } from "./campus.js";
import { createTestDatabase } from "./database.js";

/** Returns `signUp`, which makes a signed-in account that calls the API: `signUp("Ada", { role: "moderator" })`. */
export const signUpAt =
  (server) =>
  (displayName = "Test Student", account = {}) =>
    actAs(server, { email: `s${randomBytes(6).toString("hex")}@example.edu`, displayName, ...account });

/**
 * The real server in this process, on an empty database and with a real SMTP inbox. Jobs run only through `runJob`.
 * Pass another server's `database` to start a second one beside it on PostgreSQL.
 */
export async function startTestServer({ settings, database: sharedDatabase, environment } = {}) {
  const database = sharedDatabase ?? (await createTestDatabase());
  const inbox = await startInbox();
  const logLines = [];
  const keep = (line) => logLines.push(line);
  const server = await startServer({
    settings: parseSettings(testSettings(settings)),
    host: readHost({ PORT: "0", SMTP_URL: inbox.smtpUrl, ...database.environment, ...environment }),
    log: { info: keep, warn: keep, error: (line) => keep(line) && console.error(line) },
  });
  const { context } = server;
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    db: context.db,
    context,
    database,
    inbox,
    logLines,
    guest: apiClient(url),
    signUp: signUpAt({ db: context.db, url }),

    async runJob(name) {
      const job = allJobs(context).find((candidate) => candidate.name === name);
      assert.ok(job, `There is no job named ${name}`);
      const { result, error } = await context.scheduler.runNow(job);
      if (error) throw error;
      return result;
    },

    async close() {
      await server.close();
      await inbox.close();
      if (!sharedDatabase) await database.drop();
    },
  };
}
