import { View } from "react-native";
import { CONDITION_LABELS, formatPrice } from "../../../../../domain/listings";
import { campusDate, formatDate, formatTime } from "../../../../../domain/time";
import { Text } from "../../../components";
import { useTimeZone } from "../../campus/store";
import PhotoStrip from "../PhotoStrip";
import useStyles from "./styles";

const formatMoment = (instant, timeZone) =>
  `${formatDate(campusDate(instant, timeZone), "MMM d")}, ${formatTime(instant, timeZone)}`;

const FACTS = {
  event: (event, timeZone) => [formatMoment(event.start, timeZone), event.location, event.linkUrl],
  listing: ({ priceCents, condition, courseCode, isbn, pickupPlace }) => [
    formatPrice(priceCents),
    CONDITION_LABELS[condition],
    courseCode,
    isbn,
    pickupPlace,
  ],
};

function Post({ report: { copy, photoKeys, targetType }, timeZone }) {
  const removed = copy.photoKeys.length - photoKeys.length;
  return (
    <>
      <View>
        <Text variant="heading">{copy.title}</Text>
        <Text variant="caption">{FACTS[targetType](copy, timeZone).filter(Boolean).join(" · ")}</Text>
      </View>
      {copy.description ? <Text selectable>{copy.description}</Text> : null}
      <PhotoStrip photoKeys={photoKeys} />
      {removed > 0 && <Text variant="caption">{`Photos removed since the report: ${removed}`}</Text>}
    </>
  );
}

function Conversation({ report: { author, copy, messages, reporter }, timeZone }) {
  const styles = useStyles();
  if (messages.length === 0) return <Text>{`Display name: ${copy.displayName}`}</Text>;

  return messages.map(({ seq, senderId, body, sentAt }, index) => {
    const reported = senderId === author.id;
    const sender = reported ? copy.displayName : (reporter?.displayName ?? "Reporter");
    return (
      <View key={seq} style={reported ? styles.fromReported : styles.fromReporter}>
        {senderId !== messages[index - 1]?.senderId && (
          <Text variant="caption">{`${sender} · ${formatMoment(sentAt, timeZone)}`}</Text>
        )}
        <View style={[styles.bubble, !reported && styles.reportersBubble]}>
          <Text selectable>{body}</Text>
        </View>
      </View>
    );
  });
}

/** What a report kept: a post as it then was, or the last messages of a thread. */
export default function Evidence({ report }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const Kept = report.targetType === "user" ? Conversation : Post;
  return (
    <View style={styles.evidence}>
      <Text variant="label">As reported</Text>
      {report.copy ? (
        <Kept report={report} timeZone={timeZone} />
      ) : (
        <Text color="secondary">The copy was erased when its author deleted their account.</Text>
      )}
    </View>
  );
}
