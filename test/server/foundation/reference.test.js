import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import * as z from "zod";
import { accepted } from "../../../dev/apiClient.js";
import { ANSWERS, successStatus } from "../../../scripts/openapi/answers.js";
import { describeApi, REFERENCE_FILE } from "../../../scripts/openapi/document.js";
import { listRoutes } from "../../../scripts/openapi/routes.js";
import { Refusal } from "../../../scripts/openapi/shapes.js";
import { everyItem } from "../../support/calls.js";
import { startPublisher } from "../../support/feeds.js";
import { livedInSettings, tryEveryFeature } from "../../support/livedInCampus.js";
import { startTestServer } from "../../support/server.js";
import { CALLERS, ROUTE_TABLE } from "../access/routeTable.js";
import { stageCall } from "../access/stageCall.js";

const publisher = await startPublisher();
const server = await startTestServer({ settings: livedInSettings(publisher) });
after(() => Promise.all([publisher.close(), server.close()]));
const { student, neighbor, moderator } = await tryEveryFeature(server);
const routes = listRoutes();

function assertShape(name, body, shape = ANSWERS[name]) {
  const { error } = shape.safeParse(body);
  assert.ok(!error, error && `${name} differs from scripts/openapi/:\n${z.prettifyError(error)}`);
}

test("docs/openapi.json is current", () => {
  const written = JSON.stringify(JSON.parse(readFileSync(REFERENCE_FILE)));
  assert.ok(written === JSON.stringify(describeApi()), "A route or its answer has changed. Run: npm run openapi");
});

test("every list's items are as the reference says, also once an account is deleted", async () => {
  const [{ month }] = await everyItem(student, "/events/months");
  const [thread] = await everyItem(student, "/threads");
  const lists = routes.filter(({ name, method }) => method === "GET" && ANSWERS[name]?.shape.items);
  const read = (reader, { path }) => accepted(reader.get(path.replace(":month", month).replace(":id", thread.id)));

  for (const route of lists) {
    const page = await read(student, route);
    assert.ok(page.items.length > 0, `${route.name} has nothing to check`);
    assertShape(route.name, page);
  }
  await accepted(student.delete("/me"));
  for (const route of lists)
    assertShape(route.name, await read(route.access === "moderator" ? moderator : neighbor, route));
});

test("every route answers with the status, type and shape that the reference says", async () => {
  assert.deepEqual(
    Object.keys(ANSWERS).filter((name) => !ROUTE_TABLE[name]),
    [],
  );
  for (const route of routes) {
    const [statuses] = ROUTE_TABLE[route.name];
    const { send } = await stageCall(
      { server, moderator },
      route.name,
      CALLERS[statuses.findIndex((code) => code < 300)],
    );
    const { status, headers, body } = await send();
    assert.equal(status, successStatus(route), route.name);
    const type = ANSWERS[route.name] ? "application/json" : route.produces;
    assert.equal(headers.get("Content-Type")?.split(";")[0], type, route.name);
    if (ANSWERS[route.name]) assertShape(route.name, body);
  }
});

test("refusals are as the reference says", async () => {
  for (const call of [server.guest.get("/me"), server.guest.get("/nowhere"), neighbor.post("/listings", {})]) {
    assertShape("A refusal", (await call).body, Refusal);
  }
});
