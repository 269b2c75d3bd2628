import { sql } from "../db/index.js";
import { Refusal } from "../http/refusals.js";

/**
 * Counts one `action` against `subject` (a user's id, or the hash of an address), and refuses it
 * past `count` in `seconds`. The count is in the database, so it holds across processes.
 */
export async function spendAllowance(db, subject, action, { count, seconds, message }) {
  const { used, wait } = await db.row(sql`
    INSERT INTO rate_limits AS spent (subject, action, used, resets_at)
    VALUES (${subject}, ${action}, 1, now() + make_interval(secs => ${seconds}))
    ON CONFLICT (subject, action) DO UPDATE SET
      used = CASE WHEN spent.resets_at > now() THEN spent.used + 1 ELSE 1 END,
      resets_at = CASE WHEN spent.resets_at > now() THEN spent.resets_at ELSE excluded.resets_at END
    RETURNING used, ceil(extract(epoch FROM resets_at - now()))::int AS wait`);
  if (used <= count) return;
  throw new Refusal(429, "rate_limited", message ?? "You're doing that too often. Try again later.", {
    retryAfter: wait,
  });
}

export const forgetAllowances = (db, subjects) => db.run(sql`DELETE FROM rate_limits WHERE subject = ANY(${subjects})`);

export const deleteExpiredAllowances = (db) => db.run(sql`DELETE FROM rate_limits WHERE resets_at <= now()`);
