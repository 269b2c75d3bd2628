import { randomUUID } from "node:crypto";
import { pictureType } from "../../../domain/pictures.js";
import { FeedError } from "../FeedError.js";
import { findDuplicates } from "./duplicates.js";
import { fetchEvents } from "./fetchEvents.js";
import { matchEvents } from "./matchEvents.js";
import * as queries from "./queries.js";

const EVENTS_A_STATEMENT = 1000;
const TOO_MANY_TO_VANISH = 10;

/** Fetches one source and brings its events up to date in one transaction. Resolves to `{counts, warnings}`. */
export async function importEvents({ db, settings }, source, { signal, now = Date.now() } = {}) {
  const { timeZone } = settings.campus;
  const copies = await queries.listCopies(db, source.id);
  const feed = await fetchEvents(source, { timeZone, now, copies, signal });

  const counts = await db.transaction(async (tx) => {
    await queries.lockImports(tx);
    const changes = await store(tx, source.id, feed, { now, timeZone, signal });
    await queries.keepCopies(tx, source.id, feed.copies);
    await foldDuplicates(tx, timeZone);
    return changes;
  });
  return { counts, warnings: feed.warnings };
}

async function store(tx, sourceId, feed, { now, timeZone, signal }) {
  const { events, skippedIds, pageUrl, completeUntil = Infinity } = feed;
  const rows = await queries.listStored(tx, sourceId);
  const ahead = rows.filter((row) => row.start > now && !row.removed).length;
  if (events.length === 0 && ahead >= TOO_MANY_TO_VANISH) {
    throw new FeedError(`The feed is empty, though it had ${ahead} upcoming events. They were kept.`);
  }

  const skipped = new Set(skippedIds);
  const mayBeGone = (row) => !skipped.has(row.externalId) && row.start < completeUntil;
  const { pairs, missing } = matchEvents(events, rows, { now, timeZone, pageUrl, mayBeGone });
  const changed = events.filter(
    (event) => pairs.get(event)?.fingerprint !== event.fingerprint || pairs.get(event).removed,
  );
  for (let at = 0; at < changed.length; at += EVENTS_A_STATEMENT) {
    signal?.throwIfAborted();
    const batch = changed.slice(at, at + EVENTS_A_STATEMENT).map((event) => asRow(event, pairs.get(event)));
    await queries.writeEvents(tx, sourceId, batch);
  }

  const gone = missing.filter(mayBeGone).map((row) => row.id);
  const removed = await queries.hideRemoved(tx, gone, now);
  await queries.deleteLongPast(tx, gone, now);

  const added = events.length - pairs.size;
  const upcoming = events.filter((event) => event.end > now && !event.cancelled).length;
  return { events: events.length, upcoming, added, updated: changed.length - added, removed };
}

function asRow(event, { id = randomUUID(), correctedCategory: category } = {}) {
  if (!category) return { ...event, id };
  const freeFood = event.freeFood || category === "free_food";
  return { ...event, id, category, freeFood, picture: pictureType({ ...event, category }) };
}

/** Makes one card of an event that several sources list. Saves follow the card, so that nobody loses a reminder. */
async function foldDuplicates(tx, timeZone) {
  const events = await queries.listPossibleTwins(tx);
  // A card that a moderator hid keeps its place even once its source drops it, or its twin would bring it back.
  const removedIds = new Set(events.filter((event) => event.removed && !event.hiddenByModerator).map(({ id }) => id));
  const standing = events.filter(({ id }) => !removedIds.has(id));
  const cards = findDuplicates(standing, timeZone);

  const changes = events
    .filter(({ id, duplicateOf }) => duplicateOf !== (cards.get(id) ?? null))
    .map(({ id }) => ({ id, card: cards.get(id) }));
  if (changes.length === 0) return;
  const successions = standing
    .filter(({ duplicateOf }) => removedIds.has(duplicateOf))
    .map(({ id, duplicateOf }) => ({ id: duplicateOf, card: cards.get(id) ?? id }));
  await queries.setDuplicates(tx, changes);
  await queries.moveSaves(tx, [...successions, ...changes.filter(({ card }) => card)]);
}

/** Treats the upcoming events of sources that are no longer in the settings as removed. */
export const retireDroppedSources = ({ db, settings }) =>
  db.transaction(async (tx) => {
    const sourceIds = settings.eventSources.map((source) => source.id);
    await queries.lockImports(tx);
    await queries.deleteOtherCopies(tx, sourceIds);
    const removed = await queries.hideOtherSources(tx, sourceIds, Date.now());
    if (removed > 0) await foldDuplicates(tx, settings.campus.timeZone);
  });
