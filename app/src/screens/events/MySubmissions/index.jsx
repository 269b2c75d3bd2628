import { Button, EmptyState, List, Screen, TapGuard } from "../../../components";
import { useTheme } from "../../../theme";
import { confirm } from "../../../utils/confirm";
import { ensureOnline } from "../../../utils/connectivity";
import { toast, toastError } from "../../../utils/toast";
import { withdrawEvent } from "../api";
import { useSubmissions } from "../state/submissions";
import { useClock } from "../useClock";
import SubmissionCard from "./SubmissionCard";

export default function MySubmissions({ navigation }) {
  const { columns } = useTheme();
  const clock = useClock();
  const status = useSubmissions();

  async function withdraw({ id, title }) {
    const question = {
      title: "Withdraw this event?",
      message: `“${title}” will be deleted without being reviewed.`,
      confirmLabel: "Withdraw",
      destructive: true,
    };
    if (!ensureOnline() || !(await confirm(question))) return;
    await withdrawEvent(id).then(() => toast("Event withdrawn"), toastError);
    status.reload();
  }

  return (
    <Screen
      title="My submissions"
      scroll={false}
      footer={
        <TapGuard contents="submit">
          <Button icon="add" label="Submit an event" onPress={() => navigation.navigate("SubmitEvent")} />
        </TapGuard>
      }
    >
      <List
        status={status}
        columns={columns}
        renderItem={({ item }) => (
          <SubmissionCard
            event={item}
            clock={clock}
            onWithdraw={() => withdraw(item)}
            onReuse={() => navigation.navigate("SubmitEvent", { from: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title="No submissions yet"
            message="Hosting something? Submit it, and follow its review here."
          />
        }
      />
    </Screen>
  );
}
