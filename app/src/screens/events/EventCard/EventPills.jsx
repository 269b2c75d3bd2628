import { View } from "react-native";
import { EVENT_CATEGORY_LABELS } from "../../../../../domain/categories";
import { Pill } from "../../../components";
import useStyles from "./styles";

export default function EventPills({ event, live, laterDates }) {
  const styles = useStyles();
  return (
    <View style={styles.pills}>
      {event.cancelled && <Pill tone="danger" label="Canceled" />}
      {live && <Pill tone="live" label="LIVE" />}
      <Pill label={EVENT_CATEGORY_LABELS[event.category]} />
      {event.away && <Pill tone="warning" label="Away" />}
      {event.freeFood && event.category !== "free_food" && <Pill tone="success" label="Free food" />}
      {laterDates > 0 && <Pill tone="neutral" label={`+${laterDates} ${laterDates === 1 ? "date" : "dates"}`} />}
    </View>
  );
}
