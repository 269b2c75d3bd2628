import { LRUCache } from "lru-cache";
import { FRAME_MAX_BYTES, FRAMES_PER_MINUTE } from "../../domain/chat.js";
import { SECOND } from "../../domain/time.js";
import { spendAllowance } from "../access/rateLimits.js";
import { Refusal, tooLarge } from "../http/refusals.js";

const TOO_LARGE = tooLarge();
const MALFORMED = new Refusal(400, "malformed", "That message could not be read.");
const ALLOWANCE = {
  count: FRAMES_PER_MINUTE,
  seconds: 60,
  message: "You're sending messages too fast. Wait a minute.",
};

/** Gives `{ frame }` for one JSON object of a fit size, and `{ fault }` for anything else. */
export function readFrame(bytes, isBinary) {
  if (bytes.length > FRAME_MAX_BYTES) return { fault: TOO_LARGE };
  try {
    const frame = JSON.parse(bytes);
    return !isBinary && typeof frame?.type === "string" ? { frame } : { fault: MALFORMED };
  } catch {
    return { fault: MALFORMED };
  }
}

/** Returns `countFrame(userId)`. A refusal is remembered until it lapses, so a flood does not reach the database. */
export function createFrameCounter(db) {
  const refusals = new LRUCache({ max: 10_000 });
  return async (userId) => {
    const standing = refusals.get(userId);
    if (standing) throw standing;
    await spendAllowance(db, userId, "chat frame", ALLOWANCE).catch((error) => {
      if (error instanceof Refusal) refusals.set(userId, error, { ttl: error.retryAfter * SECOND });
      throw error;
    });
  };
}
