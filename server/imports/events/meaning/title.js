const RESULT = /^\[[WLTN]\]\s*/;
const REASON = "(?:due to|because of) [\\w ]{1,40}|until further notice|(?:for )?(?:today|tonight|this week)";
const WORD = `(?:cancell?ed|postponed)(?: (?:${REASON}))?`;
// The word must be set apart by punctuation or capitals, or "Canceled Plans: A Comedy" would be called off.
const CALLED_OFF = [
  new RegExp(`^[*[( ]*(?:event |game )?${WORD} ?(?:[*\\])!:|–—-]+ ?)+`, "i"),
  new RegExp(`^${WORD}$`, "i"),
  /^(?:CANCELL?ED|POSTPONED)\b ?/,
  new RegExp(` ?[*[(:|–—-]{1,4} ?${WORD}[*\\])!]*$`, "i"),
  / (?:CANCELL?ED|POSTPONED)$/,
];

/** Takes a game's result and any word of cancellation out of a title, so that the event keeps one name throughout. */
export function readTitle(text) {
  const title = text.replace(RESULT, "");
  const notice = CALLED_OFF.find((pattern) => pattern.test(title));
  return { title: (notice ? title.replace(notice, "") : title) || "Untitled event", calledOff: Boolean(notice) };
}
