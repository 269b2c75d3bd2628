// The server keeps what only one account may read out of the platform's HTTP cache, which outlasts a sign-out.
// Those answers are revalidated from memory instead.
import axios, { getAdapter } from "axios";
import { useToken } from "./token";

const NOT_MODIFIED = 304;
const MOST_ANSWERS = 50;

let answers = new Map();
useToken.subscribe(() => (answers = new Map()));

const send = (request) => getAdapter(axios.defaults.adapter, request)(request);

/** An axios adapter with which a personal answer that has not changed is not sent again. */
export async function sendOrRevalidate(request) {
  if (request.method !== "get" || request.headers.get("If-None-Match")) return send(request);
  // An answer that arrives after a sign-out goes with its owner's others.
  const owned = answers;
  const address = axios.getUri(request);
  const held = owned.get(address);

  const response = await send({
    ...request,
    headers: request.headers.concat({ "If-None-Match": held?.headers.get("ETag") }),
    validateStatus: (status) => (status === NOT_MODIFIED ? Boolean(held) : request.validateStatus(status)),
  });
  const { status, headers, data } = response.status === NOT_MODIFIED ? held : response;

  owned.delete(address);
  if (headers.has("Cache-Control", "no-store")) owned.set(address, { status, headers, data });
  if (owned.size > MOST_ANSWERS) owned.delete(owned.keys().next().value);
  return { ...response, status, headers, data, config: request };
}
