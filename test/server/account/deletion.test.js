import assert from "node:assert/strict";
import { after, test } from "node:test";
import { accepted } from "../../../dev/apiClient.js";
import { hashSecret } from "../../../server/access/secrets.js";
import { connectAs, storedBodies } from "../../support/chat.js";
import { latestCode, receiveCode, signInByMail } from "../../support/codes.js";
import { addEvent, submission } from "../../support/events.js";
import { sell, uploadPhoto } from "../../support/market.js";
import { report } from "../../support/moderation.js";
import { tablesHolding } from "../../support/searchDatabase.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ settings: { smsGateway: "sms.example.org" } });
after(server.close);
const neighbor = await server.signUp("Nia Neighbor");
const moderator = await server.signUp("Mod", { role: "moderator" });

const fileReport = (...call) => accepted(report(...call));
const decide = ({ id }, action) => accepted(moderator.post(`/moderation/reports/${id}/${action}`, {}));
const tablesWithHashOf = (email) => tablesHolding(server.db, hashSecret(email));

test("after deletion the whole database holds nothing of the student, and the other person keeps their own words", async (t) => {
  const leaver = await signInByMail(server, "leaver@example.edu", "Quillon Leaver");
  const { requestId } = await accepted(leaver.post("/me/phone/code", { phone: "5555550177" }));
  await accepted(leaver.put("/me/phone", { requestId, code: latestCode(server, "15555550177@sms.example.org") }));
  const listing = await sell(leaver, { title: "quillon lamp", description: "quillon shade" });
  const photoKey = await uploadPhoto(leaver);
  const event = await accepted(leaver.post("/events", submission({ title: "quillon party", photoKey })));
  await accepted(moderator.post(`/moderation/events/${event.id}/approve`, {}));
  await accepted(leaver.put(`/saves/${await addEvent(server.db, { title: "Concert" })}`));
  await accepted(leaver.post("/saved-searches", { q: "quillon" }));
  await accepted(leaver.post("/blocks", { blockedId: moderator.id }));

  const thread = await accepted(neighbor.post("/threads", { listingId: listing.id }));
  await (await connectAs(t, server, neighbor)).say(thread.id, "Still for sale?");
  const socket = await connectAs(t, server, leaver);
  await socket.say(thread.id, "quillon says yes");
  await decide(await fileReport(neighbor, "listing", listing), "dismiss");
  await decide(await fileReport(neighbor, "user", leaver, { threadId: thread.id }), "dismiss");
  const filed = await fileReport(leaver, "user", neighbor, { threadId: thread.id, note: "quillon here" });
  const unusedCode = await receiveCode(server, leaver.email);

  const traces = [leaver.id, leaver.email, hashSecret(leaver.email), "5555550177", "uillon", photoKey];
  assert.ok((await tablesHolding(server.db, ...traces)).length > 10);
  await accepted(leaver.delete("/me"));

  assert.deepEqual(await tablesHolding(server.db, ...traces, ...listing.photoKeys), []);
  assert.equal((await leaver.get("/me")).status, 401);
  assert.equal((await server.guest.post("/auth/session", unusedCode)).body.error.code, "code_expired");
  await socket.closed;
  assert.deepEqual(await storedBodies(neighbor, thread), ["Still for sale?"]);
  const [{ closed, otherUser }] = (await accepted(neighbor.get("/threads"))).items;
  assert.deepEqual([closed, otherUser.displayName], [true, "Deleted user"]);
  await decide(filed, "dismiss");
});

test("a banned student can sign in, sign out and delete the account, and comes back banned", async () => {
  const { email } = await server.signUp("Banned", { banned: true });
  await accepted((await signInByMail(server, email)).delete("/auth/session"));
  const before = await signInByMail(server, email);
  assert.equal((await before.patch("/me", { displayName: "Someone Else" })).status, 403);
  await accepted(before.delete("/me"));

  assert.deepEqual(await tablesHolding(server.db, email, before.id), []);
  assert.deepEqual(await tablesWithHashOf(email), ["kept_addresses"]);
  assert.equal((await signInByMail(server, email)).banned, true);
  assert.deepEqual(await tablesWithHashOf(email), []);
});

async function fleeReport() {
  const seller = await server.signUp();
  const filed = await fileReport(neighbor, "listing", await sell(seller));
  await accepted(seller.delete("/me"));
  return { email: seller.email, filed };
}

test("an open report can still ban an address, before or after it signs up again", async () => {
  const away = await fleeReport();
  await decide(away.filed, "ban");
  assert.equal((await signInByMail(server, away.email)).banned, true);

  const back = await fleeReport();
  const returned = await signInByMail(server, back.email);
  assert.equal(returned.banned, false);
  await decide(back.filed, "ban");
  assert.equal((await returned.get("/me")).body.banned, true);
});

test("the hash goes when the last report against it is dismissed", async () => {
  const { email, filed } = await fleeReport();
  assert.ok((await tablesWithHashOf(email)).includes("kept_addresses"));
  await decide(filed, "dismiss");
  assert.deepEqual(await tablesWithHashOf(email), []);
});
