import { createReadStream } from "node:fs";
import { STATUS_CODES } from "node:http";
import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import { setTimeout as wait } from "node:timers/promises";
import { isWebAddress, toUrl } from "./addresses.js";
import { FeedError } from "./FeedError.js";

// Each import's thread loads axios anew, and its CommonJS build is much quicker to load.
const axios = createRequire(import.meta.url)("axios");

export const MAX_FEED_BYTES = 25_000_000;
const TIMEOUT_MS = 60_000;
const LONGEST_PAUSE_MS = 30_000;
const ATTEMPTS = 3;

// LiveWhale folds long calendar lines in the middle of a character, which must be joined again before decoding.
const FOLD_INSIDE_CHARACTER = /(?<=[\x80-\xff])\r?\n[ \t](?=[\x80-\xbf])/g;

const decodeText = (bytes) =>
  new TextDecoder().decode(Buffer.from(bytes.toString("latin1").replace(FOLD_INSIDE_CHARACTER, ""), "latin1"));

const tooLarge = () => new FeedError("The feed is over 25 MB.");

/**
 * Fetches one whole document from an http(s) or webcal address, or from a file.
 * Gives `{text, validators}`, or `{unchanged: true}` when the `validators` of an earlier answer still hold.
 * Throws a FeedError for anything but a complete, successful answer.
 */
export async function download(address, { headers, signal, validators, timeoutMs = TIMEOUT_MS } = {}) {
  if (!isWebAddress(address)) return { text: decodeText(await readLocalFile(address)) };

  const url = toUrl(address);
  const conditions = { "If-None-Match": validators?.etag, "If-Modified-Since": validators?.lastModified };

  for (let attempt = 1; ; attempt += 1) {
    const answer = await request(url, { headers: { ...conditions, ...headers }, signal, timeoutMs });
    if (answer.status === 304 && validators) return { unchanged: true };
    if (answer.status === 200) return { text: decodeText(answer.data), validators: validatorsOf(answer) };

    const retryAfterMs = pauseAskedFor(answer);
    const worthWaiting = retryAfterMs <= LONGEST_PAUSE_MS && attempt < ATTEMPTS;
    if (!worthWaiting) {
      const { status } = answer;
      const name = STATUS_CODES[status] ?? "unknown";
      throw new FeedError(`${url.host} answered HTTP ${status} (${name}).`, { status, retryAfterMs });
    }
    await wait(retryAfterMs, undefined, { signal });
  }
}

async function readLocalFile(path) {
  const bytes = await buffer(createReadStream(path, { end: MAX_FEED_BYTES })).catch((cause) => {
    const reason = { ENOENT: "there is no such file", EISDIR: "it is a folder" }[cause.code] ?? cause.code;
    throw new FeedError(`Cannot read ${path}: ${reason}.`, { cause });
  });
  if (bytes.length > MAX_FEED_BYTES) throw tooLarge();
  return bytes;
}

async function request(url, { headers, signal, timeoutMs }) {
  // A deadline for the whole answer: axios's own timeout would let a source drip bytes forever.
  const deadline = AbortSignal.timeout(timeoutMs);
  try {
    return await axios.get(url.href, {
      headers: { "User-Agent": "Belltower (campus app)", Accept: "*/*", ...headers },
      signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
      responseType: "arraybuffer",
      maxContentLength: MAX_FEED_BYTES,
      maxRedirects: 5,
      validateStatus: null,
    });
  } catch (error) {
    signal?.throwIfAborted();
    // Only the host is named and the cause is left out: addresses and headers can hold the source's secret key.
    if (deadline.aborted)
      throw new FeedError(`${url.host} did not finish answering within ${timeoutMs / 1000} s.`, { unreachable: true });
    if (error.message.includes("maxContentLength")) throw tooLarge();
    if (error.response) throw new FeedError(`The answer from ${url.host} was cut short.`);
    throw new FeedError(`Cannot reach ${url.host} (${error.code ?? error.message}).`, { unreachable: true });
  }
}

function validatorsOf({ headers }) {
  const { etag, "last-modified": lastModified } = headers;
  return etag || lastModified ? { etag, lastModified } : undefined;
}

/** Retry-After is either seconds or a date. */
function pauseAskedFor({ headers }) {
  const value = headers["retry-after"] ?? "";
  const pause = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(pause) ? undefined : Math.max(pause, 0);
}
