import { View } from "react-native";
import { formatWhen } from "../../../../../domain/eventLabels";
import { Button, ButtonRow, Group, Pill, Row, Text } from "../../../components";
import { EventThumbnail, openEvent } from "../EventCard";
import { statusOf } from "../submissionStatus";
import useStyles from "./styles";

export default function SubmissionCard({ event, clock: { today, timeZone }, onWithdraw, onReuse }) {
  const styles = useStyles();
  const { tone, label, explanation } = statusOf(event);
  return (
    <Group testID="submission">
      <Row
        leading={<EventThumbnail event={event} style={styles.thumbnail} />}
        title={event.title}
        subtitle={formatWhen(event, today, timeZone)}
        onPress={() => openEvent(event)}
      >
        <View style={styles.status}>
          <Pill tone={tone} label={label} />
          {explanation ? <Text variant="caption">{explanation}</Text> : null}
        </View>
      </Row>
      <ButtonRow>
        <Button
          variant="text"
          icon="copy-outline"
          label={event.status === "rejected" ? "Edit and resubmit" : "Use again"}
          onPress={onReuse}
        />
        {event.status === "pending" && (
          <Button variant="text" color="danger" icon="trash-outline" label="Withdraw" onPress={onWithdraw} />
        )}
      </ButtonRow>
    </Group>
  );
}
