import { View } from "react-native";
import { amountOf, formatAmount, NUTRIENTS, percentOfDailyValue, UNKNOWN } from "../../../../../domain/nutrients";
import { SectionCard, Text } from "../../../components";
import { useTheme } from "../../../theme";
import useStyles from "./styles";

const INDENT = 16;

function NutrientLine({ dish, nutrient }) {
  const styles = useStyles();
  const { scale } = useTheme();
  const { key, label, unit, depth } = nutrient;
  const percent = percentOfDailyValue(dish, nutrient);
  return (
    <View accessible style={[styles.line, styles.ruled, { marginLeft: scale(INDENT) * (depth ?? 0) }]}>
      <Text style={styles.beside}>
        <Text style={depth === 0 && styles.heavy}>{label}</Text> {formatAmount(dish, key, unit)}
      </Text>
      {percent !== null && <Text style={!nutrient.minor && styles.heavy}>{percent}%</Text>}
    </View>
  );
}

/** Laid out like the label on packaged food, which everyone already knows how to read. */
export default function NutritionLabel({ dish }) {
  const styles = useStyles();
  const lines = (nutrients) =>
    nutrients.map((nutrient) => <NutrientLine key={nutrient.key} dish={dish} nutrient={nutrient} />);
  const minerals = NUTRIENTS.filter(({ key, minor }) => minor && amountOf(dish, key) !== null);

  return (
    <SectionCard>
      <View>
        <Text role="heading" aria-level={2} variant="display" color="text" style={styles.heavy}>
          Nutrition Facts
        </Text>
        <View accessible style={[styles.line, styles.ruled, styles.overThickRule]}>
          <Text style={styles.heavy}>Serving size</Text>
          <Text style={[styles.heavy, styles.beside]}>{dish.portion ?? UNKNOWN}</Text>
        </View>
        <View accessible style={[styles.line, styles.overRule]}>
          <Text variant="title" color="text" style={styles.heavy}>
            Calories
          </Text>
          <Text variant="display" color="text" style={styles.heavy}>
            {formatAmount(dish, "kcal")}
          </Text>
        </View>
        <Text variant="caption" color="text" style={[styles.heavy, styles.columnHeading]}>
          % Daily Value*
        </Text>
        <View style={styles.overThickRule}>{lines(NUTRIENTS.filter(({ minor }) => !minor))}</View>
        {minerals.length > 0 && <View style={styles.overRule}>{lines(minerals)}</View>}
      </View>
      <Text variant="caption">
        * Based on 2,000 calories a day. Figures come from the dining service’s public menu; a dash means that it gives
        none.
      </Text>
    </SectionCard>
  );
}
