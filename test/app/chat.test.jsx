import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createLink } from "../../app/src/screens/chat/link";
import { endSession } from "../../app/src/session";
import { CLOSE_CODES } from "../../domain/chat";
import { FakeSocket } from "./support/fakeSocket";
import { refusal, renderApp, STUDENT, TOKEN } from "./support/render";
import { tap } from "./support/taps";

const ID = "00000000-0000-4000-8000-0000000000aa";
const GET_MESSAGES = `GET /threads/${ID}/messages`;
const PUT_READ = `PUT /threads/${ID}/read`;
const SELLER = { id: "00000000-0000-4000-8000-0000000000bb", displayName: "Jordan Okafor" };
const SENT_AT = "2026-09-01T17:05:00.000Z";
const THREAD = {
  id: ID,
  listingId: "monitor",
  buyerId: STUDENT.id,
  sellerId: SELLER.id,
  lastSeq: 1,
  lastMessageAt: SENT_AT,
  lastMessage: { senderId: SELLER.id, body: "Line 1" },
  unreadCount: 1,
  closedReason: null,
  otherUser: SELLER,
  listing: { id: "monitor", title: "27-inch monitor", priceCents: 8000, status: "active", photoKey: null },
};

const line = (seq) => ({
  id: `m${seq}`,
  threadId: ID,
  senderId: SELLER.id,
  body: `Line ${seq}`,
  sentAt: SENT_AT,
  seq,
});
const page = (...items) => ({ items, nextCursor: null });
const socket = () => FakeSocket.opened.at(-1);
const deliver = (frame) => act(async () => socket().deliver(frame));
const press = async (name) => tap(await screen.findByRole("button", { name }));
const type = async (text) => fireEvent.changeText(await screen.findByLabelText("Message"), text);
const shown = () => screen.getAllByTestId("message").map((text) => text.props.children);

function open(path, answers) {
  const usual = {
    "GET /threads": page(THREAD),
    [`GET /threads/${ID}`]: THREAD,
    [GET_MESSAGES]: page(line(1)),
    [PUT_READ]: null,
  };
  return renderApp(path, { user: STUDENT, answers: { ...usual, ...answers } });
}

function setAppState(state) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === "change");
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

test("a thread opens from the list with its listing and campus time, and is marked read", async () => {
  const server = await open("messages");
  await press(/Jordan Okafor, 27-inch monitor, 1 unread/);

  expect(await screen.findByText(/Sep 1.* 1:05 PM/)).toBeVisible();
  expect(screen.getByText("$80")).toBeVisible();
  await waitFor(() => expect(server.calls(PUT_READ)[0].body).toEqual({ seq: 1 }));
});

test("a list that fails to load says why", async () => {
  await open("messages", { "GET /threads": refusal(500, "internal", "Something went wrong on our side.") });
  expect(await screen.findByText("Something went wrong on our side.")).toBeVisible();
});

test("a refused message keeps its text, shows the reason, and is retried under the same clientId", async () => {
  await open(`messages/${ID}`);
  await type("3:30?");
  await deliver({ type: "ready" });
  await press("Send");
  const [first] = socket().sent;
  await deliver({ type: "message:error", clientId: first.clientId, error: { message: "Wait a minute." } });
  expect(screen.getByText("Not sent. Wait a minute.")).toBeVisible();

  await press("Retry");
  expect(socket().sent).toEqual([first, first]);
  await deliver({ ...line(2), ...first, type: "message:new", senderId: STUDENT.id });
  expect(shown()).toEqual(["3:30?", "Line 1"]);
  expect(screen.getByText("Sent")).toBeVisible();
});

test("a message that is too long is kept and not sent", async () => {
  await open(`messages/${ID}`);
  await type("😀".repeat(1002));
  expect(screen.getByText(/Remove 2 to send it/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a live message that overtakes a missed one leaves no hole", async () => {
  const server = await open(`messages/${ID}`);
  await screen.findByText("Line 1");
  await deliver({ type: "message:new", ...line(3) });

  server.answers[GET_MESSAGES] = ({ params }) => page(...[1, 2, 3].slice(params.after).map(line));
  await deliver({ type: "ready" });
  await waitFor(() => expect(shown()).toEqual(["Line 3", "Line 2", "Line 1"]));
});

test("a message heard long before a thread is first opened does not hide those between", async () => {
  await open("messages", { [GET_MESSAGES]: { ...page(line(91), line(90)), nextCursor: "more" } });
  await screen.findByText("Line 1");
  await deliver({ type: "message:new", ...line(2) });
  await press(/2 unread/);

  await screen.findByRole("button", { name: "Show earlier messages" });
  expect(shown()).toEqual(["Line 91", "Line 90"]);
});

test("a message that arrives in the background is read only on return", async () => {
  const server = await open(`messages/${ID}`);
  const lastMark = () => server.calls(PUT_READ).at(-1).body.seq;
  await waitFor(() => expect(lastMark()).toBe(1));

  await setAppState("background");
  await deliver({ type: "message:new", ...line(2) });
  expect(lastMark()).toBe(1);
  await setAppState("active");
  await waitFor(() => expect(lastMark()).toBe(2));
});

test("a report from a thread names the other person and the thread", async () => {
  const server = await open(`messages/${ID}`, { "POST /reports": { author: SELLER } });
  for (const name of ["More options", "Report Jordan Okafor"]) await press(name);
  fireEvent.press(await screen.findByText(/^Scam/));
  await press("Send report");

  await screen.findByText("Report sent");
  expect(server.calls("POST /reports")[0].body).toMatchObject({
    targetType: "user",
    targetId: SELLER.id,
    threadId: ID,
  });
});

test("Profile turns off mail about unread messages", async () => {
  await open("profile", { "GET /me/message-mail": { enabled: true }, "PUT /me/message-mail": ({ body }) => body });
  const findSwitch = (checked) => screen.findByRole("switch", { name: "Unread message emails", checked });
  fireEvent.press(await findSwitch(true));
  expect(await findSwitch(false)).toBeVisible();
});

test("signing out closes the socket and clears the badge", async () => {
  await open("campus");
  socket().onopen();
  expect(socket()).toMatchObject({
    url: "wss://belltower.example.edu/ws",
    sent: [{ type: "auth", token: TOKEN, watchThreads: true }],
  });
  await deliver({ type: "ready" });
  await screen.findByRole("button", { name: "Messages, 1 unread" });

  await act(endSession);
  expect(socket().closed).toBe(true);
  expect(screen.getByRole("button", { name: "Messages" })).toBeVisible();
});

describe("the link", () => {
  const onSignedOut = jest.fn();
  let link;
  beforeEach(() => {
    jest.useFakeTimers();
    link = createLink(TOKEN, { onFrame() {}, onSignedOut });
    link.check();
  });
  afterEach(() => {
    link.stop();
    jest.useRealTimers();
  });

  function secondsUntilRetry() {
    const [dropped, start] = [socket(), Date.now()];
    dropped.onclose({ code: CLOSE_CODES.tryLater });
    jest.advanceTimersToNextTimer();
    expect(socket()).not.toBe(dropped);
    return (Date.now() - start) / 1000;
  }

  test("backs off up to 30 seconds, starts over once ready, and takes no outage for a sign-out", () => {
    for (const most of [1, 2, 4, 8, 16, 30, 30]) {
      const wait = secondsUntilRetry();
      expect(wait).toBeGreaterThanOrEqual(most / 2);
      expect(wait).toBeLessThanOrEqual(most);
    }
    socket().deliver({ type: "ready" });
    expect(secondsUntilRetry()).toBeLessThanOrEqual(1);
    expect(onSignedOut).not.toHaveBeenCalled();
  });

  test("replaces a socket that has silently died", () => {
    const silent = socket();
    silent.deliver({ type: "ready" });
    jest.advanceTimersByTime(60_000);
    expect(silent).toMatchObject({ sent: [{ type: "ping" }], closed: true });
    expect(socket()).not.toBe(silent);
  });
});
