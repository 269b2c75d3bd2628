import { MAY_CONTAIN } from "../../../domain/allergens.js";
import { plainWords } from "./amounts.js";
import { textOf } from "./json.js";

const SPELLINGS = [
  [/^eggs?$/, "eggs"],
  [/^pea ?nuts?$/, "peanuts"],
  [/^tree ?nuts?$/, "tree nuts"],
  [/^soya?( ?beans?)?$/, "soy"],
  [/^sesame( seeds?)?$/, "sesame"],
  [/^shell ?fish$/, "shellfish"],
  [/^sul(ph|f)ites?$/, "sulfites"],
  [/^msg$/, "MSG"],
];

// Whole labels only: "Not vegan" and "Vegan on request" are no vegan tag.
const DIET_LABELS = {
  vegan: /^(is )?vegan( friendly)?$/,
  vegetarian: /^(is |lacto |ovo )*vegetarian( friendly)?$/,
  gluten_free: /^((is )?gluten ?free|gf|(avoiding|no|(made )?without) gluten( containing)?( ingredients)?)$/,
};

/** The tag that a kitchen's diet label stands for, or undefined. */
export const tagNamed = (label) =>
  Object.keys(DIET_LABELS).find((tag) => DIET_LABELS[tag].test(plainWords(textOf(label))));

/** An allergen in our spelling where we know it, else in the kitchen's. A star means "may contain". */
export function allergenLabel(label) {
  const text = textOf(label);
  const bare = text
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replaceAll("_", " ")
    .replace(/^(may )?contains?\b:?|\*/gi, "")
    .trim()
    .toLowerCase();
  const name = SPELLINGS.find(([pattern]) => pattern.test(plainWords(bare)))?.[1] ?? bare;
  if (!name) return "";
  return /\*|^may.?contain/i.test(text)
    ? `${MAY_CONTAIN} ${name}`
    : name.replace(/^./u, (first) => first.toUpperCase());
}

/** The allergens in a sentence such as "Contains: milk, soy. May contain peanuts and sesame". */
export function splitAllergens(sentence) {
  const [certain, ...possible] = sentence
    .replace(/ ?\((may contain|traces?)\)/gi, "*")
    .split(/may (?:also )?contains?:?(?: traces of)?|traces of/i);
  const names = (text) =>
    text
      .split(/[,;|/.&+\n]|\band\b/i)
      .map(allergenLabel)
      .filter(Boolean);
  return [...names(certain), ...possible.flatMap(names).map((name) => `${name}*`)];
}

const SMALL_WORDS = /^(a|and|de|in|of|on|or|the|with)$/;
const INITIALS = /^(bbq|blt|gf|pb|pbj|byo|diy)$/;

/** A name typed all in capitals or all in lower case, in title case. Any other is left as the kitchen wrote it. */
export function titleCase(name) {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/\p{L}[\p{L}'’]*/gu, (word, position) => {
    if (INITIALS.test(word)) return word.toUpperCase();
    return position > 0 && SMALL_WORDS.test(word)
      ? word
      : word.replace(/^\p{Script=Latin}/u, (first) => first.toUpperCase());
  });
}
