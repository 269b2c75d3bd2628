import { groupBy } from "../../../../domain/groupBy.js";
import { searchWords } from "../../../../domain/search.js";
import { lowerCase, words } from "../../../../domain/wordPatterns.js";
import { SPORTS } from "./categoryWords.js";

const SIDE = /(?:^|\s)(at|@|vs\.?|versus)\s/i;
// As in "University at Lakeside Baseball vs Ames".
const AT_IN_OWN_NAME = /^((?:\S+ ){0,2}(?:university|college)(?: of(?: \S+){1,2})?) at(?= .* vs\.? )/i;
const SPORT = words(SPORTS);
const SQUAD = /\b(?:wo)?men/;
const PROMOTION = /- | [(|–—]|: /;
// "Springfield, IL", "Springfield, Ill., Memorial Field" or "Dublin, Ireland, Croke Park", but not "Field House, Court 2".
const TOWN =
  /^([^,\d]+), ?(?:[A-Z]{2}|(?:[A-Z][a-z]{0,4}\. ?)+|Alaska|Hawai'?i|Idaho|Iowa|Maine|Ohio|Texas|Utah|Puerto Rico|[A-Z][a-z]+(?=,))(?:$|[,/(]| [\d/(])/;
const FEWEST_HOME_GAMES = 3;

function fixtureOf({ title }) {
  const text = lowerCase(title).replace(AT_IN_OWN_NAME, "$1");
  const [, side, rest = ""] = text.split(SIDE);
  const opponent = searchWords(rest.replace(/(?:#|no\. ?)[\d/]+/, "").split(PROMOTION)[0]);
  return { side, opponent, sport: SPORT.exec(text)?.[0], squad: SQUAD.exec(text)?.[0] };
}

/** Whether two titles name the same sport and opponent, whatever each calls the home team or the occasion. */
export function sameFixture(one, other) {
  const [a, b] = [one, other].map(fixtureOf).sort((x, y) => x.opponent.length - y.opponent.length);
  const sameOpponent = a.opponent.length > 0 && a.opponent.every((word) => b.opponent.includes(word));
  return sameOpponent && Boolean(a.sport) && a.sport === b.sport && (!a.squad || !b.squad || a.squad === b.squad);
}

const visiting = (game) => ["at", "@"].includes(fixtureOf(game).side);
const townOf = ({ location }) => TOWN.exec(location)?.[1].toLowerCase();

/**
 * Gives a test for whether a game of this schedule is away. "at" always is. "vs" is also used on neutral ground,
 * which shows as a town other than the one that has most of the "vs" games.
 */
export function awayTest(games) {
  const hosted = games.filter((game) => game.location && !visiting(game));
  const [commonest = []] = [...groupBy(hosted, townOf).values()].sort((a, b) => b.length - a.length);
  const elsewhere = (town) =>
    commonest.length >= FEWEST_HOME_GAMES && town !== undefined && town !== townOf(commonest[0]);
  return (game) => visiting(game) || elsewhere(townOf(game));
}

/** On a campus calendar "at" mostly names a place, so it counts only in a title such as "(Baseball) Ames at Bard". */
export const isListedGame = ({ category, title }) => category === "sports" && /\svs\.?\s|^\([^)]+\) /i.test(title);

export const isListedAsAway = (event) => isListedGame(event) && visiting(event);
