import { groupBy } from "../../../domain/groupBy.js";
import { campusDate } from "../../../domain/time.js";

// LiveWhale and WordPress build a UID from a lasting number and the event's times.
const TIMES_IN_UID = /^\d{8}T\d{6}Z-(?=\d+@)|(?<=^\d+)-\d{9,10}-\d{9,10}(?=@)/;

const lastingId = ({ externalId }) => externalId.replace(TIMES_IN_UID, "");

/**
 * Finds the stored row of each fetched event, so that its id and its saves carry over.
 * Gives `{pairs, missing}`: a Map from event to row, and the rows that the feed no longer has.
 */
export function matchEvents(events, rows, { now, timeZone }) {
  const pairs = new Map();
  const missing = new Set(rows);

  /** Pairs what is still unpaired and shares a key, unless the key leaves a choice. */
  function pairBy(keyOf, { among = events, candidates = missing, inOrder = false } = {}) {
    if (missing.size === 0 || pairs.size === events.length) return;
    const key = (item) => keyOf(item).join("\n");
    const stored = groupBy(candidates, key);
    for (const [shared, group] of groupBy(
      among.filter((event) => !pairs.has(event)),
      key,
    )) {
      const found = stored.get(shared) ?? [];
      if (!inOrder && (group.length > 1 || found.length > 1)) continue;
      for (const [index, row] of found.slice(0, group.length).entries()) {
        pairs.set(group[index], row);
        missing.delete(row);
      }
    }
  }
  const dayOf = ({ start }) => campusDate(start, timeZone);
  const alone = (items, keyOf) => [...groupBy(items, keyOf).values()].filter((group) => group.length === 1).flat();

  pairBy((it) => [it.externalId, it.occurrence]);
  // The same time under another id.
  pairBy((it) => [lastingId(it), it.start]);
  pairBy((it) => [it.seriesKey, it.start, it.location], { inOrder: true });
  pairBy((it) => [it.seriesKey, it.start]);
  // Another time on the same day.
  pairBy((it) => [lastingId(it), dayOf(it)]);
  pairBy((it) => [it.seriesKey, it.location, dayOf(it)]);
  pairBy((it) => [it.seriesKey, dayOf(it)], { candidates: [...missing].filter((row) => row.start > now) });
  // Another day. Only an event that stands alone can be told to have moved: in a series this would be the next date.
  pairBy((it) => [lastingId(it)], {
    among: alone(events, lastingId).filter((event) => !event.occurrence),
    candidates: alone(rows, lastingId).filter((row) => missing.has(row) && !row.occurrence),
  });
  const page = (it) => `${it.seriesKey} ${it.sourceUrl}`;
  pairBy((it) => [page(it)], {
    among: alone(events, page).filter((event) => !event.occurrence),
    candidates: alone(rows, page).filter((row) => missing.has(row) && row.start > now),
  });

  return { pairs, missing: [...missing] };
}
