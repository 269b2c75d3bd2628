/** The source of a pattern for any of some comma-separated whole words, each of which may end in a plural s. */
export const wordsSource = (list) => `\\b(?:${list.trim().split(/,\s+/).join("|")})s?\\b`;

/** Matches lower-case text only, which is several times faster than ignoring case. */
export const words = (list, flags) => new RegExp(wordsSource(list), flags);

export const lowerCase = (text) => text.toLowerCase().replaceAll("’", "'");
