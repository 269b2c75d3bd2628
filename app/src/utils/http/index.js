import { create, isCancel } from "axios";
import { serverUrl } from "../config";
import { checkConnectivity, ensureOnline, OFFLINE_WRITE, useOnline } from "../connectivity";
import { toast } from "../toast";
import { ApiError } from "./ApiError";
import { sendOrRevalidate } from "./personalAnswers";
import { bearer, useToken } from "./token";

const GATEWAY_FAILURES = [502, 503, 504];
const UNREACHABLE = "Belltower can’t be reached. Check your connection and try again.";
const UNEXPECTED = { code: "unexpected", message: "Something went wrong. Please try again." };

/**
 * The one way to the server. A call resolves to the answer's body, or rejects with an ApiError.
 * Public answers are left to the platform's HTTP cache, which revalidates by itself.
 */
export const http = create({
  baseURL: serverUrl,
  timeout: 15_000,
  adapter: sendOrRevalidate,
  // A Wi-Fi sign-in page that answers 200 must fail here, before it reaches a cache.
  responseType: "json",
  transitional: { silentJSONParsing: false },
});

let handleExpiredToken;

export function onExpiredToken(handler) {
  handleExpiredToken = handler;
}

const isWrite = (request) => request.method !== "get";
const isFromCurrentUser = (request) => request.headers.get("Authorization") === bearer(useToken.getState());

function prepare(request) {
  if (isWrite(request) && !ensureOnline()) throw new ApiError({ code: "offline", message: OFFLINE_WRITE });
  request.headers.set("Authorization", bearer(useToken.getState()));
  return request;
}

function accept({ config: request, data }) {
  useOnline.setState(true);
  // An answer meant for whoever was signed in a moment ago must not fill the next person's caches.
  return isWrite(request) || isFromCurrentUser(request) ? data : http.request(request);
}

function refuse(failure) {
  if (failure instanceof ApiError) throw failure;
  if (isCancel(failure)) throw new ApiError({ code: "canceled", message: "Canceled." });

  const { config: request, response } = failure;
  if (!request) throw failure;
  const refusal = response?.data?.error;
  const unavailable = !response || GATEWAY_FAILURES.includes(response.status);
  // Also when the server says itself that its database is down, or saved data would pass for fresh.
  if (unavailable) checkConnectivity();
  if (unavailable && !refusal) {
    if (isWrite(request)) toast(OFFLINE_WRITE);
    throw new ApiError({ code: "offline", message: isWrite(request) ? OFFLINE_WRITE : UNREACHABLE });
  }
  if (response.status === 401 && useToken.getState() && isFromCurrentUser(request)) handleExpiredToken();
  throw new ApiError({ ...UNEXPECTED, ...refusal, status: response.status });
}

http.interceptors.request.use(prepare);
http.interceptors.response.use(accept, refuse);
