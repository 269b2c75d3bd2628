import { act, fireEventAsync, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import * as WebBrowser from "expo-web-browser";
import { BackHandler } from "react-native";
import { CAMPUS, renderApp, setOnline, UNREACHABLE } from "./support/render";

const press = async (name, role = "button") => fireEventAsync.press(await screen.findByRole(role, { name }));

test("on a first launch with no network, Campus has its contacts and 911 dials after a confirmation", async () => {
  await renderApp("campus", { answers: { "GET /campus": UNREACHABLE, "*": UNREACHABLE } });
  await setOnline(false);
  expect(screen.getByText("Offline – showing saved data")).toBeVisible();
  expect(screen.getByText("Campus public safety")).toBeVisible();

  await press("Call 911");
  expect(Linking.openURL).not.toHaveBeenCalled();
  await press("Call now");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
});

test("a contact opens the dialer and a link the in-app browser", async () => {
  await renderApp("campus");
  await press(/Call Campus public safety/);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:5555550100");
  await press(/Library/, "link");
  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith("https://library.example.edu");
});

test("the server's contacts replace the built-in ones, and an extension is dialed after a pause", async () => {
  const links = [{ id: "nurse", label: "Night nurse", kind: "emergency", value: "+1 555-555-0101 ext. 12" }];
  await renderApp("campus", { answers: { "GET /campus": { ...CAMPUS, links } } });
  await press(/Call Night nurse/);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+15555550101,12");
  expect(screen.queryByText("Campus public safety")).toBeNull();
});

test("a device that cannot call says which number to dial", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No dialer"));
  await renderApp("campus");
  await press(/Call Campus public safety/);
  expect(await screen.findByText(/Dial \(555\) 555-0100 on a phone/)).toBeVisible();
});

test("the back button closes the sheet without calling", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await renderApp("campus");
  await press("Call 911");
  await screen.findByText("Call 911?");
  const [, goBack] = listen.mock.lastCall;
  act(() => expect(goBack()).toBe(true));
  expect(screen.queryByText("Call 911?")).toBeNull();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test("a screen reader cannot reach behind an open sheet", async () => {
  const contact = () => screen.queryByRole("button", { name: /Call Campus public safety/ });
  await renderApp("campus");
  await press("Call 911");
  await screen.findByText("Call 911?");
  expect(contact()).toBeNull();
  await press("Cancel");
  expect(contact()).toBeVisible();
});
