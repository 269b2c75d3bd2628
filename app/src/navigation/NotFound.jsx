import { EmptyState, Screen } from "../components";
import { openTab } from "../utils/navigation";

export default function NotFound() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There’s no page here"
        message="The link may be mistyped or out of date."
        action={{ label: "Go to Home", onPress: () => openTab("Home") }}
      />
    </Screen>
  );
}
