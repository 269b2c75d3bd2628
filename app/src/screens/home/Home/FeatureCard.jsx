import { View } from "react-native";
import { IconText, Picture, Pill, Text, Touchable } from "../../../components";
import { openEvent } from "../../events/EventCard";
import SaveButton from "../../events/EventCard/SaveButton";
import useStyles from "./styles";

export default function FeatureCard({ event, when, live, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.feature, style]}>
      <Touchable onPress={() => openEvent(event)} style={styles.featureBody}>
        <Picture path={event.imageUrl} style={styles.featurePicture} />
        <View style={styles.featureWords}>
          <Text variant="title" numberOfLines={2}>
            {event.title}
          </Text>
          <View style={styles.featureFacts}>
            <IconText icon="time-outline">{when}</IconText>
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
