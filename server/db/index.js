import { EventEmitter } from "node:events";
import { createCache } from "./cache.js";
import { DatabaseUnavailable, isConnectionLoss, isDeadlock } from "./errors.js";
import { migrate } from "./migrate.js";
import { connectPostgres } from "./postgres.js";

export { default as sql, empty, join, raw } from "sql-template-tag";

const DEADLOCK_RETRIES = 3;
const ANSWER_TIMEOUT_MS = 60_000;
const CHANGE_NOTICE = "table changed";

async function connect({ databaseUrl, dataDir }, options) {
  if (databaseUrl) return connectPostgres(databaseUrl);
  const { connectEmbedded } = await import("./embedded.js");
  return connectEmbedded(dataDir, options);
}

// pg's own promise and time-out keep each result in memory until a full garbage collection. A callback does not.
const ask = (client, query) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DatabaseUnavailable(new Error("it does not answer"))), ANSWER_TIMEOUT_MS);
    client.query(query, (error, result) => {
      clearTimeout(timer);
      if (error) reject(isConnectionLoss(error) ? new DatabaseUnavailable(error) : error);
      else resolve(result);
    });
  });

const queryMethods = (send) => ({
  rows: async (statement) => (await send(statement)).rows,
  row: async (statement) => (await send(statement)).rows[0],
  /** Resolves to the number of rows changed. */
  run: async (statement) => (await send(statement)).rowCount,
});

/**
 * Opens and migrates PostgreSQL, or the embedded database where `host.databaseUrl` is absent.
 * With `exclusive`, a data folder that another process has open is refused instead of shared.
 * With `asItIs`, nothing is migrated.
 */
export async function openDatabase(host, { exclusive = false, asItIs = false } = {}) {
  const engine = await connect(host, { exclusive });
  const changes = new EventEmitter();

  async function withClient(work) {
    const { client, release } = await engine.borrow().catch((error) => {
      throw new DatabaseUnavailable(error);
    });
    // The announce_change trigger names each table that this work writes.
    const changedTables = [];
    const noteChange = (notice) => notice.message === CHANGE_NOTICE && changedTables.push(notice.table);
    client.on("notice", noteChange);
    let lost = false;
    try {
      return await work(client);
    } catch (error) {
      lost = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.off("notice", noteChange);
      release(lost);
      for (const table of changedTables) changes.emit(table);
    }
  }

  const send = (client, { text, values }) => ask(client, { text, values, name: engine.statementName(text) });

  async function transact(client, work, retries) {
    await send(client, { text: "BEGIN" });
    try {
      const result = await work({ ...queryMethods((statement) => send(client, statement)), client });
      const { command } = await send(client, { text: "COMMIT" });
      // After an error that `work` caught, PostgreSQL answers COMMIT by quietly rolling back.
      if (command !== "COMMIT") throw new Error("A statement failed, so the transaction was rolled back.");
      return result;
    } catch (error) {
      if (error instanceof DatabaseUnavailable) throw error;
      await send(client, { text: "ROLLBACK" });
      if (retries > 0 && isDeadlock(error)) return transact(client, work, retries - 1);
      throw error;
    }
  }

  const transaction = (work) => withClient((client) => transact(client, work, DEADLOCK_RETRIES));

  try {
    if (!asItIs) await transaction(migrate);
  } catch (error) {
    await engine.close();
    throw error;
  }

  return {
    ...queryMethods((statement) => withClient((client) => send(client, statement))),
    /** `work` must query through its argument alone, and is run again if PostgreSQL breaks a deadlock with it. */
    transaction,
    cache: (tables) => createCache(changes, tables),
    /** Hears pg_notify on a channel, from every process. `onGap` is called after some may have been missed. */
    subscribe: engine.subscribe,
    close: engine.close,
  };
}
