import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { openRemindedEvent, refreshSaves } from "../../app/src/screens/events/store";
import { endSession } from "../../app/src/session";
import { provideNotifications } from "../../app/src/utils/notifications";
import { createLocalReminders } from "../../dev/reminders";
import { CONCERT, EVENT_ANSWERS, listOf } from "./support/events";
import { recordedNotifications } from "./support/recordedNotifications";
import { renderApp, STUDENT } from "./support/render";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const HOUR_BEFORE = new Date("2090-01-05T23:00:00Z");

async function openWithSavedConcert(path, permission) {
  const notifications = recordedNotifications(permission);
  provideNotifications(notifications);
  const server = await renderApp(path, { user: STUDENT, answers: { ...EVENT_ANSWERS, "GET /saves": listOf(CONCERT) } });
  return {
    ...notifications,
    expectWaiting: (...times) =>
      waitFor(() => expect([...notifications.waiting.values()].map(({ fireAt }) => fireAt)).toEqual(times)),
    serverNowHas(...events) {
      server.answers["GET /saves"] = listOf(...events);
      return act(refreshSaves);
    },
  };
}

const reminderSwitch = () => screen.findByRole("switch", { name: "Event reminders" });

test("a reminder is set an hour before, follows a moved event, and goes with a canceled or vanished one", async () => {
  const { calls, waiting, expectWaiting, serverNowHas } = await openWithSavedConcert("campus");
  await expectWaiting(HOUR_BEFORE);
  expect(waiting.get(CONCERT.id)).toMatchObject({ title: "Winter concert", body: "Today · 7:00 – 9:00 PM · Chapel" });

  await serverNowHas(CONCERT);
  await serverNowHas({ ...CONCERT, start: "2090-01-06T00:30:00.000Z" });
  await expectWaiting(new Date("2090-01-05T23:30:00Z"));
  expect(calls.filter(([name]) => name === "schedule")).toHaveLength(2);

  await serverNowHas({ ...CONCERT, cancelled: true });
  await expectWaiting();
  await serverNowHas(CONCERT);
  await expectWaiting(HOUR_BEFORE);
  await serverNowHas();
  await expectWaiting();
});

test("unsaving and signing out each cancel it", async () => {
  const { expectWaiting } = await openWithSavedConcert(`events/${CONCERT.id}`);
  await expectWaiting(HOUR_BEFORE);
  fireEvent.press(await screen.findByRole("button", { name: "Saved" }));
  await expectWaiting();
  fireEvent.press(await screen.findByRole("button", { name: "Save" }));
  await expectWaiting(HOUR_BEFORE);
  await act(endSession);
  await expectWaiting();
});

test("the Profile setting turns reminders off and on", async () => {
  const { expectWaiting } = await openWithSavedConcert("profile");
  await expectWaiting(HOUR_BEFORE);
  fireEvent.press(await reminderSwitch());
  await expectWaiting();
  fireEvent.press(await reminderSwitch());
  await expectWaiting(HOUR_BEFORE);
});

test("without permission reminders are simply off", async () => {
  const { calls } = await openWithSavedConcert("profile", { granted: false });
  await screen.findByRole("switch", { name: "Event reminders", checked: false });
  expect(calls).toEqual([["requestPermission"]]);

  fireEvent.press(await reminderSwitch());
  expect(await screen.findByText("Notifications are off for Belltower.")).toBeVisible();
  expect(await reminderSwitch()).not.toBeChecked();
});

test("the local version schedules and cancels under the event's id", async () => {
  const reminders = createLocalReminders(openRemindedEvent);
  expect(await reminders.requestPermission()).toBe(true);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);

  await reminders.schedule(CONCERT.id, HOUR_BEFORE, { title: CONCERT.title });
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    { identifier: CONCERT.id, content: { title: CONCERT.title }, trigger: { type: "date", date: HOUR_BEFORE } },
  ]);
  await reminders.cancel(CONCERT.id);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(CONCERT.id);
});

test.each([true, false])("the system's prompt is not opened again once its answer is %s", async (granted) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted, canAskAgain: granted });
  expect(await createLocalReminders(openRemindedEvent).requestPermission()).toBe(granted);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("a tap on a reminder that launches the app opens its event", async () => {
  const tap = { notification: { request: { identifier: CONCERT.id } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tap);
  provideNotifications(createLocalReminders(openRemindedEvent));
  await renderApp("", { answers: EVENT_ANSWERS });
  expect(await screen.findByText(CONCERT.description)).toBeVisible();
});
