import { DAY } from "../../domain/time.js";
import { every } from "../jobs/schedules.js";
import { deleteOldEvents } from "./queries.js";

export const eventJobs = ({ db }) => [{ name: "clean:events", dueSince: every(DAY), run: () => deleteOldEvents(db) }];
