import { sql } from "../db/index.js";

export const LEASE_SECONDS = 30;
const leaseEnd = sql`now() + make_interval(secs => ${LEASE_SECONDS})`;

/** Every job that has ever been started. `error` is null unless the last run failed. */
export const listJobStates = (db) =>
  db.rows(sql`
    SELECT name, (leased_until > now()) IS TRUE AS running, started_at AS "startedAt", succeeded_at AS "succeededAt",
      result, error, failures, retry_at AS "retryAt", created_at AS "createdAt"
    FROM jobs`);

/** Resolves to a lease, or to nothing if the job is running elsewhere or, given `dueSince`, is not due. */
export async function takeLease(db, name, dueSince) {
  const isDue = dueSince
    ? sql`CASE WHEN jobs.retry_at IS NULL THEN (jobs.succeeded_at >= ${dueSince}) IS NOT TRUE ELSE jobs.retry_at <= now() END`
    : sql`true`;
  const job = await db.row(sql`
    INSERT INTO jobs (name, lease, leased_until, started_at) VALUES (${name}, gen_random_uuid(), ${leaseEnd}, now())
    ON CONFLICT (name) DO UPDATE SET lease = excluded.lease, leased_until = excluded.leased_until, started_at = now()
    WHERE (jobs.leased_until > now()) IS NOT TRUE AND ${isDue}
    RETURNING lease`);
  return job?.lease;
}

export const renewLease = (db, lease) => db.run(sql`UPDATE jobs SET leased_until = ${leaseEnd} WHERE lease = ${lease}`);

export const dropLease = (db, lease) =>
  db.run(sql`UPDATE jobs SET lease = NULL, leased_until = NULL WHERE lease = ${lease}`);

export const recordSuccess = (db, lease, result) =>
  db.run(sql`
    UPDATE jobs SET lease = NULL, leased_until = NULL, succeeded_at = started_at,
      result = ${JSON.stringify(result ?? null)}, error = NULL, failures = 0, retry_at = NULL
    WHERE lease = ${lease}`);

/** The wait before the next try doubles from 30 seconds up to an hour, or is what the error asks for. */
export const recordFailure = (db, lease, { message, retryAfterMs }) =>
  db.run(sql`
    UPDATE jobs SET lease = NULL, leased_until = NULL, error = ${message.replaceAll("\0", "")}, failures = failures + 1,
      retry_at = now() + greatest(
        least(interval '30 seconds' * 2 ^ least(failures, 7), interval '1 hour'),
        least(make_interval(secs => ${(retryAfterMs || 0) / 1000}), interval '1 day'))
    WHERE lease = ${lease}`);
