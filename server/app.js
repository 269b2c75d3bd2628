import { once } from "node:events";
import express from "express";
import { createAdmit } from "./access/admit.js";
import { accessJobs } from "./access/jobs.js";
import { createIdentify } from "./access/sessions.js";
import { accountJobs } from "./account/jobs.js";
import { accountRoutes } from "./account/routes.js";
import { seedLinks } from "./campus/queries.js";
import { campusRoutes } from "./campus/routes.js";
import { chatJobs } from "./chat/jobs.js";
import { chatRoutes } from "./chat/routes.js";
import { attachChat } from "./chat/socket.js";
import { openDatabase } from "./db/index.js";
import { diningRoutes } from "./dining/routes.js";
import { eventJobs } from "./events/jobs.js";
import { eventPreviews } from "./events/previews.js";
import { eventRoutes } from "./events/routes.js";
import { appLinks } from "./http/appLinks.js";
import { createServer } from "./http/createServer.js";
import { everyRequest } from "./http/everyRequest.js";
import { answerFailures } from "./http/failures.js";
import { healthRoutes } from "./http/health.js";
import { notFound } from "./http/refusals.js";
import { mountRoutes } from "./http/routing.js";
import { finishRequests } from "./http/shutdown.js";
import { webApp } from "./http/webApp.js";
import { importJobs } from "./imports/jobs.js";
import { importRoutes } from "./imports/routes.js";
import { createScheduler } from "./jobs/scheduler.js";
import { mailJobs } from "./mail/jobs.js";
import { createMail } from "./mail/smtp.js";
import { marketJobs } from "./market/jobs.js";
import { marketPreviews } from "./market/previews.js";
import { marketRoutes } from "./market/routes.js";
import { mediaJobs } from "./media/jobs.js";
import { mediaRoutes } from "./media/routes.js";
import { moderationJobs } from "./moderation/jobs.js";
import { moderationRoutes } from "./moderation/routes.js";

const gather =
  (...areas) =>
  (context) =>
    areas.flatMap((area) => area(context));

// Express tries routes in order, so the busiest areas come first.
export const allRoutes = gather(
  eventRoutes,
  diningRoutes,
  marketRoutes,
  mediaRoutes,
  healthRoutes,
  campusRoutes,
  chatRoutes,
  accountRoutes,
  moderationRoutes,
  importRoutes,
);
export const allJobs = gather(
  importJobs,
  eventJobs,
  marketJobs,
  chatJobs,
  moderationJobs,
  accountJobs,
  mediaJobs,
  accessJobs,
  mailJobs,
);
const allPreviews = gather(eventPreviews, marketPreviews);

function createApp(context) {
  const app = express().disable("x-powered-by").set("trust proxy", context.host.trustProxy);
  app.use(everyRequest(context));
  mountRoutes(app, allRoutes(context), createAdmit(context));
  app.get(/^\/(app)?$/, (request, response) => response.redirect("/app/"));
  app.use("/app", webApp(context, allPreviews(context)));
  app.use("/.well-known", appLinks(context));
  app.use((request, response, next) => next(notFound()));
  return app.use(answerFailures(context.log));
}

/** Migrates and serves. Background jobs wait for `startJobs`. */
export async function startServer({ settings, host, log }) {
  const db = await openDatabase(host, { exclusive: true });
  try {
    const scheduler = createScheduler(db, log);
    const context = {
      db,
      settings,
      host,
      log,
      scheduler,
      mail: createMail(host, settings),
      identify: createIdentify(db),
    };
    await seedLinks(db, settings.links);

    const server = createServer(createApp(context));
    const chat = await attachChat(server, context);
    await once(server.listen({ port: host.port, host: host.address, backlog: 4096 }), "listening");

    return {
      context,
      port: server.address().port,
      startJobs: () => scheduler.start(allJobs(context)),
      async close() {
        await Promise.all([finishRequests(server), chat.close(), scheduler.stop()]);
        await db.close();
      },
    };
  } catch (error) {
    await db.close();
    if (error.code === "EADDRINUSE") throw new Error(`Port ${host.port} is in use. Set PORT to a free one.`);
    if (error.syscall === "listen") throw new Error(`${error.message}. Check HOST and PORT.`);
    throw error;
  }
}
