import { memo } from "react";
import { View } from "react-native";
import { formatAmount, MACROS } from "../../../../../domain/nutrients";
import { Icon, Text, Touchable } from "../../../components";
import { navigate } from "../../../utils/navigation";
import { useIsFavorite } from "../store";
import DishPills from "./DishPills";
import useStyles from "./styles";

const openDish = ({ date, id }) => navigate("DishDetail", { date, id });

const macrosOf = (dish) =>
  MACROS.map(({ key, label }) => `${label} ${formatAmount(dish, key, "g")}`.replaceAll(" ", "\u00a0"));

/**
 * A dish in a list, which opens its detail screen.
 * @param {string} note - Shown in place of the protein, carbs and fat
 * @param {boolean} warningsOnly - Leaves out the diet pills
 */
function DishRow({ dish, note, warningsOnly, style }) {
  const styles = useStyles();
  const isFavorite = useIsFavorite(dish.name);
  return (
    <Touchable testID="dish" onPress={() => openDish(dish)} style={[styles.row, style]}>
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="strong" style={styles.name}>
            {dish.name}
          </Text>
          {isFavorite && !note && (
            <View role="img" aria-label="Favorite">
              <Icon name="heart" size={14} />
            </View>
          )}
          <DishPills dish={dish} warningsOnly={warningsOnly} />
        </View>
        <Text variant="caption" style={styles.note}>
          {note ?? macrosOf(dish).join(" · ")}
        </Text>
      </View>
      <View style={styles.energy}>
        <Text variant="heading">{formatAmount(dish, "kcal")}</Text>
        <Text variant="caption">kcal</Text>
      </View>
    </Touchable>
  );
}

export default memo(DishRow);
