import { MINUTE } from "../../domain/time.js";
import { every } from "../jobs/schedules.js";
import { deleteUnusedPhotos } from "./queries.js";

export const mediaJobs = ({ db }) => [
  { name: "clean:photos", dueSince: every(15 * MINUTE), run: () => deleteUnusedPhotos(db) },
];
