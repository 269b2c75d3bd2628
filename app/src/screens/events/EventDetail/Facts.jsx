import { View } from "react-native";
import { formatCountdown, formatLongDay, formatSchedule } from "../../../../../domain/eventLabels";
import { isGoingAhead, isTimed } from "../../../../../domain/events";
import { IconTile, Text } from "../../../components";
import useStyles from "./styles";

const SOURCES = { campus: "Campus calendar", athletics: "Athletics schedule", user: "Submitted by a student" };

function Fact({ icon, lines }) {
  const styles = useStyles();
  const [main, detail] = lines.filter(Boolean);
  return (
    <View style={styles.fact}>
      <IconTile icon={icon} />
      <View style={styles.factWords}>
        <Text variant="strong" selectable>
          {main}
        </Text>
        {detail && detail !== main ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </View>
  );
}

export default function Facts({ event, clock: { now, today, timeZone } }) {
  const { days, hours } = formatSchedule(event, timeZone, (date) => formatLongDay(date, today));
  const countdown = isGoingAhead(event) && isTimed(event) && formatCountdown(event, now, timeZone);
  return (
    <>
      <Fact icon="time-outline" lines={[days, countdown ? `${hours} · ${countdown}` : hours]} />
      <Fact icon="location-outline" lines={[event.location || "No location given", event.away && "Away game"]} />
      <Fact icon="people-outline" lines={[event.organizer, event.sourceName ?? SOURCES[event.sourceType]]} />
    </>
  );
}
