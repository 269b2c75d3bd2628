// Local scheduling behind the app's notifications interface. Phone releases include it, through app/index.js.
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "reminders";

/** `onOpen(eventId)` is called when a reminder is tapped, also when that tap launched the app. */
export function createLocalReminders(onOpen) {
  function open(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onOpen(response.notification.request.identifier);
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(open);
  open(Notifications.getLastNotificationResponse());

  return {
    schedule: (eventId, fireAt, text) =>
      Notifications.scheduleNotificationAsync({
        identifier: eventId,
        content: { ...text, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL },
      }),

    cancel: (eventId) => Notifications.cancelScheduledNotificationAsync(eventId),

    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: "Event reminders",
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      // On Android even a needless request pauses the app, and each return to the front checks the reminders again.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
    },
  };
}
