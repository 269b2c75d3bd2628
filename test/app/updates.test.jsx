import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, screen } from "@testing-library/react-native";
import { useChat } from "../../app/src/screens/chat/store";
import { useDiningChoices } from "../../app/src/screens/dining/store";
import { useCalendarFeed } from "../../app/src/screens/events/state/calendarFeed";
import { useReminderSetting } from "../../app/src/screens/events/state/reminders";
import { useHome } from "../../app/src/screens/home/store";
import { writeVault } from "../../app/src/session/vault";
import { navigate, openTab } from "../../app/src/utils/navigation";
import { renderApp, UNREACHABLE } from "./support/render";

// Written by test/support/writeDeviceFixture.js, which enters the values expected here.
const DEVICES = join(expect.getState().testPath, "../../fixtures/devices");

test.each(readdirSync(DEVICES))("what a student entered in %s is all there, without a network", async (file) => {
  const { "belltower.session": session, ...rows } = JSON.parse(readFileSync(join(DEVICES, file), "utf8"));
  await writeVault(session);
  await AsyncStorage.multiSet(Object.entries(rows));
  await renderApp("", { answers: { "*": UNREACHABLE, "GET /campus": UNREACHABLE, "GET /me": UNREACHABLE } });

  expect(useDiningChoices.getState()).toMatchObject({
    hallId: "commons",
    avoid: ["peanuts", "tree_nuts"],
    diets: ["vegan"],
    calories: { min: 0, max: 950 },
    favorites: ["Sesame Tofu"],
    goal: "lighter",
  });
  expect(useHome.getState().noticeSeen).toBe(true);
  expect(useCalendarFeed.getState().feed.url).toMatch(/^http/);

  for (const tab of ["Events", "Dining", "Marketplace", "Campus"]) await act(async () => openTab(tab));
  expect(await screen.findByText("Public safety")).toBeVisible();

  await act(async () => navigate("ListingForm"));
  expect(await screen.findByDisplayValue("Half-written bike")).toBeVisible();

  await act(async () => navigate("Thread", { id: useChat.getState().outbox[0].threadId }));
  expect(await screen.findByDisplayValue("Half-written reply")).toBeVisible();
  expect(await screen.findByText("Never sent")).toBeVisible();

  expect(renderHook(useReminderSetting).result.current.enabled).toBe(false);
});
