import { summarizeEvent } from "../../domain/eventLabels.js";
import { findEvent } from "./queries.js";

export const eventPreviews = ({ db, settings }) => [
  {
    path: "/events/:id",
    async describe(id) {
      const event = await findEvent(db, null, id);
      if (!event) return null;
      return {
        title: event.title,
        description: summarizeEvent(event, settings.campus.timeZone),
        imageUrl: event.imageUrl,
      };
    },
  },
];
