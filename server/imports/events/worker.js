import { parentPort, workerData } from "node:worker_threads";
import { constants, gunzipSync, gzipSync } from "node:zlib";
import { download } from "../download.js";
import { FeedError } from "../FeedError.js";
import { digest } from "./digest.js";
import { readFeed } from "./readFeed.js";

// Handed over in parts, so that unpacking them never holds up the server's thread for long.
const EVENTS_A_MESSAGE = 500;

const { source, options, copies: earlierCopies } = workerData;
const copies = new Map();

/** A page that has not changed is read again from its copy, since the window and the settings may have. */
async function load(address) {
  const page = digest(address);
  const copy = earlierCopies.find((earlier) => earlier.page === page);
  parentPort.postMessage({ stage: "downloading" });
  const { text, validators, unchanged } = await download(address, { validators: copy?.validators });
  parentPort.postMessage({ stage: "reading" });
  if (unchanged) {
    copies.set(page, { page });
    return gunzipSync(copy.body).toString();
  }
  if (validators) copies.set(page, { page, validators, body: gzipSync(text, { level: constants.Z_BEST_SPEED }) });
  return text;
}

try {
  const { events, ...rest } = await readFeed(source, options, load);
  while (events.length > 0) {
    const part = events.splice(0, EVENTS_A_MESSAGE).map((event) => ({ ...event, fingerprint: digest(event) }));
    parentPort.postMessage({ events: part });
  }
  parentPort.postMessage({ done: { ...rest, copies: [...copies.values()] } });
} catch (error) {
  if (!(error instanceof FeedError)) throw error;
  parentPort.postMessage({ refusal: { ...error, message: error.message } });
}
