import assert from "node:assert/strict";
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

export async function sell(account, fields) {
  const { status, body } = await account.post("/listings", await listingBody(account, fields));
  assert.equal(status, 201, body.error?.message);
  return body;
}

/** The titles that GET /listings gives for a query, through all its pages. */
export async function gridTitles(client, query = {}) {
  const titles = [];
  let cursor = "";
  while (cursor !== null) {
    const { status, body } = await client.get(`/listings?${new URLSearchParams({ ...query, cursor })}`);
    assert.equal(status, 200, body.error?.message);
    titles.push(...body.items.map((listing) => listing.title));
    cursor = body.nextCursor;
  }
  return titles;
}
