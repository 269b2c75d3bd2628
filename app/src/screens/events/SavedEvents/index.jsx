import { useState } from "react";
import { formatWhen } from "../../../../../domain/eventLabels";
import { hasEnded, isLive, isTimed } from "../../../../../domain/events";
import { EmptyState, Group, List, Row, Screen } from "../../../components";
import { useTheme } from "../../../theme";
import { openTab } from "../../../utils/navigation";
import { useRefresh } from "../../../utils/useRefresh";
import EventCard from "../EventCard";
import { refreshCalendarFeed, useCalendarFeed } from "../state/calendarFeed";
import { refreshSaves, useSavedEvents } from "../store";
import { useClock } from "../useClock";
import CalendarFeedSheet from "./CalendarFeedSheet";
import useStyles from "./styles";

export default function SavedEvents() {
  const styles = useStyles();
  const { columns } = useTheme();
  const { now, today, timeZone } = useClock();
  const status = useRefresh(() => Promise.all([refreshSaves(), refreshCalendarFeed()]));
  const events = useSavedEvents().filter((event) => !hasEnded(event, now));
  const { feed } = useCalendarFeed();
  const [sheetOpen, setSheetOpen] = useState(false);

  return (
    <Screen title="Saved events" scroll={false}>
      <List
        status={status}
        data={events}
        columns={columns}
        renderItem={({ item }) => (
          <EventCard event={item} when={formatWhen(item, today, timeZone)} live={isTimed(item) && isLive(item, now)} />
        )}
        ListHeaderComponent={
          <Group style={styles.feed}>
            <Row
              icon="sync-outline"
              title="Calendar feed"
              subtitle={feed.createdAt ? "On" : "See your saved events in your calendar app"}
              onPress={() => setSheetOpen(true)}
            />
          </Group>
        }
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="No saved events"
            message="Tap the bookmark on an event to keep it here."
            action={{ label: "Browse events", onPress: () => openTab("Events") }}
          />
        }
      />
      <CalendarFeedSheet feed={feed} visible={sheetOpen} onClose={() => setSheetOpen(false)} />
    </Screen>
  );
}
