import { EmptyState, Screen } from "../../../components";

export default function Home() {
  return (
    <Screen title="Belltower">
      <EmptyState icon="home-outline" title="Nothing on today" />
    </Screen>
  );
}
