import { SECOND } from "../../domain/time.js";
import { every } from "../jobs/schedules.js";
import { deleteMail, deleteOverdueMail, nextInOutbox, postponeMail } from "./queries.js";

async function deliver({ db, mail, log }, { id, ...message }) {
  try {
    await mail.send(message);
  } catch (error) {
    // Trouble with the mail server stops the run. One refused message must not hold up the rest.
    if (!["RCPT TO", "DATA"].includes(error.command)) throw error;
    log.warn(`The mail server refused a message with ${error.responseCode}.`);
    if (!(error.responseCode >= 500)) return postponeMail(db, id);
  }
  return deleteMail(db, id);
}

async function emptyOutbox(context, signal) {
  await deleteOverdueMail(context.db);
  while (!signal.aborted) {
    const message = await nextInOutbox(context.db);
    if (!message) return;
    await deliver(context, message);
  }
}

export const mailJobs = (context) => [
  { name: "mail:outbox", dueSince: every(5 * SECOND), run: ({ signal }) => emptyOutbox(context, signal) },
];
