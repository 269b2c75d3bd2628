import { lockName } from "../db/locks.js";
import { findUserByAddress, insertInvitation, setRole, takeInvitation } from "./queries.js";

/** Resolves to whether the address has an account yet. If not, the role waits for its first sign-in. */
export const addModerator = (db, email) =>
  db.transaction(async (tx) => {
    await lockName(tx, email);
    const user = await findUserByAddress(tx, email);
    await (user ? setRole(tx, user.id, "moderator") : insertInvitation(tx, email));
    return Boolean(user);
  });

/** Resolves to whether the address had the role, or had it waiting. */
export const removeModerator = (db, email) =>
  db.transaction(async (tx) => {
    await lockName(tx, email);
    const user = await findUserByAddress(tx, email);
    if (!user) return takeInvitation(tx, email);
    await setRole(tx, user.id, "student");
    return user.role === "moderator";
  });
