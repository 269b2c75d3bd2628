import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { borrowFrom, createPool } from "./pool.js";

const MAX_PREPARED_STATEMENTS = 500;
const RECONNECT_MS = 500;

async function listen(options, channel, onMessage) {
  const client = new pg.Client({ ...options, query_timeout: options.connectionTimeoutMillis });
  client.on("error", () => client.end());
  client.on("notification", ({ payload }) => onMessage(payload));
  await client.connect();
  await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`).catch((error) => {
    client.end();
    throw error;
  });
  return client;
}

async function keepListening(firstClient, listenAgain, onGap, signal) {
  let client = firstClient;
  while (!signal.aborted) {
    if (client) await once(client, "end", { signal }).catch(() => client.end());
    client = await sleep(RECONNECT_MS, null, { signal })
      .then(listenAgain)
      .catch(() => null);
    if (client) onGap?.();
  }
  await client?.end();
}

export function connectPostgres(connectionString) {
  const options = {
    connectionString,
    application_name: "belltower",
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = createPool({ ...options, max: 10, idleTimeoutMillis: 0 });
  const closing = new AbortController();
  const listeners = [];
  const names = new Map();

  return {
    borrow: () => borrowFrom(pool),

    statementName(text) {
      if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
      return names.get(text);
    },

    async subscribe(channel, { onMessage, onGap }) {
      const start = () => listen(options, channel, onMessage);
      listeners.push(keepListening(await start(), start, onGap, closing.signal));
    },

    async close() {
      closing.abort();
      await Promise.all([pool.end(), ...listeners]);
    },
  };
}
