import { PackedJson } from "../http/json.js";

/**
 * Caches the pages of a list that differs between people only by their blocks. Returns
 * `page(viewer, key, load)`, where `load(viewer)` resolves to `{ items, nextCursor }`.
 * The guest's page is also right for anyone who has blocked none of its authors.
 */
export function createSharedList(db, tables, authorOf) {
  const cached = db.cache(tables);

  return async function page(viewer, key, load) {
    const { packed, authors } = await cached(key, async () => {
      const guestPage = await load(null);
      return { packed: new PackedJson(guestPage), authors: new Set(guestPage.items.map(authorOf)) };
    });
    return viewer?.blockedIds.some((id) => authors.has(id)) ? load(viewer) : packed;
  };
}
