const ISBN_IN_TEXT = /\b(?:97[89][- ]?)?(?:\d[- ]?){9}[\dX]\b/gi;
const COURSE_CODE = /^([A-Z][A-Z&/ ]{0,10}[A-Z]|[A-Z])[ -]*(\d[\dA-Z.-]{0,7})$/;
// Some universities number their departments too, as in 6.006, 15-213 or 01:198:111.
const NUMBERED_COURSE = /^[\dA-Z]{1,4}([.:-][A-Z]?\d[\dA-Z]{0,4}){1,2}$/;

const weightedSum = (digits, weightAt) => [...digits].reduce((sum, digit, at) => sum + digit * weightAt(at), 0);
const completeIsbn10 = (nine) => nine + "0123456789X"[weightedSum(nine, (at) => at + 1) % 11];
const completeIsbn13 = (twelve) => twelve + ((10 - (weightedSum(twelve, (at) => (at % 2 ? 3 : 1)) % 10)) % 10);

const withoutIsbnMarks = (text) =>
  text
    .toUpperCase()
    .replace(/^\s*ISBN(-?1[03]\b)?:?/, "")
    // Bookshop pages put invisible direction marks around the number that people copy.
    .replace(/[\s:\u200e\u200f\u2010-\u2015-]/g, "");

/** The 13 digits of an ISBN typed in either form, or null if it is not one or its check digit is wrong. */
export function parseIsbn(text) {
  const isbn = withoutIsbnMarks(text);
  if (/^97[89]\d{10}$/.test(isbn)) return completeIsbn13(isbn.slice(0, 12)) === isbn ? isbn : null;
  const isIsbn10 = /^\d{9}[\dX]$/.test(isbn) && completeIsbn10(isbn.slice(0, 9)) === isbn;
  return isIsbn10 ? completeIsbn13(`978${isbn.slice(0, 9)}`) : null;
}

const bothIsbnForms = (isbn) => (isbn.startsWith("978") ? [isbn, completeIsbn10(isbn.slice(3, 12))] : [isbn]);

/** "chem101" gives "CHEM 101". Null if it is not a course code. */
export function parseCourseCode(text) {
  const code = text.trim().toUpperCase().replace(/\s+/g, " ");
  const [, subject, number] = code.match(COURSE_CODE) ?? [];
  if (subject) return `${subject} ${number}`;
  return NUMBERED_COURSE.test(code) ? code : null;
}

/** The texts that a listing is found by. An ISBN counts in both its forms, wherever the seller typed it. */
export function searchableTexts({ title, description, courseCode, isbn }) {
  const mentioned = `${title}\n${description}`.match(ISBN_IN_TEXT) ?? [];
  const isbns = [isbn, ...mentioned.map(parseIsbn)].filter(Boolean);
  return [title, description, courseCode ?? "", ...isbns.flatMap(bothIsbnForms)];
}

/** Makes one search word of a whole or begun ISBN, which its hyphens would split. Other text is left as it is. */
export function joinIsbn(typed) {
  const digits = withoutIsbnMarks(typed);
  return parseIsbn(typed) ?? (/^97[89]\d+$/.test(digits) ? digits : typed);
}
