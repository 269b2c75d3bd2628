import DataLoader from "dataloader";
import { DatabaseUnavailable } from "./errors.js";

async function writeGroup(writeAll, items) {
  try {
    return await writeAll(items);
  } catch (error) {
    if (items.length === 1 || error instanceof DatabaseUnavailable) return items.map(() => error);
    // One item's fault, such as being a resend, must not fail the rest.
    return (await Promise.all(items.map((item) => writeGroup(writeAll, [item])))).flat();
  }
}

/**
 * Returns `write(item)`. Each commit waits for the disk, so the items that arrive during one share the next.
 * `writeAll(items)` writes them in one statement, and resolves to a result for each.
 */
export function createGroupCommit(writeAll) {
  let underWay = Promise.resolve();
  const loader = new DataLoader((items) => (underWay = writeGroup(writeAll, items)), {
    cache: false,
    batchScheduleFn: (dispatch) => underWay.then(dispatch),
  });
  return (item) => loader.load(item);
}
