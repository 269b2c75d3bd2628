import * as z from "zod";
import { line } from "../../domain/schemas/fields.js";

const buildNumberError = "Use a whole number from 1, and raise it for each upload to a store.";

/** What the phone apps are built from. The web app needs none of it. */
export const nativeAppSchema = z.strictObject({
  // Letters and digits only: Apple refuses underscores and Android hyphens.
  id: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, "Use letters, digits and dots, such as org.example.belltower."),
  name: line("The app's name", { min: 1, max: 30 }).optional(),
  icon: z
    .string()
    .regex(/\.png$/i, "Use the path of a square PNG, 1024 pixels wide.")
    .optional(),
  buildNumber: z.int(buildNumberError).min(1, buildNumberError).default(1),
  appleTeamId: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "Use the ten-character team ID of your Apple developer account.")
    .optional(),
  androidFingerprints: z
    .array(
      z
        .string()
        .toUpperCase()
        .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, "Use the signing certificate's SHA-256 fingerprint, with its colons."),
    )
    .min(1, "Name at least one fingerprint, or leave the key out.")
    .optional(),
});
