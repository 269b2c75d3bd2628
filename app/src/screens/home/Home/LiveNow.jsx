import { FlatList, View } from "react-native";
import { formatRemaining } from "../../../../../domain/eventLabels";
import { formatDate } from "../../../../../domain/time";
import { Text, Touchable } from "../../../components";
import { useTheme } from "../../../theme";
import { EventThumbnail, openEvent } from "../../events/EventCard";
import FeatureCard from "./FeatureCard";
import Section from "./Section";
import useStyles from "./styles";

function Strip({ events, renderEvent }) {
  const styles = useStyles();
  // A wide screen may have only a mouse, which needs the bar.
  const { wide } = useTheme();
  return (
    <FlatList
      horizontal
      data={events}
      renderItem={({ item }) => renderEvent(item)}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={wide}
      style={styles.strip}
      contentContainerStyle={styles.stripLine}
    />
  );
}

function OngoingTile({ event, when }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => openEvent(event)} style={styles.tile}>
      <EventThumbnail event={event} style={styles.tilePicture} />
      <View style={styles.tileWords}>
        <Text variant="strong" numberOfLines={1}>
          {event.title}
        </Text>
        <Text variant="caption">{when}</Text>
      </View>
    </Touchable>
  );
}

export default function LiveNow({ timed, ongoing, clock: { today, timeZone } }) {
  if (timed.length + ongoing.length === 0) return null;
  const shown = (event) => ({ event, when: formatRemaining(event, today, timeZone) });

  return (
    <Section title="Live now" note={formatDate(today, "EEEE, MMMM d")}>
      {timed.length === 1 && <FeatureCard live {...shown(timed[0])} />}
      {timed.length > 1 && (
        <Strip events={timed} renderEvent={(event) => <FeatureCard live {...shown(event)} inStrip />} />
      )}
      {ongoing.length > 0 && <Strip events={ongoing} renderEvent={(event) => <OngoingTile {...shown(event)} />} />}
    </Section>
  );
}
