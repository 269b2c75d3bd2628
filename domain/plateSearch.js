// Finds a plate if there is any, without trying them all: 1,200 dishes make 86 billion sets of four.
// Similar dishes are clustered in a tree. A pick, "two from this cluster", is refined into its halves only while
// the clusters' least and greatest sums can still meet every rule.
import { PLATE_SIZES } from "./plateGoals.js";

const HAS_A_MAIN = { min: 1, max: Infinity };

// Protein is scaled to about the spread of calories, and mains are told from the rest before anything else.
const AXES = [({ isMain }) => (isMain ? 10_000 : 0), ({ kcal }) => kcal, ({ proteinG }) => proteinG * 16];

/** Any plate of `kept` and `candidates` that has a main, meets the rules and `isNew`; null only when none exists. */
export function findAnyPlate({ kept, candidates, rules, isNew }) {
  const limits = [...rules, HAS_A_MAIN];
  const leafOf = (candidate) => {
    const { kcal, proteinG, isMain } = candidate;
    const sums = [...rules.map(({ measure }) => measure(kcal, proteinG)), Number(isMain)];
    return { candidate, sample: candidate, capacity: 1, size: 1, least: sums, most: sums };
  };

  const canFit = (picks) =>
    limits.every(({ min, max }, index) => {
      let [least, most] = [0, 0];
      for (const { cluster, count } of picks) {
        least += cluster.least[index] * count;
        most += cluster.most[index] * count;
      }
      return least <= max && most >= min;
    });

  function refine(picks) {
    if (picks.some(({ cluster, count }) => count > cluster.capacity) || !canFit(picks)) return null;
    const largest = picks.reduce((a, b) => (b.cluster.size > a.cluster.size ? b : a));
    if (largest.cluster.size === 1) {
      const plate = picks.map(({ cluster }) => cluster.candidate);
      return isNew(plate) ? plate : null;
    }
    const others = picks.filter((pick) => pick !== largest);
    const [first, second] = halvesOf(largest.cluster);
    for (let count = 0; count <= largest.count; count += 1) {
      const shares = [
        { cluster: first, count },
        { cluster: second, count: largest.count - count },
      ];
      const plate = refine([...others, ...shares.filter((share) => share.count > 0)]);
      if (plate) return plate;
    }
    return null;
  }

  const byName = new Map(candidates.map(({ key }) => [key, []]));
  for (const candidate of candidates) byName.get(candidate.key).push(leafOf(candidate));
  const names = [...byName.values()].map((leaves) => clusterOf(leaves, { oneName: true }));
  const keptPicks = kept.map((candidate) => ({ cluster: leafOf(candidate), count: 1 }));
  const everything = names.length > 0 ? clusterOf(names, { oneName: false }) : null;

  for (const count of PLATE_SIZES.map((size) => size - kept.length)) {
    if (count < 0 || count > names.length) continue;
    const plate = refine(count === 0 ? keptPicks : [...keptPicks, { cluster: everything, count }]);
    if (plate) return plate;
  }
  return null;
}

/** `capacity` is how many dishes a plate can take from the cluster: just one where they all share a name. */
function clusterOf(members, { oneName }) {
  if (members.length === 1) return members[0];
  const extreme = (side, pick) =>
    members[0][side].map((start, index) => members.reduce((sum, member) => pick(sum, member[side][index]), start));
  return {
    members,
    oneName,
    sample: members[0].sample,
    capacity: oneName ? 1 : members.length,
    size: members.reduce((size, member) => size + member.size, 0),
    least: extreme("least", Math.min),
    most: extreme("most", Math.max),
  };
}

/** Splits a cluster across the axis along which its dishes differ most, the first time that it is asked. */
function halvesOf(cluster) {
  if (cluster.halves) return cluster.halves;
  const spreads = AXES.map((axis) => {
    const values = cluster.members.map(({ sample }) => axis(sample));
    return Math.max(...values) - Math.min(...values);
  });
  const axis = AXES[spreads.indexOf(Math.max(...spreads))];
  const sorted = [...cluster.members].sort((a, b) => axis(a.sample) - axis(b.sample));
  const middle = sorted.length >> 1;
  cluster.halves = [sorted.slice(0, middle), sorted.slice(middle)].map((members) => clusterOf(members, cluster));
  return cluster.halves;
}
