import { setTimeout as sleep } from "node:timers/promises";

/** Repeats `check` until it stops throwing, and resolves to its result. The limit is generous for slow machines. */
export async function eventually(check, { timeout = 30_000 } = {}) {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
