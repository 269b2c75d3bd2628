import { FeedError } from "../FeedError.js";
import { plainLine } from "../plainText.js";
import { digest } from "./digest.js";

const MAX_EVENTS = 100_000;
const STORABLE_ID = /^[^\p{Cc}\p{Cs}]{1,400}$/u;

export function refuseTooMany(count) {
  if (count > MAX_EVENTS) throw new FeedError("The feed has more than 100,000 events.");
}

/**
 * What a reader found in one document. An entry is one occurrence in the source's own words: `{externalId,
 * occurrence, title, description, location, organizer, link, labels, start, end, allDay, cancelled}`.
 */
export class Page {
  entries = [];
  warnings = [];
  /** Events that are there but cannot be read. Their earlier copies are not treated as removed. */
  skippedIds = [];
  readable = 0;
  /** For a paged format, how many rows this page had, the size that it gave for the whole, and whether more follows. */
  rows;
  total;
  more = false;
  /** For a feed that its publisher cut off, the start of its last event. Later ones are not treated as removed. */
  completeUntil;
  /** What the feed says of itself: its web site, and whether it is a schedule of games. */
  siteUrl;
  athletics = false;

  /** Adds the entries that `read` gives for one event. If it refuses, the rest of the feed still imports. */
  add({ externalId: id, title }, read) {
    const externalId = STORABLE_ID.test(id) ? id : digest(id);
    try {
      for (const entry of read()) this.entries.push({ externalId, occurrence: "", ...entry });
      this.readable += 1;
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      this.skippedIds.push(externalId);
      this.warnings.push(`Skipped "${plainLine(title).slice(0, 80) || externalId}": ${error.message}.`);
    }
    refuseTooMany(this.entries.length);
  }
}
