import { calendarDate } from "../../../domain/schemas/fields.js";
import { addDays } from "../../../domain/time.js";
import { FeedError } from "../FeedError.js";
import { textOf } from "./json.js";

const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const SPREADSHEET_DAY_ZERO = "1899-12-30";

const YEAR_FIRST = /^(?<year>\d{4})[-/. ]?(?<month>\d\d?|[a-z]{3,9})[-/. ]?(?<day>\d\d?)$/;
const MONTH_NAME_FIRST = /^(?<month>[a-z]{3,9})[-/. ]+(?<day>\d\d?)(st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d\d)$/;
const MONTH_NAME_SECOND = /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,9})[-/., ]*(?<year>\d{4}|\d\d)$/;
const MONTH_FIRST = /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4}|\d\d)$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4}|\d\d)$/;

/** A date as vendors and spreadsheets write it, as YYYY-MM-DD, or undefined. A weekday or a time beside it is ignored. */
export function readDate(value, { dayFirst = false } = {}) {
  const text = value
    .slice(0, 60)
    .toLowerCase()
    .replace(/^(sun|mon|tue|wed|thu|fri|sat)[a-z]*[., ]+/, "")
    .replace(/,?[t ]\d\d?:\d\d.*$/, "");
  if (/^[3-7]\d{4}(\.\d+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, Math.floor(text));

  const forms = [YEAR_FIRST, MONTH_NAME_FIRST, MONTH_NAME_SECOND, dayFirst ? DAY_FIRST : MONTH_FIRST];
  const { year, month, day } = forms.find((form) => form.test(text))?.exec(text).groups ?? {};
  if (!year) return undefined;
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3)) + 1;
  const date = `${year.padStart(4, "20")}-${String(monthNumber).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return calendarDate.safeParse(date).data;
}

/** "11-Jan" or "1/11", as a spreadsheet shows a typed date, in the year that puts it closest to `near`. */
export function readYearlessDate(value, { dayFirst, near }) {
  const nearTime = new Date(near);
  const separator = /[-/.]/.exec(value)?.[0] ?? " ";
  const distance = (date) => Math.abs(new Date(date) - nearTime);
  return [-1, 0, 1]
    .flatMap((years) => readDate(`${value}${separator}${nearTime.getUTCFullYear() + years}`, { dayFirst }) ?? [])
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** The date in a vendor's answer. One that cannot be read fails the fetch, since its dishes would have no day. */
export function feedDate(value) {
  const date = readDate(textOf(value));
  if (!date) throw new FeedError(`The menu has a date that cannot be read: "${textOf(value).slice(0, 40)}".`);
  return date;
}
