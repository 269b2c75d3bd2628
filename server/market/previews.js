import { CONDITION_LABELS, formatPrice } from "../../domain/listings.js";
import { photoPath } from "../../domain/photos.js";
import { listGrid } from "./gridQueries.js";
import { findListing } from "./queries.js";

async function describeListing(db, campus, id) {
  const listing = await findListing(db, null, id);
  return (
    listing && {
      title: `${listing.title} · ${listing.status === "sold" ? "Sold" : formatPrice(listing.priceCents)}`,
      description: `Condition: ${CONDITION_LABELS[listing.condition]}. Listed by ${listing.sellerName} at ${campus.name}.`,
      imageUrl: photoPath(listing.photoKeys[0]),
    }
  );
}

async function describeSeller(db, sellerId) {
  const listings = await listGrid(db, null, { sellerId, limit: 4 });
  const onSale = listings.filter(({ status }) => status === "active");
  if (onSale.length === 0) return null;
  return {
    title: `For sale from ${onSale[0].sellerName}`,
    description: onSale.map(({ title, priceCents }) => `${title} (${formatPrice(priceCents)})`).join(", "),
    imageUrl: photoPath(onSale[0].photoKeys[0]),
  };
}

export const marketPreviews = ({ db, settings }) => [
  { path: "/marketplace/:id", describe: (id) => describeListing(db, settings.campus, id) },
  { path: "/sellers/:id", describe: (id) => describeSeller(db, id) },
];
