import assert from "node:assert/strict";
import { after, test } from "node:test";
import { allRoutes } from "../../../server/app.js";
import { ban } from "../../support/chat.js";
import { startTestServer } from "../../support/server.js";
import { CALLERS, ROUTE_TABLE } from "./routeTable.js";

const server = await startTestServer({
  settings: {
    smsGateway: "sms.example.org",
    eventSources: [{ id: "calendar", name: "Calendar", format: "ics", url: "absent.ics" }],
  },
});
after(() => server.close());
const moderator = await server.signUp("Morgan", { role: "moderator" });

const CALLER_IN = {
  guest: () => server.guest,
  student: ({ student }) => student,
  anotherStudent: () => server.signUp(),
  // The owner, banned once the scene is set, so that only the ban can be what refuses them.
  banned: ({ student }) => student,
  moderator: () => server.signUp("Casey", { role: "moderator" }),
};

/** Each call gets its own accounts and things, since many of them change or delete what they touch. */
async function statusFor(role, route, { at, body }) {
  const scene = { server, moderator, student: await server.signUp() };
  scene.caller = await CALLER_IN[role](scene);
  const [method, path] = route.split(" ");
  const request = [method, path.replace(/:\w+/, await at?.(scene)), await body?.(scene)];
  if (role === "banned") await ban(server.db, scene.caller);
  return (await scene.caller.call(...request)).status;
}

test("the table names every route, and no others", () => {
  const routes = allRoutes(server.context).map(({ method, path }) => `${method} ${path}`);
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), routes.sort());
});

for (const [route, [statuses, needs = {}]] of Object.entries(ROUTE_TABLE)) {
  test(route, async () => {
    const answered = await Promise.all(CALLERS.map((role) => statusFor(role, route, needs)));
    const byCaller = (list) => Object.fromEntries(CALLERS.map((role, index) => [role, list[index]]));
    assert.deepEqual(byCaller(answered), byCaller(statuses));
  });
}
