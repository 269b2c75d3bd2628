import { browseRoutes } from "./browseRoutes.js";
import { calendarRoutes } from "./calendar/routes.js";
import { monthRoutes } from "./months/routes.js";
import { pictureRoutes } from "./pictures.js";
import { saveRoutes } from "./saves/routes.js";
import { submissionRoutes } from "./submissions/routes.js";

// /events/months has to come before /events/:id.
export const eventRoutes = (context) =>
  [monthRoutes, browseRoutes, saveRoutes, pictureRoutes, submissionRoutes, calendarRoutes].flatMap((routes) =>
    routes(context),
  );
