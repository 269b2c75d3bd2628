import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

export const MIGRATIONS_TABLE = "migrations";

/** Applies what is missing, all or nothing. Of several processes that start together, the rest wait for the first. */
export const migrate = (dbClient) =>
  runner({
    dbClient,
    dir: fileURLToPath(new URL("migrations", import.meta.url)),
    migrationsTable: MIGRATIONS_TABLE,
    direction: "up",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log: () => {},
  });
