import sql from "sql-template-tag";

/** Transactions that lock the same name take turns, in every process, whether or not it has a row yet. */
export const lockName = (tx, name) => tx.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
