import { memo, useState } from "react";
import { View } from "react-native";
import { listAllergens } from "../../../../../domain/allergens";
import { EmptyState, Group, Row } from "../../../components";
import { useTheme } from "../../../theme";
import DishRow from "../DishRow";
import { clearFilters, useArrangedMeal, useDiningChoices } from "../store";
import { useRowLimit } from "./rowLimit";
import useStyles from "./styles";

/** Deals stations to whichever column is shortest, up to `rowLimit` dishes in each. */
function inColumns(stations, count, rowLimit) {
  const columns = Array.from({ length: count }, () => ({ rows: 0, stations: [] }));
  for (const station of stations) {
    const shortest = columns.reduce((a, b) => (b.rows < a.rows ? b : a));
    const dishes = station.dishes.slice(0, rowLimit - shortest.rows);
    if (dishes.length > 0) shortest.stations.push({ ...station, dishes });
    shortest.rows += dishes.length;
  }
  return columns.filter(({ rows }) => rows > 0);
}

function FoldedDishes({ dishes }) {
  const [open, setOpen] = useState(false);
  const avoid = useDiningChoices((choices) => choices.avoid);
  return (
    <Group>
      <Row
        icon="eye-off-outline"
        title={`${dishes.length} ${dishes.length === 1 ? "dish" : "dishes"} hidden`}
        subtitle={`May have ${listAllergens(avoid)}`}
        aria-expanded={open}
        endIcon={open ? "chevron-up" : "chevron-down"}
        onPress={() => setOpen(!open)}
      />
      {open && dishes.map((dish) => <DishRow key={dish.id} dish={dish} warningsOnly />)}
    </Group>
  );
}

// Keys go by position, so that another meal or filter refills the rows on screen instead of building new ones.
function Stations({ dishes, depth, sittingKey }) {
  const styles = useStyles();
  const { columns } = useTheme();
  const arranged = useArrangedMeal(dishes);
  const rowLimit = useRowLimit(arranged, depth);
  const { stations, folded } = arranged;

  if (stations.length === 0 && folded.length === 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No dishes match"
        message="Diets go by dining’s own labels, which some dishes lack."
        action={{ label: "Clear filters", onPress: clearFilters }}
      />
    );
  }
  return (
    <>
      {folded.length > 0 && <FoldedDishes key={sittingKey} dishes={folded} />}
      <View style={styles.columns}>
        {inColumns(stations, columns, rowLimit).map((column, index) => (
          <View key={index} style={styles.column}>
            {column.stations.map(({ name, mealLabel, dishes }, place) => (
              <Group key={place} title={name} note={mealLabel}>
                {dishes.map((dish, row) => (
                  <DishRow key={row} dish={dish} />
                ))}
              </Group>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

export default memo(Stations);
