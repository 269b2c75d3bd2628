import { sql } from "../db/index.js";
import { signInRequired } from "../http/refusals.js";

/** A transaction that waits for the same person's others, so that a limit counted in it holds. */
export const inTurn = (db, viewer, work) =>
  db.transaction(async (tx) => {
    const account = await tx.row(sql`SELECT FROM users WHERE id = ${viewer.id} FOR NO KEY UPDATE`);
    // Another device can delete the account after this request was admitted.
    if (!account) throw signInRequired();
    return work(tx);
  });
