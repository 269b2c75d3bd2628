import { markOf } from "../../../../domain/listings";

export const subjectOf = ({ listing }) => listing?.title ?? "Listing no longer available";

export const listingMarkOf = ({ listing }) => listing && markOf(listing);
