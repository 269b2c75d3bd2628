import assert from "node:assert/strict";
import { after, test } from "node:test";
import { latestCode, otherThan, signInByMail } from "../../support/codes.js";
import { runCommand, writeSettingsFile } from "../../support/command.js";
import { startTestServer } from "../../support/server.js";

const settings = { smsGateway: "sms.example.org", blockedWords: ["ass", "Fake ID", "a$$", "café"] };
const server = await startTestServer({ settings });
after(server.close);

const handsetOf = (phone) => `1${phone.replace(/\D/g, "")}@sms.example.org`;

async function receiveText(client, path, phone) {
  const { requestId } = (await client.post(path, { phone })).body;
  return { requestId, code: latestCode(server, handsetOf(phone)) };
}

const confirmPhone = async (student, phone) =>
  student.put("/me/phone", await receiveText(student, "/me/phone/code", phone));

const moderatorCommand = (...args) =>
  runCommand(["moderator", ...args, "--settings", writeSettingsFile()], { environment: server.database.environment });

test("a student changes their display name and nothing else", async () => {
  const student = await server.signUp();
  await student.patch("/me", { displayName: "  Zoë \n O’Neil ", role: "moderator", email: "x@example.edu" });
  const { displayName, role, email } = (await student.get("/me")).body;
  assert.deepEqual([displayName, role, email], ["Zoë O’Neil", "student", student.email]);
});

test("nobody can pose as a deleted account", async () => {
  const student = await server.signUp();
  for (const displayName of ["Deleted user", "[DELETED  USER]", "Déleted_user", "De\u200dle\u3164ted user"]) {
    assert.match((await student.patch("/me", { displayName })).body.error.fields.displayName, /reserved/);
  }
});

test("blocked words and phrases match whole, in any case or accent", async () => {
  const student = await server.signUp();
  const complaintAbout = async (displayName) =>
    (await student.patch("/me", { displayName })).body.error?.fields.displayName;
  for (const name of ["Big ÀSS", "ass!", "fake-id guy", "FAKE  ID", "a$$ one", "Cafe Joe", "ａｓｓ", "a\u00adss"]) {
    assert.match(await complaintAbout(name), /isn’t allowed/, name);
  }
  for (const name of ["Cassie Bass", "Fake Idol", "A Student", "Cafeteria"]) {
    assert.equal(await complaintAbout(name), undefined, name);
  }
});

test("a confirmed number signs in, until it is removed", async () => {
  const student = await server.signUp();
  assert.equal((await confirmPhone(student, "(555) 555-0100")).body.phone, "+15555550100");
  const askByText = () => receiveText(server.guest, "/auth/code", "555.555.0100");
  assert.equal((await server.guest.post("/auth/session", await askByText())).body.user.id, student.id);

  const unused = await askByText();
  assert.equal((await student.delete("/me/phone")).body.phone, null);
  assert.equal((await server.guest.post("/auth/session", unused)).body.error.code, "code_expired");
});

test("a number that nobody confirmed gets no text, and the same answers", async () => {
  const { status, body } = await server.guest.post("/auth/code", { phone: "5555550111" });
  assert.deepEqual([status, server.inbox.to(handsetOf("5555550111"))], [200, []]);
  const guess = await server.guest.post("/auth/session", { ...body, code: "00000000" });
  assert.equal(guess.body.error.code, "wrong_code");
});

test("a confirmation code serves only the account that asked, and signs nobody in", async () => {
  const [student, other] = [await server.signUp(), await server.signUp()];
  const sent = await receiveText(student, "/me/phone/code", "5555550122");
  assert.equal((await other.put("/me/phone", sent)).status, 400);
  assert.equal((await server.guest.post("/auth/session", sent)).status, 400);
  assert.equal((await student.put("/me/phone", { ...sent, code: otherThan(sent.code) })).status, 400);
  assert.equal((await student.put("/me/phone", sent)).status, 200);
});

test("a number moves to whoever confirms it, and its earlier codes do not", async () => {
  const [before, now] = [await server.signUp(), await server.signUp()];
  await confirmPhone(before, "5555550133");
  const earlier = await receiveText(server.guest, "/auth/code", "5555550133");
  await confirmPhone(now, "5555550133");
  assert.equal((await before.get("/me")).body.phone, null);
  assert.equal((await server.guest.post("/auth/session", earlier)).body.error.code, "code_expired");
});

test("one account cannot text many numbers", async () => {
  const student = await server.signUp();
  const answers = await Promise.all(
    [..."0123456789"].map((digit) => student.post("/me/phone/code", { phone: `555555019${digit}` })),
  );
  assert.equal(answers.filter(({ status }) => status === 200).length, 5);
});

test("the moderator command works beside a running server, and takes effect at the next request", async () => {
  const student = await server.signUp();
  assert.match((await moderatorCommand("add", student.email)).stdout, /is now a moderator/);
  assert.equal((await student.get("/me")).body.role, "moderator");
  assert.equal((await moderatorCommand("remove", student.email)).code, 0);
  assert.equal((await student.get("/me")).body.role, "student");
});

test("a moderator can be named, and unnamed, before their first sign-in", async () => {
  assert.match((await moderatorCommand("add", "Early+mod@Example.edu")).stdout, /from their first sign-in/);
  await moderatorCommand("add", "mistake@example.edu");
  await moderatorCommand("remove", "mistake@example.edu");
  assert.equal((await signInByMail(server, "early@example.edu")).role, "moderator");
  assert.equal((await signInByMail(server, "mistake@example.edu")).role, "student");
});

test("the moderator command explains a mistake in one line", async () => {
  for (const [args, line] of [
    [["add", "someone@example.com"], /^error: .*allowedEmails.*\n$/],
    [["add", "someone"], /^error: .*not a mail address.\n$/],
    [["remove", "nobody@example.edu"], /^error: .*not a moderator.\n$/],
    [["promote", "nobody@example.edu"], /^error: .*add, remove.\n$/],
  ]) {
    const { code, stderr } = await moderatorCommand(...args);
    assert.equal(code, 1);
    assert.match(stderr, line);
  }
});
