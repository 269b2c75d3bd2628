import * as z from "zod";
import { instant, line, paragraph, webAddress } from "./fields.js";

const PHONE_NUMBER = /^\+?[\s().-]*(\d[\s().-]*){3,15}$/;

export const campusLinkSchema = z
  .object({
    label: line("Name", { min: 1, max: 60 }),
    kind: z.enum(["emergency", "link"], { error: 'Choose "emergency" or "link".' }),
    value: line("Phone number or web address", { min: 1, max: 2000 }),
  })
  .refine(({ value }) => PHONE_NUMBER.test(value) || webAddress.safeParse(value).success, {
    path: ["value"],
    error: "Use a phone number such as (555) 555-0100, or a web address that starts with https://.",
  });

export const ANNOUNCEMENT_LIMITS = { title: { min: 3, max: 80 }, body: { min: 1, max: 2000 } };

export const announcementSchema = z.object({
  title: line("Title", ANNOUNCEMENT_LIMITS.title),
  body: paragraph("Message", ANNOUNCEMENT_LIMITS.body),
  expiresAt: instant.nullable().default(null),
});
