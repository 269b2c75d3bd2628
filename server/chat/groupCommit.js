import DataLoader from "dataloader";
import { DatabaseUnavailable } from "../db/errors.js";
import { insertMessages } from "./queries/messages.js";

async function insertGroup(db, drafts) {
  try {
    return await insertMessages(db, drafts);
  } catch (error) {
    if (drafts.length === 1 || error instanceof DatabaseUnavailable) return drafts.map(() => error);
    // One message's fault, such as being a resend, must not fail the rest.
    return (await Promise.all(drafts.map((draft) => insertGroup(db, [draft])))).flat();
  }
}

/**
 * Returns `insert(draft)`, which resolves to whether its thread took it. PostgreSQL flushes commits that NOTIFY
 * one at a time, which allows a few hundred a second, so the messages that arrive during one commit share the next.
 */
export function createGroupCommit(db) {
  let underWay = Promise.resolve();
  const loader = new DataLoader((drafts) => (underWay = insertGroup(db, drafts)), {
    cache: false,
    batchScheduleFn: (dispatch) => underWay.then(dispatch),
  });
  return (draft) => loader.load(draft);
}
