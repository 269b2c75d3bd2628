import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { accepted } from "../apiClient.js";

const CLOSE_UPS = [
  { left: 240, top: 150, width: 720, height: 540 },
  { left: 400, top: 330, width: 640, height: 480 },
];

async function uploadPhotos(account, picture, count) {
  const drawing = await readFile(new URL(`../campus/listings/${picture}.svg`, import.meta.url));
  const views = [sharp(drawing), ...CLOSE_UPS.map((region) => sharp(drawing).extract(region))].slice(0, count);
  return Promise.all(views.map(async (view) => (await account.upload(await view.jpeg().toBuffer())).body.key));
}

/** Posts the listings of listings.json, last first, and resolves to them in the order that the grid shows. */
export async function seedListings(cast) {
  const samples = JSON.parse(await readFile(new URL("listings.json", import.meta.url)));
  const listings = [];
  for (const { by, picture, photos = 1, later, ...fields } of samples.reverse()) {
    const account = cast[by];
    const photoKeys = await uploadPhotos(account, picture, photos);
    const posted = await accepted(account.post("/listings", { ...fields, photoKeys }));
    listings.unshift(later ? await accepted(account.patch(`/listings/${posted.id}`, later)) : posted);
  }
  return listings;
}
