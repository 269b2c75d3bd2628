export const CODE_LENGTH = 8;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const CODES_AN_HOUR = 5;
export const CODES_A_DAY = 20;
export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };
export const DELETED_USER_NAME = "Deleted user";

/** One mailbox is one account, however its address is typed. */
export const foldEmail = (address) =>
  address
    .trim()
    .toLowerCase()
    .replace(/\+[\w.+'-]*@/, "@");

export const mayJoin = (email, { emailDomains, allowedEmails }) =>
  emailDomains.includes(email.split("@")[1]) || allowedEmails.some((allowed) => foldEmail(allowed) === email);

/** "(555) 555-0100" becomes "+15555550100". A number without a country code is North American. */
export const foldPhone = (number) => number.replace(/[\s().\p{Pd}\p{Cf}]/gu, "").replace(/^1?(\d{10})$/, "+1$1");

export const formatPhone = (phone) => phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");

/** The code in what was typed or pasted, which may be spaced out or a whole sentence of the mail. */
export const codeIn = (text) =>
  text.match(new RegExp(`\\d{${CODE_LENGTH}}`))?.[0] ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
