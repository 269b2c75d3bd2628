import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { sql } from "../../../server/db/index.js";
import { postgresUrl } from "../../support/database.js";
import { startTestServer } from "../../support/server.js";
import { audit } from "./audit.js";
import { CampusModel } from "./CampusModel.js";
import { MOVES, toModelAccount } from "./moves.js";

const seed = Number(process.env.VISIBILITY_SEED ?? 1);
const numRuns = Number(process.env.VISIBILITY_RUNS ?? 5);
// The embedded database answers one query at a time, which makes an audit several times slower.
const MOVES_PER_AUDIT = postgresUrl ? 1 : 8;

const server = await startTestServer();
after(() => server.close());

const OPENING = ["sell", "sell", "submit", "approve", "submit", "ask", "ask", "save", "save"];
const COMMON = ["sell", "submit", "approve", "report", "pileOn", "undo", "undo", "ask", "say", "save"];

const dice = fc.array(fc.nat(839), { minLength: 3, maxLength: 3 });
const moveOf = (...names) => fc.tuple(fc.constantFrom(...names), dice);
const opening = fc.tuple(...OPENING.map((name) => moveOf(name)));
const history = fc.array(moveOf(...Object.keys(MOVES), ...COMMON), { minLength: 60, maxLength: 60 });

class NothingToPick extends Error {}

const pickerFor = (rolls) => (choices) => {
  if (choices.length === 0) throw new NothingToPick();
  return choices[rolls.pop() % choices.length];
};

async function emptyCampus() {
  await server.db.run(sql`TRUNCATE reports, decisions, kept_addresses CASCADE`);
  await server.db.run(sql`DELETE FROM users`);
  const join = async (role) => toModelAccount(await server.signUp("Someone", { role }));
  return {
    server,
    model: new CampusModel(),
    moderator: await join("moderator"),
    students: await Promise.all(Array.from({ length: 5 }, () => join("student"))),
    departed: new Set(),
  };
}

async function play(moves, allowedMoves) {
  const world = await emptyCampus();
  const accounts = () => [world.moderator, ...world.students];

  for (const [index, [name, rolls]] of moves.entries()) {
    const pick = pickerFor([...rolls]);
    try {
      if (await MOVES[name]({ ...world, pick })) allowedMoves.add(name);
      if (index % MOVES_PER_AUDIT > 0) continue;
      // The guest's reads also fill the shared caches, which the next move must then empty.
      await Promise.all([audit(world, null), audit(world, pick(accounts()))]);
    } catch (cause) {
      if (!(cause instanceof NothingToPick)) throw new Error(`Move ${index}, ${name}: ${cause.message}`, { cause });
    }
  }
  for (const account of accounts()) await audit(world, account);
}

test("whatever happens on a campus, everyone sees exactly what the rules allow", async () => {
  const allowedMoves = new Set();
  await fc.assert(
    fc.asyncProperty(opening, history, (first, rest) => play([...first, ...rest], allowedMoves)),
    { seed, numRuns, unbiased: true, endOnFailure: true },
  );
  assert.deepEqual([...allowedMoves].sort(), Object.keys(MOVES).sort(), "Some kind of move never took effect");
});
