import * as Haptics from "expo-haptics";
import { byStart } from "../../../../../domain/events";
import { requireAccount, useSession } from "../../../session";
import { ensureOnline } from "../../../utils/connectivity";
import { createPersistedStore } from "../../../utils/storage";
import { takeTurns } from "../../../utils/takeTurns";
import { toastError } from "../../../utils/toast";
import { fetchSaves, sendSave } from "../api";

/** `saved` is what the server has confirmed. `taps` holds, by event id, the last tap that it has not yet. */
export const useSaves = createPersistedStore("saves", () => ({ saved: { events: [], tag: null }, taps: {} }), {
  personal: ["saved"],
  checks: { saved: ({ events }) => Array.isArray(events) },
});

export const useSavedEvents = () => useSaves(({ saved }) => saved.events);

export const useIsSaved = (id) =>
  useSaves(({ saved, taps }) => taps[id]?.wanted ?? saved.events.some((event) => event.id === id));

const currentUserId = () => useSession.getState().user?.id;

// Reads and writes take turns, so that an older list never undoes a newer tap.
const inTurn = takeTurns();

async function loadSaves() {
  const saved = currentUserId() && (await fetchSaves(useSaves.getState().saved.tag));
  if (saved) useSaves.setState({ saved });
}

let refreshing = null;

/** The open screen and the reminders ask at the same moments, and share one request. */
export const refreshSaves = () => (refreshing ??= inTurn(loadSaves).finally(() => (refreshing = null)));

const changeSaved = (change) =>
  useSaves.setState(({ saved }) => ({ saved: { events: change(saved.events), tag: null } }));

export function dropFromSaves(isGone) {
  if (useSaves.getState().saved.events.some(isGone)) changeSaved((events) => events.filter((event) => !isGone(event)));
}

async function save(event, wanted) {
  if (!ensureOnline()) return;
  const tap = { wanted, userId: currentUserId() };
  useSaves.setState(({ taps }) => ({ taps: { ...taps, [event.id]: tap } }));
  Haptics.impactAsync(wanted ? Haptics.ImpactFeedbackStyle.Medium : Haptics.ImpactFeedbackStyle.Light);

  await inTurn(async () => {
    if (tap.userId === currentUserId()) await sendSave(event.id, wanted);
    if (tap.userId !== currentUserId()) return;
    changeSaved((events) => [...events.filter(({ id }) => id !== event.id), ...(wanted ? [event] : [])].sort(byStart));
  }).catch(toastError);

  const { [event.id]: lastTap, ...otherTaps } = useSaves.getState().taps;
  if (lastTap === tap) useSaves.setState({ taps: otherTaps });
}

export const setSaved = (event, wanted) => requireAccount(() => save(event, wanted), "Sign in to save events.");
