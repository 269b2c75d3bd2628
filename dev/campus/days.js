// Sample dates are day numbers counted from a fixed Sunday, so `day % 7` is the weekday and
// an event keeps its date and its UID however often the feeds are generated.
import { formatInTimeZone } from "date-fns-tz";
import { TIME_ZONE } from "./settings.js";

const FIRST_SUNDAY = Date.UTC(2023, 0, 1);
const DAY_MS = 86_400_000;

export const dayOf = (year, month, date) => (Date.UTC(year, month - 1, date) - FIRST_SUNDAY) / DAY_MS;

export const dateOf = (day) => new Date(FIRST_SUNDAY + day * DAY_MS).toISOString().slice(0, 10);

export const currentDay = () => dayOf(...formatInTimeZone(new Date(), TIME_ZONE, "y M d").split(" "));

export const sundayOf = (day) => day - (day % 7);
