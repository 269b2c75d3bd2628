import { memo } from "react";
import { formatLongDay, formatWhen } from "../../../../../domain/eventLabels";
import { isLive } from "../../../../../domain/events";
import { Group, Row, SectionTitle, Text } from "../../../components";
import EventCard from "../EventCard";
import CardGrid from "../EventCard/CardGrid";

function AgendaRow({
  row: { kind, date, count, columns, entries, open },
  clock: { now, today, timeZone },
  onToggleFold,
}) {
  if (kind === "heading") {
    return <SectionTitle title={formatLongDay(date, today)} note={`${count} ${count === 1 ? "event" : "events"}`} />;
  }
  if (kind === "fold") {
    return (
      <Group>
        <Row
          icon="repeat-outline"
          title={`${entries.length} ongoing and repeating`}
          endIcon={open ? "chevron-up" : "chevron-down"}
          aria-expanded={open}
          onPress={() => onToggleFold(date)}
        >
          <Text variant="caption" numberOfLines={1}>
            {entries
              .slice(0, 3)
              .map(({ event }) => event.title)
              .join(" · ")}
          </Text>
        </Row>
      </Group>
    );
  }
  return (
    <CardGrid columns={columns}>
      {entries.map(({ event, timed, laterDates }, column) => (
        <EventCard
          key={column}
          event={event}
          when={formatWhen(event, today, timeZone, date)}
          live={timed && isLive(event, now)}
          laterDates={laterDates}
        />
      ))}
    </CardGrid>
  );
}

export default memo(AgendaRow);
