import { groupBy, groupsOf } from "../../../domain/groupBy.js";
import { MINUTE } from "./units.js";

// A game with no time counts as nearer than a doubleheader's other game, and farther than a start that slipped.
const GAP_TO_UNKNOWN_TIME = 90 * MINUTE;

const inOrderOfPlay = (a, b) => a.allDay - b.allDay || a.start - b.start || a.id.localeCompare(b.id);
const gap = (a, b) => (a.allDay || b.allDay ? GAP_TO_UNKNOWN_TIME : Math.abs(a.start - b.start));

/**
 * The pairs of one day's games, each from two sources, that `mayBeOne`, with the likeliest first.
 * A doubleheader that both sources list whole pairs in order of play, and any other game with the nearest.
 */
export function pairSameDayGames(games, mayBeOne) {
  const schedules = groupsOf(games.toSorted(inOrderOfPlay), (game) => game.sourceId);
  return schedules
    .flatMap((ours, index) => schedules.slice(index + 1).flatMap((theirs) => rankPairs(ours, theirs, mayBeOne)))
    .sort((a, b) => a.rank - b.rank)
    .map(({ pair }) => pair);
}

function rankPairs(ours, theirs, mayBeOne) {
  const pairs = ours.flatMap((a) => theirs.filter((b) => mayBeOne(a, b)).map((b) => [a, b]));
  const [byOurs, byTheirs] = [0, 1].map((side) => groupBy(pairs, (pair) => pair[side]));
  return pairs.map((pair) => {
    const [choices, rivals] = [byOurs.get(pair[0]), byTheirs.get(pair[1])];
    const sameTurn = choices.length === rivals.length && choices.indexOf(pair) === rivals.indexOf(pair);
    return { pair, rank: sameTurn ? -1 : gap(...pair) };
  });
}
