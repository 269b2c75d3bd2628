import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ENCODING_AT_ONCE, MAX_WAITING } from "../../../server/media/routes.js";
import { plainPhoto } from "../../support/market.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.close);

test("with the queue of photos full, one more is refused at once and those that wait are all stored", async (t) => {
  const [seller, photo] = [await server.signUp(), await plainPhoto()];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  t.mock.method(console, "error", () => {});
  const { row } = server.db;
  t.mock.method(server.db, "row", async (query) => {
    if (query.text.includes("INSERT INTO media")) await resumed;
    return row(query);
  });

  const room = ENCODING_AT_ONCE + MAX_WAITING;
  const uploads = Array.from({ length: room + 1 }, () => seller.upload(photo));
  const { status, headers, body } = await Promise.race(uploads).finally(resume);
  assert.deepEqual([status, body.error.code, headers.get("Retry-After")], [503, "busy", "10"]);

  assert.equal((await Promise.all(uploads)).filter((answer) => answer.status === 201).length, room);
  assert.equal((await seller.upload(photo)).status, 201);
});
