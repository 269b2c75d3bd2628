import { View } from "react-native";
import { EVENT_CATEGORY_LABELS } from "../../../../../domain/categories";
import { formatSchedule } from "../../../../../domain/eventLabels";
import { campusDate, formatDay, toMillis } from "../../../../../domain/time";
import { Button, ButtonRow, IconButton, IconText, Pill, SectionCard, Text, Touchable } from "../../../components";
import { openInBrowser } from "../../../utils/browser";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import Byline from "../Byline";
import PhotoStrip from "../PhotoStrip";
import { openReport } from "../store";
import { progressOf } from "../useQueue";
import useStyles from "./styles";

/** Shows all that would be published, so that nothing is approved unseen. */
export default function PendingCard({ event, underWay, onApprove, onReject }) {
  const styles = useStyles();
  const now = useNow();
  const timeZone = useTimeZone();
  const { days, hours } = formatSchedule(event, timeZone, (date) => formatDay(date, campusDate(now, timeZone)));

  return (
    <SectionCard role="group" aria-label={event.title}>
      <Byline person={event.submitter} what="Submitted" when={event.createdAt}>
        <IconButton
          icon="flag-outline"
          label="Report this submission"
          size={20}
          color="secondary"
          onPress={() => openReport({ targetType: "event", targetId: event.id })}
        />
      </Byline>
      <View style={styles.facts}>
        <Text variant="title">{event.title}</Text>
        <IconText icon="time-outline">{`${days} · ${hours}`}</IconText>
        {event.location ? <IconText icon="location-outline">{event.location}</IconText> : null}
        <View style={styles.pills}>
          <Pill label={EVENT_CATEGORY_LABELS[event.category]} />
          {toMillis(event.end) <= now && <Pill tone="warning" label="Already over" />}
        </View>
      </View>
      {event.description ? <Text selectable>{event.description}</Text> : null}
      {event.photoKey && <PhotoStrip photoKeys={[event.photoKey]} />}
      {event.linkUrl && (
        <Touchable role="link" onPress={() => openInBrowser(event.linkUrl)} style={styles.link}>
          <IconText icon="link-outline" color="action" numberOfLines={2}>
            {event.linkUrl}
          </IconText>
        </Touchable>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          color="danger"
          icon="close"
          label="Reject"
          onPress={onReject}
          {...progressOf("reject", underWay)}
        />
        <Button icon="checkmark" label="Approve" onPress={onApprove} {...progressOf("approve", underWay)} />
      </ButtonRow>
    </SectionCard>
  );
}
