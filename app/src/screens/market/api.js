import { http } from "../../utils/http";

const listingPath = (id) => `/listings/${encodeURIComponent(id)}`;

export const fetchListings = ({ q, categories, free, sellerId, sort }, cursor) =>
  http.get("/listings", {
    params: {
      q: q || undefined,
      category: categories?.join() || undefined,
      free: free || undefined,
      sellerId,
      sort,
      cursor,
    },
  });

export const fetchListing = (id) => http.get(listingPath(id));
export const fetchMyListings = (cursor) => http.get("/me/listings", { params: { cursor } });
export const fetchSeller = (id) => http.get(`/sellers/${encodeURIComponent(id)}`);

export const postListing = (fields) => http.post("/listings", fields);
export const patchListing = (id, changes) => http.patch(listingPath(id), changes);
export const deleteListing = (id) => http.delete(listingPath(id));
export const postStillForSale = (id) => http.post(`${listingPath(id)}/confirm`);

export const fetchSavedSearches = () => http.get("/saved-searches");
export const postSavedSearch = ({ q, categories, free }) => http.post("/saved-searches", { q, categories, free });
export const postSearchSeen = (id) => http.post(`/saved-searches/${id}/seen`);
export const deleteSavedSearch = (id) => http.delete(`/saved-searches/${id}`);
