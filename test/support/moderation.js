import assert from "node:assert/strict";
import { submission } from "./events.js";

/** The body of a call that must succeed. */
export async function accepted(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${body.error?.message}`);
  return body;
}

/** The status and code of a refused call, such as "409 already_decided". */
export async function refusal(call) {
  const { status, body } = await call;
  return `${status} ${body.error?.code}`;
}

/** Every item of a list, through all its pages. */
export async function everyItem(client, path) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await accepted(client.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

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
