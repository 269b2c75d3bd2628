import { banned, forbidden, signInRequired } from "../http/refusals.js";
import { spendAllowance } from "./rateLimits.js";
import { isModerator } from "./visibility.js";

/**
 * Returns `admit(route, request)`, which resolves to the viewer (null for a guest) or refuses.
 *
 * - `route.access` is "open" (any token is ignored), "anyone", "account" or "moderator".
 * - A banned user may only read, unless the route has `evenIfBanned`.
 * - `route.rateLimit` is `{ count, seconds, message? }` for each account.
 */
export const createAdmit =
  ({ db, identify }) =>
  async (route, request) => {
    const { authorization } = request.headers;
    if (route.access === "open" || (route.access === "anyone" && !authorization)) return null;

    const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const viewer = token && (await identify(token));
    if (!viewer) throw signInRequired();
    if (viewer.banned && route.method !== "GET" && !route.evenIfBanned) throw banned();
    if (route.access === "moderator" && !isModerator(viewer)) throw forbidden("Only moderators can do that.");
    if (route.rateLimit) await spendAllowance(db, viewer.id, `${route.method} ${route.path}`, route.rateLimit);
    return viewer;
  };
