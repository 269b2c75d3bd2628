import { View } from "react-native";
import { PLATE_GOALS } from "../../../../../domain/plateGoals";
import { Icon, Text, Touchable } from "../../../components";
import useStyles from "./styles";

const ICONS = {
  balanced: "pie-chart-outline",
  high_protein: "barbell-outline",
  lighter: "sunny-outline",
  plant_based: "leaf-outline",
};

export default function GoalPicker({ goal, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Goal" style={styles.goals}>
      {PLATE_GOALS.map(({ id, label }) => {
        const selected = id === goal;
        const color = selected ? "action" : "title";
        return (
          <Touchable
            key={id}
            role="tab"
            label={label}
            aria-selected={selected}
            onPress={() => selected || onChange(id)}
            style={[styles.goal, selected && styles.selectedGoal]}
          >
            <Icon name={ICONS[id]} size={20} color={color} />
            <Text centered variant="caption" color={color} style={styles.goalLabel}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
