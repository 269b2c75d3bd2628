import DataLoader from "dataloader";
import { DatabaseUnavailable } from "../db/errors.js";
import { insertMessage } from "./queries/messages.js";

const insertAlone = (db, sends) =>
  Promise.all(sends.map(({ sender, draft }) => insertMessage(db, sender, draft).catch((error) => error)));

const insertTogether = (db, sends) =>
  db.transaction(async (tx) => {
    const outcomes = new Map();
    // Every process locks threads in the same order, so that two groups never deadlock.
    for (const send of sends.toSorted((a, b) => a.draft.threadId.localeCompare(b.draft.threadId, "en"))) {
      outcomes.set(send, await insertMessage(tx, send.sender, send.draft));
    }
    return sends.map((send) => outcomes.get(send));
  });

function insertGroup(db, sends) {
  if (sends.length === 1) return insertAlone(db, sends);
  return insertTogether(db, sends).catch((error) => {
    if (error instanceof DatabaseUnavailable) throw error;
    // One message's fault, such as being a resend, must not fail the rest.
    return insertAlone(db, sends);
  });
}

/**
 * Returns `insertMessage` without its first argument. PostgreSQL flushes commits that NOTIFY to disk one at a time,
 * which allows a few hundred a second, so the messages that arrive during one commit share the next.
 */
export function createGroupCommit(db) {
  let underWay = Promise.resolve();
  const loader = new DataLoader((sends) => (underWay = insertGroup(db, sends)), {
    cache: false,
    batchScheduleFn: (dispatch) => underWay.then(dispatch, dispatch),
  });
  return (sender, draft) => loader.load({ sender, draft });
}
