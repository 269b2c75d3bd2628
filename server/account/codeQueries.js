import { CODE_MINUTES, CODE_TRIES, CODES_A_DAY, CODES_AN_HOUR } from "../../domain/account.js";
import { hashSecret } from "../access/secrets.js";
import { sql } from "../db/index.js";

// Eight digits alone would be quick to guess from their hash. The request's id, which only its caller has, salts it.
const hashCode = ({ requestId, code }) => hashSecret(`${requestId}:${code}`);

const isRequest = (requestId) => sql`request_hash = ${hashSecret(requestId)}`;

export const insertCode = (tx, { address, confirmerId, ...secret }) =>
  tx.run(sql`
    INSERT INTO codes (request_hash, code_hash, address, confirmer_id, tries_left)
    VALUES (${hashSecret(secret.requestId)}, ${hashCode(secret)}, ${address}, ${confirmerId}, ${CODE_TRIES})`);

/** Seconds until another code may go to this address, or be asked for by this confirmer. Zero if one may now. */
export async function secondsUntilNextCode(tx, { address, confirmerId }) {
  const { wait } = await tx.row(sql`
    SELECT ceil(extract(epoch FROM greatest(
      now(), sent[${CODES_AN_HOUR}] + interval '1 hour', sent[${CODES_A_DAY}] + interval '24 hours'
    ) - now()))::int AS wait
    FROM (
      SELECT array_agg(created_at ORDER BY created_at DESC) AS sent FROM codes
      WHERE address = ${address} OR confirmer_id = ${confirmerId}
    ) AS recent`);
  return wait;
}

/** Judges a guess and counts a wrong one in one statement, so that parallel guesses get no extra tries. */
export const tryCode = (tx, { confirmerId, ...guess }) =>
  tx.row(sql`
    UPDATE codes SET tries_left = tries_left - (code_hash <> ${hashCode(guess)})::int
    WHERE ${isRequest(guess.requestId)} AND confirmer_id IS NOT DISTINCT FROM ${confirmerId}
      AND tries_left > 0 AND created_at > now() - make_interval(mins => ${CODE_MINUTES})
    RETURNING address, code_hash = ${hashCode(guess)} AS "isRight", tries_left AS "triesLeft"`);

export const spendCode = (tx, requestId) => tx.run(sql`UPDATE codes SET tries_left = 0 WHERE ${isRequest(requestId)}`);

export const deleteCode = (db, requestId) => db.run(sql`DELETE FROM codes WHERE ${isRequest(requestId)}`);

export const deleteSignInCodes = (db, addresses) =>
  db.run(sql`DELETE FROM codes WHERE address = ANY(${addresses}) AND confirmer_id IS NULL`);

export const deleteOldCodes = (db) => db.run(sql`DELETE FROM codes WHERE created_at < now() - interval '24 hours'`);
