import { View } from "react-native";
import { hasEnded, isLive, isTimed } from "../../../../../domain/events";
import { Banner, Button, IconButton, LoadState, Picture, Screen, SectionCard, Text } from "../../../components";
import { useTheme } from "../../../theme";
import { share } from "../../../utils/share";
import { useRefresh } from "../../../utils/useRefresh";
import { linkTo } from "../../campus/store";
import { thumbnailOf } from "../EventCard";
import EventPills from "../EventCard/EventPills";
import { loadEvent, setSaved, useHeldEvent, useIsSaved } from "../store";
import { statusOf } from "../submissionStatus";
import { useClock } from "../useClock";
import Description from "./Description";
import Facts from "./Facts";
import Links from "./Links";
import OtherDates from "./OtherDates";
import Safety from "./Safety";
import useStyles from "./styles";

function Notice({ event, now }) {
  if (event.status !== "approved") {
    const { tone, label, explanation } = statusOf(event);
    return <Banner tone={tone} title={label} message={explanation} />;
  }
  if (event.cancelled) return <Banner tone="danger" title="This event has been canceled." />;
  return hasEnded(event, now) ? <Banner tone="neutral" title="This event is over." /> : null;
}

function SaveToggle({ event }) {
  const saved = useIsSaved(event.id);
  return (
    <Button
      variant={saved ? "secondary" : "primary"}
      icon={saved ? "bookmark" : "bookmark-outline"}
      label={saved ? "Saved" : "Save"}
      accessibilityHint={saved ? "Removes it from your saved events" : undefined}
      onPress={() => setSaved(event, !saved)}
    />
  );
}

export default function EventDetail({ route }) {
  const { id } = route.params;
  const styles = useStyles();
  const { columns, sideways } = useTheme();
  const sideBySide = columns > 1 || sideways;
  const clock = useClock();
  const held = useHeldEvent(id);
  const status = useRefresh(() => loadEvent(id), { key: id });
  const event = status.data ?? held;

  if (!event) {
    return (
      <Screen title="Event">
        <LoadState status={status} gone="This event is no longer available" />
      </Screen>
    );
  }

  const published = event.status === "approved";
  const shareEvent = () => share({ title: event.title, url: linkTo(`events/${event.id}`) });
  const picture = (style) => <Picture path={event.imageUrl} fallbackPath={thumbnailOf(event)} style={style} />;
  return (
    <Screen
      key={id}
      title="Event"
      status={status}
      right={published && <IconButton variant="header" icon="share-outline" label="Share" onPress={shareEvent} />}
      hero={!sideBySide && picture(styles.picture)}
      footer={published && <SaveToggle event={event} />}
    >
      <Notice event={event} now={clock.now} />
      <View style={styles.opening}>
        {sideBySide && picture(styles.sidePicture)}
        <SectionCard style={styles.summary}>
          <Text role="heading" aria-level={2} variant="title" selectable>
            {event.title}
          </Text>
          <EventPills event={event} live={isTimed(event) && isLive(event, clock.now)} />
          <Facts event={event} clock={clock} />
        </SectionCard>
      </View>
      <Links event={event} now={clock.now} />
      {event.description ? <Description text={event.description} /> : null}
      <OtherDates event={event} clock={clock} />
      <Safety event={event} onChange={status.reload} />
    </Screen>
  );
}
