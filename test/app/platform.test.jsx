import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import * as WebBrowser from "expo-web-browser";
import { AccessibilityInfo, Platform, Share, TextInput } from "react-native";
import { revealFocusedField } from "../../app/src/components/molecules/ScrollArea/revealFocusedField";
import { useCampus } from "../../app/src/screens/campus/store";
import { openInBrowser } from "../../app/src/utils/browser";
import { navigationRef } from "../../app/src/utils/navigation";
import { usePictureSource } from "../../app/src/utils/pictures/usePictureSource";
import { share } from "../../app/src/utils/share";
import { CAMPUS, refusal, renderApp, SERVER_URL, setOnline, STUDENT, TOKEN } from "./support/render";

test("Share hands the link to the system's sheet", async () => {
  const sheet = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  const url = `${SERVER_URL}/app/events/1`;
  await share({ title: "Film night", url });
  expect(sheet).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: "Film night", url },
      android: { title: "Film night", message: `Film night\n${url}` },
    }),
  );
});

test("the in-app browser opens web addresses only", async () => {
  await openInBrowser("javascript:alert(1)");
  await openInBrowser("https://example.edu");
  expect(jest.mocked(WebBrowser.openBrowserAsync).mock.calls).toEqual([["https://example.edu"]]);
});

test("only our own photos are asked for with the token", async () => {
  await renderApp("campus", { user: STUDENT });
  const sourceOf = (path) => renderHook(() => usePictureSource(path)).result.current;
  expect(sourceOf("/media/key")).toEqual({
    uri: `${SERVER_URL}/media/key`,
    headers: { Authorization: `Bearer ${TOKEN}` },
  });
  expect(sourceOf("https://example.org/media/key")).toEqual({ uri: "https://example.org/media/key" });
});

test("connectivity is probed at our own server, and coming back refreshes the screen", async () => {
  const server = await renderApp("campus");
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/health`, useNativeReachability: false }),
  );

  await setOnline(false);
  server.answers["GET /campus"] = { ...CAMPUS, links: [{ ...CAMPUS.links[0], label: "Campus police" }] };
  await setOnline(true);
  expect(await screen.findByText("Campus police")).toBeVisible();
});

test("a server that has lost its database is probed at once, so that saved data is marked", async () => {
  await renderApp("campus", { answers: { "GET /campus": refusal(503, "unavailable", "Try again in a moment.") } });
  expect(NetInfo.refresh).toHaveBeenCalled();
});

test("a field's error is read out on iOS, which has no live regions", async () => {
  await renderApp("events/new", { user: STUDENT });
  fireEvent.press(await screen.findByRole("button", { name: "Submit for review" }));
  const error = "Title needs at least 3 characters.";
  await screen.findByText(error);
  const said = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
  expect(said.includes(error)).toBe(Platform.OS === "ios");
});

test.each([
  [`${SERVER_URL}/app/campus`, ["Tabs"], "Campus"],
  [`${SERVER_URL}/app/events/${STUDENT.id}`, ["Tabs", "EventDetail"], "Events"],
  [`belltower://marketplace/${STUDENT.id}`, ["Tabs", "ListingDetail"], "Marketplace"],
  ["belltower://no/such/page", ["Tabs", "NotFound"], "Home"],
])("the link %s opens %j over %s", async (link, stack, tab) => {
  await renderApp(link);
  const { routes } = navigationRef.getRootState();
  expect(routes.map((route) => route.name)).toEqual(stack);
  expect(routes[0].state.routes[routes[0].state.index].name).toBe(tab);
});

test("after a crash 911 is one tap away, and clearing saved data brings the app back", async () => {
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp("campus");
  await act(async () => useCampus.setState({ campus: { ...CAMPUS, links: [null] } }));
  expect(screen.getByText("Something went wrong")).toBeVisible();

  fireEvent.press(screen.getByRole("button", { name: "Call 911" }));
  expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
  fireEvent.press(screen.getByRole("button", { name: "Clear saved data" }));
  expect(await screen.findByText("Campus public safety")).toBeVisible();
  quiet.mockRestore();
});

test("a field that the keyboard covers is scrolled into view, and one above it is left alone", () => {
  const scrollView = { scrollTo: jest.fn() };
  const focused = jest.spyOn(TextInput.State, "currentlyFocusedInput");
  for (const top of [100, 600]) {
    focused.mockReturnValueOnce({ measureLayout: (content, report) => report(0, top, 300, 50) });
    revealFocusedField(scrollView, {}, { offset: 0, height: 400 });
  }
  expect(scrollView.scrollTo.mock.calls).toEqual([[{ y: 282 }]]);
});
