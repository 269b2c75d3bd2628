import { browseRoutes } from "./browseRoutes.js";
import { calendarRoutes } from "./calendar/routes.js";
import { pictureRoutes } from "./pictures.js";
import { saveRoutes } from "./saves/routes.js";
import { submissionRoutes } from "./submissions/routes.js";

export const eventRoutes = (context) =>
  [browseRoutes, saveRoutes, pictureRoutes, submissionRoutes, calendarRoutes].flatMap((routes) => routes(context));
