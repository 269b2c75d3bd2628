/** Moderators are told when a source has gone this long without a good run. */
export const STALE_AFTER_HOURS = 36;

const SINGULAR = { events: "event", dishes: "dish", days: "day", meals: "meal" };

/** A run's counts as `{figure, label}`, in reading order: what the source has, then what changed. */
export function listCounts(counts) {
  const order = ["events", "upcoming", "dishes", "meals", "days", "added", "updated", "removed"];
  return order
    .filter((name) => name in counts)
    .map((name) => ({
      figure: counts[name].toLocaleString("en-US"),
      label: (counts[name] === 1 && SINGULAR[name]) || name,
    }));
}
