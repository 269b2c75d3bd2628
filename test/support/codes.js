import assert from "node:assert/strict";
import { apiClient } from "../../dev/apiClient.js";
import { signInCodeOf } from "../../dev/inbox.js";

export const latestCode = (server, mailbox) => signInCodeOf(server.inbox.to(mailbox).at(-1));

export const otherThan = (code) => (code === "00000000" ? "11111111" : "00000000");

/** Asks for a code and reads it from the SMTP delivery. Resolves to `{ requestId, code }`. */
export async function receiveCode(server, email) {
  const { status, body } = await server.guest.post("/auth/code", { email });
  assert.equal(status, 200, JSON.stringify(body));
  return { requestId: body.requestId, code: latestCode(server, email) };
}

/** Signs in through the API as a student does. Resolves to the user, with the API as they call it. */
export async function signInByMail(server, email, displayName = "Test Student") {
  const answer = await receiveCode(server, email);
  const { status, body } = await server.guest.post("/auth/session", { ...answer, displayName });
  assert.equal(status, 200, JSON.stringify(body));
  return { ...body.user, token: body.token, ...apiClient(server.url, body.token) };
}
