import * as z from "zod";
import { campusLinkSchema } from "../../domain/schemas/campus.js";
import { line, webAddress } from "../../domain/schemas/fields.js";
import { diningHallSchema } from "./diningHalls.js";
import { eventSourceSchema } from "./eventSources.js";
import { DEFAULT_PUBLIC_URL } from "./host.js";
import { nativeAppSchema } from "./nativeApp.js";

const folded = z.string().trim().toLowerCase();
const mailAddress = folded.pipe(z.email("Use one mail address, such as team@example.edu."));
const domainName = folded
  .overwrite((domain) => domain.replace(/^@/, ""))
  .regex(z.regexes.domain, "Use a domain such as example.edu.");

export const timeZoneSchema = z
  .string()
  .trim()
  .transform((timeZone, context) => {
    try {
      // Abbreviations such as EST are zones too, but ones without daylight saving.
      if (!/\/|^UTC$/i.test(timeZone)) throw new RangeError(timeZone);
      const known = new Intl.DateTimeFormat("en-US", { timeZone }).resolvedOptions().timeZone;
      return known.toLowerCase() === timeZone.toLowerCase() ? known : timeZone;
    } catch {
      context.addIssue(`"${timeZone}" is not a time zone. Use a name such as America/New_York.`);
      return z.NEVER;
    }
  });

const withDistinctIds = (schema) =>
  z
    .array(schema)
    .superRefine((entries, context) => {
      const repeat = entries.findIndex(({ id }, index) => entries.slice(0, index).some((other) => other.id === id));
      if (repeat >= 0) context.addIssue({ code: "custom", path: [repeat, "id"], message: "This id is used twice." });
    })
    .default([]);

export const settingsSchema = z
  .strictObject({
    campus: z.strictObject({
      name: line("The name", { min: 1, max: 100 }),
      timeZone: timeZoneSchema,
      emailDomains: z.array(domainName).min(1, "Name at least one mail domain."),
      allowedEmails: z.array(mailAddress).default([]),
      contactEmail: mailAddress,
    }),
    publicUrl: webAddress
      .regex(/^https?:\/\/[^/?#]+\/?$/i, "Use an address without a path, such as https://belltower.example.edu.")
      .transform((address) => new URL(address).origin)
      .default(DEFAULT_PUBLIC_URL),
    mailFrom: z
      .string()
      .trim()
      .regex(/^([^<>\r\n]*<\S+@\S+>|\S+@\S+)$/, 'Use a sender such as "Belltower <hello@example.org>".')
      .optional(),
    eventSources: withDistinctIds(eventSourceSchema),
    diningHalls: withDistinctIds(diningHallSchema),
    links: z.array(campusLinkSchema.strict()).default([]),
    blockedWords: z.array(line("A blocked word", { min: 1, max: 100 })).default([]),
    smsGateway: domainName.optional(),
    picturesFolder: z.string().min(1).optional(),
    app: nativeAppSchema.optional(),
  })
  .transform((settings) => ({ mailFrom: `Belltower <${settings.campus.contactEmail}>`, ...settings }));
