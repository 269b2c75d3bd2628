import { REPORTED_MESSAGE_COUNT, TARGET_NOUNS } from "../../domain/moderation.js";
import { listLastMessages } from "../chat/queries/messages.js";
import { lockName } from "../db/locks.js";
import { toPage } from "../http/paging.js";
import { conflict, invalid, notFound, orNotFound } from "../http/refusals.js";
import { holdPeople } from "./queries/people.js";
import {
  amendReport,
  findSameReport,
  insertReport,
  keepMessages,
  listKeptMessages,
  listOpenReports,
} from "./queries/reports.js";
import { findTarget, findThreadBetween } from "./queries/targets.js";

async function requireReportable(tx, reporter, input) {
  const noun = TARGET_NOUNS[input.targetType];
  const target = await findTarget(tx, reporter, input).then(orNotFound(noun));
  if (!target.authorId) throw invalid({ targetId: "Only events that students submitted can be reported." });
  if (target.authorId === reporter.id) throw invalid({ targetId: "You can’t report yourself or your own posts." });

  const people = [reporter.id, target.authorId];
  if ((await holdPeople(tx, people)).length < people.length) throw notFound(noun);
  if (input.threadId && !(await findThreadBetween(tx, input.threadId, people))) throw notFound("conversation");
  return target;
}

/** Reporting the same unchanged thing again amends the open report, and is refused once that has been decided. */
export const fileReport = (db, reporter, input) =>
  db.transaction(async (tx) => {
    await lockName(tx, `reports by ${reporter.id}`);
    const { authorId, ...copy } = await requireReportable(tx, reporter, input);
    const report = { ...input, note: input.note || null, reporterId: reporter.id, authorId, copy };

    const earlier = await findSameReport(tx, report);
    if (earlier?.status === "open") return amendReport(tx, earlier.id, report);
    if (earlier) {
      throw conflict("already_reviewed", "A moderator has reviewed your report, and nothing has changed since.");
    }

    const filed = await insertReport(tx, report);
    if (input.threadId) {
      await keepMessages(tx, filed.id, await listLastMessages(tx, reporter.id, input.threadId, REPORTED_MESSAGE_COUNT));
    }
    return filed;
  });

export async function readReportQueue(db, moderator, query) {
  const rows = await listOpenReports(db, moderator, query);
  const reports = new Map(rows.map((row) => [row.id, { ...row, messages: [] }]));
  for (const { reportId, ...message } of await listKeptMessages(db, [...reports.keys()])) {
    reports.get(reportId).messages.push(message);
  }
  return toPage([...reports.values()], query.limit, (row) => [row.waitingSince, row.targetId, row.createdAt, row.id]);
}
