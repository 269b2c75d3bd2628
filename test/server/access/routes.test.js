import assert from "node:assert/strict";
import { after, test } from "node:test";
import { allRoutes } from "../../../server/app.js";
import { ban } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";
import { CALLERS, ROUTE_TABLE } from "./routeTable.js";
import { stageCall } from "./stageCall.js";

const server = await startTestServer({
  settings: {
    smsGateway: "sms.example.org",
    eventSources: [{ id: "calendar", name: "Calendar", format: "ics", url: "absent.ics" }],
  },
});
after(() => server.close());
const moderator = await server.signUp("Morgan", { role: "moderator" });

async function statusFor(role, route) {
  const { caller, send } = await stageCall({ server, moderator }, route, role);
  if (role === "banned") await ban(server.db, caller);
  return (await send()).status;
}

test("the table names every route, and no others", () => {
  const routes = allRoutes(server.context).map(({ method, path }) => `${method} ${path}`);
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), routes.sort());
});

for (const [route, [statuses]] of Object.entries(ROUTE_TABLE)) {
  test(route, async () => {
    const answered = await Promise.all(CALLERS.map((role) => statusFor(role, route)));
    const byCaller = (list) => Object.fromEntries(CALLERS.map((role, index) => [role, list[index]]));
    assert.deepEqual(byCaller(answered), byCaller(statuses));
  });
}
