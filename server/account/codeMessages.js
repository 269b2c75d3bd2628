import { CODE_MINUTES } from "../../domain/account.js";

export const codeMail = (code) => ({
  subject: `${code} is your Belltower code`,
  text: [
    `Your Belltower sign-in code is ${code}`,
    `It works once, for the next ${CODE_MINUTES} minutes. Don't share it: no buyer, seller or moderator needs it.`,
    "If you didn't ask for a code, you can ignore this email.",
  ].join("\n\n"),
});

export const codeText = (code) =>
  `Your Belltower code is ${code}. It works for ${CODE_MINUTES} minutes. Don't share it with anyone.`;
