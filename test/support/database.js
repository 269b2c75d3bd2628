import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

/** Set to a PostgreSQL superuser's address, tests use that server instead of the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database. `environment` points a server or a command at it. */
export async function createTestDatabase(serverUrl = postgresUrl) {
  if (!serverUrl) {
    const folder = await mkdtemp(join(tmpdir(), "belltower-test-"));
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
