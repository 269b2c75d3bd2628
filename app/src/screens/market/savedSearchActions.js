import { useOnline } from "../../utils/connectivity";
import { deleteSavedSearch, fetchSavedSearches, postSavedSearch, postSearchSeen } from "./api";
import { setFilters, useMarket } from "./store";

const changeSearches = (change) =>
  useMarket.setState(({ savedSearches }) => ({ savedSearches: change(savedSearches) }));

const identityOf = ({ q, categories, free }) =>
  JSON.stringify([q.trim().replace(/\s+/g, " ").toLowerCase(), [...categories].sort(), free]);

export const useIsSaved = (filters) =>
  useMarket(({ savedSearches }) => savedSearches.some((search) => identityOf(search) === identityOf(filters)));

export async function loadSavedSearches() {
  const { items } = await fetchSavedSearches();
  changeSearches(() => items);
}

export async function saveSearch(filters) {
  const saved = await postSavedSearch(filters);
  changeSearches((searches) => [saved, ...searches.filter(({ id }) => id !== saved.id)]);
}

export async function removeSavedSearch(id) {
  await deleteSavedSearch(id);
  changeSearches((searches) => searches.filter((search) => search.id !== id));
}

/** Sets the grid's filters to a saved search, whose matches then count as seen. */
export async function applySavedSearch({ id, q, categories, free, newCount }) {
  setFilters({ q, categories, free, sort: "newest" });
  if (newCount === 0 || !useOnline.getState()) return;
  changeSearches((searches) => searches.map((search) => (search.id === id ? { ...search, newCount: 0 } : search)));
  // If this fails the count only comes back, which is no reason to withhold the search.
  await postSearchSeen(id).catch(() => {});
}
