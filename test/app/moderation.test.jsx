import { fireEvent, screen } from "@testing-library/react-native";
import * as WebBrowser from "expo-web-browser";
import { expiryChoices } from "../../app/src/screens/moderation/EditAnnouncements/expiry";
import { listOf } from "./support/events";
import { MODERATOR, refusal, renderApp, setOnline, STUDENT } from "./support/render";
import { tap } from "./support/taps";

const TARGET_ID = "00000000-0000-4000-8000-0000000000aa";
const THEN = "2027-01-05T15:00:00.000Z";
const BEN = { id: "ben", displayName: "Ben", banned: false };

const PENDING = {
  id: "party",
  title: "Roof party",
  description: "",
  category: "social",
  start: THEN,
  end: "2027-01-05T17:00:00.000Z",
  endKnown: true,
  location: "",
  linkUrl: "https://example.org/party",
  photoKey: "poster",
  createdAt: THEN,
  submitter: BEN,
};

const REPORT = {
  id: "first",
  targetType: "listing",
  targetId: TARGET_ID,
  targetState: "hidden",
  reason: "scam",
  note: null,
  createdAt: THEN,
  waitingSince: THEN,
  author: BEN,
  reporter: null,
  copy: { title: "Sealed phone", description: "", priceCents: 0, condition: "new", photoKeys: ["gone"] },
  photoKeys: [],
  messages: [],
};

const expectText = async (text) => expect(await screen.findByText(text)).toBeVisible();
const asModerator = (path, answers) => renderApp(`moderation${path}`, { user: MODERATOR, answers });

/** Presses the topmost control of that name, such as a dialog's. */
async function choose(name, role = "button") {
  await tap((await screen.findAllByRole(role, { name })).at(-1));
}

test("a student is kept out of moderation, and nothing of it is fetched", async () => {
  const server = await renderApp("moderation/reports", { user: STUDENT });
  await expectText("For moderators only");
  expect(server.calls("GET /moderation/reports")).toEqual([]);
});

test("the hub counts what waits and the sources that fail", async () => {
  await asModerator("", {
    "GET /moderation/counts": { events: 2, reports: 0 },
    "GET /moderation/sources": listOf({ stale: true }, { stale: false, error: null }),
  });
  expect(await screen.findByRole("button", { name: "Pending events, 2 waiting" })).toBeVisible();
  await expectText("1 failing");
});

test("a pending event's link opens in the in-app browser, and a refused rejection keeps its reason", async () => {
  await asModerator("/events", {
    "GET /moderation/events": listOf(PENDING),
    "POST /moderation/events/party/reject": refusal(503, "unavailable", "Try again in a moment."),
  });
  await choose(/example\.org/, "link");
  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(PENDING.linkUrl);

  await choose("Reject");
  fireEvent.changeText(await screen.findByLabelText("Reason"), "Roofs are closed.");
  await choose("Reject event");
  await expectText("Try again in a moment.");
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Roofs are closed.");
});

test("reports on one thing make one card, which stays while offline", async () => {
  const server = await asModerator("/reports", {
    "GET /moderation/reports": listOf(REPORT, { ...REPORT, id: "second", note: "Gift cards" }),
  });
  await expectText("Gift cards");
  expect(screen.getAllByText("Sealed phone")).toHaveLength(1);

  await setOnline(false);
  await choose("Dismiss");
  await expectText("You’re offline. Reconnect to make changes.");
  await expectText("Sealed phone");
  expect(server.calls("POST /moderation/reports/first/dismiss")).toEqual([]);
});

test("a report on a deleted account can still end in a ban", async () => {
  await asModerator("/reports", {
    "GET /moderation/reports": listOf({ ...REPORT, author: null, copy: null, targetState: "deleted" }),
    "POST /moderation/reports/first/ban": { id: "ban" },
  });
  await choose("Ban user");
  await choose("Ban");
  await expectText("User banned.");
});

test("the log says when another ban still stands", async () => {
  const entry = { id: "ban", action: "ban", targetType: "user", author: { ...BEN, banned: true }, createdAt: THEN };
  await asModerator("/log", { "GET /moderation/log": listOf(entry), "POST /moderation/log/ban/undo": entry });
  await choose("Unban");
  await expectText("Undo this decision?");
  await choose("Unban");
  await expectText("Undone, but another ban on Ben still stands.");
});

test("editing an announcement keeps its expiry", async () => {
  const words = { title: "Snow day", body: "Classes are off.", expiresAt: THEN };
  const server = await asModerator("/announcements", {
    "GET /moderation/announcements": listOf({ id: "snow", ...words }),
    "PUT /moderation/announcements/snow": {},
  });
  await choose(/Edit Snow day/);
  await choose("Save");
  await expectText("Announcement saved.");
  expect(server.calls("PUT /moderation/announcements/snow")[0].body).toEqual(words);
});

test("an announcement for today ends at the campus's midnight, also when the clocks change", () => {
  const [today] = expiryChoices(null, "2027-03-14T06:00:00Z", "America/New_York");
  expect(today).toEqual({ label: "Today only", expiresAt: "2027-03-15T04:00:00.000Z" });
});

test("removing a contact asks first", async () => {
  const server = await asModerator("/links", { "DELETE /moderation/links/safety": "" });
  await choose("Edit Campus public safety");
  await choose("Remove");
  await expectText("Remove “Campus public safety”?");
  expect(server.calls("DELETE /moderation/links/safety")).toEqual([]);
  await choose("Remove");
  await expectText("Removed.");
});

test("a refused report says why and keeps its note", async () => {
  await renderApp(`report/listing/${TARGET_ID}`, {
    user: STUDENT,
    answers: { "POST /reports": refusal(409, "already_reviewed", "A moderator has reviewed your report.") },
  });
  await choose(/Spam/, "radio");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Posted ten times");
  await choose("Send report");
  await expectText("A moderator has reviewed your report.");
  expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Posted ten times");
});

test("blocked users are listed by name", async () => {
  const blocks = listOf({ blockedId: BEN.id, displayName: "Ben", createdAt: THEN });
  await renderApp("profile/blocked", { user: STUDENT, answers: { "GET /blocks": blocks } });
  expect(await screen.findByRole("button", { name: "Unblock Ben" })).toBeVisible();
});
