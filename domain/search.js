// Search on the phone and on the server: every typed word must begin a word of the text.
// Only when that finds nothing is one wrong letter forgiven, so "desk" does not bring up "disk".

export const SEARCH_MAX_LENGTH = 100;
const MAX_TYPED_WORDS = 8;
const MAX_WORD_LENGTH = 40;
const FORGIVABLE_WORD = /^[a-z]{4,20}$/;
const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];

/** The distinct words of some texts, without case, accents or apostrophes. "CHEM101" is "chem" and "101". */
export function searchWords(...texts) {
  const folded = texts
    .join(" ")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();
  const words = folded.match(/\p{L}+|\p{N}+/gu) ?? [];
  return [...new Set(words.filter((word) => word.length <= MAX_WORD_LENGTH))];
}

/** The word with one letter dropped, added, replaced, or swapped with its neighbor. */
export function nearSpellings(word) {
  const spellings = new Set();
  if (!FORGIVABLE_WORD.test(word)) return spellings;
  for (let at = 0; at <= word.length; at += 1) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    spellings.add(head + tail.slice(1));
    spellings.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of LETTERS) spellings.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  return spellings;
}

/** Yields the attempts to make in turn for what was typed. Each is a list of `{prefix, spellings}`, one per word. */
export function* searchAttempts(typed) {
  const words = searchWords(typed).slice(0, MAX_TYPED_WORDS);
  if (words.length === 0) return;
  yield words.map((prefix) => ({ prefix, spellings: new Set() }));
  const forgiving = words.map((prefix) => ({ prefix, spellings: nearSpellings(prefix) }));
  if (forgiving.some(({ spellings }) => spellings.size > 0)) yield forgiving;
}

/** The items that match what was typed. `wordsOf(item)` gives its `searchWords`, which callers should keep. */
export function searchItems(items, typed, wordsOf) {
  if (!typed.trim()) return items;
  for (const terms of searchAttempts(typed)) {
    const found = items.filter((item) =>
      terms.every(({ prefix, spellings }) =>
        wordsOf(item).some((word) => word.startsWith(prefix) || spellings.has(word)),
      ),
    );
    if (found.length > 0) return found;
  }
  return [];
}
