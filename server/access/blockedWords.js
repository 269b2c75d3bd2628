import { invalid } from "../http/refusals.js";

const WORD_CHARACTER = String.raw`[\p{L}\p{N}]`;
const GAP = String.raw`[^\p{L}\p{N}]+`;

const fold = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\p{M}\p{Default_Ignorable_Code_Point}]/gu, "")
    .replaceAll("’", "'")
    .toLowerCase();

const patternOf = (phrase) =>
  (fold(phrase).match(/[^\s-]+/g) ?? []).map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")).join(GAP);

/**
 * Returns `refuseBlockedWords({ title, description })`, which refuses each field that holds one of the settings'
 * words or phrases. It matches whole words in any case or accent, so "ass" does not catch "class".
 */
export function createWordFilter(blockedWords) {
  const patterns = blockedWords.map(patternOf).filter(Boolean);
  if (patterns.length === 0) return () => {};
  const blocked = new RegExp(`(?<!${WORD_CHARACTER})(?:${patterns.join("|")})(?!${WORD_CHARACTER})`, "u");

  return function refuseBlockedWords(texts) {
    const faults = Object.entries(texts).flatMap(([field, text]) => {
      const found = fold(text ?? "").match(blocked);
      return found ? [[field, `“${found[0]}” isn’t allowed on Belltower.`]] : [];
    });
    if (faults.length > 0) throw invalid(Object.fromEntries(faults));
  };
}
