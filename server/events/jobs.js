import { DAY } from "../../domain/time.js";
import { every } from "../jobs/schedules.js";
import { deleteOldSubmissions } from "./submissions/queries.js";

export const eventJobs = ({ db }) => [
  { name: "clean:submissions", dueSince: every(DAY), run: () => deleteOldSubmissions(db) },
];
