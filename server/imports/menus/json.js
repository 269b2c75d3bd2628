import { FeedError } from "../FeedError.js";
import { plainLine } from "../plainText.js";

/** Parses a vendor's answer, and refuses one that `looksRight` does not accept, such as an error page. */
export function parseAnswer(text, what, looksRight) {
  let answer;
  try {
    answer = JSON.parse(text);
  } catch (cause) {
    const found = /^\s*</.test(text) ? "a web page" : "text that is cut short or is not JSON";
    throw new FeedError(`Expected ${what}, but got ${found}.`, { cause });
  }
  if (answer === null || !looksRight(answer)) throw new FeedError(`Expected ${what}, but got some other JSON.`);
  return answer;
}

/** The objects in what should be a list of them. Vendors send null for an empty one. */
export const objectsIn = (list) =>
  Array.isArray(list) ? list.filter((entry) => entry && typeof entry === "object") : [];

/** A vendor's text or number as one plain line; anything else is "". */
export const textOf = (value) => plainLine(typeof value === "number" ? String(value) : value);
