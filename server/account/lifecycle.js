import { forgetAllowances } from "../access/rateLimits.js";
import { hashSecret } from "../access/secrets.js";
import { lockThreadsOf } from "../chat/queries/threads.js";
import { awaitTurnToDecide } from "../moderation/queries/decisions.js";
import { hasOpenReportsAgainst, holdCases, resumeCases } from "../moderation/queries/departures.js";
import { deleteSignInCodes } from "./codeQueries.js";
import {
  deleteKeptAddress,
  deleteUser,
  insertUser,
  keepAddress,
  lockKeptAddress,
  lockUser,
  takeInvitation,
} from "./queries.js";

/** A ban or open reports that an earlier account at this address left behind pass to the new one. */
export async function createAccount(tx, { email, displayName }) {
  const addressHash = hashSecret(email);
  const kept = await lockKeptAddress(tx, addressHash);
  const role = (await takeInvitation(tx, email)) ? "moderator" : "student";
  const user = await insertUser(tx, { email, displayName, role, banned: kept?.banned ?? false });
  if (kept) {
    await resumeCases(tx, addressHash, user.id);
    await deleteKeptAddress(tx, addressHash);
  }
  return user;
}

/** Foreign keys take with the user's row all that points at it. The rest is keyed by address or by text. */
export const deleteAccount = (db, userId) =>
  db.transaction(async (tx) => {
    // These locks keep a ban or a report from arriving between the check and the deletion.
    await awaitTurnToDecide(tx);
    await lockThreadsOf(tx, userId);
    const user = await lockUser(tx, userId);
    if (!user) return;
    if (user.banned || (await hasOpenReportsAgainst(tx, userId))) {
      const addressHash = hashSecret(user.email);
      await keepAddress(tx, addressHash, user.banned);
      await holdCases(tx, userId, addressHash);
    }
    await deleteSignInCodes(tx, [user.email, user.phone]);
    await forgetAllowances(tx, [userId]);
    await deleteUser(tx, userId);
  });
