import { codeAnswerSchema, phoneSchema, profileSchema } from "../../domain/schemas/account.js";
import { signInRequired } from "../http/refusals.js";
import { codeText } from "./codeMessages.js";
import { deleteSignInCodes } from "./codeQueries.js";
import { issueCode, redeemCode } from "./codes.js";
import { deleteAccount } from "./lifecycle.js";
import { findUser, lockUser, releasePhone, renameUser, setPhone } from "./queries.js";

// Another device can delete the account after this request was admitted.
const orSignedOut = (user) => user ?? Promise.reject(signInRequired());

/** Carriers reuse numbers, so a number belongs to whoever confirmed it last, and codes sent before then are void. */
async function changePhone(tx, userId, phone) {
  const user = await lockUser(tx, userId).then(orSignedOut);
  await deleteSignInCodes(tx, [user.phone, phone]);
  await releasePhone(tx, phone);
  return setPhone(tx, userId, phone);
}

export const profileRoutes = ({ db, requireSms, refuseBlockedWords }) => [
  {
    method: "GET",
    path: "/me",
    summary: "The caller's own account",
    access: "account",
    handle: ({ viewer }) => findUser(db, viewer.id).then(orSignedOut),
  },
  {
    method: "PATCH",
    path: "/me",
    summary: "Change the display name",
    access: "account",
    rateLimit: { count: 60, seconds: 3600 },
    body: profileSchema,
    handle({ viewer, body }) {
      refuseBlockedWords(body);
      return renameUser(db, viewer.id, body.displayName).then(orSignedOut);
    },
  },
  {
    method: "DELETE",
    path: "/me",
    summary: "Delete the account, with its listings, events, photos, messages, saves and blocks",
    access: "account",
    evenIfBanned: true,
    handle: ({ viewer }) => deleteAccount(db, viewer.id),
  },
  {
    method: "POST",
    path: "/me/phone/code",
    summary: "Text a code that confirms a phone number, where the campus has an SMS gateway",
    access: "account",
    body: phoneSchema,
    handle({ viewer, body: { phone } }) {
      const sms = requireSms();
      return issueCode(db, { address: phone, confirmerId: viewer.id }, (code) =>
        sms.send({ to: phone, text: codeText(code) }),
      );
    },
  },
  {
    method: "PUT",
    path: "/me/phone",
    summary: "Confirm a phone number with its code, so that it can be used to sign in",
    access: "account",
    body: codeAnswerSchema,
    handle: ({ viewer, body }) =>
      redeemCode(db, { ...body, confirmerId: viewer.id }, (tx, phone) => changePhone(tx, viewer.id, phone)),
  },
  {
    method: "DELETE",
    path: "/me/phone",
    summary: "Remove the phone number",
    access: "account",
    handle: ({ viewer }) => db.transaction((tx) => changePhone(tx, viewer.id, null)),
  },
];
