import { useSession } from "../../session";
import { useOnline } from "../../utils/connectivity";
import { createPersistedStore } from "../../utils/storage";
import { toastError } from "../../utils/toast";
import { useRefresh } from "../../utils/useRefresh";
import * as api from "./api";
import { NO_HISTORY, withMessages, withoutThreads, withReadMark, withThreads } from "./changes";

const SAVED = {
  /** These three are by thread id. */
  threads: {},
  histories: {},
  drafts: {},
  /** Messages that the server has not confirmed: `{ clientId, threadId, body, problem? }`. */
  outbox: [],
  unreadCount: 0,
  messageMail: null,
};

/** `sending` holds the outbox's clientIds that are under way. `subscriptions` rises each time that delivery resumes. */
export const useChat = createPersistedStore("chat", () => ({ ...SAVED, sending: [], subscriptions: 0 }), {
  personal: Object.keys(SAVED),
});

const { getState, setState } = useChat;

export const historyOf = (state, threadId) => state.histories[threadId] ?? NO_HISTORY;

export const currentUserId = () => useSession.getState().user?.id;

export const forgetThreads = (isGone) => setState((state) => withoutThreads(state, isGone));

export const addMessages = (threadId, messages, facts) =>
  setState((state) => withMessages(state, threadId, messages, { userId: currentUserId(), ...facts }));

export const setDraft = (threadId, text) => setState(({ drafts }) => ({ drafts: { ...drafts, [threadId]: text } }));

// A mark that does not get through is sent again when the server next reports the thread as unread.
function reportRead(threadId, seq) {
  if (useOnline.getState() && !useSession.getState().user?.banned) api.putReadMark(threadId, seq).catch(() => {});
}

export function markRead(threadId, seq) {
  setState((state) => withReadMark(state, threadId, seq));
  reportRead(threadId, seq);
}

function addThreads(fetched) {
  setState((state) => withThreads(state, fetched));
  for (const { id, unreadCount } of fetched) {
    const known = getState().threads[id];
    if (unreadCount > known.unreadCount) reportRead(id, known.readSeq);
  }
}

/** Resolves to the student's thread with a listing's seller, new or standing. */
export async function openThread(listingId) {
  const userId = currentUserId();
  const isAboutIt = (thread) => thread.listingId === listingId && thread.buyerId === userId;
  const standing = Object.values(getState().threads).find(isAboutIt);
  if (standing) return standing;

  const thread = await api.postThread(listingId);
  if (userId === currentUserId()) addThreads([thread]);
  return thread;
}

export async function refreshThreads() {
  const before = getState().threads;
  const fetched = await api.fetchThreads();
  const listed = new Set(fetched.map(({ id }) => id));
  // One that began or moved while the list was on its way is missing from it without being gone.
  forgetThreads((thread) => !listed.has(thread.id) && thread === before[thread.id]);
  addThreads(fetched);
}

export async function refreshThread(threadId) {
  try {
    addThreads([await api.fetchThread(threadId)]);
  } catch (error) {
    if (error.status === 404) forgetThreads(({ id }) => id === threadId);
    throw error;
  }
}

/** Fetches what was missed, or the last page of a thread that has not been opened here. */
export async function catchUp(threadId) {
  const { syncedSeq } = historyOf(getState(), threadId);
  if (syncedSeq === null) {
    const { items, nextCursor } = await api.fetchMessagesBefore(threadId);
    addMessages(threadId, items, { complete: items[0]?.seq ?? 0, hasOlder: Boolean(nextCursor) });
  } else {
    const missed = await api.fetchMessagesAfter(threadId, syncedSeq);
    addMessages(threadId, missed, { complete: missed.at(-1)?.seq });
  }
}

export async function loadOlder(threadId) {
  const [oldest] = historyOf(getState(), threadId).messages;
  const { items, nextCursor } = await api.fetchMessagesBefore(threadId, oldest?.seq);
  addMessages(threadId, items, { hasOlder: Boolean(nextCursor) });
}

const adoptMailSetting = ({ enabled }) => setState({ messageMail: enabled });

/** The setting for mail about unread messages. `enabled` is null until it is known. */
export function useMessageMail() {
  const signedIn = useSession((session) => Boolean(session.user));
  useRefresh(() => api.fetchMailSetting().then(adoptMailSetting), { enabled: signedIn });
  return {
    enabled: useChat((chat) => chat.messageMail),
    setEnabled: (enabled) => api.putMailSetting(enabled).then(adoptMailSetting, toastError),
  };
}
