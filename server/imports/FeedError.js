/** A source could not be fetched or read. The message is a sentence fit to show to an operator or a moderator. */
export class FeedError extends Error {
  /**
   * @param {string} message
   * @param {{cause?: unknown, status?: number, retryAfterMs?: number}} [details]
   *   `status` is the source's HTTP status, and `retryAfterMs` how long it asked to be left alone.
   */
  constructor(message, { cause, status, retryAfterMs } = {}) {
    super(message, { cause });
    this.name = "FeedError";
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}
