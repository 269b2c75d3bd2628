import { MINUTE } from "../../domain/time.js";
import { every } from "../jobs/schedules.js";
import { queueMailToModerators } from "../mail/queries.js";
import { waitingMail } from "./mails.js";
import { countWaiting, markWaitingAsTold } from "./queries/waiting.js";

const tellModerators = ({ db, settings }) =>
  db.transaction(async (tx) => {
    const news = await markWaitingAsTold(tx);
    if (news > 0) await queueMailToModerators(tx, waitingMail(await countWaiting(tx), settings));
    return news;
  });

export const moderationJobs = (context) => [
  { name: "mail:moderators", dueSince: every(10 * MINUTE), run: () => tellModerators(context) },
];
