import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import * as SecureStore from "expo-secure-store";
import { endSession, requireAccount, startSession, useSession } from "../../app/src/session";
import { readVault, writeVault } from "../../app/src/session/vault";
import { http } from "../../app/src/utils/http";
import { navigate, navigationRef } from "../../app/src/utils/navigation";
import { refusal, renderApp, setOnline, STUDENT, TOKEN, UNREACHABLE } from "./support/render";

const signIn = () => act(() => startSession({ token: TOKEN, user: STUDENT }));
const currentScreen = () => navigationRef.getCurrentRoute().name;
const failureOf = (call) => act(() => call().catch((error) => error));

test("the token is kept in the secure store, for this device only, and sent with calls", async () => {
  const server = await renderApp("campus");
  await signIn();
  await http.get("/campus");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.stringContaining(TOKEN), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(server.calls("GET /campus").at(-1).headers.Authorization).toBe(`Bearer ${TOKEN}`);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(TOKEN);
});

test("a saved session opens with no network", async () => {
  await renderApp("campus", { user: STUDENT, answers: { "GET /me": UNREACHABLE, "*": UNREACHABLE } });
  expect(useSession.getState().user).toEqual(STUDENT);
});

test("a damaged secure store opens the app as a guest", async () => {
  await writeVault('{"token":');
  await renderApp("campus");
  expect(screen.getByRole("button", { name: "Call 911" })).toBeVisible();
  expect(useSession.getState().user).toBeNull();
});

test("a 401 wipes the token and the photos and asks for sign-in; a server failure does not", async () => {
  const clearPhotos = jest.spyOn(Image, "clearDiskCache");
  const answers = {
    "GET /busy": refusal(503, "unavailable", "Try later."),
    "GET /mine": refusal(401, "unauthorized", "Sign in."),
  };
  await renderApp("campus", { user: STUDENT, answers });

  expect(await failureOf(() => http.get("/busy"))).toMatchObject({ code: "unavailable", message: "Try later." });
  expect(await readVault()).toContain(TOKEN);

  await failureOf(() => http.get("/mine"));
  expect(await readVault()).toBeNull();
  expect(clearPhotos).toHaveBeenCalled();
  expect(currentScreen()).toBe("SignIn");
});

test("signing in finishes what the guest was doing", async () => {
  const action = jest.fn();
  await renderApp("campus");
  await act(async () => requireAccount(action));
  expect([currentScreen(), action.mock.calls.length]).toEqual(["SignIn", 0]);
  await signIn();
  expect([currentScreen(), action.mock.calls.length]).toEqual(["Campus", 1]);
});

test("an action is dropped when the guest backs out of signing in", async () => {
  const action = jest.fn();
  await renderApp("campus");
  await act(async () => requireAccount(action));
  await act(async () => navigationRef.goBack());
  await act(async () => navigate("SignIn"));
  await signIn();
  expect(action).not.toHaveBeenCalled();
});

test("an answer that arrives after sign-out is asked for again as a guest", async () => {
  let deliver;
  const answer = ({ headers }) =>
    headers.Authorization ? new Promise((resolve) => (deliver = resolve)) : { for: "guest" };
  await renderApp("campus", { user: STUDENT, answers: { "GET /slow": answer } });

  const call = http.get("/slow");
  await waitFor(() => expect(deliver).toBeDefined());
  await act(endSession);
  deliver({ for: "student" });
  expect(await call).toEqual({ for: "guest" });
});

test("offline, a write is blocked with the toast and nothing is sent", async () => {
  const server = await renderApp("campus", { user: STUDENT });
  await setOnline(false);
  expect(await failureOf(() => http.post("/reports", {}))).toMatchObject({ code: "offline" });
  expect(screen.getByTestId("toast")).toHaveTextContent(/You’re offline/);
  expect(server.calls("POST /reports")).toEqual([]);
});
