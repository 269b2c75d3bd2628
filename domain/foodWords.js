const words = (list) => list.trim().split(/\s*,\s*/);

/**
 * What kind of food a word or short phrase in a dish's name stands for, in the singular.
 * A `meal` carries its own bread, pasta or rice; an `entree` does not; a `pot` is a main only when it is hearty.
 */
const WORDS_BY_KIND = {
  meal: words(`pizza, flatbread, calzone, stromboli, burger, cheeseburger, hamburger, slider, sandwich, sub, hoagie,
    panini, melt, wrap, blt, club, reuben, gyro, cheesesteak, grilled cheese, sloppy joe, po boy, banh mi, dog, taco,
    burrito, quesadilla, enchilada, tostada, tamale, chimichanga, empanada, nacho, chilaquile, lasagna, baked ziti,
    ravioli, tortellini, manicotti, stuffed shell, mac and cheese, mac n cheese, macaroni and cheese, pierogi, pad thai,
    ramen, pho, sushi, bibimbap, biryani, paella, jambalaya, risotto, bowl, platter, basket, pot pie, shepherd pie,
    cottage pie, quiche`),
  breakfast: words(`pancake, hotcake, waffle, french toast, french toast stick, crepe, oatmeal, oat, porridge,
    cream of wheat, congee, avocado toast`),
  entree: words(`omelet, omelette, frittata, scramble, scrambler, shakshuka, stir fry, fajita, casserole, meatloaf,
    kebab, kabob, shawarma, souvlaki, bulgogi, falafel, stuffed pepper, eggplant parmesan, crab cake, fish cake,
    moussaka, stroganoff, schnitzel, katsu`),
  pot: words(`curry, stew, chili, con carne, tagine, masala, korma, vindaloo, dal, daal, dhal, gumbo, goulash, pozole,
    bolognese, green chile, chile verde`),
  protein:
    words(`chicken, turkey, duck, beef, steak, brisket, sirloin, london broil, pot roast, pork, carnita, barbacoa,
    carne, lamb, veal, rib, loin, tenderloin, chop, cutlet, breast, thigh, wing, drumstick, tender, nugget, patty,
    meatball, fish, fillet, salmon, tuna, cod, tilapia, pollock, haddock, catfish, trout, mahi, swai, flounder, shrimp,
    scallop, mussel, crab`),
  meatless: words(`tofu, tempeh, seitan, paneer, egg, egg white`),
  cured: words(`bacon, ham, sausage, sausage patty, kielbasa, bratwurst, chorizo, pastrami`),
  pulse: words(`bean, lentil, chickpea, garbanzo, edamame, pinto, black eyed pea`),
  starch: words(`rice, pilaf, potato, yam, fry, tot, hash, hash brown, hashbrown, mash, plantain, yuca, pasta, noodle,
    spaghetti, penne, rotini, rigatoni, fettuccine, linguine, cavatappi, farfalle, fusilli, ziti, macaroni, orzo, mein,
    gnocchi, quinoa, couscous, farro, barley, bulgur, millet, grain, grit, polenta, hominy, stuffing, cornbread, corn muffin, naan,
    breadstick, garlic bread, garlic knot, focaccia, dinner roll, toast`),
  bread: words(`bread, bun, roll, tortilla, pita, bagel, biscuit, croissant, english muffin, ciabatta, baguette,
    sourdough, chip, pretzel, cereal, crust`),
  vegetable: words(`vegetable, veggie, broccoli, broccolini, cauliflower, carrot, green bean, string bean, pea, corn,
    spinach, kale, chard, collard, greens, cabbage, bok choy, sprout, asparagus, zucchini, squash, eggplant, mushroom,
    portobello, beet, turnip, parsnip, okra, artichoke, tomato, cucumber, celery, pepper, ratatouille, succotash, slaw,
    coleslaw`),
  salad: words(`salad`),
  fruit: words(`fruit, fruit salad, apple, applesauce, apple sauce, banana, orange, clementine, mandarin, grapefruit,
    grape, pear, peach, plum, melon, watermelon, cantaloupe, honeydew, pineapple, mango, kiwi, berry, strawberry,
    blueberry, raspberry`),
  soup: words(`soup, chowder, bisque, broth, minestrone, fagioli, gazpacho`),
  side: words(`yogurt, yoghurt, yogurt parfait, cottage cheese, egg roll, spring roll, dumpling, potsticker, samosa,
    popper, onion ring, mozzarella stick, fritter`),
  dessert: words(`cake, cupcake, cheesecake, shortcake, cookie, brownie, blondie, pie, tart, cobbler, crisp, crumble,
    strudel, pudding, mousse, custard, flan, gelatin, jello, parfait, ice cream, soft serve, frozen yogurt, gelato, sorbet,
    sundae, donut, doughnut, muffin, scone, danish, pastry, turnover, churro, cinnamon roll, banana bread, bar, treat,
    fudge, tiramisu, baklava, cannoli, candy, dessert`),
  drink: words(`milk, soymilk, juice, coffee, tea, latte, cappuccino, espresso, cold brew, chai, cocoa, hot chocolate,
    lemonade, soda, cola, coke, pepsi, sprite, gatorade, ginger ale, root beer, water, smoothie, shake, milkshake, cider,
    punch, kombucha, horchata, lassi, agua fresca, drink, beverage`),
  sauce:
    words(`sauce, dressing, vinaigrette, gravy, jus, salsa, pico de gallo, guacamole, hummus, ghanoush, ganoush, dip,
    spread, mayo, mayonnaise, aioli, ketchup, mustard, relish, chutney, tzatziki, tahini, sriracha, syrup, honey, agave,
    jam, jelly, preserve, marmalade, compote, butter, sunbutter, nutella, margarine, oil, vinegar, cream, crema, creamer,
    cream cheese, icing, frosting, glaze, seasoning, topping, garnish, chili crisp, bacon bit, bacon piece, bacon crumble,
    cheese crumble, chocolate chip, pickle chip, tortilla strip, wonton strip, crouton, sprinkle, sugar, salt,
    black pepper, crushed red pepper`),
  // These also name how a dish is cooked ("Chicken Parmesan"), so they decide only when no other food is named.
  flavor: words(`cheese, cheddar, parmesan, mozzarella, provolone, feta, swiss, queso, pepper jack, marinara, alfredo,
    pesto, ranch, teriyaki, onion, scallion, shallot, chive, garlic, ginger, basil, cilantro, parsley, oregano, cinnamon,
    lemon, lime, olive, caper, pickle, jalapeno, pepperoncini, giardiniera, sauerkraut, kimchi, lettuce, romaine, seed,
    nut, almond, walnut, pecan, peanut, cashew, coconut, raisin, craisin, cranberry, granola, cracker, marshmallow,
    green onion, green olive, jalapeno pepper, banana pepper, water chestnut, salami, pepperoni, prosciutto, bologna`),
};

export const PROTEIN_KINDS = ["protein", "meatless", "cured"];

const KIND_OF = new Map(Object.entries(WORDS_BY_KIND).flatMap(([kind, list]) => list.map((word) => [word, kind])));
const LONGEST_PHRASE = 3;
const PHRASE_STARTS = new Set([...KIND_OF.keys()].flatMap((word) => (word.includes(" ") ? [word.split(" ")[0]] : [])));

function singular(phrase) {
  if (KIND_OF.has(phrase)) return phrase;
  if (!phrase.endsWith("s")) return undefined;
  return [phrase.slice(0, -1), phrase.replace(/es$/, ""), phrase.replace(/ies$/, "y")].find((form) =>
    KIND_OF.has(form),
  );
}

/** The foods that these lower-case words name, in order, as `{word, kind}`. A phrase beats the words in it. */
export function foodsIn(tokens) {
  const foods = [];
  for (let start = 0; start < tokens.length; start += 1) {
    const longest = PHRASE_STARTS.has(tokens[start]) ? Math.min(LONGEST_PHRASE, tokens.length - start) : 1;
    for (let length = longest; length > 0; length -= 1) {
      const word = singular(length === 1 ? tokens[start] : tokens.slice(start, start + length).join(" "));
      if (!word) continue;
      foods.push({ word, kind: KIND_OF.get(word) });
      start += length - 1;
      break;
    }
  }
  return foods;
}
