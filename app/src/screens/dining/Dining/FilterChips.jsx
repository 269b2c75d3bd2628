import { memo, useState } from "react";
import { DIETS, limitsCalories } from "../../../../../domain/diets";
import { Chip, ChipRow } from "../../../components";
import { useTheme } from "../../../theme";
import FiltersSheet from "../FiltersSheet";
import { toggleDiet, useDiningChoices } from "../store";
import useStyles from "./styles";

const DietChip = memo(function DietChip({ id, label }) {
  const selected = useDiningChoices(({ diets }) => diets.includes(id));
  return <Chip label={label} selected={selected} onPress={() => toggleDiet(id)} />;
});

function FilterChips({ dishes }) {
  const styles = useStyles();
  const { sideways } = useTheme();
  const [sheetOpen, setSheetOpen] = useState(false);
  const setInSheet = useDiningChoices(({ avoid, calories }) => avoid.length + Number(limitsCalories(calories)));
  return (
    <>
      <ChipRow label="Menu filters" inset={sideways} style={styles.chips}>
        <Chip
          icon="options-outline"
          label={setInSheet > 0 ? `Filters · ${setInSheet}` : "Filters"}
          selected={setInSheet > 0 || undefined}
          onPress={() => setSheetOpen(true)}
        />
        {DIETS.map(({ id, label }) => (
          <DietChip key={id} id={id} label={label} />
        ))}
      </ChipRow>
      <FiltersSheet visible={sheetOpen} dishes={dishes} onClose={() => setSheetOpen(false)} />
    </>
  );
}

export default memo(FilterChips);
