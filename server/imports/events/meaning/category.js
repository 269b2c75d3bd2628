import { EVENT_CATEGORY_LABELS } from "../../../../domain/categories.js";
import { namesFood } from "../../../../domain/freeFood.js";
import { lowerCase } from "../../../../domain/wordPatterns.js";
import { CATEGORY_WORDS, MISLEADING } from "./categoryWords.js";

const OPENING_LENGTH = 400;

// What a telling and a hinting word count for in each part of an event.
const WEIGHTS = { labels: [3, 1.5], title: [5, 2], organizer: [2, 0.5], description: [1.25, 0.5] };
const SOME_EVIDENCE = 1;
const CLEAR_EVIDENCE = 3;

const OUR_NAMES = new Map([
  ...Object.entries(EVENT_CATEGORY_LABELS).map(([category, name]) => [lowerCase(name), category]),
  ["athletics", "sports"],
]);

/** The operator's mapping decides first, then a label that is one of our own names, then the weight of the wording. */
export function categoryOf(event, source) {
  const labels = event.labels.map(lowerCase);
  const mapped = Object.entries(source.categories ?? {}).find(([label]) => labels.includes(lowerCase(label)));
  if (mapped) return mapped[1];
  if (source.type === "athletics") return source.defaultCategory ?? "sports";

  const named = namedBy(labels, event);
  const { category, score } = named.length === 1 ? { category: named[0], score: Infinity } : weigh(event, named);
  const telling = score >= CLEAR_EVIDENCE && category !== "social" && !(category === "clubs" && namesFood(event.title));
  if (event.freeFood && !telling) return "free_food";
  if (source.defaultCategory) return score >= CLEAR_EVIDENCE ? category : source.defaultCategory;
  return score >= SOME_EVIDENCE ? category : "social";
}

function namedBy(labels, { studentRun }) {
  // Engage makes every club pick one theme, so its "Social" and "Athletics" are often just the nearest.
  const loose = studentRun ? ["free_food", "social", "sports"] : ["free_food"];
  return [...new Set(labels.map((label) => OUR_NAMES.get(label)))].filter((name) => name && !loose.includes(name));
}

function weigh(event, among) {
  const parts = Object.entries(WEIGHTS).map(([part, weights]) => {
    const text = lowerCase(String(event[part] ?? "").slice(0, OPENING_LENGTH)).replace(MISLEADING, "");
    return { part, text, weights };
  });
  let best = { category: "social", score: -1 };
  for (const category of among.length > 0 ? among : Object.keys(CATEGORY_WORDS)) {
    const { telling, hinting } = CATEGORY_WORDS[category];
    let score = category === "clubs" && event.studentRun && event.organizer ? SOME_EVIDENCE : 0;
    for (const { part, text, weights } of parts) {
      // Whatever a chapter holds is Greek life.
      if (telling.test(text)) score += category === "greek_life" && part === "organizer" ? 6 : weights[0];
      else if (hinting.test(text)) score += weights[1];
    }
    if (score > best.score) best = { category, score };
  }
  return best;
}
