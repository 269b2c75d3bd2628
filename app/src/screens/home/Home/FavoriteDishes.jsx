import { Group, Pill, Row } from "../../../components";
import { navigate } from "../../../utils/navigation";
import { useFavoritesOn } from "../../dining/store";
import Section from "./Section";

export default function FavoriteDishes({ today }) {
  const dishes = useFavoritesOn(today);
  if (dishes.length === 0) return null;
  return (
    <Section title="On the menu today">
      <Group>
        {dishes.map(({ name, where, warning, params }) => (
          <Row
            key={name}
            icon="restaurant-outline"
            title={name}
            subtitle={where}
            onPress={() => navigate("DishDetail", params)}
          >
            {warning ? <Pill tone="warning" label={warning} /> : null}
          </Row>
        ))}
      </Group>
    </Section>
  );
}
