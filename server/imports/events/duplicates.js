import { groupBy } from "../../../domain/groupBy.js";
import { campusDate } from "../../../domain/time.js";
import { sameFixture } from "./meaning/games.js";
import { comparePlaces, distinctive, oneHoldsTheOther, shorterFirst, wordsOf } from "./meaning/likeness.js";

const BESIDE_THE_GAME = /\b(party|tailgate|bus|trip|pregame|rally)\b/i;
const OTHER_TEAM = /\b(club|intramural|jv)\b/i;
// A word that this many simultaneous events share finds no twin, and comparing them all would take quadratic time.
const MOST_CARDS_A_WORD = 20;

const isGame = (event) => event.sourceType === "athletics";

// Which copy is the card. A moderator's hiding and a team's cancellation must win, or the other copy would undo them.
const PREFERENCES = [
  (event) => event.hiddenByModerator,
  (event) => event.cancelled,
  (event) => !event.allDay,
  (event) => event.saved,
  (event) => event.categoryCorrected,
  isGame,
  (event) => !event.duplicateOf,
];

function byPreference(a, b) {
  const deciding = PREFERENCES.find((prefers) => prefers(a) !== prefers(b));
  return deciding ? deciding(b) - deciding(a) : a.createdAt - b.createdAt || a.id.localeCompare(b.id);
}

function sameEvent(a, b) {
  const [shorter, longer] = shorterFirst(a.words, b.words);
  const contained = oneHoldsTheOther(shorter, longer);
  const telling = distinctive(shorter).length;
  // "Baseball vs. Lakeside" is "State Baseball vs Lakeside - Senior Day", but a watch party for it is not.
  if (isGame(a) !== isGame(b)) {
    const listing = isGame(a) ? b : a;
    const beside = BESIDE_THE_GAME.test(listing.title);
    if (contained && telling >= 2) return listing.words === shorter || !beside;
    if (!beside && !OTHER_TEAM.test(listing.title) && sameFixture(a, b)) return true;
  }
  if (!contained) return false;
  const places = comparePlaces(a, b);
  if (shorter.length === longer.length) return telling >= 3 || places !== "different";
  return telling >= 3 ? places !== "different" : telling === 2 && places === "same";
}

/** Gives a Map from the id of each event that another source also lists to the id of the copy that is shown. */
export function findDuplicates(events, timeZone) {
  const duplicateOf = new Map();
  const twins = new Map();

  function compare(group, mayPair) {
    if (group.every((event) => event.sourceId === group[0].sourceId)) return;
    const cardsByWord = new Map();
    for (const event of group.toSorted(byPreference)) {
      const candidate = { ...event, words: wordsOf(event.title) };
      const matches = [...new Set(candidate.words.flatMap((word) => cardsByWord.get(word) ?? []))].filter(
        (other) =>
          other.sourceId !== event.sourceId &&
          !twins.get(other.id)?.some((twin) => twin.sourceId === event.sourceId) &&
          mayPair(other, event) &&
          sameEvent(other, candidate),
      );
      const card = matches.find((other) => other.words.length === candidate.words.length) ?? matches[0];
      if (card) {
        const joining = [event, ...(twins.get(event.id) ?? [])];
        twins.set(card.id, [...(twins.get(card.id) ?? []), ...joining]);
        for (const twin of joining) duplicateOf.set(twin.id, card.id);
        continue;
      }
      for (const word of candidate.words) {
        if (!cardsByWord.has(word)) cardsByWord.set(word, []);
        if (cardsByWord.get(word).length < MOST_CARDS_A_WORD) cardsByWord.get(word).push(candidate);
      }
    }
  }

  // A club may cancel its own listing of an event that goes ahead, so only a team's cancellation speaks for both.
  const standing = events.filter((event) => !event.cancelled || isGame(event));
  for (const group of groupBy(standing, (event) => event.start).values()) compare(group, () => true);

  // One source may know a game's time while the other still has only its day.
  const games = standing.filter((event) => event.category === "sports" && !duplicateOf.has(event.id));
  for (const group of groupBy(games, (game) => campusDate(game.start, timeZone)).values()) {
    if (group.some((game) => game.allDay)) compare(group, (a, b) => a.allDay !== b.allDay);
  }
  return duplicateOf;
}
