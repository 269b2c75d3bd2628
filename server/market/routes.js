import { browsingRoutes } from "./browsingRoutes.js";
import { savedSearchRoutes } from "./savedSearchRoutes.js";
import { sellingRoutes } from "./sellingRoutes.js";

export const marketRoutes = (context) => [
  ...browsingRoutes(context),
  ...sellingRoutes(context),
  ...savedSearchRoutes(context),
];
