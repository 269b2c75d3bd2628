import { memo } from "react";
import { thumbnailPath } from "../../../../../domain/photos";
import { AccentCard, IconText, Picture, Pill, Text } from "../../../components";
import { navigate } from "../../../utils/navigation";
import EventPills from "./EventPills";
import SaveButton from "./SaveButton";
import useStyles from "./styles";

export const openEvent = ({ id }) => navigate("EventDetail", { id });

export const thumbnailOf = ({ imageUrl }) => imageUrl.replace(/^\/media\/(.+)/, (_, key) => thumbnailPath(key));

const withUnbrokenTimes = (text) => text.replace(/ (?=[AP]M\b)/g, "\u00a0");

export function EventThumbnail({ event, style }) {
  const styles = useStyles();
  return <Picture path={thumbnailOf(event)} style={[styles.thumbnail, style]} />;
}

/**
 * @param {string} when - The time, worded for where the card stands
 * @param {boolean} live
 * @param {number} laterDates - How many more dates its series has
 */
function EventCard({ event, when, live, laterDates }) {
  const styles = useStyles();
  return (
    <AccentCard
      testID="event-card"
      leading={<EventThumbnail event={event} />}
      trailing={<SaveButton event={event} style={styles.save} />}
      onPress={() => openEvent(event)}
      style={styles.card}
    >
      <Text variant="heading" numberOfLines={3} style={[styles.title, event.cancelled && styles.canceled]}>
        {event.title}
      </Text>
      <IconText icon="time-outline">{withUnbrokenTimes(when)}</IconText>
      {event.location ? (
        <IconText icon="location-outline" numberOfLines={1}>
          {event.location}
        </IconText>
      ) : null}
      <EventPills event={event} live={live} laterDates={laterDates} />
      {event.status === "hidden" && <Pill tone="neutral" label="Hidden" />}
    </AccentCard>
  );
}

export default memo(EventCard);
