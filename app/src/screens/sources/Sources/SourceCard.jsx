import { useState } from "react";
import { View } from "react-native";
import { listCounts } from "../../../../../domain/sources.js";
import { campusDate, formatDay, formatTime } from "../../../../../domain/time.js";
import { AccentCard, Banner, Button, IconText, IconTile, Pill, Text } from "../../../components";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import useStyles from "./styles";

const ICONS = { events: "calendar-outline", menus: "restaurant-outline" };
const FORMAT_NAMES = {
  ics: "iCalendar",
  localist: "Localist",
  engage: "Engage",
  nutrislice: "Nutrislice",
  dineoncampus: "DineOnCampus",
  sodexo: "Sodexo",
  campusdish: "CampusDish",
  csv: "Spreadsheet",
};

function badgeOf({ running, stale, error, lastSuccessAt }) {
  if (running) return { label: "Running", tone: "info", icon: "sync-outline" };
  if (stale) return { label: "Out of date", tone: "danger", icon: "cloud-offline-outline" };
  if (error) return { label: "Failed", tone: "warning", icon: "alert-circle-outline" };
  if (lastSuccessAt) return { label: "Up to date", tone: "success", icon: "cloud-done-outline" };
  return { label: "Not run yet", tone: "neutral", icon: "time-outline" };
}

function Counts({ counts }) {
  const styles = useStyles();
  return (
    <View style={styles.counts}>
      {listCounts(counts).map(({ figure, label }) => (
        <View key={label} accessible style={styles.count}>
          <Text variant="heading">{figure}</Text>
          <Text variant="caption" style={styles.countLabel}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Warnings({ warnings }) {
  const [open, setOpen] = useState(false);
  const toggle = { label: open ? "Less" : `${warnings.length - 1} more`, onPress: () => setOpen(!open) };
  return (
    <Banner
      tone="neutral"
      message={open ? warnings.join("\n\n") : warnings[0]}
      action={warnings.length > 1 && toggle}
    />
  );
}

function Times({ source: { error, running, lastRunAt, lastSuccessAt, retryAt } }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const today = campusDate(useNow(), timeZone);
  const when = (instant) =>
    instant ? `${formatDay(campusDate(instant, timeZone), today)}, ${formatTime(instant, timeZone)}` : "Never";
  return (
    <View style={styles.times}>
      <IconText icon="time-outline">{`Last run: ${when(lastRunAt)}`}</IconText>
      {error ? <IconText icon="checkmark-done-outline">{`Last good run: ${when(lastSuccessAt)}`}</IconText> : null}
      {retryAt && !running ? <IconText icon="repeat-outline">{`Next try: ${when(retryAt)}`}</IconText> : null}
    </View>
  );
}

export default function SourceCard({ source, onRun }) {
  const styles = useStyles();
  return (
    <AccentCard role="group" aria-label={source.name}>
      <View style={styles.stack}>
        <View style={styles.row}>
          <IconTile icon={ICONS[source.kind]} size={38} />
          <View style={styles.names}>
            <Text variant="heading">{source.name}</Text>
            <Text variant="caption">{FORMAT_NAMES[source.format]}</Text>
          </View>
          <View aria-live="polite">
            <Pill {...badgeOf(source)} />
          </View>
        </View>
        <Banner tone="danger" message={source.error} />
        {source.counts && <Counts counts={source.counts} />}
        <Warnings warnings={source.warnings} />
        <View style={styles.row}>
          <Times source={source} />
          <Button
            variant="secondary"
            icon="refresh"
            label="Run now"
            accessibilityLabel={`Run now: ${source.name}`}
            loading={source.running}
            onPress={onRun}
            style={styles.run}
          />
        </View>
      </View>
    </AccentCard>
  );
}
