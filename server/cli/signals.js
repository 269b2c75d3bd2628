const SIGNALS = ["SIGINT", "SIGTERM"];
// Longer than requests get to finish, and shorter than the systemd unit waits.
const STOP_DEADLINE_MS = 20_000;

/** Aborts at Ctrl-C or SIGTERM, so that a command can tidy up. The same signal again ends it at once. */
export function abortOnSignal(message) {
  const interruption = new AbortController();
  for (const signal of SIGNALS) process.once(signal, () => interruption.abort(new Error(message)));
  return interruption.signal;
}

async function stop(close) {
  // Closing waits for the database, which may never answer.
  setTimeout(() => {
    console.error("error: Stopped without waiting any longer for the database or a job.");
    process.exit(1);
  }, STOP_DEADLINE_MS);
  await close();
  process.exit();
}

/** Closes a server and exits. A repeated signal changes nothing, since npm passes on the terminal's Ctrl-C. */
export function stopOnSignal(close) {
  let stopping;
  for (const signal of SIGNALS) process.on(signal, () => (stopping ??= stop(close)));
}
