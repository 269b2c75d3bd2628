import { EmptyState, Screen } from "../../../components";

export default function Marketplace() {
  return (
    <Screen title="Marketplace">
      <EmptyState icon="pricetags-outline" title="Nothing for sale yet" />
    </Screen>
  );
}
