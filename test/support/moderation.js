import { accepted } from "../../dev/apiClient.js";
import { sql } from "../../server/db/index.js";
import { everyItem } from "./calls.js";
import { submission } from "./events.js";

export const report = (reporter, targetType, target, fields) =>
  reporter.post("/reports", { targetType, targetId: target.id, reason: "scam", ...fields });

export const submitEvent = (account, fields) => accepted(account.post("/events", submission(fields)));

export async function publishEvent(account, moderator, fields) {
  const event = await submitEvent(account, fields);
  await accepted(moderator.post(`/moderation/events/${event.id}/approve`));
  return event;
}

/** A moderator reports something and decides on it at once. Resolves to the log entry. */
export async function reportAndDecide(moderator, action, targetType, target) {
  const { id } = await accepted(report(moderator, targetType, target));
  return accepted(moderator.post(`/moderation/reports/${id}/${action}`));
}

export const undo = (moderator, decision) => moderator.post(`/moderation/log/${decision.id}/undo`);

export const openReportsOn = async (moderator, target) =>
  (await everyItem(moderator, "/moderation/reports")).filter(({ targetId }) => targetId === target.id);

export const block = (db, blocker, blocked) =>
  db.run(sql`INSERT INTO blocks (blocker_id, blocked_id) VALUES (${blocker.id}, ${blocked.id})`);

export const ban = (db, account) => db.run(sql`UPDATE users SET banned = true WHERE id = ${account.id}`);
