import express from "express";
import { LRUCache } from "lru-cache";
import { sendJson } from "./json.js";
import { notFound, parseInput } from "./refusals.js";

const MAX_BODY_BYTES = 32 * 1024;
const REMEMBERED_CHARACTERS = 4096;
const readJson = express.json({ limit: MAX_BODY_BYTES });

function parsePath(schema, params) {
  const { data } = schema.safeParse(params);
  if (!data) throw notFound();
  return data;
}

function withoutBlanks(query) {
  for (const name in query) if (query[name] === "") delete query[name];
  return query;
}

/** Most requests repeat an address, and reading its query again would take a fifth of a cached answer's time. */
function queryReader(schema) {
  const queries = new LRUCache({ maxSize: REMEMBERED_CHARACTERS, sizeCalculation: (query, url) => url.length });
  return (request) => {
    let query = queries.get(request.url);
    if (!query) {
      query = Object.freeze(parseInput(schema, withoutBlanks(request.query)));
      queries.set(request.url, query);
    }
    return query;
  };
}

/**
 * Mounts routes that are described as data, which also feeds the API reference.
 *
 * A route has:
 * - `method`, `path` and a one-line `summary`;
 * - `access`, `evenIfBanned` and `rateLimit`, which `admit` judges;
 * - zod schemas for whichever of `params`, `query` and `body` it takes. Requests for one address share their parsed
 *   `query`, so its schema must not read the clock;
 * - `handle({ viewer, params, query, body, request, response })`. Its result is sent as JSON with `status`
 *   (200 by default). With no result the answer is 204, unless the handler has answered by itself;
 * - for the reference alone, `consumes` and `produces`: the media type where it is not JSON.
 */
export function mountRoutes(app, routes, admit) {
  for (const route of routes) {
    const readQuery = route.query && queryReader(route.query);
    app[route.method.toLowerCase()](route.path, route.body ? [readJson] : [], async (request, response) => {
      const result = await route.handle({
        viewer: await admit(route, request),
        params: route.params && parsePath(route.params, request.params),
        query: readQuery?.(request),
        body: route.body && parseInput(route.body, request.body ?? {}),
        request,
        response,
      });
      if (response.headersSent) return;
      if (result === undefined) response.writeHead(204).end();
      else await sendJson(request, response, route.status ?? 200, result);
    });
  }
}
