import * as z from "zod";
import { LISTING_CATEGORIES, LISTING_SORTS, MAX_PRICE_CENTS } from "../../domain/listings.js";
import { commaList, id, instant, searchText } from "../../domain/schemas/fields.js";
import { createSharedList } from "../access/sharedList.js";
import { pageQuery, toPage } from "../http/paging.js";
import { orNotFound } from "../http/refusals.js";
import { gridPosition, listGrid } from "./gridQueries.js";
import { findListing, findSeller } from "./queries.js";

const gridQuery = z.object({
  q: searchText.optional().describe("Words of the title or description, a course code or an ISBN."),
  category: commaList(LISTING_CATEGORIES, `category takes ${LISTING_CATEGORIES.join(", ")}.`).optional(),
  free: z.stringbool({ error: "free is true or false." }).optional(),
  sellerId: id.optional(),
  sort: z
    .enum(LISTING_SORTS, { error: `sort takes ${LISTING_SORTS.join(", ")}.` })
    .optional()
    .describe("newest by default."),
  ...pageQuery([z.boolean(), z.int().min(0).max(MAX_PRICE_CENTS), instant, id], { defaultLimit: 30 }),
});

export function browsingRoutes({ db }) {
  const gridPage = createSharedList(db, ["listings", "users"], (listing) => listing.sellerId);

  return [
    {
      method: "GET",
      path: "/listings",
      summary: "Listings on sale, then those sold in the last 7 days",
      access: "anyone",
      query: gridQuery,
      handle: ({ viewer, query, request }) =>
        gridPage(viewer, request.url, async (reader) =>
          toPage(await listGrid(db, reader, { ...query, categories: query.category }), query.limit, gridPosition),
        ),
    },
    {
      method: "GET",
      path: "/listings/:id",
      summary: "One listing",
      access: "anyone",
      params: z.object({ id }),
      handle: ({ viewer, params }) => findListing(db, viewer, params.id).then(orNotFound("listing")),
    },
    {
      method: "GET",
      path: "/sellers/:id",
      summary: "A seller's name and counts. GET /listings?sellerId= gives their listings",
      access: "anyone",
      params: z.object({ id }),
      handle: ({ viewer, params }) => findSeller(db, viewer, params.id).then(orNotFound("seller")),
    },
  ];
}
