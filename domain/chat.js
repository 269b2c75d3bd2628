export const MESSAGE_MAX_LENGTH = 1000;
export const FRAME_MAX_BYTES = 16 * 1024;
export const FRAMES_PER_MINUTE = 60;
export const UNREAD_MAIL_MINUTES = 10;

/** Why the server closes a socket. Only `signedOut` says anything about the session. */
export const CLOSE_CODES = { goingAway: 1001, abuse: 1008, tryLater: 1013, signedOut: 4401, authTimeout: 4408 };

/** What to tell a student for each `closedReason` of a thread. */
export const CLOSED_NOTICES = {
  account_deleted: "This conversation is closed because the other account was deleted.",
  listing_deleted: "This conversation is closed because the listing was deleted.",
  blocked: "You can't message this person.",
};
