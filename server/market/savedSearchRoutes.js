import * as z from "zod";
import { MAX_SAVED_SEARCHES } from "../../domain/listings.js";
import { id } from "../../domain/schemas/fields.js";
import { savedSearchSchema } from "../../domain/schemas/market.js";
import { inTurn } from "../access/inTurn.js";
import { wholeList } from "../http/paging.js";
import { conflict, notFound } from "../http/refusals.js";
import { countNewMatches } from "./gridQueries.js";
import { deleteSavedSearch, listSavedSearches, markSearchSeen, upsertSavedSearch } from "./savedSearchQueries.js";

async function listWithCounts(db, viewer) {
  const searches = await listSavedSearches(db, viewer.id);
  // One at a time, so that one person's twenty searches do not take every database connection.
  for (const search of searches) search.newCount = await countNewMatches(db, viewer, search);
  return wholeList(searches);
}

const saveSearch = (db, viewer, search) =>
  inTurn(db, viewer, async (tx) => {
    const saved = await upsertSavedSearch(tx, viewer.id, search);
    if ((await listSavedSearches(tx, viewer.id)).length <= MAX_SAVED_SEARCHES) return { ...saved, newCount: 0 };
    throw conflict("saved_search_limit", `You can keep ${MAX_SAVED_SEARCHES} saved searches. Remove one first.`);
  });

export const savedSearchRoutes = ({ db }) => [
  {
    method: "GET",
    path: "/saved-searches",
    summary: "Your saved marketplace searches, each with its count of new matches",
    access: "account",
    handle: ({ viewer }) => listWithCounts(db, viewer),
  },
  {
    method: "POST",
    path: "/saved-searches",
    summary: "Saves a marketplace search",
    access: "account",
    rateLimit: { count: 120, seconds: 3600 },
    body: savedSearchSchema,
    status: 201,
    handle: ({ viewer, body }) => saveSearch(db, viewer, body),
  },
  {
    method: "POST",
    path: "/saved-searches/:id/seen",
    summary: "Starts a saved search's count of new matches again",
    access: "account",
    params: z.object({ id }),
    async handle({ viewer, params }) {
      if (!(await markSearchSeen(db, viewer.id, params.id))) throw notFound("saved search");
    },
  },
  {
    method: "DELETE",
    path: "/saved-searches/:id",
    summary: "Removes a saved search",
    access: "account",
    params: z.object({ id }),
    async handle({ viewer, params }) {
      await deleteSavedSearch(db, viewer.id, params.id);
    },
  },
];
