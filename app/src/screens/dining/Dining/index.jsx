import { EmptyState, Screen } from "../../../components";

export default function Dining() {
  return (
    <Screen title="Dining">
      <EmptyState icon="restaurant-outline" title="Menu not published yet." />
    </Screen>
  );
}
