import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

const gzipAsync = promisify(gzip);
const WORTH_COMPRESSING = 1400;

/** A public answer. It is serialized, hashed and compressed at most once, however often a cache hands it out. */
export class PackedJson {
  #etag;
  #gzipped;

  constructor(value) {
    this.bytes = Buffer.from(JSON.stringify(value));
  }

  get etag() {
    return (this.#etag ??= `W/"${hash("sha1", this.bytes, "base64url")}"`);
  }

  gzipped() {
    return (this.#gzipped ??= gzipAsync(this.bytes));
  }
}

// The copy that the client holds already has the security headers, and they would be most of this answer.
function sendUnchanged(response, headers) {
  for (const name of response.getHeaderNames()) response.removeHeader(name);
  return response.writeHead(304, headers).end();
}

export async function sendJson(request, response, status, value) {
  const packed = value instanceof PackedJson ? value : new PackedJson(value);
  const headers = { "Cache-Control": "no-store" };

  if (status === 200 && request.method === "GET") {
    headers.ETag = packed.etag;
    // What only one account may read stays out of the browser's disk cache, which outlasts a sign-out.
    if (packed === value || !request.headers.authorization) headers["Cache-Control"] = "private, no-cache";
    if (request.headers["if-none-match"] === packed.etag) return sendUnchanged(response, headers);
  }

  let body = packed.bytes;
  if (body.length > WORTH_COMPRESSING && request.headers["accept-encoding"] && request.acceptsEncodings("gzip")) {
    body = await packed.gzipped();
    headers["Content-Encoding"] = "gzip";
  }
  headers["Content-Type"] = "application/json; charset=utf-8";
  headers["Content-Length"] = body.length;
  return response.writeHead(status, headers).end(body);
}
