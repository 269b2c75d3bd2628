import * as z from "zod";
import { EVENT_CATEGORIES } from "../categories.js";
import { EVENT_LIMITS, hasEnded } from "../events.js";
import { toMillis } from "../time.js";
import { clientId, id, instant, line, paragraph, webAddress } from "./fields.js";

export const eventCategory = z.enum(EVENT_CATEGORIES, { error: "Choose a category." });

// The times are judged even while another field is at fault, so that a form shows all its errors at once.
const times = z.object({ start: instant, end: instant });
const aboutTheEnd = (error) => ({ error, path: ["end"], when: ({ value }) => times.safeParse(value).success });

export const submissionSchema = z
  .object({
    title: line("Title", EVENT_LIMITS.title),
    description: paragraph("Description", EVENT_LIMITS.description).default(""),
    category: eventCategory,
    ...times.shape,
    location: line("Location", EVENT_LIMITS.location).default(""),
    photoKey: id.nullish(),
    linkUrl: webAddress.nullish(),
    clientId: clientId.nullish(),
  })
  .refine(({ start, end }) => toMillis(end) > toMillis(start), aboutTheEnd("The end must be after the start."))
  .refine((event) => !hasEnded(event, Date.now()), aboutTheEnd("That time has already passed."));
