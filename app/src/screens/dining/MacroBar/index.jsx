import { View } from "react-native";
import { KCAL_PER_GRAM } from "../../../../../domain/diets";
import { formatAmount, MACROS } from "../../../../../domain/nutrients";
import { Text } from "../../../components";
import { useTheme } from "../../../theme";
import useStyles from "./styles";

/** Protein, carbs and fat of a dish or a plate: each one's share of the energy as a bar, and its grams below. */
export default function MacroBar({ amounts }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const macros = MACROS.map((macro, index) => ({
    ...macro,
    backgroundColor: colors.chart[index],
    energy: amounts[macro.key] * KCAL_PER_GRAM[macro.key],
  }));
  const shares = macros.every(({ key }) => amounts[key] !== null) ? macros.filter(({ energy }) => energy > 0) : [];

  return (
    <View style={styles.macros}>
      <View aria-hidden style={[styles.bar, shares.length === 0 && styles.emptyBar]}>
        {shares.map(({ key, energy, backgroundColor }) => (
          <View key={key} style={{ flexGrow: Math.ceil(energy), backgroundColor }} />
        ))}
      </View>
      <View style={styles.legend}>
        {macros.map(({ key, label, backgroundColor }) => (
          <View key={key} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="caption" color="text" style={styles.amount}>
              {label} {formatAmount(amounts, key, "g")}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
