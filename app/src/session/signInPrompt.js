import { onExpiredToken } from "../utils/http";
import { navigate, navigationRef } from "../utils/navigation";
import { endSession, openSession, useSession } from "./store";

// Tied to one showing of the sign-in screen, so that an abandoned action never runs after a later sign-in.
let interrupted = null;

/**
 * Runs `action` now for a signed-in student. A guest is asked to sign in, and it runs once they have.
 * @param {string} reason - Shown on the sign-in screen, such as "Sign in to save events."
 */
export function requireAccount(action, reason) {
  if (useSession.getState().user) return action?.();
  navigate("SignIn", reason && { reason });
  interrupted = { action, routeKey: navigationRef.getCurrentRoute()?.key };
  return undefined;
}

/** Takes the server's `{ token, user }`, closes the sign-in screen and finishes what the student was doing. */
export async function startSession(answer, { keep = false } = {}) {
  await openSession(answer, keep);
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : null;
  if (route?.name !== "SignIn") return;
  const action = interrupted?.routeKey === route.key ? interrupted.action : null;
  interrupted = null;
  navigationRef.goBack();
  action?.();
}

onExpiredToken(() => {
  endSession();
  if (navigationRef.isReady()) requireAccount(null, "Your session has ended. Sign in again to continue.");
});
