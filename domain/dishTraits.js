// What plateTaste.js needs to know about a dish to tell what it goes with.
import { readDishName } from "./dishName.js";
import { PASTAS, PROTEIN_KINDS } from "./foodWords.js";

const MORNING_FOOD = /\b(scrambl|breakfast|hash ?brown|home fri|yogh?urt|cereal|cottage cheese)/;
const EGGS = ["egg white", "huevo", "omelet", "omelette", "frittata", "scrambler"];
const FRIES = ["fry", "tot"];
const EATEN_WITH_RICE = /\b(stir.?fry|teriyaki|bulgogi|sweet (and|&) sour|kung pao|tso|adobo|jerk|fajita)/;

const foodOf = ({ word }) => (EGGS.includes(word) ? "egg" : word);
const isGrain = (food) => food === "rice" || food === "pilaf" || PASTAS.includes(food);

/** For one of a plate's candidates. */
export function traitsOf({ dish, key, part, isMain }) {
  const name = readDishName(dish.name);
  const kind = name.head?.kind;
  const head = name.head && foodOf(name.head);
  const foods = name.foods.map(foodOf);
  const isStarch = part === "starch";
  const isPlainPasta = PASTAS.includes(head) && foods.every((food) => isGrain(food) || food === "egg");
  const comesWithStarch = kind === "meal" || kind === "breakfast" || kind === "starch" || foods.some(isGrain);
  const wantsRice = isMain && !comesWithStarch && (kind === "pot" || kind === "pulse" || EATEN_WITH_RICE.test(key));
  return {
    kind,
    head,
    foods,
    wantsRice,
    isProduce: part === "vegetable" || part === "fruit",
    isStarchyMain: isMain && (comesWithStarch || (dish.carbsG >= 25 && !wantsRice)),
    // Sliced bread and boiled pasta wait for a filling or a sauce, which a plate leaves off.
    isBare: isStarch && (kind === "plainBread" || kind === "snack" || isPlainPasta),
    isFries: isStarch && FRIES.includes(head),
    isPotato: isStarch && (head === "potato" || FRIES.includes(head)),
    isGrain: isStarch && isGrain(head),
    isMeatSide: part === "side" && kind !== "soup" && name.foods.some((food) => PROTEIN_KINDS.includes(food.kind)),
    isMorningFood:
      kind === "breakfast" ||
      MORNING_FOOD.test(key) ||
      (kind !== "salad" && (dish.meal === "breakfast" ? foods.includes("egg") : head === "egg")),
  };
}
