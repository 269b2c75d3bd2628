export const REPORT_TARGET_TYPES = ["event", "listing", "user"];

export const REPORT_REASON_LABELS = {
  spam: "Spam",
  scam: "Scam",
  offensive: "Offensive",
  inaccurate: "Inaccurate",
  other: "Other",
};
export const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS);

export const REPORT_NOTE_LIMITS = { max: 500 };
export const REJECT_REASON_LIMITS = { min: 1, max: 300 };

/** How many of a thread's last messages a report keeps. */
export const REPORTED_MESSAGE_COUNT = 20;

/** What students call each kind of target. */
export const TARGET_NOUNS = { event: "event", listing: "listing", user: "person" };

export const DECISION_LABELS = {
  approve: "Approved",
  reject: "Rejected",
  dismiss: "Dismissed",
  hide: "Hidden",
  ban: "Banned",
  categorize: "Recategorized",
};
export const DECISION_ACTIONS = Object.keys(DECISION_LABELS);
