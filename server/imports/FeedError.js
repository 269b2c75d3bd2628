/** A source could not be fetched or read. The message is a sentence fit to show to an operator or a moderator. */
export class FeedError extends Error {
  /**
   * @param {string} message
   * @param {{cause?: unknown, status?: number, retryAfterMs?: number, unreachable?: boolean}} [details]
   *   `status` is the source's HTTP status, `retryAfterMs` how long it asked to be left alone, and `unreachable` that
   *   it gave no answer at all.
   */
  constructor(message, { cause, status, retryAfterMs, unreachable } = {}) {
    super(message, { cause });
    Object.assign(this, { name: "FeedError", status, retryAfterMs, unreachable });
  }
}
