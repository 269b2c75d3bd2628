// Finds a plate if there is any, without trying them all: 1,200 dishes make 86 billion sets of four.
// Similar dishes are clustered in a tree. A pick, "two from this cluster", is refined into the cluster's halves only
// while the clusters' least and greatest sums can still meet the goal.
import { PLATE_SIZES, limitsOf } from "./plateGoals.js";

const HAS_A_MAIN = { measure: ({ isMain }) => Number(isMain), min: 1, max: Infinity };

// Protein is scaled to about the spread of calories, and mains are told from the rest before anything else.
const AXES = [({ isMain }) => (isMain ? 10_000 : 0), ({ kcal }) => kcal, ({ proteinG }) => proteinG * 16];

/** Any plate of `kept` and `candidates` that has a main, meets the goal and `isNew`; null only when none exists. */
export function findAnyPlate({ kept, candidates, goal, isNew }) {
  const limits = [...limitsOf(goal, candidates), HAS_A_MAIN];

  // A cluster's `least` and `most` hold a value for each axis and then one for each limit.
  const measures = [...AXES, ...limits.map(({ measure }) => measure)];
  function leafOf(candidate) {
    const values = measures.map((measure) => measure(candidate));
    return { candidate, capacity: 1, width: -1, least: values, most: values };
  }

  function canFit(picks) {
    for (let index = 0; index < limits.length; index += 1) {
      let least = 0;
      let most = 0;
      for (const { cluster, count } of picks) {
        least += cluster.least[AXES.length + index] * count;
        most += cluster.most[AXES.length + index] * count;
      }
      if (least > limits[index].max || most < limits[index].min) return false;
    }
    return true;
  }

  function refine(picks) {
    if (!canFit(picks)) return null;
    const widest = picks.reduce((a, b) => (b.cluster.width > a.cluster.width ? b : a));
    if (widest.cluster.candidate) {
      const plate = picks.map(({ cluster }) => cluster.candidate);
      return isNew(plate) ? plate : null;
    }
    const [first, second] = halvesOf(widest.cluster);
    const mostFromFirst = Math.min(widest.count, first.capacity);
    for (let count = Math.max(widest.count - second.capacity, 0); count <= mostFromFirst; count += 1) {
      const finer = picks.filter((pick) => pick !== widest);
      if (count > 0) finer.push({ cluster: first, count });
      if (count < widest.count) finer.push({ cluster: second, count: widest.count - count });
      const plate = refine(finer);
      if (plate) return plate;
    }
    return null;
  }

  const bySlot = new Map(candidates.map(({ slot }) => [slot, []]));
  for (const candidate of candidates) bySlot.get(candidate.slot).push(leafOf(candidate));
  const slots = [...bySlot.values()].map((leaves) => clusterOf(leaves, { oneSlot: true }));
  const keptPicks = kept.map((candidate) => ({ cluster: leafOf(candidate), count: 1 }));
  const everything = slots.length > 0 ? clusterOf(slots, { oneSlot: false }) : null;

  for (const count of PLATE_SIZES.map((size) => size - kept.length)) {
    if (count < 0 || count > slots.length) continue;
    const plate = refine(count === 0 ? keptPicks : [...keptPicks, { cluster: everything, count }]);
    if (plate) return plate;
  }
  return null;
}

/** `capacity` is how many dishes a plate can take from the cluster: just one where they all share a slot. */
function clusterOf(members, { oneSlot }) {
  if (members.length === 1) return members[0];
  const least = members[0].least.slice();
  const most = members[0].most.slice();
  for (const member of members) {
    for (let index = 0; index < least.length; index += 1) {
      least[index] = Math.min(least[index], member.least[index]);
      most[index] = Math.max(most[index], member.most[index]);
    }
  }
  const spreads = AXES.map((_, axis) => most[axis] - least[axis]);
  const width = Math.max(...spreads);
  return { members, oneSlot, capacity: oneSlot ? 1 : members.length, width, axis: spreads.indexOf(width), least, most };
}

/** Splits a cluster in the middle of the axis along which its dishes differ most, the first time that it is asked. */
function halvesOf(cluster) {
  if (cluster.halves) return cluster.halves;
  const middleOf = ({ least, most }) => least[cluster.axis] + most[cluster.axis];
  const sorted = cluster.members.sort((a, b) => middleOf(a) - middleOf(b));
  const firstAbove = sorted.findIndex((member) => middleOf(member) > middleOf(cluster));
  const cut = firstAbove > 0 ? firstAbove : sorted.length >> 1;
  cluster.halves = [sorted.slice(0, cut), sorted.slice(cut)].map((members) => clusterOf(members, cluster));
  return cluster.halves;
}
