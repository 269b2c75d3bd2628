import { EmptyState, Screen } from "../../../components";

export default function Events() {
  return (
    <Screen title="Events">
      <EmptyState icon="calendar-outline" title="No events yet" />
    </Screen>
  );
}
