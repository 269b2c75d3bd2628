// How news from the server changes the chat store. Answers and frames overtake one another, so each of these
// gives the same result for a repeat, and never lets older news undo newer.

const KEPT_HISTORIES = 40;

/** `syncedSeq` is the seq up to which nothing is missing, and null until a page has been fetched. */
export const NO_HISTORY = { messages: [], syncedSeq: null, hasOlder: false };

const keep = (record, wanted) => Object.fromEntries(Object.entries(record).filter(([id]) => wanted(id)));

const counted = (threads) => ({
  threads,
  unreadCount: Object.values(threads).reduce((sum, thread) => sum + thread.unreadCount, 0),
});

function readUpTo(thread, seq = 0) {
  const readSeq = Math.max(seq, thread.readSeq ?? 0);
  return { ...thread, readSeq, unreadCount: Math.max(0, Math.min(thread.unreadCount, thread.lastSeq - readSeq)) };
}

/** Nothing that a deleted account wrote stays on this device. */
function withoutDeleted(history, { buyerId, sellerId }) {
  return { ...history, messages: history.messages.filter(({ senderId }) => [buyerId, sellerId].includes(senderId)) };
}

export function withThreads(state, fetched) {
  const threads = { ...state.threads };
  let { histories } = state;
  for (const thread of fetched) {
    const { id } = thread;
    if (!(threads[id]?.lastSeq > thread.lastSeq)) threads[id] = readUpTo(thread, threads[id]?.readSeq);
    if (thread.closedReason === "account_deleted" && histories[id]) {
      histories = { ...histories, [id]: withoutDeleted(histories[id], thread) };
    }
  }
  return { ...counted(threads), histories };
}

export function withoutThreads(state, isGone) {
  if (!Object.values(state.threads).some(isGone)) return state;
  const stays = (id) => !state.threads[id] || !isGone(state.threads[id]);
  return {
    ...counted(keep(state.threads, stays)),
    histories: keep(state.histories, stays),
    drafts: keep(state.drafts, stays),
    outbox: state.outbox.filter(({ threadId }) => stays(threadId)),
  };
}

export function withReadMark(state, threadId, seq) {
  const thread = state.threads[threadId];
  return thread ? counted({ ...state.threads, [threadId]: readUpTo(thread, seq) }) : state;
}

/** Adds stored messages, and takes `userId`'s own out of the outbox. None are missing up to the seq `complete`. */
export function withMessages(state, threadId, arrivals, { userId, complete, hasOlder }) {
  const { [threadId]: history = NO_HISTORY, ...others } = state.histories;
  // Messages heard live may lie far behind the first page fetched, and would hide the hole between.
  const isFirstPage = history.syncedSeq === null && complete !== undefined;
  const known = history.messages.filter(({ seq }) => !isFirstPage || seq > complete);
  const bySeq = new Map([...arrivals, ...known].map((message) => [message.seq, message]));
  const messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);

  let syncedSeq = complete === undefined ? history.syncedSeq : Math.max(complete, history.syncedSeq ?? 0);
  while (syncedSeq !== null && bySeq.has(syncedSeq + 1)) syncedSeq += 1;

  const confirmed = new Set(arrivals.filter(({ senderId }) => senderId === userId).map(({ clientId }) => clientId));
  return {
    histories: {
      ...Object.fromEntries(Object.entries(others).slice(-KEPT_HISTORIES)),
      [threadId]: { messages, syncedSeq, hasOlder: hasOlder ?? history.hasOlder },
    },
    outbox: state.outbox.filter(({ clientId }) => !confirmed.has(clientId)),
  };
}

export function withLatestMessage(state, { threadId, senderId, body, sentAt, seq }, userId) {
  const thread = state.threads[threadId];
  if (!thread || seq <= thread.lastSeq) return state;
  const unreadCount = thread.unreadCount + (senderId === userId ? 0 : 1);
  const latest = { lastSeq: seq, lastMessageAt: sentAt, lastMessage: { senderId, body }, unreadCount };
  return counted({ ...state.threads, [threadId]: { ...thread, ...latest } });
}
