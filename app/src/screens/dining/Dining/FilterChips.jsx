import { DIETS, limitsCalories } from "../../../../../domain/diets";
import { Chip, ChipRow } from "../../../components";
import { toggleDiet, useDiningChoices } from "../store";
import useStyles from "./styles";

export default function FilterChips({ onOpenFilters }) {
  const styles = useStyles();
  const { diets, calories, avoid } = useDiningChoices();
  const setInSheet = avoid.length + Number(limitsCalories(calories));
  return (
    <ChipRow label="Menu filters" style={styles.chips}>
      <Chip
        icon="options-outline"
        label={setInSheet > 0 ? `Filters · ${setInSheet}` : "Filters"}
        selected={setInSheet > 0 || undefined}
        onPress={onOpenFilters}
      />
      {DIETS.map(({ id, label }) => (
        <Chip key={id} label={label} selected={diets.includes(id)} onPress={() => toggleDiet(id)} />
      ))}
    </ChipRow>
  );
}
