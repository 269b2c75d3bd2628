import { useState } from "react";
import { DECISION_LABELS } from "../../../../../domain/moderation";
import { Chip, ChipRow, EmptyState, List, Screen } from "../../../components";
import { usePagedList } from "../../../utils/usePagedList";
import { fetchLog } from "../api";
import LogEntry from "./LogEntry";

export default function ModerationLog() {
  const [shown, setShown] = useState();
  const log = usePagedList((cursor) => fetchLog(shown, cursor), { key: shown });

  const filters = (
    <ChipRow label="Kind of decision">
      {Object.entries(DECISION_LABELS).map(([action, label]) => (
        <Chip
          key={action}
          label={label}
          selected={shown === action}
          onPress={() => setShown(shown === action ? undefined : action)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen title="Log" scroll={false} toolbar={filters}>
      <List
        status={log}
        renderItem={({ item }) => <LogEntry entry={item} onChanged={log.reload} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={shown ? "No decisions of this kind" : "No decisions yet"}
            message="Every moderator’s decisions are kept here, and each can be undone."
            action={shown && { label: "Show all", onPress: () => setShown(undefined) }}
          />
        }
      />
    </Screen>
  );
}
