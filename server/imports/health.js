import { STALE_AFTER_HOURS } from "../../domain/sources.js";
import { HOUR } from "../../domain/time.js";
import { listJobStates } from "../jobs/queries.js";
import { queueMailToModerators } from "../mail/queries.js";
import { claimAlert } from "./queries.js";
import { listSources } from "./sources.js";

/** How each source has been doing, as `{source, health}`. `counts` and `warnings` are those of its last good run. */
export async function sourcesWithHealth({ db, settings }) {
  const states = new Map((await listJobStates(db)).map((state) => [state.name, state]));
  return listSources(settings).map((source) => {
    const state = states.get(source.jobName) ?? {};
    const health = {
      running: state.running ?? false,
      stale: Date.now() - (state.succeededAt ?? state.createdAt) > STALE_AFTER_HOURS * HOUR,
      lastRunAt: state.startedAt ?? null,
      lastSuccessAt: state.succeededAt ?? null,
      retryAt: state.retryAt ?? null,
      error: state.error ?? null,
      counts: state.result?.counts ?? null,
      warnings: state.result?.warnings ?? [],
    };
    return { source, health };
  });
}

/** Mails the moderators once for each outage. After downtime of our own, a source first gets its chance to run. */
export async function alertOnStaleSources(context) {
  const { db, settings } = context;
  for (const { source, health } of await sourcesWithHealth(context)) {
    if (!health.stale || !health.error) continue;
    await db.transaction(async (tx) => {
      if (await claimAlert(tx, source.jobName, health.lastSuccessAt)) {
        await queueMailToModerators(tx, staleMail(source, health, settings));
      }
    });
  }
}

const staleMail = ({ entry, kind }, { error }, { publicUrl }) => ({
  subject: `Belltower cannot update ${entry.name}`,
  text: [
    `${entry.name} has had no good import for over ${STALE_AFTER_HOURS} hours, so students may see old ${kind}.`,
    `The last try ended with: ${error}`,
    `Belltower keeps trying. See its progress, or run it now: ${publicUrl}/app/moderation/sources`,
    'If the address has changed, whoever runs the server can fix the settings and check them with "belltower doctor".',
  ].join("\n\n"),
});
