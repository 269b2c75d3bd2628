import { View } from "react-native";
import { ALLERGENS } from "../../../../../domain/allergens";
import { CALORIE_SCALE } from "../../../../../domain/diets";
import { Button, Chip, ChipRow, IconText, SectionTitle, Sheet, Slider, Text } from "../../../components";
import { choose, toggleAllergen, useArrangedMeal, useDiningChoices } from "../store";
import useStyles from "./styles";

function CalorieRange() {
  const { min, max } = useDiningChoices((choices) => choices.calories);
  return (
    <View>
      <Slider
        isFloor
        label="Minimum calories"
        value={min}
        valueText={`${min} kcal`}
        scale={CALORIE_SCALE}
        highest={max - CALORIE_SCALE.step}
        onChange={(value) => choose({ calories: { min: value, max } })}
      />
      <Slider
        label="Maximum calories"
        value={max}
        valueText={max === CALORIE_SCALE.max ? "No limit" : `${max} kcal`}
        scale={CALORIE_SCALE}
        lowest={min + CALORIE_SCALE.step}
        onChange={(value) => choose({ calories: { min, max: value } })}
      />
    </View>
  );
}

function DoneButton({ dishes, onPress }) {
  const { shownCount } = useArrangedMeal(dishes);
  const label = shownCount === 0 ? "Done" : `Show ${shownCount} ${shownCount === 1 ? "dish" : "dishes"}`;
  return <Button label={label} onPress={onPress} />;
}

export default function FiltersSheet({ visible, dishes, onClose }) {
  const styles = useStyles();
  const avoid = useDiningChoices((choices) => choices.avoid);

  return (
    <Sheet
      visible={visible}
      title="Filters"
      onClose={onClose}
      footer={<DoneButton dishes={dishes} onPress={onClose} />}
    >
      <View style={styles.section}>
        <SectionTitle title="Allergens to avoid" />
        <Text variant="caption">
          Dishes that contain or may contain them, or that have no allergen information, are hidden and stay off your
          plates.
        </Text>
        <ChipRow wrap label="Allergens to avoid">
          {ALLERGENS.map(({ id, label }) => (
            <Chip key={id} label={label} selected={avoid.includes(id)} onPress={() => toggleAllergen(id)} />
          ))}
        </ChipRow>
        <IconText icon="lock-closed-outline">Kept on this device only.</IconText>
      </View>
      <View style={styles.section}>
        <SectionTitle title="Calories per dish" />
        <CalorieRange />
      </View>
    </Sheet>
  );
}
