import { LRUCache } from "lru-cache";

// Counted from the start of a load, so another process's write shows within a second.
const LIFETIME_MS = 900;

/**
 * Returns `cached(key, load)`. It empties as soon as this process commits to one of `tables`,
 * each of which needs an announce_change trigger.
 */
export function createCache(changes, tables) {
  const loads = new LRUCache({ max: 500, ttl: LIFETIME_MS, ttlAutopurge: true });
  for (const table of tables) changes.on(table, () => loads.clear());

  return function cached(key, load) {
    // Keeping the promise lets simultaneous readers share one load, and lets a write drop a load under way.
    let loading = loads.get(key);
    if (!loading) {
      loading = load();
      loads.set(key, loading);
      loading.catch(() => loads.delete(key));
    }
    return loading;
  };
}
