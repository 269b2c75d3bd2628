import * as z from "zod";
import { WEEKDAYS } from "../../domain/hallHours.js";
import { line, webAddress } from "../../domain/schemas/fields.js";
import { sourceIdentity } from "./sourceIdentity.js";

const clock = z.iso.time({ precision: -1, error: 'Use a 24-hour time such as "07:30".' });

const opening = z.strictObject({
  days: z.array(z.enum(WEEKDAYS)).min(1).default(WEEKDAYS),
  open: clock,
  close: clock,
  label: line("Label", { min: 1, max: 40 }).optional(),
});

const vendorId = z.union([z.string().min(1), z.int()], { error: "Give the vendor's id." }).transform(String);

const hall = (format, fields) =>
  z.strictObject({
    ...sourceIdentity,
    format: z.literal(format),
    url: webAddress,
    keyVariable: z
      .string()
      .regex(/^[A-Z_][A-Z0-9_]*$/, "Name an environment variable, such as SODEXO_API_KEY; never the key itself.")
      .optional(),
    hours: z.array(opening).min(1).optional(),
    ...fields,
  });

export const diningHallSchema = z.discriminatedUnion("format", [
  hall("nutrislice", { location: vendorId.optional() }),
  hall("dineoncampus", { location: vendorId }),
  hall("sodexo", { location: vendorId, menu: vendorId }),
  hall("campusdish", { location: vendorId }),
  hall("csv", { url: z.string().min(1) }),
]);
