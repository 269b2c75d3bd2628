import { Group, Row } from "../../../components";
import { requireAccount } from "../../../session";
import { navigate } from "../../../utils/navigation";

const LISTS = [
  { screen: "SavedEvents", icon: "bookmark-outline", title: "Saved events", holds: "saved events" },
  { screen: "MySubmissions", icon: "calendar-outline", title: "My submissions", holds: "submitted events" },
  { screen: "MyListings", icon: "pricetags-outline", title: "My listings", holds: "listings" },
  { screen: "SavedSearches", icon: "search-outline", title: "Saved searches", holds: "saved searches" },
];

export default function ActivityGroup() {
  return (
    <Group title="Your activity" icon="albums-outline">
      {LISTS.map(({ screen, holds, ...row }) => (
        <Row
          key={screen}
          {...row}
          onPress={() => requireAccount(() => navigate(screen), `Sign in to see your ${holds}.`)}
        />
      ))}
    </Group>
  );
}
