import { View } from "react-native";
import { MAY_CONTAIN } from "../../../../../domain/allergens";
import { MENU_DISCLAIMER, mealNameOf } from "../../../../../domain/menu";
import { formatAmount } from "../../../../../domain/nutrients";
import { formatDay } from "../../../../../domain/time";
import { Banner, Button, EmptyState, IconText, LoadState, Pill, Screen, SectionCard, Text } from "../../../components";
import { useTheme } from "../../../theme";
import { openTab } from "../../../utils/navigation";
import { useRefresh } from "../../../utils/useRefresh";
import DishPills from "../DishRow/DishPills";
import MacroBar from "../MacroBar";
import { refreshDayThenWeek, toggleFavorite, useIsFavorite, useMenu, useToday } from "../store";
import NutritionLabel from "./NutritionLabel";
import OtherServings from "./OtherServings";
import useStyles from "./styles";

function Summary({ dish, hall }) {
  const styles = useStyles();
  return (
    <SectionCard>
      <Text role="heading" aria-level={2} variant="title">
        {dish.name}
      </Text>
      <View style={styles.facts}>
        <IconText icon="time-outline">{`${formatDay(dish.date, useToday())} · ${mealNameOf(dish)}`}</IconText>
        <IconText icon="location-outline">{`${hall.name} · ${dish.station}`}</IconText>
      </View>
      <View style={styles.headline}>
        <View style={[styles.pills, styles.beside]}>
          <DishPills dish={dish} />
        </View>
        <Text variant="display">{formatAmount(dish, "kcal")} kcal</Text>
      </View>
      <MacroBar amounts={dish} />
    </SectionCard>
  );
}

function Allergens({ allergens }) {
  const styles = useStyles();
  if (!allergens) return <Text>Allergen information not provided</Text>;
  if (allergens.length === 0) return <Text>None listed by dining</Text>;
  return (
    <View style={styles.pills}>
      {allergens.map((label) => (
        <Pill
          key={label}
          label={label}
          tone="warning"
          icon={label.startsWith(MAY_CONTAIN) ? "help-circle-outline" : "warning-outline"}
        />
      ))}
    </View>
  );
}

function FavoriteButton({ name }) {
  const isFavorite = useIsFavorite(name);
  return (
    <Button
      variant={isFavorite ? "secondary" : "primary"}
      icon={isFavorite ? "heart" : "heart-outline"}
      label={isFavorite ? "Remove from favorites" : "Add to favorites"}
      onPress={() => toggleFavorite(name)}
    />
  );
}

export default function DishDetail({ route }) {
  const styles = useStyles();
  const { wide } = useTheme();
  const { date, id } = route.params;
  const menu = useMenu(date);
  const status = useRefresh(() => refreshDayThenWeek(date), { key: date });
  const dish = menu?.items.find((item) => item.id === id);

  if (!dish) {
    return (
      <Screen title="Dish" status={status}>
        <LoadState status={status}>
          <EmptyState
            icon="restaurant-outline"
            title="This dish is no longer on the menu"
            action={{ label: "See today’s menu", onPress: () => openTab("Dining") }}
          />
        </LoadState>
      </Screen>
    );
  }

  const ingredients = (
    <SectionCard title="Ingredients">
      <Text selectable>{dish.ingredients || "Ingredients not provided"}</Text>
    </SectionCard>
  );
  return (
    <Screen title="Dish" status={status} footer={<FavoriteButton name={dish.name} />}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <Summary dish={dish} hall={menu.halls.find((hall) => hall.id === dish.hallId)} />
          <SectionCard title="Allergens">
            <Allergens allergens={dish.allergens} />
          </SectionCard>
          <Banner tone="warning" message={MENU_DISCLAIMER} />
          {wide && ingredients}
        </View>
        <View style={styles.column}>
          <Banner message={dish.part === "batch" && "Dining’s numbers look too large for one serving."} />
          <NutritionLabel dish={dish} />
        </View>
      </View>
      {!wide && ingredients}
      <OtherServings dish={dish} />
    </Screen>
  );
}
