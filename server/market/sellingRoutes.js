import * as z from "zod";
import { id, instant } from "../../domain/schemas/fields.js";
import { listingChangesSchema, newListingSchema } from "../../domain/schemas/market.js";
import { createWordFilter } from "../access/blockedWords.js";
import { pageQuery, toPage } from "../http/paging.js";
import { listOwnListings } from "./queries.js";
import { changeListing, confirmStillForSale, createListing, deleteListing } from "./selling.js";

const params = z.object({ id });

export function sellingRoutes({ db, settings }) {
  const refuseBlockedWords = createWordFilter(settings.blockedWords);

  function screened(fields) {
    const { title, description, pickupPlace, courseCode } = fields;
    refuseBlockedWords({ title, description, pickupPlace, courseCode });
    return fields;
  }

  return [
    {
      method: "POST",
      path: "/listings",
      summary: "Puts something on sale. A repeated clientId answers with the first listing",
      access: "account",
      rateLimit: { count: 120, seconds: 3600 },
      body: newListingSchema,
      status: 201,
      handle: ({ viewer, body }) => createListing(db, viewer, screened(body)),
    },
    {
      method: "PATCH",
      path: "/listings/:id",
      summary: "Edits your listing, reserves it, marks it sold, or undoes the sale",
      access: "account",
      rateLimit: { count: 600, seconds: 3600 },
      params,
      body: listingChangesSchema,
      handle: ({ viewer, params, body }) => changeListing(db, viewer, params.id, screened(body)),
    },
    {
      method: "DELETE",
      path: "/listings/:id",
      summary: "Deletes your listing and its photos, which closes its threads",
      access: "account",
      params,
      handle: ({ viewer, params }) => deleteListing(db, viewer, params.id),
    },
    {
      method: "POST",
      path: "/listings/:id/confirm",
      summary: "Says that your listing is still for sale",
      access: "account",
      rateLimit: { count: 120, seconds: 3600 },
      params,
      handle: ({ viewer, params }) => confirmStillForSale(db, viewer, params.id),
    },
    {
      method: "GET",
      path: "/me/listings",
      summary: "Your listings, sold and hidden ones too. `stale` marks those untouched for 30 days",
      access: "account",
      query: z.object(pageQuery([z.boolean(), instant, id])),
      async handle({ viewer, query }) {
        const rows = await listOwnListings(db, viewer.id, query);
        const page = toPage(rows, query.limit, ({ unsold, listing }) => [unsold, listing.createdAt, listing.id]);
        return { ...page, items: page.items.map(({ listing, stale }) => ({ ...listing, stale })) };
      },
    },
  ];
}
