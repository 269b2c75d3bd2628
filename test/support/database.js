import { randomBytes } from "node:crypto";
import { rmSync } from "node:fs";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { openDatabase } from "../../server/db/index.js";

/** Set to a PostgreSQL superuser's address, tests use that server instead of the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Making an embedded database takes seconds, so the tests that this process starts copy one that is made once. */
export async function prepareEmbeddedTemplate() {
  const dataDir = await mkdtemp(join(tmpdir(), "belltower-test-"));
  process.once("exit", () => rmSync(dataDir, { recursive: true, force: true }));
  await (await openDatabase({ dataDir }, { asItIs: true })).close();
  process.env.TEST_DATA_TEMPLATE = dataDir;
}

/** An empty database. `environment` points a server or a command at it. */
export async function createTestDatabase(serverUrl = postgresUrl) {
  if (!serverUrl) {
    const folder = await mkdtemp(join(tmpdir(), "belltower-test-"));
    if (process.env.TEST_DATA_TEMPLATE) await cp(process.env.TEST_DATA_TEMPLATE, folder, { recursive: true });
    return {
      environment: { DATA_DIR: folder, DATABASE_URL: "" },
      drop: () => rm(folder, { recursive: true, force: true }),
    };
  }
  const name = `belltower_test_${randomBytes(6).toString("hex")}`;
  await administer(serverUrl, `CREATE DATABASE ${name}`);
  return {
    environment: { DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href },
    drop: () => administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
