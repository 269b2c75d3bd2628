import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { listAllergens } from "../../../../../domain/allergens";
import { DIETS } from "../../../../../domain/diets";
import { MENU_DISCLAIMER, mealNameOf } from "../../../../../domain/menu";
import { PLATE_GOALS } from "../../../../../domain/plateGoals";
import { formatDay } from "../../../../../domain/time";
import { Banner, Button, EmptyState, Group, IconButton, IconText, Sheet } from "../../../components";
import DishRow from "../DishRow";
import { useDiningChoices } from "../store";
import GoalPicker from "./GoalPicker";
import PlateTotals from "./PlateTotals";
import useStyles from "./styles";
import { usePlate } from "./usePlate";

function PlateDish({ dish, kept, onToggle }) {
  const styles = useStyles();
  return (
    <View style={[styles.dish, kept && styles.keptDish]}>
      <DishRow
        warningsOnly
        dish={dish}
        note={[dish.portion, dish.station].filter(Boolean).join(" · ")}
        style={styles.dishRow}
      />
      <IconButton
        role="checkbox"
        aria-checked={kept}
        label={`Keep ${dish.name}`}
        icon={kept ? "lock-closed" : "lock-open-outline"}
        color={kept ? "action" : "secondary"}
        size={20}
        onPress={onToggle}
      />
    </View>
  );
}

/** The diets and allergens that the plate honors, in words; "" with no filters on. */
function useFilterSummary() {
  const { diets, avoid } = useDiningChoices();
  const dietLabels = DIETS.filter(({ id }) => diets.includes(id)).map(({ label }) => label);
  return [...dietLabels, ...(avoid.length > 0 ? [`Skips dishes that may have ${listAllergens(avoid)}`] : [])].join(
    " · ",
  );
}

export default function PlateSheet({ sitting: { dishes, meal, date, today }, onClose }) {
  const styles = useStyles();
  const { goal, plate, keptIds, isOnlyPlate, shuffle, toggleKept, chooseGoal } = usePlate(dishes);
  const filterSummary = useFilterSummary();
  const noOther =
    keptIds.length > 0 ? "No other plate fits with the dishes you kept." : "No other plate fits this goal.";

  return (
    // The sheet steps aside while one of its dishes is open, and comes back as it was.
    <Sheet
      visible={useIsFocused()}
      title="Build a plate"
      onClose={onClose}
      footer={
        plate && (
          <View aria-live="polite" style={styles.footer}>
            <Banner message={isOnlyPlate && noOther} />
            <Button variant="secondary" icon="shuffle" label="Shuffle" onPress={shuffle} />
          </View>
        )
      }
    >
      <GoalPicker goal={goal} onChange={chooseGoal} />
      <View style={styles.terms}>
        <IconText icon="flag-outline">{PLATE_GOALS.find(({ id }) => id === goal).summary}</IconText>
        {filterSummary ? <IconText icon="options-outline">{filterSummary}</IconText> : null}
      </View>

      {plate ? (
        <>
          <Group title={`${formatDay(date, today)} · ${mealNameOf({ meal })}`} note="Lock a dish to keep it">
            {plate.map((dish) => (
              <PlateDish
                key={dish.id}
                dish={dish}
                kept={keptIds.includes(dish.id)}
                onToggle={() => toggleKept(dish.id)}
              />
            ))}
          </Group>
          <PlateTotals plate={plate} />
          <IconText icon="warning-outline" iconColor="secondary">
            {MENU_DISCLAIMER}
          </IconText>
        </>
      ) : (
        <EmptyState
          icon="restaurant-outline"
          title="Not enough dishes for this goal today."
          message="Try another goal, meal or hall."
        />
      )}
    </Sheet>
  );
}
