import { accepted } from "../../dev/apiClient.js";
import { everyItem } from "./calls.js";
import { flatImage } from "./photos.js";

export const plainPhoto = (color) => flatImage(64, 48, color).jpeg().toBuffer();

export const uploadPhoto = async (account) => (await account.upload(await plainPhoto())).body.key;

/** A valid body for POST /listings, with a photo of its own. */
export const listingBody = async (account, fields) => ({
  title: "Desk lamp",
  description: "",
  category: "furniture",
  priceCents: 1500,
  condition: "good",
  photoKeys: fields?.photoKeys ?? [await uploadPhoto(account)],
  ...fields,
});

export const sell = async (account, fields) => accepted(account.post("/listings", await listingBody(account, fields)));

/** The titles that GET /listings gives for a query, through all its pages. */
export async function gridTitles(client, query = {}) {
  const listings = await everyItem(client, `/listings?${new URLSearchParams(query)}`);
  return listings.map(({ title }) => title);
}
