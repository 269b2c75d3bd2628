import { MINUTE } from "../../domain/time.js";
import { dailyAt, every } from "../jobs/schedules.js";
import { retireDroppedSources } from "./events/importEvents.js";
import { alertOnStaleSources } from "./health.js";
import { recordSources } from "./queries.js";
import { listSources } from "./sources.js";

export const sourceJob = (context, source) => ({
  name: source.jobName,
  dueSince: dailyAt("04:00", context.settings.campus.timeZone),
  run: ({ signal }) => source.run(context, { signal }),
});

/** Brings the database in line with the sources that the settings now name. */
export async function applySourceSettings(context) {
  await recordSources(context.db, listSources(context.settings));
  await retireDroppedSources(context);
}

export function importJobs(context) {
  const startedAt = new Date();
  return [
    { name: "import:settings", dueSince: () => startedAt, run: () => applySourceSettings(context) },
    ...listSources(context.settings).map((source) => sourceJob(context, source)),
    { name: "import:alerts", dueSince: every(10 * MINUTE), run: () => alertOnStaleSources(context) },
  ];
}
