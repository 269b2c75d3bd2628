import * as Linking from "expo-linking";
import { useEffect } from "react";
import { formatWhen } from "../../../../../domain/eventLabels";
import { planReminders } from "../../../../../domain/eventReminders";
import { campusDate } from "../../../../../domain/time";
import { onForeground } from "../../../utils/appState";
import { navigate } from "../../../utils/navigation";
import { getNotifications } from "../../../utils/notifications";
import { createPersistedStore } from "../../../utils/storage";
import { takeTurns } from "../../../utils/takeTurns";
import { toast } from "../../../utils/toast";
import { getTimeZone } from "../../campus/store";
import { useSavedEvents, useSaves } from "./saves";

// `scheduled` belongs to the device and not to the student: it is needed to cancel reminders after a sign-out.
const useReminders = createPersistedStore("reminders", () => ({ enabled: true, scheduled: {}, tappedId: null }), {
  device: ["enabled", "scheduled"],
});

function wantedReminders() {
  const timeZone = getTimeZone();
  if (!useReminders.getState().enabled || !timeZone) return {};
  const { events } = useSaves.getState().saved;
  const plan = planReminders(events, Date.now());

  function describe(event) {
    const fireAt = plan[event.id];
    const when = formatWhen(event, campusDate(fireAt, timeZone), timeZone);
    return [event.id, { fireAt, title: event.title, body: [when, event.location].filter(Boolean).join(" · ") }];
  }
  return Object.fromEntries(events.filter(({ id }) => id in plan).map(describe));
}

async function reconcile(notifications) {
  if (Object.keys(wantedReminders()).length > 0 && !(await notifications.requestPermission())) {
    useReminders.setState({ enabled: false });
  }
  const wanted = wantedReminders();
  const scheduled = { ...useReminders.getState().scheduled };
  try {
    for (const id of Object.keys(scheduled).filter((held) => !wanted[held])) {
      await notifications.cancel(id);
      delete scheduled[id];
    }
    for (const [id, { fireAt, ...text }] of Object.entries(wanted)) {
      if (JSON.stringify(wanted[id]) === JSON.stringify(scheduled[id])) continue;
      await notifications.schedule(id, new Date(fireAt), text);
      scheduled[id] = wanted[id];
    }
  } finally {
    useReminders.setState({ scheduled });
  }
}

const inTurn = takeTurns();

function syncReminders() {
  const notifications = getNotifications();
  if (notifications) inTurn(() => reconcile(notifications)).catch(() => toast("A reminder couldn’t be set."));
}

/** The event opens once the navigator is ready, which is later when the tap launched the app. */
export const openRemindedEvent = (tappedId) => useReminders.setState({ tappedId });

export function useReminderUpdates() {
  const savedEvents = useSavedEvents();
  const { enabled, tappedId } = useReminders();

  useEffect(syncReminders, [savedEvents, enabled]);
  useEffect(() => onForeground(syncReminders), []);
  useEffect(() => {
    if (!tappedId) return;
    useReminders.setState({ tappedId: null });
    navigate("EventDetail", { id: tappedId });
  }, [tappedId]);
}

async function setEnabled(enabled) {
  if (enabled && !(await getNotifications().requestPermission())) {
    toast("Notifications are off for Belltower.", {
      action: { label: "Settings", onPress: () => Linking.openSettings() },
    });
  } else {
    useReminders.setState({ enabled });
  }
}

/** The Profile setting. It is not `available` in a browser. */
export function useReminderSetting() {
  return { available: Boolean(getNotifications()), enabled: useReminders((state) => state.enabled), setEnabled };
}
