// Sample dates are day numbers counted from a fixed Sunday, so `day % 7` is the weekday and
// an event keeps its date and its UID however often the feeds are generated.
import { addDays, campusDate, DAY, daysBetween } from "../../domain/time.js";
import { TIME_ZONE } from "./settings.js";

const FIRST_SUNDAY = "2023-01-01";

export const dayOf = (year, month, date) => (Date.UTC(year, month - 1, date) - Date.parse(FIRST_SUNDAY)) / DAY;

export const dateOf = (day) => addDays(FIRST_SUNDAY, day);

export const currentDay = () => daysBetween(FIRST_SUNDAY, campusDate(Date.now(), TIME_ZONE));

export const sundayOf = (day) => day - (day % 7);
