import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { seriesOf } from "../../../../../domain/eventAgenda";
import { formatWhen } from "../../../../../domain/eventLabels";
import { hasEnded } from "../../../../../domain/events";
import { Button, Group, Row } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";
import { refreshCatalog, useEntries } from "../state/catalog";

const AT_FIRST = 4;
const STEP = 30;

export default function OtherDates({ event, clock: { now, today, timeZone } }) {
  const navigation = useNavigation();
  const [shown, setShown] = useState(AT_FIRST);
  const entries = useEntries();
  // A shared link can open an event before any list has loaded.
  useRefresh(refreshCatalog, { enabled: !entries });
  const others = (entries ?? [])
    .map((entry) => entry.event)
    .filter((other) => seriesOf(other) === seriesOf(event) && other.id !== event.id && !hasEnded(other, now));
  if (others.length === 0) return null;

  return (
    <Group title="Other dates" icon="repeat-outline" note={String(others.length)}>
      {others.slice(0, shown).map((other) => (
        <Row
          key={other.id}
          title={formatWhen(other, today, timeZone)}
          subtitle={other.location !== event.location && other.location}
          onPress={() => navigation.setParams({ id: other.id })}
        />
      ))}
      {others.length > shown && (
        <Button variant="text" label="Show more dates" onPress={() => setShown(shown + STEP)} />
      )}
    </Group>
  );
}
