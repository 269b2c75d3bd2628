import { setMaxListeners } from "node:events";
import { SECOND } from "../../domain/time.js";
import { listJobStates } from "./queries.js";
import { runJob } from "./runJob.js";

const TICK_MS = 2 * SECOND;

// Spares the database a write for each idle job. Taking the lease is what decides.
function looksDue(job, state, now) {
  if (!state) return true;
  return !state.running && (state.retryAt ? state.retryAt <= now : !(state.succeededAt >= job.dueSince(now)));
}

/** Runs jobs in the background: those that are due once `start` is called, and any one through `runNow`. */
export function createScheduler(db, log) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const underWay = new Set();
  let timer;

  function track(work) {
    const settled = work.catch((error) => log.warn(`Jobs are on hold. ${error.message}`));
    underWay.add(settled);
    settled.then(() => underWay.delete(settled));
    return work;
  }

  async function run(job, onlyIfDue) {
    const outcome = await runJob(db, job, { onlyIfDue, signal: stopping.signal });
    if (outcome?.error && !stopping.signal.aborted) log.warn(`${job.name} failed. ${outcome.error.message}`);
    return outcome;
  }

  async function runDue(jobs) {
    const states = new Map((await listJobStates(db)).map((state) => [state.name, state]));
    const due = jobs.filter((job) => looksDue(job, states.get(job.name), Date.now()));
    if (!stopping.signal.aborted) for (const job of due) track(run(job, true));
  }

  return {
    start(jobs) {
      track(runDue(jobs));
      timer = setInterval(() => track(runDue(jobs)), TICK_MS);
    },

    /** Resolves as `runJob` does. A caller need not wait for it. */
    runNow: (job) => track(run(job, false)),

    async stop() {
      clearInterval(timer);
      stopping.abort();
      await Promise.all(underWay);
    },
  };
}
