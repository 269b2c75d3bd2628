import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { SECOND } from "../../../../domain/time";
import { onSignOut, refreshUser, useSession } from "../../session";
import { ensureOnline } from "../../utils/connectivity";
import { keepFresh } from "../../utils/keepFresh";
import { useModeration } from "../moderation/store";
import { withLatestMessage, withReadMark } from "./changes";
import { createLink } from "./link";
import { addMessages, catchUp, currentUserId, forgetThreads, refreshThread, refreshThreads, useChat } from "./store";

// For this long a message goes out again by itself after a drop. Later it might be unwanted, so it waits for Retry.
const SENDING_MS = 6 * SECOND;

const { getState, setState } = useChat;
const sendingTimers = new Map();
let link = null;

// A screen that shows the data makes its own attempt, and reports a failure.
const inBackground = (work) => work.catch(() => {});

const transmit = ({ threadId, body, clientId }) => link?.send({ type: "message:send", threadId, body, clientId });

function stopSending(clientId, problem) {
  clearTimeout(sendingTimers.get(clientId));
  sendingTimers.delete(clientId);
  setState(({ outbox }) => ({
    sending: [...sendingTimers.keys()],
    outbox: outbox.map((message) => (message.clientId === clientId ? { ...message, problem } : message)),
  }));
}

function startSending(message) {
  const { clientId } = message;
  clearTimeout(sendingTimers.get(clientId));
  sendingTimers.set(clientId, setTimeout(stopSending, SENDING_MS, clientId));
  setState({ sending: [...sendingTimers.keys()] });
  transmit(message);
}

/** False, after the offline toast, if the message was not taken. */
export function sendMessage(threadId, body) {
  if (!ensureOnline()) return false;
  const message = { clientId: randomUUID(), threadId, body };
  setState(({ outbox }) => ({ outbox: [...outbox, message] }));
  startSending(message);
  return true;
}

export const retryMessage = (message) => ensureOnline() && startSending(message);

export const discardMessage = ({ clientId }) =>
  setState(({ outbox }) => ({ outbox: outbox.filter((message) => message.clientId !== clientId) }));

const FRAME_HANDLERS = {
  // Fetching only once subscribed leaves no moment in which a message could slip past both.
  ready() {
    const { outbox, subscriptions } = getState();
    setState({ subscriptions: subscriptions + 1 });
    inBackground(refreshThreads());
    new Set(outbox.map(({ threadId }) => threadId)).forEach((threadId) => inBackground(catchUp(threadId)));
    outbox.filter(({ clientId }) => sendingTimers.has(clientId)).forEach(transmit);
  },

  "message:new"({ type, ...message }) {
    const { threadId, seq } = message;
    const followsOn = seq <= getState().threads[threadId]?.lastSeq + 1;
    addMessages(threadId, [message]);
    setState((state) => withLatestMessage(state, message, currentUserId()));
    if (!followsOn) inBackground(refreshThread(threadId));
  },

  "message:error"({ clientId, error }) {
    const refused = getState().outbox.find((message) => message.clientId === clientId);
    if (!refused) return;
    stopSending(clientId, error.message);
    inBackground(error.code === "banned" ? refreshUser() : refreshThread(refused.threadId));
  },

  "thread:changed": ({ threadId }) => inBackground(refreshThread(threadId)),

  "thread:read": ({ threadId, seq }) => setState((state) => withReadMark(state, threadId, seq)),
};

function disconnect() {
  link?.stop();
  link = null;
  sendingTimers.forEach((timer) => clearTimeout(timer));
  sendingTimers.clear();
  setState({ sending: [] });
}

// Sooner than the effect below ends, so that no late frame refills the wiped store.
onSignOut(disconnect);

/** Keeps messages arriving for as long as somebody is signed in. */
export function useDelivery() {
  const token = useSession((session) => session.token);
  const blockedIds = useModeration((moderation) => moderation.blockedIds);

  useEffect(() => {
    if (!link) return;
    forgetThreads(({ otherUser }) => blockedIds.includes(otherUser.id));
    inBackground(refreshThreads());
  }, [blockedIds]);

  useEffect(() => {
    if (!token) return undefined;
    // Asking who we are leads to the 401 that signs out, so that only one path ever ends a session.
    link = createLink(token, { onFrame: (frame) => FRAME_HANDLERS[frame.type]?.(frame), onSignedOut: refreshUser });
    const stopChecking = keepFresh(link.check);
    return () => {
      stopChecking();
      disconnect();
    };
  }, [token]);
}
