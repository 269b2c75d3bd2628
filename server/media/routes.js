import { readFile } from "node:fs/promises";
import pLimit from "p-limit";
import * as z from "zod";
import { id } from "../../domain/schemas/fields.js";
import { orNotFound, Refusal } from "../http/refusals.js";
import { encodePhoto } from "./encodePhoto.js";
import { findPhoto, insertPhoto } from "./queries.js";
import { receiveFile } from "./receiveFile.js";

// Node has four worker threads. Encoding takes two at most, which leaves the others for gzip and files.
export const ENCODING_AT_ONCE = 2;
export const MAX_WAITING = 200;

export function mediaRoutes({ db }) {
  const inTurn = pLimit(ENCODING_AT_ONCE);

  function store(ownerId, path) {
    if (inTurn.pendingCount >= MAX_WAITING) {
      throw new Refusal(503, "busy", "Lots of photos are arriving. Try again in a moment.", { retryAfter: 10 });
    }
    return inTurn(async () => insertPhoto(db, ownerId, await encodePhoto(await readFile(path))));
  }

  async function sendPhoto({ viewer, params, query, request, response }) {
    // A photo never changes, but who may see it does, so each use is checked again.
    const etag = `"${params.key}-${query.size}"`;
    const unchanged = request.headers["if-none-match"] === etag;
    const photo = await findPhoto(db, viewer, params.key, unchanged ? "none" : query.size).then(orNotFound("photo"));
    response.set({ ETag: etag, "Cache-Control": photo.isPublic ? "private, no-cache" : "no-store" });
    if (unchanged) response.writeHead(304).end();
    else
      response.writeHead(200, { "Content-Type": "image/jpeg", "Content-Length": photo.bytes.length }).end(photo.bytes);
  }

  return [
    {
      method: "GET",
      path: "/media/:key",
      summary: "A photo or its thumbnail, for those who may see the listing or event that it belongs to",
      access: "anyone",
      params: z.object({ key: id }),
      query: z.object({ size: z.enum(["full", "thumb"], { error: 'Choose "full" or "thumb".' }).default("full") }),
      produces: "image/jpeg",
      handle: sendPhoto,
    },
    {
      method: "POST",
      path: "/media",
      summary: "Upload a photo of up to 5 MiB and 25 megapixels as the field `file`, and get its key",
      access: "account",
      rateLimit: { count: 600, seconds: 24 * 3600, message: "You’ve added a lot of photos today. Try again tomorrow." },
      consumes: "multipart/form-data",
      status: 201,
      handle: ({ viewer, request, response }) => receiveFile(request, response, (path) => store(viewer.id, path)),
    },
  ];
}
