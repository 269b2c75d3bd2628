// A job is `{ name, dueSince(now), run({ signal }) }`. It is due when no good run has begun since `dueSince`,
// which covers a first start, downtime and daylight saving alike. What `run` resolves to is kept as its result.
import { latestCampusTime } from "../../domain/time.js";

export const every = (milliseconds) => (now) => new Date(now - milliseconds);

export const dailyAt = (clock, timeZone) => (now) => latestCampusTime(clock, now, timeZone);
