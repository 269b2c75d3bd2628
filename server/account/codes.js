import { randomInt, randomUUID } from "node:crypto";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { CODE_LENGTH } from "../../domain/account.js";
import { SECOND } from "../../domain/time.js";
import { lockName } from "../db/locks.js";
import { Refusal } from "../http/refusals.js";
import { deleteCode, insertCode, secondsUntilNextCode, spendCode, tryCode } from "./codeQueries.js";

const refuseCode = (code, message) => new Refusal(400, code, message, { fields: { code: message } });

export const expiredCode = () => refuseCode("code_expired", "That code no longer works. Ask for a new one.");

function wrongCode(triesLeft) {
  const advice = ["Ask for a new one.", "You have 1 try left."][triesLeft] ?? `You have ${triesLeft} tries left.`;
  return refuseCode("wrong_code", `That code isn’t right. ${advice}`);
}

function tooManyCodes(seconds) {
  const wait = formatDistanceStrict(seconds * SECOND, 0, { roundingMethod: "ceil" });
  return new Refusal(429, "rate_limited", `That’s too many codes for now. Try again in ${wait}.`, {
    retryAfter: seconds,
  });
}

function undeliverable(error) {
  // The cause is logged, and a mail server's own words can quote the address or the message.
  const cause = error.responseCode
    ? new Error(`The mail server answered ${error.command} with ${error.responseCode}.`)
    : error;
  return new Refusal(503, "mail_unavailable", "We couldn’t send your code. Try again in a few minutes.", {
    retryAfter: 60,
    cause,
  });
}

/**
 * Makes a code for a mail address or phone number, and hands it to `deliver`.
 * With a `confirmerId` the code confirms that account's number. Without one it signs in.
 */
export async function issueCode(db, { address, confirmerId = null }, deliver) {
  const requestId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");

  await db.transaction(async (tx) => {
    await lockName(tx, address);
    if (confirmerId) await lockName(tx, confirmerId);
    const wait = await secondsUntilNextCode(tx, { address, confirmerId });
    if (wait > 0) throw tooManyCodes(wait);
    await insertCode(tx, { requestId, code, address, confirmerId });
  });

  try {
    await deliver(code);
  } catch (error) {
    // A code that never left does not count against the student.
    await deleteCode(db, requestId);
    throw undeliverable(error);
  }
  return { requestId };
}

/** Resolves to `grant(tx, address)` for the right code. If `grant` refuses, the code stays good. */
export async function redeemCode(db, { requestId, code, confirmerId = null }, grant) {
  // A wrong guess is returned and not thrown, so that its count is committed.
  const { refusal, granted } = await db.transaction(async (tx) => {
    const attempt = await tryCode(tx, { requestId, code, confirmerId });
    if (!attempt?.isRight) return { refusal: attempt ? wrongCode(attempt.triesLeft) : expiredCode() };
    await spendCode(tx, requestId);
    await lockName(tx, attempt.address);
    return { granted: await grant(tx, attempt.address) };
  });
  if (refusal) throw refusal;
  return granted;
}
