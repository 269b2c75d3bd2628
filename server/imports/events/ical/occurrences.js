import { DAY } from "../units.js";
import { midnightOf, wallOf } from "../wallClock.js";
import { repeatsBetween } from "./repeats.js";
import { localWall, spanAt } from "./schedule.js";

/**
 * Turns the VEVENTs that share a UID, each `{schedule, details, sequence}`, into one entry for each occurrence.
 * Rules are expanded between the instants `from` and `to`; whatever is listed by itself is always kept.
 */
export function occurrencesOf(components, { timeZone, from, to }) {
  const inOrder = components.toSorted((a, b) => a.sequence - b.sequence);
  const changes = inOrder.filter(({ schedule }) => schedule.replaces);
  const versions = inOrder.filter(({ schedule }) => !schedule.replaces);
  // A higher SEQUENCE revises the event. Rows with the same one are separate events that share a UID.
  const masters = versions.filter(({ sequence }) => sequence === versions.at(-1).sequence);

  const entry = ({ schedule, details }, wall, slot) => ({
    ...details,
    ...spanAt(wall, schedule, timeZone),
    occurrence: slot === undefined ? "" : new Date(slot).toISOString().slice(0, 19),
  });
  const listed = (component, slot) => entry(component, component.schedule.start.wall, slot);

  if (masters.length === 0) {
    const latest = new Map(changes.map((change) => [change.schedule.replaces.wall, change]));
    return [...latest].map(([slot, change]) => listed(change, slot));
  }
  const series = masters.findLast(({ schedule }) => schedule.rules.length + schedule.added.length > 0);
  if (!series && components.length === 1) return [listed(masters[0])];

  const main = series ?? masters.at(-1);
  const others = masters.filter((master) => master !== main && !(series && sameStart(master, main)));
  return [...others.flatMap((master) => seriesOf(master, [], from, to)), ...seriesOf(main, changes, from, to)]
    .map(({ component, wall, slot, fromRule }) => ({ fromRule, entry: entry(component, wall, slot) }))
    .filter(({ fromRule, entry: { start, end } }) => !fromRule || (start < to && (start >= from || end > from)))
    .map((item) => item.entry);
}

const sameStart = (a, b) => a.schedule.start.wall === b.schedule.start.wall;

/** A "slot" is the wall time that the series gives an occurrence. It still names the occurrence after a move. */
function seriesOf(master, changes, from, to) {
  const { start, length, rules, added, excluded } = master.schedule;
  const slotOf = (stamp) => {
    if (start.dateOnly) return midnightOf(localWall(stamp, start.timeZone));
    if (stamp.dateOnly) return stamp.wall + start.wall - midnightOf(start.wall);
    return stamp.timeZone === start.timeZone ? stamp.wall : wallOf(stamp.instant, start.timeZone);
  };
  const excludedSlots = new Set(excluded.map(slotOf));
  const excludedDays = new Set(excluded.filter((stamp) => stamp.dateOnly).map((stamp) => stamp.wall));
  const changed = new Map(changes.map((change) => [slotOf(change.schedule.replaces), inheriting(change, master)]));
  const lasting = [...changed].filter(([, change]) => change.schedule.replacesLater).sort(([a], [b]) => a - b);

  // A day's margin covers any zone's offset.
  const earliest = from - ((length?.days ?? 0) + 1) * DAY - Math.max(length?.ms ?? 0, 0);
  const byRule = rules.flatMap((rule) => repeatsBetween(rule, start, earliest, to + DAY));
  const byName = new Set(added.map(slotOf));

  return [...new Set([start.wall, ...byRule, ...byName, ...changed.keys()])]
    .filter((slot) => !excludedSlots.has(slot) && !excludedDays.has(midnightOf(slot)))
    .map((slot) => {
      const change = changed.get(slot);
      if (change) return { component: change, wall: change.schedule.start.wall, slot, fromRule: false };
      const [since, component] = lasting.findLast(([first]) => first < slot) ?? [start.wall, master];
      const wall = slot + component.schedule.start.wall - since;
      return { component, wall, slot, fromRule: rules.length > 0 && !byName.has(slot) };
    });
}

/** A changed occurrence may list only what changed. */
function inheriting({ schedule, details }, master) {
  const given = Object.entries(details).filter(([, value]) => value !== undefined);
  const cancelled = details.cancelled || master.details.cancelled;
  return {
    schedule: { ...schedule, length: schedule.length ?? master.schedule.length },
    details: { ...master.details, ...Object.fromEntries(given), cancelled },
  };
}
