import { LRUCache } from "lru-cache";
import { MINUTE } from "../../domain/time.js";
import { Refusal, signInRequired } from "../http/refusals.js";
import { FRAME_CHANNEL } from "./queries/messages.js";

export const SOCKETS_PER_PERSON = 50;

const NOBODY = new Set();

function createGroups() {
  const groups = new Map();
  return {
    of: (key) => groups.get(key) ?? NOBODY,
    all: () => [...groups.values()].flatMap((group) => [...group]),
    add: (key, member) => groups.set(key, (groups.get(key) ?? new Set()).add(member)),
    remove(key, member) {
      const group = groups.get(key);
      if (group?.delete(member) && group.size === 0) groups.delete(key);
    },
  };
}

/** Knows this process's signed-in connections, and passes on to them what any process has committed. */
export async function openSwitchboard(db) {
  const byPerson = createGroups();
  const bySession = createGroups();
  // News of a sign-out can overtake the answer that a socket's token was good.
  const endedSessions = new LRUCache({ max: 10_000, ttl: MINUTE });

  function deliver(payload) {
    const { to, frame } = JSON.parse(payload);
    // PostgreSQL writes a time in its own zone.
    if (frame.sentAt) frame.sentAt = new Date(frame.sentAt);
    for (const userId of to) for (const connection of byPerson.of(userId)) connection.send(frame);
  }

  function endSession(sessionId) {
    endedSessions.set(sessionId, true);
    for (const connection of bySession.of(sessionId)) connection.turnAway(signInRequired());
  }

  const onGap = () => byPerson.all().forEach((connection) => connection.resubscribe());
  await db.subscribe(FRAME_CHANNEL, { onMessage: deliver, onGap });
  await db.subscribe("session_ended", { onMessage: endSession, onGap });

  return {
    join({ id, sessionId }, connection) {
      if (endedSessions.has(sessionId)) throw signInRequired();
      if (byPerson.of(id).size >= SOCKETS_PER_PERSON) {
        throw new Refusal(429, "too_many_sockets", "Belltower is open in too many places. Close some of them.");
      }
      byPerson.add(id, connection);
      bySession.add(sessionId, connection);
    },

    leave({ id, sessionId }, connection) {
      byPerson.remove(id, connection);
      bySession.remove(sessionId, connection);
    },
  };
}
