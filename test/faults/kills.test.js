import assert, { AssertionError } from "node:assert/strict";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { apiClient } from "../../dev/apiClient.js";
import { actAs } from "../../dev/logins.js";
import { sql } from "../../server/db/index.js";
import { withDatabase } from "../support/backups.js";
import { createDeployment, isLongForm, withoutPostgres } from "./support/deployment.js";
import { assertStoredOnce, trade } from "./support/trade.js";

const ROUNDS = isLongForm ? 100 : 5;
const TRADERS = 8;

/** A server that is killed and started again, and clients that resend whatever it left unanswered. */
function createVictim(deployment) {
  async function start() {
    const started = await deployment.serve();
    return { ...started, inbox: deployment.inbox, guest: apiClient(started.url), killed: false };
  }
  let current = start();
  const counts = { confirmed: 0, cutOff: 0 };

  async function confirm(write, isResend = false) {
    const server = await current;
    try {
      const result = await write(server, isResend);
      counts.confirmed += 1;
      return result;
    } catch (error) {
      if (error instanceof AssertionError || !server.killed) throw error;
      counts.cutOff += 1;
      return confirm(write, true);
    }
  }

  async function kill() {
    const server = await current;
    server.killed = true;
    await (current = server.stop("SIGKILL").then(start));
  }

  return { counts, confirm, kill };
}

async function killUnderWrites(t, embedded) {
  const deployment = await createDeployment({ embedded });
  t.after(deployment.close);
  const { counts, confirm, kill } = createVictim(deployment);
  const account = { email: "moderator@example.edu", displayName: "Max", role: "moderator" };
  const moderator = await confirm(() => withDatabase(deployment, (db) => actAs({ db }, account)));

  const trades = [];
  let killing = true;
  async function keepTrading(turn) {
    while (killing) trades.push(await trade(confirm, moderator, { sellerLeaves: turn++ % 3 === 0 }));
  }
  const trading = Promise.all(Array.from({ length: TRADERS }, (_, index) => keepTrading(index)));

  // Rounds are counted in writes, so that a slow machine is tried as hard as a fast one.
  for (const writes of fc.sample(fc.integer({ min: 10, max: 70 }), { seed: 9, numRuns: ROUNDS })) {
    const goal = counts.confirmed + writes;
    while (counts.confirmed < goal) await Promise.race([sleep(7), trading]);
    await Promise.race([kill(), trading]);
  }
  killing = false;
  await trading;
  await kill();

  await withDatabase(deployment, async (db) => {
    for (const done of trades) await assertStoredOnce(db, deployment.inbox, done);
    const halfSignedUp = await db.rows(sql`SELECT id FROM users EXCEPT SELECT user_id FROM sessions`);
    assert.deepEqual(halfSignedUp, []);
  });
  assert.ok(counts.cutOff >= ROUNDS);
  t.diagnostic(`${ROUNDS} kills, ${counts.confirmed} confirmed writes, ${counts.cutOff} cut off and sent again`);
}

describe("after kill -9 no confirmed write is lost, doubled or half made", { concurrency: true }, () => {
  test("on the embedded database", (t) => killUnderWrites(t, true));
  test("on PostgreSQL", { skip: withoutPostgres }, (t) => killUnderWrites(t, false));
});
