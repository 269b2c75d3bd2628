import * as z from "zod";
import { wholeList } from "../http/paging.js";
import { notFound } from "../http/refusals.js";
import { sourcesWithHealth } from "./health.js";
import { sourceJob } from "./jobs.js";
import { listSources } from "./sources.js";

export function importRoutes(context) {
  // The address is left out, since it may hold a secret.
  const describeSources = async () =>
    (await sourcesWithHealth(context)).map(({ source: { id, kind, entry }, health }) => ({
      id,
      kind,
      name: entry.name,
      format: entry.format,
      ...health,
    }));

  /** Resolves once the run is under way, here or in another process. */
  const start = (job) =>
    new Promise((started, failed) => {
      const run = (options) => {
        started();
        return job.run(options);
      };
      context.scheduler.runNow({ ...job, run }).then(started, failed);
    });

  return [
    {
      method: "GET",
      path: "/moderation/sources",
      summary: "Every calendar and dining hall, with its last run, counts and errors",
      access: "moderator",
      handle: async () => wholeList(await describeSources()),
    },
    {
      method: "POST",
      path: "/moderation/sources/:id/run",
      summary: "Start importing one source now, unless it is running already",
      access: "moderator",
      params: z.object({ id: z.string() }),
      status: 202,
      async handle({ params }) {
        const source = listSources(context.settings).find(({ id }) => id === params.id);
        if (!source) throw notFound("source");
        await start(sourceJob(context, source));
        return (await describeSources()).find(({ id }) => id === source.id);
      },
    },
  ];
}
