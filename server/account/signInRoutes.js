import { mayJoin } from "../../domain/account.js";
import { codeRequestSchema, signInSchema } from "../../domain/schemas/account.js";
import { spendAllowance } from "../access/rateLimits.js";
import { hashSecret } from "../access/secrets.js";
import { createSession, deleteSession, deleteSessionsOf } from "../access/sessions.js";
import { invalid, Refusal } from "../http/refusals.js";
import { codeMail, codeText } from "./codeMessages.js";
import { expiredCode, issueCode, redeemCode } from "./codes.js";
import { createAccount } from "./lifecycle.js";
import { findUserByAddress } from "./queries.js";

// A whole campus shares a few network addresses, so this must clear a first-year class signing up at orientation.
const NETWORK_CEILING = {
  count: 10_000,
  seconds: 3600,
  message: "Too many codes have been asked for from this network. Try again later, or on mobile data.",
};

const NAME_REQUIRED = "Choose a display name.";

export function signInRoutes({ db, settings, mail, requireSms, refuseBlockedWords }) {
  function mailCode(email) {
    if (!mayJoin(email, settings.campus)) {
      const endings = settings.campus.emailDomains.map((domain) => `@${domain}`).join(" or ");
      throw invalid({ email: `Use your campus address, ending in ${endings}.` });
    }
    return issueCode(db, { address: email }, (code) => mail.send({ to: email, ...codeMail(code) }));
  }

  async function textCode(phone) {
    const sms = requireSms();
    const user = await findUserByAddress(db, phone);
    // A number that nobody confirmed gets no text but the same answer, also while the gateway is down.
    return issueCode(db, { address: phone }, (code) =>
      user ? sms.send({ to: phone, text: codeText(code) }) : sms.verify(),
    );
  }

  function signUp(tx, address, displayName) {
    if (!mayJoin(address, settings.campus)) throw expiredCode();
    if (!displayName) {
      throw new Refusal(400, "display_name_required", NAME_REQUIRED, { fields: { displayName: NAME_REQUIRED } });
    }
    refuseBlockedWords({ displayName });
    return createAccount(tx, { email: address, displayName });
  }

  return [
    {
      method: "POST",
      path: "/auth/code",
      summary: "Send a sign-in code to a campus mail address, or to a confirmed phone number",
      access: "open",
      body: codeRequestSchema,
      async handle({ body, request }) {
        await spendAllowance(db, hashSecret(`network ${request.ip}`), "POST /auth/code", NETWORK_CEILING);
        return body.email ? mailCode(body.email) : textCode(body.phone);
      },
    },
    {
      method: "POST",
      path: "/auth/session",
      summary: "Exchange a code for a token. A new user also gives a display name",
      access: "open",
      body: signInSchema,
      handle: ({ body }) =>
        redeemCode(db, body, async (tx, address) => {
          const user = (await findUserByAddress(tx, address)) ?? (await signUp(tx, address, body.displayName));
          return { token: await createSession(tx, user.id), user };
        }),
    },
    {
      method: "DELETE",
      path: "/auth/session",
      summary: "Sign out on this device",
      access: "account",
      evenIfBanned: true,
      async handle({ viewer }) {
        await deleteSession(db, viewer.sessionId);
      },
    },
    {
      method: "DELETE",
      path: "/auth/sessions",
      summary: "Sign out on every device",
      access: "account",
      evenIfBanned: true,
      async handle({ viewer }) {
        await deleteSessionsOf(db, viewer.id);
      },
    },
  ];
}
