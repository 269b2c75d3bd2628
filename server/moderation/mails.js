const REVIEW_MAILS = {
  approved: ({ id, title }, publicUrl) => ({
    subject: "Your event was approved",
    text: `“${title}” is now on Belltower for everyone to see.\n\nOpen or share it:\n${publicUrl}/app/events/${id}`,
  }),
  rejected: ({ title, rejectReason }, publicUrl) => ({
    subject: "Your event was not approved",
    text: [
      `“${title}” was not published on Belltower. The moderator’s reason:`,
      rejectReason,
      `You can change it and send it again from My submissions, in your profile:\n${publicUrl}/app/`,
    ].join("\n\n"),
  }),
  pending: ({ title }) => ({
    subject: "Your event is back in review",
    text: `A moderator took back the decision on “${title}”. We’ll write again once it has been reviewed.`,
  }),
};

/** Tells a submitter of their event's new status. */
export const reviewMail = (event, { publicUrl }) => REVIEW_MAILS[event.status](event, publicUrl);

// It quotes nothing that a student wrote, so no copy outlasts their account in a moderator's mailbox.
export function waitingMail({ events, reports }, { publicUrl }) {
  const waiting = [
    [events, "event"],
    [reports, "report"],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => `${count} ${noun}${count === 1 ? "" : "s"}`)
    .join(" and ");
  return {
    subject: `${waiting} to review on Belltower`,
    text: `Waiting for a moderator: ${waiting}.\n\nOpen the queues:\n${publicUrl}/app/moderation`,
  };
}
