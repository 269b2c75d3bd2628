import { View } from "react-native";
import { IconText, Picture, Pill, Text, Touchable } from "../../../components";
import { useTheme } from "../../../theme";
import { openEvent } from "../../events/EventCard";
import SaveButton from "../../events/EventCard/SaveButton";
import useStyles from "./styles";

/** @param {boolean} inStrip - Narrower, so that the next card shows, and as tall as its neighbors */
export default function FeatureCard({ event, when, live, inStrip }) {
  const styles = useStyles();
  const { wide } = useTheme();
  return (
    <View style={[styles.feature, inStrip && styles.peeking]}>
      <Touchable onPress={() => openEvent(event)} style={styles.featureBody}>
        <Picture path={event.imageUrl} style={styles.featurePicture} />
        <View style={styles.featureWords}>
          <Text variant={inStrip ? "heading" : "title"} numberOfLines={inStrip && !wide ? 2 : 3}>
            {event.title}
          </Text>
          <View style={styles.featureFacts}>
            <IconText icon="time-outline" style={styles.featureTime}>
              {when}
            </IconText>
            {event.location ? (
              <IconText icon="location-outline" numberOfLines={1}>
                {event.location}
              </IconText>
            ) : null}
          </View>
        </View>
        <View style={styles.featurePills}>
          {live ? <Pill tone="live" icon="radio-outline" label="LIVE" /> : <Pill tone="solid" label="UP NEXT" />}
          {event.away && <Pill tone="warning" label="Away" />}
          {event.freeFood && <Pill tone="success" label="Free food" />}
        </View>
      </Touchable>
      <SaveButton event={event} style={styles.featureSave} />
    </View>
  );
}
