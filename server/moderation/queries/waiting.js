import { sql } from "../../db/index.js";
import { moderatorExists } from "../../mail/queries.js";
import { awaitsReview } from "./events.js";

/** `reports` counts reported things, since one decision covers all the reports on each. */
export const countWaiting = (db) =>
  db.row(sql`
    SELECT (SELECT count(*) FROM events WHERE ${awaitsReview}) AS events,
      (SELECT count(DISTINCT target_id) FROM reports WHERE status = 'open') AS reports`);

/** Resolves to how many waiting things were news to the moderators. They stay news until there is a moderator. */
export async function markWaitingAsTold(tx) {
  const isNews = sql`NOT moderators_told AND ${moderatorExists}`;
  const events = await tx.run(sql`UPDATE events SET moderators_told = true WHERE ${awaitsReview} AND ${isNews}`);
  const reports = await tx.run(sql`UPDATE reports SET moderators_told = true WHERE status = 'open' AND ${isNews}`);
  return events + reports;
}
