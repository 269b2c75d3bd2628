import { SECOND } from "../../domain/time.js";
import { dropLease, LEASE_SECONDS, recordFailure, recordSuccess, renewLease, takeLease } from "./queries.js";

/**
 * Runs a job under its lease, so that only one process does. Resolves to `{ result }`, to `{ error }`,
 * or to null if it is running elsewhere or, with `onlyIfDue`, is not due.
 */
export async function runJob(db, job, { onlyIfDue = false, signal: stopping } = {}) {
  const lease = await takeLease(db, job.name, onlyIfDue && job.dueSince(Date.now()));
  if (!lease) return null;

  const interruption = new AbortController();
  const interrupt = () => interruption.abort();
  stopping?.addEventListener("abort", interrupt);
  if (stopping?.aborted) interrupt();
  const renewal = setInterval(
    () => renewLease(db, lease).then((held) => held || interrupt(), interrupt),
    (LEASE_SECONDS * SECOND) / 3,
  );

  try {
    const result = await job.run({ signal: interruption.signal });
    await recordSuccess(db, lease, result);
    return { result };
  } catch (error) {
    await (interruption.signal.aborted ? dropLease(db, lease) : recordFailure(db, lease, error));
    return { error };
  } finally {
    clearInterval(renewal);
    stopping?.removeEventListener("abort", interrupt);
  }
}
