import { View } from "react-native";
import { Banner, Group, IconTile, Pill, Row, Screen, Text, Touchable } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";
import { fetchCounts, fetchSourceHealth } from "../api";
import useStyles from "./styles";

async function fetchOverview() {
  const [counts, sources] = await Promise.all([fetchCounts(), fetchSourceHealth()]);
  return { ...counts, failingSources: sources.items.filter(({ stale, error }) => stale || error).length };
}

function QueueTile({ title, icon, count, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={count === undefined ? title : `${title}, ${count} waiting`} onPress={onPress} style={styles.tile}>
      <View style={styles.figure}>
        <IconTile icon={icon} size={42} tone={count > 0 ? "warning" : "info"} />
        <Text variant="display" color={count > 0 ? "title" : "secondary"}>
          {count ?? "–"}
        </Text>
      </View>
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{count === 0 ? "All clear" : "To review"}</Text>
      </View>
    </Touchable>
  );
}

export default function Moderation({ navigation }) {
  const styles = useStyles();
  const status = useRefresh(fetchOverview);
  const { events, reports, failingSources } = status.data ?? {};
  const opens = (name) => () => navigation.navigate(name);

  return (
    <Screen title="Moderation" status={status}>
      {status.error?.status && (
        <Banner tone="danger" message={status.error.message} action={{ label: "Try again", onPress: status.refresh }} />
      )}
      <View style={styles.queues}>
        <QueueTile title="Pending events" icon="calendar-outline" count={events} onPress={opens("PendingEvents")} />
        <QueueTile title="Reports" icon="flag-outline" count={reports} onPress={opens("Reports")} />
      </View>
      <Group>
        <Row
          icon="time-outline"
          title="Log"
          subtitle="Undo a decision, unhide or unban"
          onPress={opens("ModerationLog")}
        />
      </Group>
      <Group title="Campus content" icon="school-outline">
        <Row
          icon="megaphone-outline"
          title="Announcements"
          subtitle="Shown on Home"
          onPress={opens("EditAnnouncements")}
        />
        <Row
          icon="call-outline"
          title="Contacts and links"
          subtitle="Shown on the Campus tab"
          onPress={opens("EditLinks")}
        />
        <Row
          icon="sync-outline"
          title="Sources"
          subtitle="Calendars and dining menus"
          trailing={failingSources > 0 && <Pill tone="danger" label={`${failingSources} failing`} />}
          onPress={opens("Sources")}
        />
      </Group>
    </Screen>
  );
}
