import { sql } from "../db/index.js";

export function healthRoutes({ db }) {
  // Every phone probes this address, so they share one question to the database.
  const cached = db.cache([]);
  return [
    {
      method: "GET",
      path: "/health",
      summary: "200 when the server can reach its database, otherwise 503",
      access: "open",
      handle: () => cached("health", () => db.row(sql`SELECT 'ok' AS status`)),
    },
  ];
}
