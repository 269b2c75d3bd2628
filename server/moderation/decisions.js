import { conflict, notFound, orNotFound } from "../http/refusals.js";
import { queueMail } from "../mail/queries.js";
import { reviewMail } from "./mails.js";
import { applyStandingCorrections, recordCorrection } from "./queries/categories.js";
import { awaitTurnToDecide, findLogEntry, insertDecision, markUndone } from "./queries/decisions.js";
import { lockEvent, setReviewStatus } from "./queries/events.js";
import { applyStandingBans, releaseAddressIfCleared } from "./queries/people.js";
import { closeReports, findReportedTarget, reopenReports } from "./queries/reports.js";
import { applyStandingHides } from "./queries/targets.js";

const STATUS_AFTER_REVIEW = { approve: "approved", reject: "rejected" };

const alreadyDecided = (what) => conflict("already_decided", `A moderator has already ${what}.`);

function refuseImpossible(moderator, action, { targetType, authorId, keptAddress }) {
  if (action === "hide" && targetType === "user") {
    throw conflict("nothing_to_hide", "A person can’t be hidden. Dismiss the report or ban them.");
  }
  if (action !== "ban") return;
  if (authorId === moderator.id) throw conflict("own_account", "You can’t ban yourself.");
  if (!authorId && !keptAddress) throw conflict("account_deleted", "That account has been deleted.");
}

/**
 * Brings the author, the reports and the content in line with the log, after a decision or its undo.
 * Reporting and selling lock a person before their content, so this does too, or they would deadlock.
 */
async function applyLog(tx, decision, moveReports) {
  if (decision.action === "ban") await applyStandingBans(tx, decision);
  await moveReports(tx, decision);
  if (decision.action !== "dismiss") await applyStandingHides(tx, decision);
  if (decision.keptAddress) await releaseAddressIfCleared(tx, decision.keptAddress);
}

async function settleReports(tx, moderator, action, target) {
  const decision = await insertDecision(tx, moderator, action, target);
  await applyLog(tx, decision, closeReports);
  return decision;
}

const requireEvent = (tx, id) => lockEvent(tx, id).then(orNotFound("event"));

/** What a moderator can decide. Each resolves to its entry in the log. */
export function createDecisions({ db, settings }) {
  const inTurn = (decide) =>
    db.transaction(async (tx) => {
      await awaitTurnToDecide(tx);
      const { id } = await decide(tx);
      return findLogEntry(tx, id);
    });

  async function moveSubmission(tx, eventId, status, reason) {
    const event = await setReviewStatus(tx, eventId, status, reason);
    if (event) await queueMail(tx, event.submitterId, reviewMail(event, settings));
  }

  return {
    review: (moderator, eventId, action, reason) =>
      inTurn(async (tx) => {
        const event = await requireEvent(tx, eventId);
        if (!event.awaitsReview) throw alreadyDecided("reviewed this event");
        await moveSubmission(tx, eventId, STATUS_AFTER_REVIEW[action], reason);
        return insertDecision(tx, moderator, action, event, reason);
      }),

    hideEvent: (moderator, eventId) =>
      inTurn(async (tx) => {
        const event = await requireEvent(tx, eventId);
        if (event.hiddenByModerator) throw alreadyDecided("hidden this event");
        return settleReports(tx, moderator, "hide", event);
      }),

    correctCategory: (moderator, eventId, category) =>
      inTurn(async (tx) => {
        const decision = await insertDecision(tx, moderator, "categorize", await requireEvent(tx, eventId));
        await recordCorrection(tx, decision.id, category);
        await applyStandingCorrections(tx, eventId);
        return decision;
      }),

    settleReport: (moderator, reportId, action) =>
      inTurn(async (tx) => {
        const target = await findReportedTarget(tx, reportId).then(orNotFound("report"));
        if (!target.awaitsReview) throw alreadyDecided("decided on this report");
        refuseImpossible(moderator, action, target);
        return settleReports(tx, moderator, action, target);
      }),

    /** Puts things back as they were, so the event or the reports wait in their queue again. */
    undo: (moderator, decisionId) =>
      inTurn(async (tx) => {
        const decision = await markUndone(tx, moderator, decisionId);
        if (!decision)
          throw (await findLogEntry(tx, decisionId)) ? alreadyDecided("undone this") : notFound("decision");
        if (decision.action in STATUS_AFTER_REVIEW) {
          await moveSubmission(tx, decision.targetId, "pending");
        } else if (decision.action === "categorize") {
          await applyStandingCorrections(tx, decision.targetId);
        } else {
          await applyLog(tx, decision, reopenReports);
        }
        return decision;
      }),
  };
}
