import pg from "pg";

export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`The database cannot be reached: ${cause.message || cause.code}`, { cause });
  }
}

// Classes 08, 53 and 57 are a broken connection, exhausted resources and a server that is stopping or starting.
export const isConnectionLoss = (error) =>
  error instanceof pg.DatabaseError ? /^(08|53|57)/.test(error.code) : !(error instanceof TypeError);

export const isDeadlock = (error) => error.code === "40P01";

export const isUniqueViolation = (error) => error.code === "23505";

/** A write pointed at a row that is not there, or was deleted meanwhile. */
export const isMissingReference = (error) => error.code === "23503";
