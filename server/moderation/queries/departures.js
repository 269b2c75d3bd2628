// Deleting an account escapes neither a ban nor a report: both follow the hash of its address to the next account.
import { sql } from "../../db/index.js";
import { awaitTurnToDecide } from "./decisions.js";

const CASE_TABLES = [sql`reports`, sql`decisions`];

/** Ask only after `awaitTurnToDecide`, or a decision could change the answer. */
export async function hasOpenReportsAgainst(tx, userId) {
  return Boolean(await tx.row(sql`SELECT id FROM reports WHERE author_id = ${userId} AND status = 'open' LIMIT 1`));
}

/** Call with the kept address in place, just before the user's row is deleted. */
export async function holdCases(tx, userId, addressHash) {
  for (const table of CASE_TABLES) {
    await tx.run(sql`UPDATE ${table} SET kept_address = ${addressHash} WHERE author_id = ${userId}`);
  }
}

/** Call when a kept address has signed up again, before its row is deleted. */
export async function resumeCases(tx, addressHash, userId) {
  await awaitTurnToDecide(tx);
  for (const table of CASE_TABLES) {
    await tx.run(sql`
      UPDATE ${table} SET kept_address = NULL, author_id = ${userId},
        target_id = CASE WHEN target_type = 'user' THEN ${userId} ELSE target_id END
      WHERE kept_address = ${addressHash}`);
  }
}
