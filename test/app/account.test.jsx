import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { CAMPUS, MODERATOR, refusal, renderApp, setOnline, STUDENT, TOKEN } from "./support/render";

const press = async (name) => userEvent.press((await screen.findAllByRole("button", { name })).at(-1));
const keychain = () => SecureStore.getItemAsync("belltower.session");

async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

test("a new student signs in with an autofilled code, and the token goes only to the secure store", async () => {
  const server = await renderApp("profile", {
    answers: {
      "GET /me": STUDENT,
      "POST /auth/code": { requestId: "request" },
      "POST /auth/session": ({ body }) =>
        body.displayName ? { token: TOKEN, user: STUDENT } : refusal(400, "display_name_required", "Choose a name."),
    },
  });
  await press("Sign in");
  await type("Campus email", STUDENT.email);
  expect(screen.queryByText(/Keep me signed in|phone number/)).toBeNull();
  await press("Send code");
  expect(await screen.findByLabelText("8-digit code")).toHaveProp("autoComplete", "one-time-code");
  await type("8-digit code", "1234 5678");
  await type("Display name", "Riley Chen");
  await press("Create account");

  expect(await screen.findByText("Blocked users")).toBeVisible();
  const answer = { requestId: "request", code: "12345678", displayName: "Riley Chen" };
  expect(server.calls("POST /auth/session").at(-1).body).toEqual(answer);
  expect(await keychain()).toContain(TOKEN);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(TOKEN);
});

test("signing out wipes the token, also offline", async () => {
  await renderApp("profile", { user: MODERATOR });
  expect(await screen.findByText("Moderation")).toBeVisible();
  await setOnline(false);
  await press("Sign out");
  await screen.findByText("Sign out?");
  await press("Sign out");
  expect(await screen.findByText("You’re signed out.")).toBeVisible();
  expect(screen.queryByText("Moderation")).toBeNull();
  expect(await keychain()).toBeNull();
});

test("a refused display name is explained beside the field, which keeps its text", async () => {
  const answers = { "PATCH /me": refusal(400, "invalid", "No.", { displayName: "That word isn’t allowed." }) };
  await renderApp("profile/name", { user: STUDENT, answers });
  await type("Display name", "Admin");
  await press("Save");
  expect(await screen.findByText("That word isn’t allowed.")).toBeVisible();
  expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Admin");
});

test("half a phone number is not sent", async () => {
  const server = await renderApp("profile/phone", { user: STUDENT });
  await type("Mobile number", "555-01");
  await press("Send code");
  expect(await screen.findByText(/Enter a mobile number/)).toBeVisible();
  expect(server.calls("POST /me/phone/code")).toEqual([]);
});

test("About has the independence notice and the version, and writes to the team", async () => {
  await renderApp("about");
  expect(await screen.findByText(/no official tie to Test University/)).toBeVisible();
  expect(screen.getByText("Version 1.0.0")).toBeVisible();
  await press(/Contact the team/);
  expect(Linking.openURL).toHaveBeenCalledWith(`mailto:${CAMPUS.contactEmail}`);
});

test("a deletion that fails says so, and leaves the student signed in", async () => {
  const answers = { "DELETE /me": refusal(503, "unavailable", "Belltower is having trouble.") };
  await renderApp("profile/delete", { user: STUDENT, answers });
  await press("Delete my account");
  await press("Delete");
  expect(await screen.findByText("Belltower is having trouble.")).toBeVisible();
  expect(await keychain()).toContain(TOKEN);
});
