import * as z from "zod";
import { CODE_LENGTH, DELETED_USER_NAME, DISPLAY_NAME_LENGTH, foldEmail, foldPhone } from "../account.js";
import { id, line } from "./fields.js";

const EMAIL_ERROR = "Enter your campus email address.";
const PHONE_ERROR = "Enter a mobile number, such as (555) 555-0100.";
const CODE_ERROR = `Enter the ${CODE_LENGTH}-digit code.`;

const email = z
  .string({ error: EMAIL_ERROR })
  .max(254, { error: EMAIL_ERROR, abort: true })
  .overwrite(foldEmail)
  .regex(z.regexes.email, EMAIL_ERROR);

const phone = z
  .string({ error: PHONE_ERROR })
  .overwrite(foldPhone)
  .regex(/^\+(1\d{10}|[2-9]\d{7,14})$/, PHONE_ERROR);

const code = z
  .string({ error: CODE_ERROR })
  .overwrite((typed) => typed.replace(/\s/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_ERROR);

const lettersOf = (name) =>
  name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu, "");

const displayName = line("Display name", DISPLAY_NAME_LENGTH)
  .refine((name) => /[^\s\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u.test(name), "Use a name that people can read.")
  .refine((name) => !/\w@[\w-]+\.\w/.test(name), "Everyone sees this name, so don’t use an email address.")
  .refine((name) => lettersOf(name) !== lettersOf(DELETED_USER_NAME), "That name is reserved. Choose another.");

export const emailSchema = z.object({ email });
export const phoneSchema = z.object({ phone });
export const codeSchema = z.object({ code });
export const profileSchema = z.object({ displayName });

export const codeRequestSchema = z
  .object({ email: email.optional(), phone: phone.optional() })
  .refine((given) => !given.email !== !given.phone, { path: ["email"], error: EMAIL_ERROR });

export const codeAnswerSchema = z.object({ requestId: id, code });

export const signInSchema = codeAnswerSchema.extend({ displayName: displayName.nullish() });
