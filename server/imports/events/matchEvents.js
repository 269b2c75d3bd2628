import { groupBy, groupsOf } from "../../../domain/groupBy.js";
import { campusDate } from "../../../domain/time.js";
import { isReworded } from "./meaning/rewording.js";

// LiveWhale and WordPress build a UID from a lasting number and the event's times.
const TIMES_IN_UID = /^\d{8}T\d{6}Z-(?=\d+@)|(?<=^\d+)-\d{9,10}-\d{9,10}(?=@)/;
// Titles are compared each with each, which takes quadratic time.
const MOST_COMPARISONS_A_START = 400;

const lastingId = ({ externalId }) => externalId.replace(TIMES_IN_UID, "");
const linkOf = ({ sourceUrl }) => sourceUrl;
const alone = (items, keyOf) => groupsOf(items, keyOf).flatMap((group) => (group.length === 1 ? group : []));

/**
 * Finds the stored row of each fetched event, so that its id and its saves carry over.
 * Gives `{pairs, missing}`: a Map from event to row, and the rows that the feed no longer has.
 * `pageUrl` is the link of events that have none, and `mayBeGone(row)` tells whether a row's absence means anything.
 */
export function matchEvents(events, rows, { now, timeZone, pageUrl, mayBeGone }) {
  const pairs = new Map();
  const missing = new Set(rows);

  function pair(event, row) {
    pairs.set(event, row);
    missing.delete(row);
  }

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
      for (const [index, row] of found.slice(0, group.length).entries()) pair(group[index], row);
    }
  }
  // Telling a campus date is slow, and several passes need it.
  const days = new Map();
  const dayOf = ({ start }) => days.get(start) ?? days.set(start, campusDate(start, timeZone)).get(start);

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

  // Another id and another title.
  const dropped = (row) => missing.has(row) && row.start > now && mayBeGone(row);
  const unpaired = (event) => !pairs.has(event);
  if (rows.some(dropped) && events.some(unpaired)) {
    const [linkedEvents, linkedRows] = [events, rows].map((items) => withOwnPage(items, pageUrl));
    const pairByPage = (keyOf) => pairBy(keyOf, { among: linkedEvents, candidates: linkedRows.filter(dropped) });
    const pairByTitle = (among, candidates, shared) => {
      for (const match of rewordings(among.filter(unpaired), candidates.filter(dropped), shared)) pair(...match);
    };
    pairByPage((it) => [it.sourceUrl, it.start]);
    pairByPage((it) => [it.sourceUrl, it.location, dayOf(it)]);
    pairByTitle(events, rows, { samePage: false });
    pairByTitle(alone(linkedEvents, linkOf), alone(linkedRows, linkOf), { samePage: true });
  }

  return { pairs, missing: [...missing] };
}

/** Those whose link serves one event or series only, unlike a club's site. */
const withOwnPage = (items, pageUrl) =>
  groupsOf(items, linkOf)
    .filter(([first, ...rest]) => linkOf(first) !== pageUrl && rest.every((it) => it.seriesKey === first.seriesKey))
    .flat();

/** The `[event, row]` that share their page, or else their start, and read as one event and as no other. */
function rewordings(events, rows, shared) {
  const keyOf = shared.samePage ? linkOf : (it) => it.start;
  const stored = groupBy(rows, keyOf);
  const matches = groupsOf(events, keyOf).flatMap((group) => {
    const found = stored.get(keyOf(group[0])) ?? [];
    if (group.length * found.length > MOST_COMPARISONS_A_START) return [];
    return group.flatMap((event) => found.filter((row) => isReworded(event, row, shared)).map((row) => [event, row]));
  });
  const matchedOnce = new Set(alone(matches.flat(), (it) => it));
  return matches.filter((match) => match.every((it) => matchedOnce.has(it)));
}
