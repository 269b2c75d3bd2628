import { DAY, MINUTE } from "../../domain/time.js";
import { every } from "../jobs/schedules.js";
import { queueMail } from "../mail/queries.js";
import { claimUnreadBatches } from "./queries/mail.js";
import { deleteDesertedThreads } from "./queries/threads.js";

// It quotes nothing that a student wrote, so it cannot carry a scam or outlast a block or a deletion.
function unreadMail({ messageCount, threadIds, unsubscribeKey }, { publicUrl }) {
  const waiting = messageCount === 1 ? "an unread message" : `${messageCount} unread messages`;
  const unsubscribeUrl = `${publicUrl}/unsubscribe/${unsubscribeKey}`;
  return {
    subject: `You have ${waiting} on Belltower`,
    text: [
      `You have ${waiting} in the Belltower marketplace.`,
      `Read and reply:\n${publicUrl}/app/messages${threadIds.length === 1 ? `/${threadIds[0]}` : ""}`,
      `Stop these emails:\n${unsubscribeUrl}`,
    ].join("\n\n"),
    headers: { "List-Unsubscribe": `<${unsubscribeUrl}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
  };
}

const queueUnreadMails = ({ db, settings }) =>
  db.transaction(async (tx) => {
    const batches = await claimUnreadBatches(tx);
    for (const batch of batches) await queueMail(tx, batch.userId, unreadMail(batch, settings));
    return batches.length;
  });

export const chatJobs = (context) => [
  { name: "mail:unread-messages", dueSince: every(MINUTE), run: () => queueUnreadMails(context) },
  { name: "clean:threads", dueSince: every(DAY), run: () => deleteDesertedThreads(context.db) },
];
