import { isTextbook, MAX_ACTIVE_LISTINGS } from "../../domain/listings.js";
import { inTurn } from "../access/inTurn.js";
import { conflict, forbidden, invalid, orNotFound } from "../http/refusals.js";
import { attachPhotos } from "../media/queries.js";
import {
  confirmListing,
  countActiveListings,
  findByClientId,
  findListing,
  insertListing,
  markDeleted,
  updateListing,
} from "./queries.js";

const withOwnListing = (db, viewer, id, work) =>
  inTurn(db, viewer, async (tx) => {
    const listing = await findListing(tx, viewer, id).then(orNotFound("listing"));
    if (listing.sellerId !== viewer.id) throw forbidden("Only the seller can change this listing.");
    return work(tx, listing);
  });

async function refuseOverLimit(tx, sellerId) {
  if ((await countActiveListings(tx, sellerId)) < MAX_ACTIVE_LISTINGS) return;
  throw conflict(
    "listing_limit",
    `You can have ${MAX_ACTIVE_LISTINGS} active listings at a time. Mark one sold or delete one first.`,
  );
}

const fitCategory = (listing) => (isTextbook(listing) ? listing : { ...listing, courseCode: null, isbn: null });

export const createListing = (db, viewer, fields) =>
  inTurn(db, viewer, async (tx) => {
    const first = fields.clientId && (await findByClientId(tx, viewer.id, fields.clientId));
    if (first) return first;
    await refuseOverLimit(tx, viewer.id);
    const listing = await insertListing(tx, viewer.id, fitCategory({ description: "", ...fields }));
    await attachPhotos(tx, viewer.id, { listingId: listing.id }, listing.photoKeys);
    return listing;
  });

const hiddenListing = () => forbidden("This listing is hidden, so it can’t be changed. You can still delete it.");

export const changeListing = (db, viewer, id, changes) =>
  withOwnListing(db, viewer, id, async (tx, before) => {
    if (before.status === "hidden") throw hiddenListing();
    const wanted = fitCategory({ ...before, ...changes });
    const sold = wanted.status === "sold";
    if (sold && changes.reserved) throw invalid({ reserved: "A sold listing can’t be reserved." });
    if (before.status === "sold" && !sold) await refuseOverLimit(tx, viewer.id);

    const listing = await updateListing(tx, { ...wanted, reserved: wanted.reserved && !sold });
    // Reports and moderators do not wait their turn, so it may have been hidden since it was read.
    if (!listing) throw hiddenListing();
    if (changes.photoKeys) await attachPhotos(tx, viewer.id, { listingId: id }, changes.photoKeys);
    return listing;
  });

export const confirmStillForSale = (db, viewer, id) =>
  withOwnListing(db, viewer, id, async (tx) => {
    await confirmListing(tx, id);
  });

export const deleteListing = (db, viewer, id) =>
  withOwnListing(db, viewer, id, async (tx) => {
    await markDeleted(tx, id);
    await attachPhotos(tx, viewer.id, { listingId: id }, []);
  });
