import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { request as plainRequest } from "node:http";
import { request as secureRequest } from "node:https";
import { after, before, describe, test } from "node:test";
import { accepted, apiClient } from "../../dev/apiClient.js";
import { CLOSE_CODES } from "../../domain/chat.js";
import { PHOTO_MAX_BYTES } from "../../domain/photos.js";
import { hashSecret } from "../../server/access/secrets.js";
import { sql } from "../../server/db/index.js";
import { everyItem, refusal } from "../support/calls.js";
import { connectAs, startConversation } from "../support/chat.js";
import { receiveCode } from "../support/codes.js";
import { submission } from "../support/events.js";
import { eventually } from "../support/eventually.js";
import { calendar, startPublisher, vevent } from "../support/feeds.js";
import { sell, uploadPhoto } from "../support/market.js";
import { publishEvent, reportAndDecide } from "../support/moderation.js";
import { grainyImage } from "../support/photos.js";
import { tablesHolding } from "../support/searchDatabase.js";
import { asTestServer, createDeployment, withoutPostgres } from "./support/deployment.js";
import { startNginx, withoutNginx } from "./support/nginx.js";

const JSON_TYPE = { "Content-Type": "application/json" };

describe("two processes on one PostgreSQL, behind the nginx example", { skip: withoutPostgres || withoutNginx }, () => {
  let publisher, deployment, processes, nginx, site, moderator;
  let fetches = 0;

  before(async () => {
    publisher = await startPublisher();
    const url = publisher.serve("/events.ics", (response) => {
      fetches += 1;
      response.end(calendar([vevent("concert", "Concert", "20900306T230000Z")]));
    });
    deployment = await createDeployment({
      settings: { eventSources: [{ id: "main", name: "Main", format: "ics", url }] },
    });
    processes = await Promise.all([deployment.serve(), deployment.serve()]);
    nginx = await startNginx(processes);
    site = await asTestServer(deployment, nginx.url);
    moderator = await site.signUp("Max", { role: "moderator" });
  });
  after(() => Promise.all([publisher.close(), nginx?.close(), (site ?? deployment).close()]));

  const onEach = (account) => processes.map(({ url }) => apiClient(url, account.token));

  test("migrations, imports and mails happen once", async () => {
    const students = await Promise.all(Array.from({ length: 10 }, () => site.signUp()));
    await Promise.all(students.map((student) => publishEvent(student, moderator)));
    await site.runJob("mail:outbox");
    await eventually(async () => assert.equal((await everyItem(site.guest, "/events?q=concert")).length, 1));

    assert.deepEqual(
      students.map(({ email }) => site.inbox.to(email).length),
      Array(10).fill(1),
    );
    assert.equal(fetches, 1);
    const files = readdirSync(new URL("../../server/db/migrations", import.meta.url));
    assert.equal((await site.db.rows(sql`SELECT FROM migrations`)).length, files.length);
    for (const { output } of processes) await eventually(() => assert.match(output.stdout, /POST \S+ 20\d/));
  });

  test("limits hold across processes", async () => {
    const student = await site.signUp();
    async function successes(path, body) {
      const calls = onEach(student).flatMap((api) => Array.from({ length: 6 }, () => api.post(path, body)));
      return (await Promise.all(calls)).filter(({ status }) => status < 300).length;
    }
    assert.equal(await successes("/events", submission()), 5);
    assert.equal(await successes("/auth/code", { email: student.email }), 5);
  });

  test("chat, bans and sign-outs reach both processes, and sockets pass through TLS", async (t) => {
    const { buyer, seller, thread } = await startConversation(site);
    const buying = await connectAs(t, { url: nginx.secureUrl }, buyer, { ca: nginx.ca });
    const sockets = await Promise.all(processes.map((serving) => connectAs(t, serving, seller)));
    await buying.say(thread.id, "Hello");
    for (const selling of sockets) await selling.receive(({ body }) => body === "Hello");

    await reportAndDecide(moderator, "ban", "user", seller);
    for (const selling of sockets) assert.equal((await selling.say(thread.id, "Hi")).error.code, "banned");
    for (const api of onEach(seller)) assert.equal(await refusal(api.post("/events", submission())), "403 banned");

    await accepted(seller.delete("/auth/session"));
    for (const selling of sockets) assert.equal(await selling.closed, CLOSE_CODES.signedOut);
    for (const api of onEach(seller)) assert.equal((await api.get("/me")).status, 401);
  });

  test("a photo of 5 MiB passes, and a larger one is refused in the API's words", async () => {
    const student = await site.signUp();
    const photo = await grainyImage(1200, 900).jpeg().toBuffer();
    const upload = (size) => student.upload(Buffer.concat([photo], size));
    const { key } = await accepted(upload(PHOTO_MAX_BYTES));
    assert.equal((await student.get(`/media/${key}`)).headers.get("Content-Type"), "image/jpeg");
    assert.equal(await refusal(upload(PHOTO_MAX_BYTES + 1)), "413 too_large");
    assert.equal(await refusal(upload(2 * PHOTO_MAX_BYTES)), "413 too_large");
  });

  // Only Linux has a second loopback address to call from.
  test(
    "a client is counted by its own address, whatever it claims",
    { skip: process.platform !== "linux" },
    async () => {
      await site.db.run(sql`DELETE FROM rate_limits`);
      const headers = { ...JSON_TYPE, "X-Forwarded-For": "203.0.113.9" };
      const options = { method: "POST", headers, ca: nginx.ca, localAddress: "127.0.0.2", agent: false };
      const request = secureRequest(`${nginx.secureUrl}/auth/code`, options).end('{"email":"new@example.edu"}');
      const [response] = await once(request, "response");
      assert.equal(response.resume().statusCode, 200);
      const counted = await site.db.rows(sql`SELECT subject FROM rate_limits`);
      assert.deepEqual(counted, [{ subject: hashSecret("network 127.0.0.2") }]);
    },
  );

  test("plain HTTP leads to HTTPS", async () => {
    const { headers } = await fetch(`${nginx.redirectUrl}/app/events`, { redirect: "manual" });
    assert.equal(headers.get("Location"), "https://belltower.example.edu/app/events");
  });

  test("expired codes, tokens and unused photos go by themselves", async () => {
    const student = await site.signUp();
    const [unused, listing] = [await uploadPhoto(student), await sell(student)];
    await receiveCode(site, "visitor@example.edu");
    const longAgo = sql`now() - interval '31 days'`;
    await site.db.run(sql`UPDATE media SET created_at = ${longAgo}`);
    await site.db.run(sql`UPDATE codes SET created_at = ${longAgo}`);
    await site.db.run(sql`UPDATE sessions SET last_used_at = ${longAgo} WHERE user_id = ${student.id}`);
    const leftovers = () => tablesHolding(site.db, unused, "visitor@example.edu", hashSecret(student.token));
    assert.deepEqual(await leftovers(), ["codes", "media", "sessions"]);

    await site.db.run(sql`UPDATE jobs SET succeeded_at = ${longAgo} WHERE name LIKE 'clean:%'`);
    await eventually(async () => assert.deepEqual(await leftovers(), []));
    await accepted(moderator.get(`/media/${listing.photoKeys[0]}`));
  });

  test("a stopping process finishes its requests and sends its sockets away, while the other serves", async (t) => {
    const [leaving] = processes;
    const student = await site.signUp();
    const chat = await connectAs(t, leaving, student);
    const headers = { ...JSON_TYPE, Authorization: `Bearer ${student.token}`, Expect: "100-continue" };
    const underWay = plainRequest(`${leaving.url}/events`, { method: "POST", headers });
    await once(underWay, "continue");

    const stopped = leaving.stop();
    assert.equal(await chat.closed, CLOSE_CODES.goingAway);
    const [response] = await once(underWay.end(JSON.stringify(submission())), "response");
    assert.equal(response.resume().statusCode, 201);
    for (let count = 0; count < 6; count += 1) await sell(student);
    await connectAs(t, site, student);
    assert.equal((await stopped).code, 0);
  });

  test("with every process stopped, nginx answers a clear 503 and logs no private link", async () => {
    await Promise.all(processes.map(({ stop }) => stop()));
    assert.equal(await refusal(site.guest.post("/events", submission())), "503 unavailable");
    assert.equal(await refusal(site.guest.get("/calendars/private-token/saved.ics")), "503 unavailable");
    assert.match(nginx.errorLog(), /POST \/events/);
    assert.doesNotMatch(nginx.errorLog(), /private-token/);
  });
});
