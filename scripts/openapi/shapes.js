// The things that the API answers with. Each export becomes a named schema in the reference.
import * as z from "zod";
import { EVENT_CATEGORIES } from "../../domain/categories.js";
import { CLOSED_NOTICES } from "../../domain/chat.js";
import { CONDITIONS, LISTING_CATEGORIES } from "../../domain/listings.js";
import { MEAL_IDS } from "../../domain/meals.js";
import { DECISION_ACTIONS, REPORT_REASONS, REPORT_TARGET_TYPES } from "../../domain/moderation.js";
import { MACROS, NUTRIENTS } from "../../domain/nutrients.js";
import { count, date, flag, id, text, thing, time } from "./fields.js";

export const Refusal = thing({
  error: thing({
    code: text,
    message: text.describe("Fit to show to a student."),
    fields: z.record(text, text).optional().describe("A message for each faulty field."),
  }),
});

export const User = thing({
  id,
  email: text,
  displayName: text,
  phone: text.nullable(),
  role: z.enum(["student", "moderator"]),
  banned: flag,
  createdAt: time,
});

export const Person = thing({ id, displayName: text, banned: flag }).describe("What moderators are told of someone.");

export const CampusLink = thing({
  id,
  label: text,
  kind: z.enum(["emergency", "link"]),
  value: text,
  sortOrder: count,
});

export const Campus = thing({
  name: text,
  timeZone: text,
  contactEmail: text,
  emailDomains: z.array(text),
  smsSignIn: flag,
  publicUrl: text,
  links: z.array(CampusLink),
});

export const Announcement = thing({ id, title: text, body: text, postedAt: time, expiresAt: time.nullable() });

export const BriefEvent = thing({
  id,
  title: text,
  description: text,
  category: z.enum(EVENT_CATEGORIES),
  start: time,
  end: time,
  location: text,
  allDay: flag,
  timeTba: flag,
  endKnown: flag.describe("False where the source gave no end, so that `end` is a guess."),
  cancelled: flag,
  freeFood: flag,
  away: flag,
  seriesKey: text.nullable().describe("Shared by the occurrences of one series."),
  imageUrl: text.describe("A path on this server."),
  organizer: text.nullable(),
  sourceType: z.enum(["campus", "athletics", "user"]),
  sourceUrl: text.nullable(),
  submitterId: id.nullable(),
  linkUrl: text.nullable(),
  status: z.enum(["pending", "approved", "rejected", "hidden"]),
});

export const Event = BriefEvent.extend({
  rejectReason: text.nullable(),
  sourceId: text.nullable(),
  externalId: text.nullable(),
  updatedAt: time,
});

const amount = z.number().nullable().describe("Null is unknown, not 0.");
const otherNutrients = NUTRIENTS.filter(({ key }) => !MACROS.some((macro) => macro.key === key));

export const MenuItem = thing({
  id,
  hallId: text,
  date,
  meal: z.enum(MEAL_IDS),
  mealLabel: text.nullable(),
  station: text,
  name: text,
  portion: text.nullable(),
  part: text.describe("Its part in a meal, such as main or side."),
  kcal: amount,
  proteinG: amount,
  carbsG: amount,
  fatG: amount,
  nutrition: thing({
    ...Object.fromEntries(otherNutrients.map(({ key }) => [key, z.number()])),
    lessThan: z.record(text, z.number()).describe('The bound of each amount given as "less than", which counts as 0.'),
  }).partial(),
  allergens: z.array(text).nullable().describe("Null is unknown. An empty list is none listed."),
  ingredients: text,
  tags: z.array(text),
  fetchedAt: time,
});

export const Opening = thing({ label: text.nullish(), start: time, end: time });

export const Hall = thing({
  id: text,
  name: text,
  closed: flag,
  hours: z.array(Opening),
  overnightHours: z.array(Opening),
});

export const Listing = thing({
  id,
  sellerId: id,
  sellerName: text,
  title: text,
  description: text,
  category: z.enum(LISTING_CATEGORIES),
  priceCents: count,
  condition: z.enum(CONDITIONS),
  photoKeys: z.array(id),
  pickupPlace: text.nullable(),
  courseCode: text.nullable(),
  isbn: text.nullable(),
  reserved: flag,
  status: z.enum(["active", "sold", "hidden", "deleted"]),
  soldAt: time.nullable(),
  createdAt: time,
  updatedAt: time,
});

export const Seller = thing({ id, displayName: text, joinedAt: time, activeCount: count, soldCount: count });

export const SavedSearch = thing({
  id,
  q: text,
  categories: z.array(z.enum(LISTING_CATEGORIES)),
  free: flag,
  seenAt: time,
  newCount: count,
});

export const Message = thing({
  id,
  threadId: id,
  senderId: id,
  body: text,
  sentAt: time,
  seq: count,
  clientId: text.nullable(),
});

export const Thread = thing({
  id,
  listingId: id.nullable(),
  buyerId: id.nullable(),
  sellerId: id.nullable(),
  lastMessageAt: time,
  lastSeq: count,
  closed: flag,
  closedReason: z.enum(Object.keys(CLOSED_NOTICES)).nullable(),
  otherUser: thing({ id: id.nullable(), displayName: text }),
  listing: Listing.pick({ id: true, title: true, priceCents: true, status: true, reserved: true })
    .extend({ photoKey: id.nullable() })
    .nullable(),
  lastMessage: Message.pick({ senderId: true, body: true }).nullable(),
  unreadCount: count,
});

export const Block = thing({ blockerId: id, blockedId: id, displayName: text, createdAt: time });

const target = { targetType: z.enum(REPORT_TARGET_TYPES), targetId: id };

export const Report = thing({
  id,
  ...target,
  reason: z.enum(REPORT_REASONS),
  note: text.nullable(),
  status: z.enum(["open", "dismissed", "actioned"]),
  createdAt: time,
  reporterId: id.nullable(),
  author: thing({ id, displayName: text }),
});

export const QueuedReport = Report.extend({
  author: Person.nullable(),
  reporter: Person.nullable(),
  waitingSince: time,
  targetState: z.enum(["visible", "hidden", "deleted"]),
  copy: z.record(text, z.unknown()).nullable().describe("The target's fields as the reporter saw them."),
  photoKeys: z.array(id),
  messages: z.array(Message.pick({ seq: true, senderId: true, body: true, sentAt: true })),
});

export const Decision = thing({
  id,
  action: z.enum(DECISION_ACTIONS),
  ...target,
  title: text.nullable(),
  reason: text.nullable(),
  category: z.enum(EVENT_CATEGORIES).nullable(),
  author: Person.nullable(),
  moderator: Person.nullable(),
  createdAt: time,
  undoneAt: time.nullable(),
  undoneBy: Person.nullable(),
});

export const Source = thing({
  id: text,
  kind: z.enum(["events", "menus"]),
  name: text,
  format: text,
  running: flag,
  stale: flag,
  lastRunAt: time.nullable(),
  lastSuccessAt: time.nullable(),
  retryAt: time.nullable(),
  error: text.nullable(),
  counts: z.record(text, count).nullable().describe("From the last good run."),
  warnings: z.array(text),
});
