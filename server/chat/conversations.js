import { CLOSED_NOTICES } from "../../domain/chat.js";
import { isUniqueViolation } from "../db/errors.js";
import { createGroupCommit } from "../db/groupCommit.js";
import { banned, conflict, notFound, orNotFound, Refusal } from "../http/refusals.js";
import { findSentMessage, insertMessages } from "./queries/messages.js";
import { findListingToAskAbout, findThread, findThreadAsBuyer, insertThread } from "./queries/threads.js";

const refuseAsClosed = (reason) =>
  reason === "blocked"
    ? new Refusal(403, "blocked", CLOSED_NOTICES.blocked)
    : conflict("thread_closed", CLOSED_NOTICES[reason]);

/** Resolves to the buyer's thread about a listing, new or standing. */
export async function openThread(db, buyer, listingId) {
  const listing = await findListingToAskAbout(db, buyer, listingId).then(orNotFound("listing"));
  if (listing.sellerId === buyer.id) throw conflict("own_listing", "This is your own listing.");
  if (listing.blocked) throw refuseAsClosed("blocked");

  if (listing.status === "active") await insertThread(db, buyer, listing);
  const thread = await findThreadAsBuyer(db, buyer, listingId);
  if (!thread) throw conflict("listing_sold", "This item has been sold.");
  return thread;
}

/**
 * Returns `sendMessage(sender, draft)`, whose commit delivers the message to both people. A resend resolves to
 * the stored message instead, even if it would be refused by now: the sender must not be told that it failed.
 */
export function createSendMessage(db) {
  // PostgreSQL flushes commits that NOTIFY one at a time, which would allow only a few hundred a second.
  const insert = createGroupCommit((drafts) => insertMessages(db, drafts));

  async function store(sender, draft) {
    if (sender.banned) throw banned();
    if (await insert({ ...draft, senderId: sender.id })) return;
    const thread = await findThread(db, sender, draft.threadId);
    // Of the reasons, only a block can have gone away since.
    throw thread ? refuseAsClosed(thread.closedReason ?? "blocked") : notFound("conversation");
  }

  return (sender, draft) =>
    store(sender, draft).catch(async (error) => {
      const mayBeResend = draft.clientId && (error instanceof Refusal || isUniqueViolation(error));
      const original = mayBeResend && (await findSentMessage(db, sender, draft));
      if (!original) throw error;
      return original;
    });
}
