import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { after, test } from "node:test";
import { inspect } from "node:util";
import fc from "fast-check";
import * as z from "zod";
import { connectToChat, openChatSocket } from "../../dev/chatClient.js";
import { listRoutes } from "../../scripts/openapi/routes.js";
import { sql } from "../../server/db/index.js";
import { stageCall } from "../server/access/stageCall.js";
import { startConversation } from "../support/chat.js";
import { startPublisher } from "../support/feeds.js";
import { livedInSettings, tryEveryFeature } from "../support/livedInCampus.js";
import { plainPhoto, sell } from "../support/market.js";
import { frameSpoilers, requestSpoilers } from "./support/badRequests.js";
import { asTestServer, createDeployment, isLongForm } from "./support/deployment.js";

const [REQUESTS, FRAMES] = isLongForm ? [10_000, 1500] : [1200, 150];
const SEED = Number(process.env.SEED ?? 1);
const MAX_HEAP_MB = 192;
const MAX_MEMORY_MB = 512;
const MAX_ANSWER_MS = 20_000;
const INTERNALS = /\.js:\d+|violates|invalid input syntax|token_hash/;
const PRIVATE_FACTS = /quillon@example|555555997/;
const PRIVATE_TEXTS = /Quillon (says|here)|at noon/;

const publisher = await startPublisher();
const deployment = await createDeployment({ settings: livedInSettings(publisher) });
const serving = await deployment.serve({ NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MB}`, LOG_LEVEL: "error" });
const server = await asTestServer(deployment, serving.url);
after(() => Promise.all([publisher.close(), server.close()]));

await tryEveryFeature(server);
const moderator = await server.signUp("Morgan", { role: "moderator" });
const things = await server.db.rows(sql`
  SELECT id FROM users WHERE id <> ${moderator.id} UNION ALL SELECT id FROM events UNION ALL SELECT id FROM listings
  UNION ALL SELECT id FROM threads UNION ALL SELECT id FROM reports UNION ALL SELECT id FROM decisions
  UNION ALL SELECT key FROM media UNION ALL SELECT gen_random_uuid()`);
const material = { ids: things.map(({ id }) => id), photo: await plainPhoto() };

async function send({ method, path, consumes }, { caller: { token }, content, param, query = "", headers, body }) {
  const response = await fetch(`${server.url}${path.replace(/:\w+/, () => param)}?${query}`, {
    method,
    body: body ?? (consumes ? content : JSON.stringify(content)),
    headers: {
      ...(!consumes && { "Content-Type": "application/json" }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    redirect: "manual",
    signal: AbortSignal.timeout(MAX_ANSWER_MS),
  });
  return { status: response.status, text: await response.text() };
}

function faultIn({ status, text }, role) {
  if (!(status < 500)) return "failed";
  if (INTERNALS.test(text) || PRIVATE_FACTS.test(text)) return "leaked";
  if (role !== "moderator" && PRIVATE_TEXTS.test(text)) return "leaked";
  // Node itself refuses an overlong address, with no body.
  if (status >= 400 && status !== 431 && !/^{"error":{"code":"\w+","message":"|^<!doctype/i.test(text))
    return "unclear";
  return null;
}

/** Most tries go where there is most to get wrong, and few to callers who are turned away at the door. */
function shareOf(route, role) {
  const turnedAway = { account: ["guest"], moderator: ["guest", "student"] }[route.access]?.includes(role);
  const fields = [route.params, route.query, route.body].flatMap((schema) => Object.keys(schema?.shape ?? {}));
  return turnedAway ? 1 : 1 + 3 * fields.length + (route.consumes ? 15 : 0);
}

test("bad requests to every route get a clear answer, in time, that leaks nothing", async (t) => {
  const routes = listRoutes();
  const calls = routes.flatMap((route) => ["guest", "student", "moderator"].map((role) => [route, role]));
  const allShares = calls.reduce((sum, call) => sum + shareOf(...call), 0);
  const statuses = {};
  const faults = [];

  for (const [index, [route, role]] of calls.entries()) {
    const numRuns = Math.ceil((REQUESTS * shareOf(route, role)) / allShares);
    let good;
    for (const spoil of fc.sample(requestSpoilers(route, material), {
      seed: SEED * 1000 + index,
      numRuns,
      unbiased: true,
    })) {
      good ??= await stageCall({ server, moderator }, route.name, role);
      const spoiled = spoil(good.content);
      const answer = await send(route, { ...good, ...spoiled }).catch((error) => ({ text: inspect(error) }));
      statuses[answer.status] = (statuses[answer.status] ?? 0) + 1;
      const fault = faultIn(answer, role);
      if (fault)
        faults.push(`${route.name} as ${role} ${fault}: ${inspect([spoiled, answer], { maxStringLength: 500 })}`);
      // A write that went through may have used up its things.
      if (answer.status < 300 && route.method !== "GET") good = null;
    }
  }
  const total = Object.values(statuses).reduce((sum, count) => sum + count);
  t.diagnostic(`${total} requests to ${routes.length} routes, by status: ${JSON.stringify(statuses)}`);
  assert.equal(faults.length, 0, faults.slice(0, 20).join("\n"));
});

test("bad addresses of the web app get a page or a refusal", async () => {
  for (const path of ["/:name", "/app/:name", "/app/assets/:name.png", "/app/events/:name", "/app/marketplace/:name"]) {
    const page = { method: "GET", path, params: z.object({ name: z.guid() }) };
    for (const spoil of fc.sample(requestSpoilers(page, material), { seed: SEED, numRuns: REQUESTS / 50 })) {
      const spoiled = spoil();
      const answer = await send(page, { caller: server.guest, param: "index.html", ...spoiled });
      assert.ok(answer.status < 500 && !INTERNALS.test(answer.text), inspect([path, spoiled, answer]));
    }
  }
});

test("every bad frame is answered, before and after signing in", async (t) => {
  const spoilers = fc.sample(frameSpoilers(material), { seed: SEED, numRuns: FRAMES, unbiased: true });
  const answers = {};
  async function tryFrame(chat, good) {
    const earlier = chat.frames.length;
    const sent = spoilers.pop()(good);
    chat.socket.send(sent);
    const answer = await chat.receive((frame, index) => index >= earlier);
    const kind = answer.error?.code ?? answer.type;
    answers[kind] = (answers[kind] ?? 0) + 1;
    assert.doesNotMatch(kind, /internal|unavailable/, inspect(sent));
    assert.equal(faultIn({ status: 200, text: JSON.stringify(answer) }, "student"), null);
  }

  while (spoilers.length > 0) {
    const { buyer, thread } = await startConversation(server);
    for (let count = 0; count < 10; count += 1) {
      const stranger = await openChatSocket(server.url);
      await tryFrame(stranger, { type: "auth", token: buyer.token }).finally(stranger.close);
    }
    const chat = await connectToChat(server.url, buyer.token);
    for (let count = 0; count < 40; count += 1) {
      await tryFrame(chat, { type: "message:send", threadId: thread.id, body: "Hello", clientId: `hello-${count}` });
    }
    await chat.close();
  }
  t.diagnostic(`${FRAMES} frames, by answer: ${JSON.stringify(answers)}`);
});

const statusFile = `/proc/${serving.pid}/status`;
const unmeasurable =
  !(deployment.postgres && existsSync(statusFile)) && "needs Linux, and the database outside the process";

test("the process stayed under its memory cap", { skip: unmeasurable }, (t) => {
  const peak = Math.round(readFileSync(statusFile, "utf8").match(/VmHWM:\s+(\d+)/)[1] / 1024);
  t.diagnostic(`At most ${peak} MB`);
  assert.ok(peak < MAX_MEMORY_MB, `${peak} MB`);
});

test("it still serves, and logged no error", async () => {
  await sell(await server.signUp());
  const { code, stdout, stderr } = await serving.stop();
  assert.deepEqual({ code, stderr, errors: stdout.match(/"msg":.{0,200}/g) }, { code: 0, stderr: "", errors: null });
});
