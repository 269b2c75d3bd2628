import { HOUR } from "../../domain/time.js";
import { every } from "../jobs/schedules.js";
import { deleteOldCodes } from "./codeQueries.js";

export const accountJobs = ({ db }) => [{ name: "clean:codes", dueSince: every(HOUR), run: () => deleteOldCodes(db) }];
