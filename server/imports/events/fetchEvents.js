import { on } from "node:events";
import { Worker } from "node:worker_threads";
import { SECOND } from "../../../domain/time.js";
import { FeedError } from "../FeedError.js";
import { repeatWindow } from "./window.js";

const LIMITS = { memoryMb: 512, readingMs: 60 * SECOND };

/**
 * Downloads and reads a source in a thread of its own, which has a cap on memory and time and takes the parsers with it
 * when it ends. Resolves to `readFeed`'s result, with the `copies` that make the next request conditional.
 * `from` and `to` are campus dates that replace the usual window for repeats.
 */
export async function fetchEvents(source, { timeZone, now, from, to, copies = [], signal, limits = LIMITS }) {
  const options = { timeZone, ...repeatWindow(timeZone, { now, from, to }) };
  const worker = new Worker(new URL("./worker.js", import.meta.url), {
    workerData: { source, options, copies },
    resourceLimits: { maxOldGenerationSizeMb: limits.memoryMb },
  });
  const overtime = new AbortController();
  const events = [];
  let timer;
  try {
    const messages = on(worker, "message", { signal: AbortSignal.any([overtime.signal, signal].filter(Boolean)) });
    for await (const [{ stage, events: part, done, refusal }] of messages) {
      if (refusal) throw new FeedError(refusal.message, refusal);
      if (done) return { events, ...done };
      if (part) events.push(...part);
      // A download has a time-out of its own.
      if (stage === "downloading") clearTimeout(timer);
      if (stage === "reading") timer = setTimeout(() => overtime.abort(), limits.readingMs);
    }
  } catch (error) {
    if (overtime.signal.aborted) throw new FeedError(`The feed took over ${limits.readingMs / SECOND} s to read.`);
    if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
    throw new FeedError(`The feed needs over ${limits.memoryMb} MB of memory to read.`);
  } finally {
    clearTimeout(timer);
    await worker.terminate();
  }
}
