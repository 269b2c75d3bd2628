import { nearSpellings } from "../../../../domain/search.js";
import { distinctive, shorterFirst, wordsOf } from "./likeness.js";

// In shorter words one letter makes another name: Marsh and March.
const SHORTEST_MISSPELLING = 7;
const SHORTEST_STEM = 4;
// "Group A" and "Part 2" tell one event of a set from the next.
const MARK = /(?<=[\p{L}#] ?)\b(?:[A-Z]|\d{1,2})(?=$|[,:)]| [-–—(])/u;

const markOf = ({ title }) => MARK.exec(title)?.[0];
const disagree = (a, b) => Boolean(a && b) && a !== b;

function isVariant(one, other) {
  const [shorter, longer] = shorterFirst(one, other);
  if (shorter.length >= SHORTEST_STEM && longer.length - shorter.length >= 3) return longer.startsWith(shorter);
  return shorter.length >= SHORTEST_MISSPELLING && nearSpellings(shorter).has(longer);
}

/**
 * Whether two events of one publisher read as one, under a title that grew, shrank or was mended.
 * A word put in the place of another makes a different event, as when another student takes over a recital's slot.
 */
export function isReworded(a, b, { samePage }) {
  if (disagree(a.location, b.location) || disagree(a.organizer, b.organizer) || disagree(markOf(a), markOf(b))) {
    return false;
  }
  const [shorter, longer] = shorterFirst(wordsOf(a.title), wordsOf(b.title));
  const [changed, ...more] = shorter.filter((word) => !longer.includes(word));
  if (more.length > 0 || (changed && !longer.some((word) => isVariant(word, changed)))) return false;

  const telling = distinctive(shorter).length;
  if (!samePage && !(a.location && b.location)) return telling >= 3;
  return telling >= 2 || (telling === 1 && longer.length <= shorter.length + 1);
}
