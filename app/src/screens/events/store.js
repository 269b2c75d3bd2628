import { useEffect } from "react";
import { requireAccount, useUser } from "../../session";
import { keepFresh } from "../../utils/keepFresh";
import { navigate } from "../../utils/navigation";
import { useModeration } from "../moderation/store";
import { fetchEvent } from "./api";
import { dropFromCatalog, refreshCatalog, useEntries } from "./state/catalog";
import { useReminderUpdates } from "./state/reminders";
import { dropFromSaves, refreshSaves, useSavedEvents } from "./state/saves";

export { useEntries } from "./state/catalog";
export { openRemindedEvent, useReminderSetting } from "./state/reminders";
export { refreshSaves, setSaved, useIsSaved, useSavedEvents } from "./state/saves";

export const refreshEvents = () => Promise.all([refreshCatalog(), refreshSaves()]);

export const openSubmission = () => requireAccount(() => navigate("SubmitEvent"), "Sign in to submit an event.");

export function dropEvents(isGone) {
  dropFromCatalog(isGone);
  dropFromSaves(isGone);
}

/** Fetches an event in full. One that the server no longer shows also leaves this device's lists. */
export function loadEvent(id) {
  return fetchEvent(id).catch((error) => {
    if (error.status === 404) dropEvents((event) => event.id === id);
    throw error;
  });
}

/** What this device already has of an event, if anything. */
export function useHeldEvent(id) {
  const saved = useSavedEvents().find((event) => event.id === id);
  const listed = useEntries()?.find(({ event }) => event.id === id);
  return saved ?? listed?.event;
}

export function useEventUpdates() {
  const userId = useUser()?.id;
  const blockedIds = useModeration((state) => state.blockedIds);

  useReminderUpdates();
  // Reminders have to follow moved events whichever tab is open. A screen that needs the saves shows the failure.
  useEffect(() => keepFresh(() => refreshSaves().catch(() => {})), [userId]);
  useEffect(() => {
    if (blockedIds.length > 0) dropEvents((event) => blockedIds.includes(event.submitterId));
  }, [blockedIds]);
}
