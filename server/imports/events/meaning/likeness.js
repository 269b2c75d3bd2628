import { searchWords } from "../../../../domain/search.js";

const FILLER = new Set("a an the and of at vs versus v in on for with university".split(" "));
const GENERIC = new Set("general body weekly monthly meeting session hall room center building".split(" "));

export const wordsOf = (text) => searchWords(text).filter((word) => !FILLER.has(word));

export const distinctive = (words) => words.filter((word) => !GENERIC.has(word));

export const shorterFirst = (a, b) => (a.length <= b.length ? [a, b] : [b, a]);

export function oneHoldsTheOther(a, b) {
  const [shorter, longer] = shorterFirst(a, b);
  return shorter.length > 0 && shorter.every((word) => longer.includes(word));
}

/** "same", "different" or "unknown", for places as two publishers name them. */
export function comparePlaces(a, b) {
  const [here, there] = [a, b].map((event) => distinctive(wordsOf(event.location)));
  if (here.length === 0 || there.length === 0) return "unknown";
  return here.some((word) => there.includes(word)) ? "same" : "different";
}
