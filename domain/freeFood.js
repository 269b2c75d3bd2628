import { lowerCase, words, wordsSource } from "./wordPatterns.js";

// Things that an announcement hardly ever names unless it is handing them out.
const TREATS = `snack(?:ing on)?, refreshment, pizza, (?:sweet |tasty |a )treat, treats, (?:light|small) bite, appetizer, hors d'oeuvre,
  do(?:ugh)?nut, bagel, cookie, cupcake, brownie, pastrie, dessert, ice cream, gelato, popsicle, popcorn, s'more, boba,
  bubble tea, hot (?:chocolate|cocoa), pancake, waffle, taco, burrito, nacho, sandwiche, churro, sundae, muffin, sweets,
  samosa, empanada, boxed lunch(?:es)?`;
// Things that it may just as well study, sell or name a time of day by. Coffee or tea alone is not food.
const MEALS = `food, meal, breakfast, brunch, lunch(?:es|eon)?, dinner, supper, iftar, feast, buffet, bbq, barbecue, cookout,
  cake, pie, candy, chocolate, cereal, fruit, soup, chili, pasta, ramen, sushi, dumpling, dim sum, burger, hot dog, wings,
  nugget, chips, cuisine, smoothie, chick-fil-a, chipotle, qdoba, panera`;

const FOOD = wordsSource(`${TREATS}, ${MEALS}`);
const ANY_FOOD = new RegExp(FOOD);
const ANY_TREAT = words(TREATS);
const near = (first, gap, second) => new RegExp(`${first}.{0,${gap}}?${second}`);

const NOT_AN_OFFER = words(
  `\\w+-free, (?:gluten|dairy|nut|sugar|allergen|alcohol|meat|feel) free, free (?:admission|entry|parking|and open|to \\w+|event),
  (?:canned|non-?perishable) food, (?:food|meal|snack)[ -](?:drive|bank|pantr(?:y|ie)|donation|packing|plan|swipe|prep|kit|item),
  food[ -](?:(?:in)?security|waste|system|science|safety|production|justice|policy|industry|access|studie|allerg(?:y|ie)),
  food (?:for thought|court|service|desert|vendor|and agriculture), (?:ice cream|donut|pizza) (?:shop|house),
  (?:lunch|dinner) (?:break|hour|time), (?:after|before|your) (?:lunch|dinner|breakfast), (?:browser|uses|third.party) cookie,
  free (?:speech|will|trade|market), taco bell, (?:snack|food)s? (?:is|are) welcome, fruit punch, yarn cake,
  (?:popcorn|waffle) stitch(?:es)?, cookie.cutter, pie (?:an?|your|in the face|chart)`,
  "g",
);
const SAID_FREE = [
  new RegExp(
    `\\b(?:free(?:,(?= \\w+ (?:dinner|lunch|meal)))?|complimentary)(?: [\\w'&-]+,?){0,3}? ${FOOD}(?<!\\b(?:on|about|of|for|in|at) (?:\\w+ )?\\w+)`,
  ),
  near(FOOD, 20, wordsSource("(?:is|are|be|for) free, on us, on the house, at no (?:cost|charge), free of charge")),
];
const PROVIDED = near(
  FOOD,
  60,
  wordsSource("provided, served, included, available, offered, catered, supplied, (?:to|will) follow"),
);
const INVITED = [
  near(
    wordsSource(
      `enjoy(?:ing)?, provid(?:e|ing), serving, grab, catered, indulge, munch(?:ing)?, there(?: will|'ll) be,
      we(?: will|'ll) (?:also )?(?:have|be having|serve|offer|bring), (?:come|to|and) eat, eating some,
      we(?: are|'re) ordering, will (?:get|receive), giveaway, (?:handing|giving) (?:out|away)`,
    ),
    40,
    FOOD,
  ),
  near(
    wordsSource("join, come, stop by, drop by, swing by, stay, stick around, gather"),
    70,
    `\\b(?:for|over)\\b.{0,45}?${FOOD}`,
  ),
  new RegExp(`\\b(?:delicious|yummy|tasty|good|great|home-?(?:made|cooked)|light|over) ${FOOD}`),
  near(FOOD, 25, wordsSource("fun, game, prize, drink, giveaway, music, fellowship")),
  near(wordsSource("fun, game, prize, drink, giveaway, music"), 20, `(?:,|and|&) ${FOOD}`),
];
const DENIED = new RegExp(
  `\\b(?:no|without|not (?:be )?(?:provid|serv|includ|offer|hav)\\w+) (?:free |outside |any )?${FOOD}|${FOOD}.{0,25}?(?:\\bnot|n't) (?:be )?(?:provided|served|included|allowed|permitted|available|free)`,
);
const FOR_OTHERS = near(FOOD, 20, wordsSource("(?:for|to) (?:\\w+ ){1,2}in need, (?:for|to) the (?:homeless|hungry)"));
const ALLOWED = near(FOOD, 45, wordsSource("(?:is|are|be) (?:allowed|permitted)"));
const PAID =
  /\$ ?[1-9]|\b(?:purchase|for sale|sell|selling|sold|buy|concessions?|pre-?order|own expense|on your own|transportation.{0,40} gear)\b/;
const BROUGHT_OR_DISCUSSED = words(
  "(?<!ll )bring(?:ing)?(?! \\w+ (?:friend|appetite)), byo\\w*, brown.bag, potluck, donat(?:e|ing|ion), collecting, food truck, (?:history|science|physics|chemistry|economics|future) of, about \\w+, through, identify, how to (?:choose|pick|plan|pack)",
);
// Food at such an event is part of what one pays for, unless it is called free.
const PAID_EVENT =
  /\b(?:bake|cookie|donut|doughnut|food|boba) sale|\b(?:dine.(?:to|and).donate|percentage night|proceeds|benefit (?:gala|dinner)|included (?:with|in) (?:\w+ )?(?:registration|ticket|admission|price))\b|\b(?:tickets?|cost|fee|admission|price|registration)\b[^.\n]{0,40}\$ ?[1-9]|\$\d+(?:\.\d\d)? ?(?:per|each|a person|for|at the door|\/)/;
// There one "enjoys lunch" with one's own money or meal plan.
const SELLERS = words(
  "dining (?:hall|setting|location), fundrais(?:e|er|ing event), bazaar, food truck, (?:vendor|food) stall",
);

export const namesFood = (text) => ANY_FOOD.test(lowerCase(text));

/** Whether an event offers something to eat for nothing, judged by its labels and then sentence by sentence. */
export function offersFreeFood({ title, description = "", labels = [] }) {
  if (labels.some((label) => /^free[ _-]?food(?:!*$| (?:and|&) )|^food provided$/i.test(label))) return true;
  const text = lowerCase(`${title}\n${description}`);
  if (!ANY_FOOD.test(text)) return false;

  const paidEvent = PAID_EVENT.test(text) || /fundrais|potluck|\bsale\b/i.test(`${title} ${labels}`);
  const amongSellers = SELLERS.test(text);
  return text
    .replace(NOT_AN_OFFER, "_")
    .split(/(?<![ap]\.m)[.!?]\s|\n/)
    .some((sentence) => isOffer(sentence, { paidEvent, amongSellers }));
}

function isOffer(sentence, { paidEvent, amongSellers }) {
  if (!ANY_FOOD.test(sentence) || DENIED.test(sentence)) return false;
  if (SAID_FREE.some((pattern) => pattern.test(sentence))) return !/\bwith (?:\w+ )?purchase/.test(sentence);
  if (paidEvent || PAID.test(sentence) || FOR_OTHERS.test(sentence)) return false;

  const foodAt = sentence.search(ANY_FOOD);
  const before = sentence.slice(0, foodAt);
  // What is left of "gluten-free food" tells of a diet, unless the food is also handed out.
  if (before.endsWith("_ ")) return /\b(?:provided|served)\b/.test(sentence);
  if (PROVIDED.test(sentence)) return !sentence.includes("food truck");
  const brought = BROUGHT_OR_DISCUSSED.test(sentence.slice(0, foodAt + 12).slice(-45)) && !/\bstay for $/.test(before);
  if (amongSellers || brought || ALLOWED.test(sentence)) return false;
  return ANY_TREAT.test(sentence) || INVITED.some((pattern) => pattern.test(sentence));
}
