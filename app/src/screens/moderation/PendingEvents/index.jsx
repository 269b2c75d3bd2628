import { useState } from "react";
import { EmptyState, List, Screen, TapGuard } from "../../../components";
import { useTheme } from "../../../theme";
import { decideOnEvent, fetchPendingEvents } from "../api";
import { useQueue } from "../useQueue";
import PendingCard from "./PendingCard";
import RejectSheet from "./RejectSheet";

const CONFIRMATIONS = { approve: "Event approved.", reject: "Event rejected." };

export default function PendingEvents() {
  const { columns } = useTheme();
  const queue = useQueue(fetchPendingEvents, CONFIRMATIONS);
  const [rejecting, setRejecting] = useState(null);

  async function reject(rejection) {
    await queue.decide(rejecting.id, "reject", () => decideOnEvent(rejecting.id, "reject", rejection));
    setRejecting(null);
  }

  return (
    <Screen title="Pending events" scroll={false}>
      <List
        status={queue}
        columns={columns}
        renderItem={({ item: event }) => (
          <TapGuard contents={queue.items.length}>
            <PendingCard
              event={event}
              underWay={queue.underWay[event.id]}
              onApprove={() => queue.tap(event.id, "approve", () => decideOnEvent(event.id, "approve"))}
              onReject={() => setRejecting(event)}
            />
          </TapGuard>
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="No events to review"
            message="You’ll get an email when a student submits one."
          />
        }
      />
      {rejecting && <RejectSheet event={rejecting} onReject={reject} onClose={() => setRejecting(null)} />}
    </Screen>
  );
}
