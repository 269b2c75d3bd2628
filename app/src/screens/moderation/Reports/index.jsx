import { useMemo } from "react";
import { EmptyState, List, Screen, TapGuard } from "../../../components";
import { useTheme } from "../../../theme";
import { confirm } from "../../../utils/confirm";
import { decideOnReport, fetchReports } from "../api";
import { useQueue } from "../useQueue";
import CaseCard from "./CaseCard";
import { groupIntoCases } from "./cases";

const CONFIRMATIONS = { dismiss: "Report dismissed.", hide: "Content hidden.", ban: "User banned." };

const confirmBan = ({ author }) =>
  confirm({
    title: `Ban ${author?.displayName ?? "this deleted account"}?`,
    message: author
      ? "They can still browse, but not post, sell or message, and their listings leave the marketplace."
      : "If they sign up again with the same address, they won’t be able to post, sell or message.",
    confirmLabel: "Ban",
    icon: "ban-outline",
    destructive: true,
  });

export default function Reports() {
  const { columns } = useTheme();
  const queue = useQueue(fetchReports, CONFIRMATIONS);
  const cases = useMemo(() => groupIntoCases(queue.items), [queue.items]);

  async function decide(reported, action) {
    if (action === "ban" && !(await confirmBan(reported))) return;
    await queue.tap(reported.targetId, action, () => decideOnReport(reported.id, action));
  }

  return (
    <Screen title="Reports" scroll={false}>
      <List
        status={queue}
        data={cases}
        columns={columns}
        renderItem={({ item }) => (
          <TapGuard contents={cases.length}>
            <CaseCard
              reported={item}
              underWay={queue.underWay[item.targetId]}
              onDecide={(action) => decide(item, action)}
            />
          </TapGuard>
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="No open reports"
            message="You’ll get an email when a student reports something."
          />
        }
      />
    </Screen>
  );
}
