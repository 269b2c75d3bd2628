import { memo } from "react";
import { View } from "react-native";
import { mealNameOf } from "../../../../../domain/menu";
import { formatDay } from "../../../../../domain/time";
import { IconButton, Row } from "../../../components";
import DishRow from "../DishRow";
import { toggleFavorite, useIsFavorite } from "../store";
import useStyles from "./styles";

/** A dish with its next serving. A favorite may have none this week. */
function Result({ name, servings = [], today, hallName }) {
  const styles = useStyles();
  const isFavorite = useIsFavorite(name);
  const [next, ...later] = servings;
  const whenAndWhere = next && [formatDay(next.date, today), mealNameOf(next), hallName(next.hallId)];
  const more = later.length > 0 ? [`+${later.length}\u00a0more`] : [];

  return (
    <View style={styles.result}>
      {next ? (
        <DishRow dish={next} note={[...whenAndWhere, ...more].join(" · ")} style={styles.dish} />
      ) : (
        <Row title={name} subtitle="Not on the menu this week" style={styles.dish} />
      )}
      <IconButton
        role="checkbox"
        aria-checked={isFavorite}
        label={`Favorite ${name}`}
        icon={isFavorite ? "heart" : "heart-outline"}
        onPress={() => toggleFavorite(name)}
      />
    </View>
  );
}

export default memo(Result);
