import * as z from "zod";
import { DECISION_ACTIONS } from "../../domain/moderation.js";
import { eventCategory } from "../../domain/schemas/events.js";
import { commaList, id, instant } from "../../domain/schemas/fields.js";
import { rejectionSchema } from "../../domain/schemas/moderation.js";
import { startPageQuery, toStartPage } from "../events/paging.js";
import { findEvent } from "../events/queries.js";
import { pageQuery, toPage } from "../http/paging.js";
import { createDecisions } from "./decisions.js";
import { listLogEntries } from "./queries/decisions.js";
import { listPendingEvents } from "./queries/events.js";
import { countWaiting } from "./queries/waiting.js";
import { readReportQueue } from "./reports.js";

const REPORT_DECISIONS = {
  dismiss: "Dismiss every open report on this report's target",
  hide: "Hide the reported event or listing, and close its open reports",
  ban: "Ban the reported person or author, hide what was reported, and close its open reports",
};

const queueRoutes = (db) => [
  {
    path: "/moderation/counts",
    summary: "How many events and reported things wait for a moderator",
    handle: () => countWaiting(db),
  },
  {
    path: "/moderation/events",
    summary: "Submitted events that wait for review, soonest first",
    query: z.object(startPageQuery),
    handle: async ({ query }) => toStartPage(await listPendingEvents(db, query), query),
  },
  {
    path: "/moderation/reports",
    summary: "Open reports with their kept copies, those on one target together, longest waiting first",
    query: z.object(pageQuery([instant, id, instant, id])),
    handle: ({ viewer, query }) => readReportQueue(db, viewer, query),
  },
  {
    path: "/moderation/log",
    summary: "Every decision, latest first",
    query: z.object({
      action: commaList(DECISION_ACTIONS, `action takes any of ${DECISION_ACTIONS.join(", ")}.`).optional(),
      ...pageQuery([instant, id]),
    }),
    handle: async ({ query }) => toPage(await listLogEntries(db, query), query.limit, (row) => [row.createdAt, row.id]),
  },
];

const decisionRoutes = (decisions) => [
  {
    path: "/moderation/events/:id/approve",
    summary: "Publish a pending event, and mail its submitter",
    handle: ({ viewer, params }) => decisions.review(viewer, params.id, "approve"),
  },
  {
    path: "/moderation/events/:id/reject",
    summary: "Reject a pending event, and mail its submitter the reason",
    body: rejectionSchema,
    handle: ({ viewer, params, body }) => decisions.review(viewer, params.id, "reject", body.reason),
  },
  {
    path: "/moderation/events/:id/hide",
    summary: "Hide any event, imported ones too, and close its open reports",
    handle: ({ viewer, params }) => decisions.hideEvent(viewer, params.id),
  },
  ...Object.entries(REPORT_DECISIONS).map(([action, summary]) => ({
    path: `/moderation/reports/:id/${action}`,
    summary,
    handle: ({ viewer, params }) => decisions.settleReport(viewer, params.id, action),
  })),
  {
    path: "/moderation/log/:id/undo",
    summary: "Undo a decision. A reviewed event or closed reports return to their queue",
    handle: ({ viewer, params }) => decisions.undo(viewer, params.id),
  },
];

const categoryRoute = (db, decisions) => ({
  method: "PUT",
  path: "/moderation/events/:id/category",
  summary: "Correct an event's category, which later imports then leave alone",
  body: z.object({ category: eventCategory }),
  async handle({ viewer, params, body }) {
    await decisions.correctCategory(viewer, params.id, body.category);
    return findEvent(db, viewer, params.id);
  },
});

export function moderatorRoutes(context) {
  const { db } = context;
  const decisions = createDecisions(context);
  const writes = [...decisionRoutes(decisions), categoryRoute(db, decisions)];
  return [
    ...queueRoutes(db).map((route) => ({ method: "GET", ...route })),
    ...writes.map((route) => ({ method: "POST", params: z.object({ id }), ...route })),
  ].map((route) => ({ ...route, access: "moderator" }));
}
