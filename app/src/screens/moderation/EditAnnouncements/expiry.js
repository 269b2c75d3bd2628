import { addDays, campusDate, campusMidnight, formatDate, toMillis } from "../../../../../domain/time";

const RUNS = { "Today only": 1, "3 days": 3, "1 week": 7, "30 days": 30 };

/** "Through Fri, Jan 8". An announcement that expires at midnight was last shown the day before. */
export function formatRun(expiresAt, timeZone) {
  if (!expiresAt) return "Until removed";
  return `Through ${formatDate(campusDate(toMillis(expiresAt) - 1, timeZone), "EEE, MMM d")}`;
}

/** `{ label, expiresAt }` for each length of run, with `current` among them so that an edit can keep it. */
export function expiryChoices(current, now, timeZone) {
  const today = campusDate(now, timeZone);
  const choices = Object.entries(RUNS).map(([label, days]) => ({
    label,
    expiresAt: campusMidnight(addDays(today, days), timeZone).toISOString(),
  }));
  const others = [...new Set([null, current])].filter((kept) => !choices.some(({ expiresAt }) => expiresAt === kept));
  return [...choices, ...others.map((expiresAt) => ({ label: formatRun(expiresAt, timeZone), expiresAt }))];
}
