import pg from "pg";

const types = new pg.TypeOverrides();
// By default pg makes a DATE a time in the process's zone, and a count a string.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(options) {
  const pool = new pg.Pool({ ...options, types });
  // A lost connection fails its query, which is where it is reported. Unheard, these events would end the process.
  const ignore = () => {};
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));
  return pool;
}

export async function borrowFrom(pool) {
  const client = await pool.connect();
  return { client, release: client.release };
}
