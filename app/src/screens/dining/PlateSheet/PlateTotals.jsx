import { View } from "react-native";
import { plateTotals } from "../../../../../domain/plate";
import { Text } from "../../../components";
import MacroBar from "../MacroBar";
import useStyles from "./styles";

export default function PlateTotals({ plate }) {
  const styles = useStyles();
  const totals = plateTotals(plate);
  return (
    <View role="group" aria-label="Plate totals" aria-live="polite" style={styles.totals}>
      <View style={styles.total}>
        <Text variant="label">Total</Text>
        <Text variant="display" color="price">
          {totals.kcal} kcal
        </Text>
      </View>
      <MacroBar amounts={totals} />
    </View>
  );
}
