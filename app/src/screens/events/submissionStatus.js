const STATUSES = {
  pending: {
    tone: "warning",
    label: "Pending review",
    explanation: "A moderator will look at it. Until then it isn’t in Events.",
  },
  approved: { tone: "success", label: "Approved" },
  rejected: { tone: "danger", label: "Rejected" },
  hidden: { tone: "neutral", label: "Hidden", explanation: "Other students can’t see this event." },
};

/** How an event's status is shown: `{ tone, label, explanation? }`. */
export const statusOf = ({ status, rejectReason }) =>
  status === "rejected" ? { ...STATUSES.rejected, explanation: rejectReason } : STATUSES[status];
