import { allergenWarning } from "../../../../../domain/allergens";
import { DIETS, veganCaveat } from "../../../../../domain/diets";
import { Pill } from "../../../components";
import { useDiningChoices } from "../store";
import useStyles from "./styles";

const TONES = { vegan: "success", vegetarian: "success", high_protein: "brand", gluten_free: "info" };

/** A dish's warnings and diets, for a row that wraps. */
export default function DishPills({ dish, warningsOnly }) {
  const styles = useStyles();
  const avoid = useDiningChoices((choices) => choices.avoid);
  const diets = warningsOnly ? [] : DIETS.filter(({ suits }) => suits(dish));
  const isVegan = diets.some(({ id }) => id === "vegan");
  const pills = [
    { label: allergenWarning(dish, avoid), tone: "warning", icon: "warning-outline" },
    ...diets.filter(({ id }) => !(isVegan && id === "vegetarian")).map(({ id, label }) => ({ label, tone: TONES[id] })),
    { label: veganCaveat(dish), tone: "warning" },
  ];
  return pills.map((pill) => pill.label && <Pill key={pill.label} {...pill} style={styles.pill} />);
}
