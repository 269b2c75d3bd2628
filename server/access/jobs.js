import { HOUR } from "../../domain/time.js";
import { every } from "../jobs/schedules.js";
import { deleteExpiredAllowances } from "./rateLimits.js";
import { deleteExpiredSessions } from "./sessions.js";

export const accessJobs = ({ db }) => [
  { name: "clean:sessions", dueSince: every(HOUR), run: () => deleteExpiredSessions(db) },
  { name: "clean:rate-limits", dueSince: every(HOUR), run: () => deleteExpiredAllowances(db) },
];
