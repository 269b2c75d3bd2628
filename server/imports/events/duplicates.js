import { groupsOf } from "../../../domain/groupBy.js";
import { campusDate } from "../../../domain/time.js";
import { fixtureOf, isGameAtAnyHour, isGameAtItsHour } from "./meaning/fixtures.js";
import { comparePlaces, distinctive, oneHoldsTheOther, shorterFirst, wordsOf } from "./meaning/likeness.js";
import { pairSameDayGames } from "./sameDayGames.js";

// A word that this many simultaneous events share finds no twin, and comparing them all would take quadratic time.
const MOST_CARDS_A_WORD = 20;
// One day's games are compared each with each.
const MOST_GAMES_A_DAY = 200;

const isGame = (event) => event.sourceType === "athletics";
const teamFirst = (a, b) => (isGame(b) ? [b, a] : [a, b]);
const fromSeveralSources = (events) => events.some((event) => event.sourceId !== events[0].sourceId);

// Which copy is the card. A moderator's hiding and a team's cancellation must win, or the other copy would undo them.
const PREFERENCES = [
  (event) => event.hiddenByModerator,
  (event) => event.cancelled,
  (event) => !event.allDay,
  // Where hours differ, the team knows best.
  (event, copies) => copies.some((copy) => isGame(copy) && copy.start === event.start),
  (event) => event.saved,
  (event) => event.categoryCorrected,
  isGame,
  (event) => !event.duplicateOf,
];

const byPreference = (copies) => (a, b) => {
  const deciding = PREFERENCES.find((prefers) => prefers(a, copies) !== prefers(b, copies));
  return deciding ? deciding(b, copies) - deciding(a, copies) : a.createdAt - b.createdAt || a.id.localeCompare(b.id);
};

/** An event with its title read. `copies` is the one list of all that are known to be the same event. */
class Candidate {
  copies = [this];
  #words;
  #fixture;

  constructor(event) {
    Object.assign(this, event);
  }

  get words() {
    return (this.#words ??= wordsOf(this.title));
  }

  get fixture() {
    return (this.#fixture ??= fixtureOf(this));
  }

  join(other) {
    const copies = [...this.copies, ...other.copies];
    for (const copy of copies) copy.copies = copies;
  }
}

function sameEvent(a, b) {
  const [shorter, longer] = shorterFirst(a.words, b.words);
  const contained = oneHoldsTheOther(shorter, longer);
  const telling = distinctive(shorter).length;
  // "Baseball vs. Lakeside" is "State Baseball vs Lakeside - Senior Day", but a watch party for it is not.
  if (isGame(a) !== isGame(b)) {
    const [game, listing] = teamFirst(a, b);
    if (contained && telling >= 2) return listing.words === shorter || !listing.fixture.beside;
    if (isGameAtItsHour(game, listing)) return true;
  }
  if (!contained) return false;
  const places = comparePlaces(a, b);
  if (shorter.length === longer.length) return telling >= 3 || places !== "different";
  return telling >= 3 ? places !== "different" : telling === 2 && places === "same";
}

function mayBeOneGame(a, b) {
  // Two teams' schedules may each say just "Basketball vs Ames".
  if (a.sourceId === b.sourceId || (isGame(a) && isGame(b))) return false;
  if (isGame(a) || isGame(b)) return isGameAtAnyHour(...teamFirst(a, b));
  if (a.allDay !== b.allDay) return sameEvent(a, b);
  return a.fixture.versus && isGameAtAnyHour(a, b) && isGameAtAnyHour(b, a) && sameEvent(a, b);
}

function joinSimultaneous(events) {
  const cardsByWord = new Map();
  for (const event of events.toSorted(byPreference([]))) {
    const matches = [...new Set(event.words.flatMap((word) => cardsByWord.get(word) ?? []))].filter(
      (other) => other.copies.every((copy) => copy.sourceId !== event.sourceId) && sameEvent(other, event),
    );
    const card = matches.find((other) => other.words.length === event.words.length) ?? matches[0];
    if (card) {
      card.join(event);
      continue;
    }
    for (const word of event.words) {
      if (!cardsByWord.has(word)) cardsByWord.set(word, []);
      if (cardsByWord.get(word).length < MOST_CARDS_A_WORD) cardsByWord.get(word).push(event);
    }
  }
}

function joinGames(games) {
  if (games.length > MOST_GAMES_A_DAY) return;
  for (const [a, b] of pairSameDayGames(games, mayBeOneGame)) {
    if (a.copies.every((one) => b.copies.every((other) => mayBeOneGame(one, other)))) a.join(b);
  }
}

/** Gives a Map from the id of each event that another source also lists to the id of the copy that is shown. */
export function findDuplicates(events, timeZone) {
  // A club may cancel its own listing of an event that goes ahead, so only a team's cancellation speaks for both.
  const standing = events.filter((event) => !event.cancelled || isGame(event)).map((event) => new Candidate(event));
  const mixedGroups = (items, keyOf) => groupsOf(items, keyOf).filter(fromSeveralSources);

  mixedGroups(standing, (event) => event.start).forEach(joinSimultaneous);
  // One source may know a game's new time while the other still has the old one, or only its day.
  const games = standing.filter((event) => event.mayBeGame);
  mixedGroups(games, (game) => campusDate(game.start, timeZone)).forEach(joinGames);

  const duplicateOf = new Map();
  for (const copies of new Set(standing.map((event) => event.copies))) {
    const [card, ...twins] = copies.toSorted(byPreference(copies));
    for (const twin of twins) duplicateOf.set(twin.id, card.id);
  }
  return duplicateOf;
}
