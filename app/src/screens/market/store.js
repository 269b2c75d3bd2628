import { changedFields } from "../../../../domain/listings";
import { filterListings, inGridOrder } from "../../../../domain/listingSearch";
import { onSignOut } from "../../session";
import { createPersistedStore } from "../../utils/storage";
import {
  deleteListing,
  fetchListing,
  fetchListings,
  fetchMyListings,
  patchListing,
  postListing,
  postStillForSale,
} from "./api";

const MOST_SAVED_LISTINGS = 400;
const NO_FILTERS = { q: "", categories: [], free: false };

const areListings = (saved) =>
  saved.every((listing) => typeof listing?.title === "string" && Array.isArray(listing.photoKeys));

/** `seen` holds the public listings last fetched, latest first. Screens draw from it until the server answers. */
export const useMarket = createPersistedStore(
  "market",
  () => ({
    filters: { ...NO_FILTERS, sort: "newest" },
    seen: [],
    deletedIds: [],
    mine: [],
    savedSearches: [],
    draft: null,
  }),
  { device: ["seen"], personal: ["mine", "savedSearches", "draft"], checks: { seen: areListings, mine: areListings } },
);

export const setFilters = (changes) => useMarket.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));

export const clearFilters = () => setFilters(NO_FILTERS);

export const setDraft = (draft) => useMarket.setState({ draft });

// What a student looked for and at is theirs too.
onSignOut(() => useMarket.setState(useMarket.getInitialState()));

function remember(listings, outdated = []) {
  const replaced = new Set([...listings, ...outdated].map(({ id }) => id));
  // Its owner and moderators can open a hidden listing, but it belongs in no grid.
  const fresh = listings.filter(({ status }) => status !== "hidden");
  useMarket.setState(({ seen }) => ({
    seen: [...fresh, ...seen.filter(({ id }) => !replaced.has(id))].slice(0, MOST_SAVED_LISTINGS),
  }));
}

/** Fetches a page of the grid. A saved listing that belongs on that page but is not on it has gone, and is dropped. */
export async function loadListings(query, cursor) {
  const page = await fetchListings(query, cursor);
  const compare = inGridOrder(query.sort);
  const { items, nextCursor } = page;
  const belongs = (listing) =>
    (!cursor || (items.length > 0 && compare(items[0], listing) <= 0)) &&
    (!nextCursor || compare(listing, items.at(-1)) <= 0);
  remember(items, filterListings(useMarket.getState().seen, query, Date.now()).filter(belongs));
  return page;
}

export const loadNewestListings = () => loadListings(useMarket.getInitialState().filters);

export async function loadListing(id) {
  try {
    const listing = await fetchListing(id);
    remember([listing]);
    return listing;
  } catch (error) {
    if (error.status === 404) remember([], [{ id }]);
    throw error;
  }
}

export async function loadMyListings(cursor) {
  const page = await fetchMyListings(cursor);
  if (!cursor) useMarket.setState({ mine: page.items });
  return page;
}

function amendMine(id, news) {
  useMarket.setState(({ mine }) => ({
    mine: mine.map((own) => (own.id === id ? { ...own, ...news, stale: false } : own)),
  }));
}

export async function changeListing(id, changes) {
  const listing = await patchListing(id, changes);
  remember([listing]);
  amendMine(id, listing);
  return listing;
}

export async function createListing(fields, clientId) {
  let listing = await postListing({ ...fields, clientId });
  // An earlier try that seemed to fail may have arrived. Then this is its row, which the form may have outgrown.
  const outgrown = Object.keys(changedFields(fields, listing)).length > 0;
  // With none of its photos left, the draft has been reused for something else, which must not replace it.
  const sameThing = listing.status === "active" && listing.photoKeys.some((key) => fields.photoKeys.includes(key));
  if (!sameThing) listing = await postListing({ ...fields, clientId: fields.photoKeys[0] });
  else if (outgrown) listing = await patchListing(listing.id, fields);

  remember([listing]);
  useMarket.setState(({ mine }) => ({ mine: [listing, ...mine.filter(({ id }) => id !== listing.id)] }));
  return listing;
}

export async function removeListing(id) {
  await deleteListing(id);
  remember([], [{ id }]);
  useMarket.setState(({ mine, deletedIds }) => ({
    mine: mine.filter((own) => own.id !== id),
    deletedIds: [...deletedIds, id],
  }));
}

export async function confirmStillForSale(id) {
  await postStillForSale(id);
  amendMine(id);
}
