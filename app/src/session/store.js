import { create } from "zustand";
import { useToken } from "../utils/http/token";
import { forgetPhotos } from "../utils/pictures/forgetPhotos";
import { restoreStores, setStorageOwner } from "../utils/storage";
import { toast } from "../utils/toast";
import { fetchMe } from "./api";
import { clearVault, readVault, writeVault } from "./vault";

const GUEST = { user: null, token: null, keep: false };

export const useSession = create(() => GUEST);

/** The signed-in user, or null for a guest. */
export const useUser = () => useSession((session) => session.user);

function adopt(session) {
  const othersWiped = setStorageOwner(session.user?.id ?? null);
  useToken.setState(session.token);
  useSession.setState(session);
  return othersWiped;
}

function remember() {
  const session = useSession.getState();
  return writeVault(JSON.stringify(session), session).catch(() => toast("This device can’t keep you signed in."));
}

/** Brings back the session and then the saved stores. It asks nothing of the network. */
export async function restoreSession() {
  const saved = await readVault()
    .then(JSON.parse)
    .catch(() => null);
  await adopt(saved?.token && saved.user?.id ? saved : GUEST);
  await restoreStores();
}

export const openSession = ({ token, user }, keep) => Promise.all([adopt({ token, user, keep }), remember()]);

/** Wipes the token, personal caches and photos from this device. Telling the server is up to the caller. */
export const endSession = () => Promise.allSettled([adopt(GUEST), clearVault(), forgetPhotos()]);

export function updateUser(user) {
  if (user.id !== useSession.getState().user?.id) return;
  useSession.setState({ user });
  remember();
}

/** Picks up a changed role, ban or name. On failure the saved user stays. */
export async function refreshUser() {
  if (useSession.getState().user) await fetchMe().then(updateUser, () => {});
}

/** Calls `listener` on sign-out, a 401 and account deletion. Gives a function that stops it. */
export const onSignOut = (listener) =>
  useSession.subscribe(({ user }, before) => before.user && user?.id !== before.user.id && listener());
