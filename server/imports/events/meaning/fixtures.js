import { lowerCase, words, wordsSource } from "../../../../domain/wordPatterns.js";
import { SPORTS } from "./categoryWords.js";
import { comparePlaces, oneHoldsTheOther, wordsOf } from "./likeness.js";

const SIDE = /(?:^|\s)(at|@|vs\.?|versus)\s/;
// As in "University at Lakeside Baseball vs Ames".
const AT_IN_OWN_NAME = /^((?:\S+ ){0,2}(?:university|college)(?: of(?: \S+){1,2})?) at(?= .* vs\.? )/;
// As in "(Baseball) Ames vs. Lakeside", where the visitors come first.
const HEADING = /^\([^)]+\) /;
const RANK = /(?:#|no\. ?)[\d/]+/g;
const BREAK = /- | [(|–—]|: /;
// The added words are sports only where there is an opponent.
const SPORT = words(`${SPORTS}, track, rifle, bowling, sailing, skiing, squash, equestrian, triathlon`);
const SQUAD = /(?<![\w&'])(?:(?<women>women|lady|w)|men|m)(?:'?s)?(?![\w&/])/;
const LEVEL = words("club, intramural, jv, flag, beach");
const GAME_NUMBER = /\bgame (?:(?<first>1|one)|2|two)\b/;
const NOT_A_NAME = new RegExp(`${SPORT.source}|${wordsSource("(?:wo)?men'?, game, college")}`, "g");
const INITIAL = /(?<![\w'])(?!(?:of|at|and)\b)\w/g;
const BESIDE_THE_GAME = words("party, tailgate, bus, shuttle, trip, pre-?game, post-?game, rally, ticket, volunteer");
const SENTENCE = words("for, with, to, before, after");
const OCCASION = words("day, night, game, match, opener, homecoming, doubleheader, dh, exhibition, home, away");

function teamOf(text) {
  const name = text.replace(RANK, "").replace(/ st\.? *$/, " state");
  return { words: wordsOf(name.replace(NOT_A_NAME, "")), initials: name.match(INITIAL)?.join("") };
}

/** Cuts a title into what comes `before` and `after` its "vs" or "at", which is its `side`. */
export function splitSides(title) {
  const [before, side, after = ""] = lowerCase(title).replace(AT_IN_OWN_NAME, "$1").split(SIDE);
  return { before, side, after, visiting: side === "at" || side === "@" };
}

/** What a title says of a game. `asides` are its parts that name no team, sport or occasion. */
export function fixtureOf({ title }) {
  const { before, side, after, visiting } = splitSides(title);
  const [first, ...leading] = before.replace(HEADING, "").split(BREAK).reverse();
  const [second, ...trailing] = after.split(BREAK);
  const teams = [first, second].map(teamOf);
  const opponentFirst = !side || (HEADING.test(before) && !visiting && teams[0].words.length > 0);
  const [sport, squad, number, beside] = [SPORT, SQUAD, GAME_NUMBER, BESIDE_THE_GAME].map((pattern) =>
    pattern.exec(lowerCase(title)),
  );
  const asides = [...leading, ...trailing].filter((part) => !SPORT.test(part) && !OCCASION.test(part));
  return {
    teams,
    opponent: teams[opponentFirst ? 0 : 1],
    side,
    versus: Boolean(side) && !visiting,
    sport: sport?.[0].split(" ")[0],
    squad: squad && (squad.groups.women ? "women" : "men"),
    number: number && (number.groups.first ? 1 : 2),
    level: LEVEL.exec(before)?.[0],
    beside: Boolean(beside),
    asides: SENTENCE.test(first) ? [first, ...asides] : asides,
  };
}

const abbreviates = (short, long) => short.words.length === 1 && short.words[0] === long.initials;

/** `wordsAgree(listed, scheduled)` judges two names of which one holds the other's words. */
function sameTeam(listed, scheduled, wordsAgree) {
  if (abbreviates(listed, scheduled) || abbreviates(scheduled, listed)) return true;
  return oneHoldsTheOther(listed.words, scheduled.words) && wordsAgree(listed.words, scheduled.words);
}

function sameKind(game, listing) {
  const mayAgree = (detail) => !game[detail] || !listing[detail] || game[detail] === listing[detail];
  // A meet may be listed by its name alone.
  const sameSport = listing.sport ? listing.sport === game.sport : !listing.side && game.opponent.words.length > 1;
  return sameSport && !listing.beside && game.level === listing.level && ["squad", "number"].every(mayAgree);
}

/** Whether a listing is the game that starts with it, whatever it calls the home team or the occasion. */
export const isGameAtItsHour = ({ fixture: game }, { fixture: listing }) =>
  Boolean(listing.sport) && sameKind(game, listing) && sameTeam(listing.opponent, game.opponent, () => true);

/**
 * At another hour, a listing must be where the game is if it cuts the opponent's name short,
 * or adds words of its own, as in "Sign making: Football vs. Ames".
 */
export function isGameAtAnyHour(game, listing) {
  if (!sameKind(game.fixture, listing.fixture)) return false;
  const { teams, asides } = listing.fixture;
  const samePlace = comparePlaces(game, listing) === "same";
  const wordsAgree = (listed, scheduled) =>
    samePlace ? listed.length <= scheduled.length : listed.length === scheduled.length;
  return (
    teams.some((team) => sameTeam(team, game.fixture.opponent, wordsAgree)) &&
    (samePlace || wordsOf(asides.join(" ")).every((word) => game.words.includes(word)))
  );
}
