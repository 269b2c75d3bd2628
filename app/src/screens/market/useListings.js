import { useMemo } from "react";
import { filterListings } from "../../../../domain/listingSearch";
import { useHasSettled } from "../../utils/useHasSettled";
import { useNow } from "../../utils/useNow";
import { usePagedList } from "../../utils/usePagedList";
import { useRefresh } from "../../utils/useRefresh";
import { useModeration } from "../moderation/store";
import { loadListing, loadListings, loadMyListings, useMarket } from "./store";

const TYPING_PAUSE_MS = 200;

/** Listings as they stand after any edit, deletion or block made since they were fetched. */
function useUpToDate(listings) {
  const seen = useMarket((state) => state.seen);
  const deletedIds = useMarket((state) => state.deletedIds);
  const blockedIds = useModeration((state) => state.blockedIds);
  return useMemo(() => {
    const latest = new Map(seen.map((listing) => [listing.id, listing]));
    return listings
      .filter(({ id, sellerId }) => !deletedIds.includes(id) && !blockedIds.includes(sellerId))
      .map((listing) => (latest.get(listing.id)?.updatedAt > listing.updatedAt ? latest.get(listing.id) : listing));
  }, [listings, seen, deletedIds, blockedIds]);
}

/** The grid for a `query` of stable identity. Saved listings answer at once, and are all there is when offline. */
export function useListings(query) {
  const now = useNow();
  const seen = useMarket((state) => state.seen);
  const cached = useMemo(() => filterListings(seen, query, now), [seen, query, now]);
  const paused = useHasSettled(query.q, TYPING_PAUSE_MS);
  const list = usePagedList((cursor) => loadListings(query, cursor), { key: query, cached, enabled: paused });
  return { ...list, items: useUpToDate(list.items), loading: list.loading || !paused };
}

export function useMyListings() {
  const list = usePagedList(loadMyListings, { cached: useMarket((state) => state.mine) });
  return { ...list, items: useUpToDate(list.items) };
}

export function useListing(id) {
  const status = useRefresh(() => loadListing(id), { key: id });
  const saved = useMarket(({ seen, mine }) => [...seen, ...mine].find((listing) => listing.id === id));
  const known = status.error?.status === 404 ? undefined : (status.data ?? saved);
  const [listing] = useUpToDate(known ? [known] : []);
  return { listing, status };
}
