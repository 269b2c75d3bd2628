import { allRoutes } from "../../server/app.js";
import { parseSettings } from "../../server/settings/index.js";

const campus = { name: "Campus", timeZone: "UTC", emailDomains: ["example.edu"], contactEmail: "team@example.edu" };

/** Every route, with a `name` such as "GET /events/:id". They are for reading: no database is behind them. */
export const listRoutes = () =>
  allRoutes({ settings: parseSettings({ campus }), db: { cache() {} } }).map((route) => ({
    ...route,
    name: `${route.method} ${route.path}`,
  }));
