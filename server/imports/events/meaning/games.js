import { groupsOf } from "../../../../domain/groupBy.js";
import { splitSides } from "./fixtures.js";

// "Springfield, IL", "Springfield, Ill., Memorial Field" or "Dublin, Ireland, Croke Park", but not "Field House, Court 2".
const TOWN =
  /^([^,\d]+), ?(?:[A-Z]{2}|(?:[A-Z][a-z]{0,4}\. ?)+|Alaska|Hawai'?i|Idaho|Iowa|Maine|Ohio|Texas|Utah|Puerto Rico|[A-Z][a-z]+(?=,))(?:$|[,/(]| [\d/(])/;
const FEWEST_HOME_GAMES = 3;

const visiting = (game) => splitSides(game.title).visiting;
const townOf = ({ location }) => TOWN.exec(location)?.[1].toLowerCase();

/**
 * Gives a test for whether a game of this schedule is away. "at" always is. "vs" is also used on neutral ground,
 * which shows as a town other than the one that has most of the "vs" games.
 */
export function awayTest(games) {
  const hosted = games.filter((game) => game.location && !visiting(game));
  const [commonest = []] = groupsOf(hosted, townOf).sort((a, b) => b.length - a.length);
  const elsewhere = (town) =>
    commonest.length >= FEWEST_HOME_GAMES && town !== undefined && town !== townOf(commonest[0]);
  return (game) => visiting(game) || elsewhere(townOf(game));
}

/** On a campus calendar "at" mostly names a place, so it counts only in a title such as "(Baseball) Ames at Bard". */
export const isListedGame = ({ category, title }) => category === "sports" && /\svs\.?\s|^\([^)]+\) /i.test(title);

export const isListedAsAway = (event) => isListedGame(event) && visiting(event);
