import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import * as WebBrowser from "expo-web-browser";
import { Share } from "react-native";
import { packMonths, unpackMonths } from "../../app/src/screens/events/state/deviceCopy";
import { CONCERT, EVENT_ANSWERS, listOf } from "./support/events";
import { refusal, renderApp, SERVER_URL, setOnline, STUDENT } from "./support/render";

const press = async (name, role = "button") => fireEventAsync.press(await screen.findByRole(role, { name }));
const open = (path, answers) => renderApp(path, { user: STUDENT, answers: { ...EVENT_ANSWERS, ...answers } });
const SAVE = `PUT /saves/${CONCERT.id}`;

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));

test("Home shows what is coming and opens an announcement", async () => {
  const announcement = { id: "late", title: "Library open late", body: "Until 2 AM.", postedAt: STUDENT.createdAt };
  await open("", { "GET /announcements": listOf(announcement) });
  expect(await screen.findByText(CONCERT.title)).toBeVisible();
  await press(/Library open late/);
  expect(await screen.findByText("Until 2 AM.")).toBeVisible();
});

test("Events filters its list and turns into a calendar", async () => {
  await open("events");
  expect(await screen.findByText("7:00 – 9:00 PM")).toBeVisible();
  await press("Sports");
  expect(await screen.findByText("No events match")).toBeVisible();
  await press("Calendar", "tab");
  expect(await screen.findByRole("button", { name: /^Today, / })).toBeSelected();
});

test("an event opens its source in the in-app browser, the share sheet and the calendar", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await open(`events/${CONCERT.id}`);
  await press(/View original source/, "link");
  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(CONCERT.sourceUrl);
  await press("Share");
  expect(JSON.stringify(share.mock.lastCall)).toContain(`${SERVER_URL}/app/events/${CONCERT.id}`);
  await press(/Add to calendar/);
  expect(Linking.openURL).toHaveBeenCalledWith(`${SERVER_URL}/events/${CONCERT.id}/calendar.ics`);
});

test("a save is felt, taken back when refused, and blocked offline", async () => {
  const server = await open(`events/${CONCERT.id}`, { [SAVE]: refusal(403, "banned", "Your account is suspended.") });
  await press("Save");
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(await screen.findByText("Your account is suspended.")).toBeVisible();

  await setOnline(false);
  await press("Save");
  expect(await screen.findByText(/Reconnect to make changes/)).toBeVisible();
  expect(server.calls(SAVE)).toHaveLength(1);
});

test("the form takes a date and a time, and leads to My submissions", async () => {
  const pending = { ...CONCERT, status: "pending" };
  const server = await open("events/new", {
    "POST /events": ({ body }) => ({ ...pending, ...body }),
    "GET /me/submissions": listOf(pending),
  });
  await fireEventAsync.changeText(await screen.findByLabelText("Title"), "Open mic");
  await press("Greek Life");
  await press(/^Start date/);
  await press("Next month");
  await press(/day, \w+ 15$/);
  await press(/^Start time/);
  await press(":45", "radio");
  await press("AM", "tab");
  await press("Done · 6:45 AM");
  await press("Submit for review");

  await waitFor(() => expect(server.calls("POST /events")).toHaveLength(1));
  const sent = { title: "Open mic", category: "greek_life", start: expect.stringMatching(/-15T1[01]:45/) };
  expect(server.calls("POST /events")[0].body).toMatchObject(sent);
  expect(await screen.findByText("Pending review")).toBeVisible();
});

describe("the device's copy of the events", () => {
  const monthsOf = (count) =>
    ["2090-01", "2090-02", "2090-03", "2090-04"].map((month) => ({
      month,
      version: "a",
      items: Array.from({ length: count / 4 }, (_, index) => {
        const name = `${month} ${index}`;
        return { ...CONCERT, id: name.padEnd(36), title: name.padEnd(40), description: name.padEnd(450) };
      }),
    }));

  test("holds 2,000 whole", () => {
    const months = monthsOf(2000);
    expect(unpackMonths(JSON.parse(JSON.stringify(packMonths(months))))).toEqual(months);
  });

  test("holds the soonest of 20,000 in under 2 MB, and knows that it lacks the rest", () => {
    const months = monthsOf(20_000);
    const copy = packMonths(months);
    expect(JSON.stringify(copy).length).toBeLessThan(2_000_000);
    const [first] = unpackMonths(copy);
    expect(first.version).toBeNull();
    expect(first.items.slice(0, 2000)).toEqual(months[0].items.slice(0, 2000));
  });

  test("is ignored when damaged", () => {
    expect(unpackMonths({ ...packMonths(monthsOf(4)), values: [] })).toBeNull();
    expect(unpackMonths("nonsense")).toBeNull();
  });
});
