import * as z from "zod";
import { line } from "../../domain/schemas/fields.js";

/** The keys that a calendar and a dining hall have alike. */
export const sourceIdentity = {
  id: z.string().regex(/^[\w-]{1,60}$/, "Use letters, digits and dashes."),
  name: line("The name", { min: 1, max: 80 }),
};
