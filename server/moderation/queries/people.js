import { sql } from "../../db/index.js";

/** What moderators are told of a person, or null once the account is deleted. Never the mail address. */
export const personJson = (userId) => sql`(
  SELECT json_build_object('id', users.id, 'displayName', display_name, 'banned', banned)
  FROM users WHERE users.id = ${userId})`;

/** Holds off a ban or a deletion of these people until the transaction ends. */
export const holdPeople = (tx, userIds) =>
  tx.rows(sql`SELECT id FROM users WHERE id = ANY(${userIds}::uuid[]) ORDER BY id FOR SHARE`);

/** A person, or the address that they left behind, is banned for as long as any ban on them stands. */
export async function applyStandingBans(tx, { authorId, keptAddress }) {
  const banStands = (whose) =>
    sql`EXISTS (SELECT FROM decisions WHERE ${whose} AND action = 'ban' AND undone_at IS NULL)`;
  await tx.run(sql`UPDATE users SET banned = ${banStands(sql`author_id = users.id`)} WHERE id = ${authorId}`);
  await tx.run(sql`
    UPDATE kept_addresses SET banned = ${banStands(sql`kept_address = address_hash`)}
    WHERE address_hash = ${keptAddress}`);
}

export const releaseAddressIfCleared = (tx, keptAddress) =>
  tx.run(sql`
    DELETE FROM kept_addresses WHERE address_hash = ${keptAddress} AND NOT banned
      AND NOT EXISTS (SELECT FROM reports WHERE kept_address = address_hash AND status = 'open')`);
