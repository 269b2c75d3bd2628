import { View } from "react-native";
import { STALE_AFTER_HOURS } from "../../../../../domain/sources.js";
import { Banner, EmptyState, LoadState, Screen, SectionTitle } from "../../../components";
import { useSources } from "../store";
import SourceCard from "./SourceCard";
import useStyles from "./styles";

const SECTIONS = { events: "Calendars", menus: "Dining halls" };
const ROUTINE = `Imports run daily at 4:00 AM. Moderators get an email after ${STALE_AFTER_HOURS} hours without a good run.`;

function Summary({ sources, status }) {
  if (status.error) {
    const retry = { label: "Try again", onPress: status.refresh };
    return <Banner tone="warning" title="This may be out of date" message={status.error.message} action={retry} />;
  }
  const { length } = sources.filter((source) => source.error || source.stale);
  if (length === 0) return <Banner tone="success" title="Nothing needs attention" message={ROUTINE} />;
  return (
    <Banner
      tone="warning"
      title={`${length} ${length === 1 ? "source needs" : "sources need"} attention`}
      message={ROUTINE}
    />
  );
}

function Section({ title, sources, onRun }) {
  const styles = useStyles();
  if (sources.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <View style={styles.grid}>
        {sources.map((source) => (
          <View key={source.id} style={styles.cell}>
            <SourceCard source={source} onRun={() => onRun(source.id)} />
          </View>
        ))}
      </View>
    </>
  );
}

export default function Sources() {
  const { sources, status, run } = useSources();
  return (
    <Screen title="Sources" status={status}>
      {sources.length > 0 ? (
        <Summary sources={sources} status={status} />
      ) : (
        <LoadState status={status}>
          <EmptyState
            icon="cloud-download-outline"
            title="No sources yet"
            message="Whoever runs the server adds calendars and dining halls in its settings file."
          />
        </LoadState>
      )}
      {Object.entries(SECTIONS).map(([kind, title]) => (
        <Section key={kind} title={title} sources={sources.filter((source) => source.kind === kind)} onRun={run} />
      ))}
    </Screen>
  );
}
