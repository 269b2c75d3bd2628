import { hasEnded, QUICK_PICKS } from "../../../../../domain/events";
import { searchEntries } from "../state/search";

/** `matching` passes every filter. `alsoFreeFood` offers food too, and is kept out only by the category chips. */
export function applyFilters(entries, { query, categories, pick, allFreeFood }, { now, today, timeZone }) {
  const isPicked = pick ? QUICK_PICKS[pick].matcher(today, timeZone) : () => true;
  const wantsFood = categories.includes("free_food");
  const hasChip = ({ event }) => categories.length === 0 || categories.includes(event.category);
  const isCandidate = (entry) =>
    (hasChip(entry) || (wantsFood && entry.event.freeFood)) &&
    (entry.first > today || !hasEnded(entry.event, now)) &&
    isPicked(entry.event);

  const found = searchEntries(entries.filter(isCandidate), query);
  if (!wantsFood || allFreeFood) return { matching: found, alsoFreeFood: [] };
  return { matching: found.filter(hasChip), alsoFreeFood: found.filter((entry) => !hasChip(entry)) };
}
