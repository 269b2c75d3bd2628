import { SECOND } from "../../domain/time.js";
import { sql } from "../db/index.js";
import { every } from "../jobs/schedules.js";

const queueFor = (db, recipients, { subject, text, headers = {} }) =>
  db.run(sql`
    INSERT INTO outbox (user_id, subject, text, headers)
    SELECT id, ${subject}, ${text}, ${JSON.stringify(headers)} FROM users WHERE ${recipients}`);

/** Queue mail in the transaction that causes it. It then goes only if that commits, and outlasts a mail outage. */
export const queueMail = (db, userId, message) => queueFor(db, sql`id = ${userId}`, message);

/** Resolves to the number of moderators written to. */
export const queueMailToModerators = (db, message) => queueFor(db, sql`role = 'moderator' AND NOT banned`, message);

const nextInOutbox = (db) =>
  db.row(sql`
    SELECT outbox.id, email AS "to", subject, text, headers FROM outbox JOIN users ON users.id = user_id
    WHERE send_after <= now() ORDER BY send_after LIMIT 1`);

async function deliver({ db, mail, log }, { id, ...message }) {
  try {
    await mail.send(message);
  } catch (error) {
    // Trouble with the mail server stops the run. One refused message must not hold up the rest.
    if (!["RCPT TO", "DATA"].includes(error.command)) throw error;
    log.warn(`The mail server refused a message with ${error.responseCode}.`);
    if (!(error.responseCode >= 500)) {
      await db.run(sql`UPDATE outbox SET send_after = now() + interval '15 minutes' WHERE id = ${id}`);
      return;
    }
  }
  await db.run(sql`DELETE FROM outbox WHERE id = ${id}`);
}

async function emptyOutbox(context, signal) {
  await context.db.run(sql`DELETE FROM outbox WHERE created_at < now() - interval '3 days'`);
  while (!signal.aborted) {
    const message = await nextInOutbox(context.db);
    if (!message) return;
    await deliver(context, message);
  }
}

export const mailJobs = (context) => [
  { name: "mail:outbox", dueSince: every(5 * SECOND), run: ({ signal }) => emptyOutbox(context, signal) },
];
