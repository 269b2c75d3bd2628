import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startInbox } from "../../../dev/inbox.js";
import { sql } from "../../../server/db/index.js";
import { latestCode, otherThan, receiveCode, signInByMail } from "../../support/codes.js";
import { postgresUrl } from "../../support/database.js";
import { tablesHolding } from "../../support/searchDatabase.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({
  settings: { campus: { allowedEmails: ["Advisor+app@example.org"] }, blockedWords: ["admin"] },
});
after(server.close);

const ask = (email, { guest } = server) => guest.post("/auth/code", { email });
const answer = (body) => server.guest.post("/auth/session", { displayName: "Sam Lee", ...body });
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const countOf = (answers, status) => answers.filter((one) => one.status === status).length;
const refusalOf = ({ status, body }) => `${status} ${body.error?.code}`;
const ageCodes = (email, interval) =>
  server.db.run(sql`UPDATE codes SET created_at = created_at - ${interval}::interval WHERE address = ${email}`);

test("a new student is asked for a name, the code stays good, and the first sign-up is no moderator", async () => {
  const sent = await receiveCode(server, "first@example.edu");
  assert.deepEqual(server.inbox.messages.at(-1).text.match(/\d{8,}/g), [sent.code]);
  for (let round = 0; round < 6; round += 1) {
    assert.equal(refusalOf(await answer({ ...sent, displayName: undefined })), "400 display_name_required");
  }
  for (const displayName of ["A", "x".repeat(31), "The ÁDMIN", "first@example.edu", "\u3164\u3164"]) {
    assert.ok((await answer({ ...sent, displayName })).body.error.fields.displayName, displayName);
  }
  const { token, user } = (await answer(sent)).body;
  assert.equal(Buffer.from(token, "base64url").length, 32);
  assert.deepEqual([user.email, user.displayName, user.role], ["first@example.edu", "Sam Lee", "student"]);

  assert.deepEqual(await tablesHolding(server.db, token, sent.code, sent.requestId), []);
  assert.doesNotMatch(server.logLines.join("\n"), new RegExp(`${token}|${sent.code}|first@`));
});

test("case, spaces and a +tag lead to one account, whose name a later sign-in leaves alone", async () => {
  const { id } = await signInByMail(server, "ada@example.edu", "Ada");
  const { requestId } = (await ask("  ADA+books@Example.EDU ")).body;
  const { user } = (await answer({ requestId, code: latestCode(server, "ada@example.edu") })).body;
  assert.deepEqual([user.id, user.displayName], [id, "Ada"]);
});

test("only one plain address at the campus's own domain, or one named in settings, gets a code", async () => {
  const mailed = server.inbox.messages.length;
  for (const email of [
    ...["a@example.com", "a@mail.example.edu", "a@notexample.edu", "a@example.edu.example.com", "other@example.org"],
    ...["a@example.com,b@example.edu", "A <a@example.edu>", "a@example.edu\r\nBcc: b@example.com", "+a@example.edu"],
    ...['"a@example.com"@example.edu', "a+b@example.com@example.edu", "", undefined, ["a@example.edu"]],
  ]) {
    assert.ok((await ask(email)).body.error?.fields.email, String(email));
  }
  assert.equal(server.inbox.messages.length, mailed);
  assert.equal((await signInByMail(server, "advisor@example.org")).email, "advisor@example.org");
});

test("new, known and banned addresses get the same answer and the same mail", async () => {
  const accounts = [{ email: "new@example.edu" }, await server.signUp(), await server.signUp("B", { banned: true })];
  const seen = new Set();
  for (const { email } of accounts) {
    const { status, body } = await ask(email);
    seen.add([status, Object.keys(body), server.inbox.to(email)[0].text.replace(/\d{8}/, "")].join());
  }
  assert.equal(seen.size, 1);
});

test("the fifth try can be right, and thirty guesses at once get five tries", async () => {
  const patient = await receiveCode(server, "tries@example.edu");
  await atOnce(4, () => answer({ ...patient, code: otherThan(patient.code) }));
  assert.equal((await answer(patient)).status, 200);

  const sent = await receiveCode(server, "tries@example.edu");
  const guesses = await atOnce(30, () => answer({ ...sent, code: otherThan(sent.code) }));
  assert.equal(guesses.filter((guess) => refusalOf(guess) === "400 wrong_code").length, 5);
  assert.equal(refusalOf(await answer(sent)), "400 code_expired");
});

test("a code works once, for its own request, for ten minutes", async () => {
  const email = "once@example.edu";
  const [first, second] = [await receiveCode(server, email), await receiveCode(server, email)];
  assert.equal(refusalOf(await answer({ ...first, code: second.code })), "400 wrong_code");
  await ageCodes(email, "9 minutes");
  assert.equal(countOf(await atOnce(10, () => answer(first)), 200), 1);
  await ageCodes(email, "1 minute");
  assert.equal(refusalOf(await answer(second)), "400 code_expired");
});

test("two first sign-ins at once make one account", async () => {
  const codes = [await receiveCode(server, "twice@example.edu"), await receiveCode(server, "twice@example.edu")];
  const [one, other] = await Promise.all(codes.map(answer));
  assert.equal(one.body.user.id, other.body.user.id);
});

test("an address gets 5 codes an hour and 20 a day, and they are cleaned up after that day", async () => {
  const burst = () => atOnce(8, (index) => ask(`eager+${index}@example.edu`));
  for (let hour = 0; hour < 4; hour += 1) {
    const answers = await burst();
    assert.deepEqual([countOf(answers, 200), countOf(answers, 429)], [5, 3]);
    await ageCodes("eager@example.edu", "1 hour");
  }
  assert.equal(await server.runJob("clean:codes"), 0);
  const { body, headers } = await ask("eager@example.edu");
  assert.match(body.error.message, /Try again in 20 hours/);
  assert.ok(headers.get("Retry-After") > 19 * 3600);

  await ageCodes("eager@example.edu", "23 hours");
  assert.equal(await server.runJob("clean:codes"), 20);
  assert.equal((await ask("eager@example.edu")).status, 200);
});

test("the limit holds across servers", { skip: !postgresUrl && "needs PostgreSQL" }, async (t) => {
  const second = await startTestServer({ database: server.database });
  t.after(second.close);
  const answers = await atOnce(30, (index) => ask("spread@example.edu", index % 2 ? server : second));
  assert.equal(countOf(answers, 200), 5);
});

test("a lecture hall on one network address signs up together, and only a flood meets the ceiling", async () => {
  assert.equal(countOf(await atOnce(60, (seat) => ask(`seat${seat}@example.edu`)), 200), 60);
  await server.db.run(sql`UPDATE rate_limits SET used = 10000`);
  assert.equal(refusalOf(await ask("late@example.edu")), "429 rate_limited");
  await server.db.run(sql`DELETE FROM rate_limits`);
});

test("signing out ends this session, or all of this student's", async () => {
  const signIn = () => signInByMail(server, "devices@example.edu");
  const devices = [await signIn(), await signIn(), await signIn(), await server.signUp()];
  const statuses = () => Promise.all(devices.map(async (device) => (await device.get("/me")).status));
  await devices[0].delete("/auth/session");
  assert.deepEqual(await statuses(), [401, 200, 200, 200]);
  await devices[1].delete("/auth/sessions");
  assert.deepEqual(await statuses(), [401, 401, 401, 200]);
});

test("without a gateway there is no sign-in by phone", async () => {
  const student = await server.signUp();
  for (const path of ["/auth/code", "/me/phone/code"]) {
    assert.match((await student.post(path, { phone: "555 555 0100" })).body.error.fields.phone, /doesn’t offer/);
  }
});

test("while mail is down the student is told so, and loses none of their allowance", async (t) => {
  t.mock.method(console, "error", () => {});
  await server.inbox.close();
  for (let round = 0; round < 7; round += 1) {
    assert.equal(refusalOf(await ask("unlucky@example.edu")), "503 mail_unavailable");
  }
  const inbox = await startInbox({ port: server.inbox.port });
  t.after(inbox.close);
  assert.equal(countOf(await atOnce(5, () => ask("unlucky@example.edu")), 200), 5);
  assert.equal(inbox.messages.length, 5);
});
