import { createWordFilter } from "../access/blockedWords.js";
import { invalid } from "../http/refusals.js";
import { createSms } from "../mail/sms.js";
import { profileRoutes } from "./profileRoutes.js";
import { signInRoutes } from "./signInRoutes.js";

export function accountRoutes(context) {
  const sms = createSms(context.mail, context.settings);

  function requireSms() {
    if (!sms) throw invalid({ phone: "This campus doesn’t offer sign-in by phone." });
    return sms;
  }

  const shared = { ...context, requireSms, refuseBlockedWords: createWordFilter(context.settings.blockedWords) };
  return [...signInRoutes(shared), ...profileRoutes(shared)];
}
