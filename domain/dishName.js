import { STARCH_KINDS, WORDS_BY_KIND } from "./foodWords.js";

const KIND_OF = new Map(Object.entries(WORDS_BY_KIND).flatMap(([kind, list]) => list.map((word) => [word, kind])));
const LONGEST_PHRASE = 3;
const PHRASE_STARTS = new Set([...KIND_OF.keys()].flatMap((word) => (word.includes(" ") ? [word.split(" ")[0]] : [])));

const SERVED_WITH = new Set(["with", "w", "in", "on", "over"]);
const TOPPING_KINDS = ["sauce", "garnish", "vegetable"];
const BASE_KINDS = ["meal", "breakfast", "entree", "side", ...STARCH_KINDS];
// Recipe systems file a dish under what it is: "Juice, Apple", "Dressing - Raspberry".
const FILED_UNDER = /^[a-z]+ ?(?:[,:]|- )/;
const KINDS_TO_FILE_UNDER = [
  "sauce",
  "drink",
  "soup",
  "dessert",
  "salad",
  "meal",
  "casing",
  "plainBread",
  "snack",
  "side",
];

/** One spelling for a dish's name, so that it is the same dish at every station and on every day. */
export const dishKey = (name) => name.trim().replace(/\s+/g, " ").toLowerCase();

/**
 * The `foods` in a dish's name, each a `{word, kind, isLast}`. `head` is the one that says what the dish is: in English
 * the last before any "with", so "Steak Fries" are fries and "Tilapia with Chutney" is fish.
 */
export function readDishName(name) {
  const plain = name
    .toLowerCase()
    .normalize("NFD")
    .replace(/\([^()]*\)|['’]s\b|[\u0300-\u036f]/g, "");
  const tokens = plain.replaceAll("&", " and ").match(/[a-z]+/g) ?? [];
  if (FILED_UNDER.test(plain)) {
    const foods = foodsIn([...tokens.slice(1), tokens[0]]);
    const head = foods.at(-1);
    if (head?.isLast && KINDS_TO_FILE_UNDER.includes(head.kind)) return { foods, head };
  }

  const foods = foodsIn(tokens);
  const headBefore = (cut) => headOf(foods.filter(({ at }) => at < cut));
  const head = headBefore(tokens.findIndex((token, at) => at > 0 && SERVED_WITH.has(token))) ?? headOf(foods);
  if (!TOPPING_KINDS.includes(head?.kind)) return { foods, head };

  // "Potatoes and Gravy" are potatoes, but "Corn and Bean Salsa" is salsa, and "Pancake and Waffle Syrup" is syrup.
  const and = tokens.lastIndexOf("and");
  const base = headBefore(and);
  return { foods, head: isBase(base) && !foods.some((food) => food.at > and && isBase(food)) ? base : head };
}

const isBase = (food) => BASE_KINDS.includes(food?.kind);

const headOf = (foods) => foods.findLast(({ kind }) => kind !== "flavor") ?? foods.at(-1);

/** A phrase beats the words in it. */
function foodsIn(tokens) {
  const foods = [];
  for (let at = 0; at < tokens.length; at += 1) {
    const longest = PHRASE_STARTS.has(tokens[at]) ? Math.min(LONGEST_PHRASE, tokens.length - at) : 1;
    for (let length = longest; length > 0; length -= 1) {
      const word = singular(length === 1 ? tokens[at] : tokens.slice(at, at + length).join(" "));
      if (!word) continue;
      foods.push({ word, kind: KIND_OF.get(word), at, isLast: at + length === tokens.length });
      at += length - 1;
      break;
    }
  }
  return foods;
}

function singular(phrase) {
  if (KIND_OF.has(phrase)) return phrase;
  if (!phrase.endsWith("s")) return undefined;
  return [phrase.slice(0, -1), phrase.replace(/es$/, ""), phrase.replace(/ies$/, "y")].find((form) =>
    KIND_OF.has(form),
  );
}
