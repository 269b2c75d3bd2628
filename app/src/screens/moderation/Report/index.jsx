import { useState } from "react";
import { Button, EmptyState, Screen } from "../../../components";
import { blockUser, useModeration } from "../store";
import ReportForm from "./ReportForm";

function Thanks({ author, onDone }) {
  const blocked = useModeration((state) => state.blockedIds.includes(author.id));
  const block = {
    label: `Block ${author.displayName}`,
    icon: "ban-outline",
    color: "danger",
    onPress: () => blockUser(author),
  };
  return (
    <Screen title="Report" footer={<Button label="Done" onPress={onDone} />}>
      <EmptyState
        icon="shield-checkmark-outline"
        title="Report sent"
        message="Thank you. A student moderator will review it."
        action={!blocked && block}
      />
    </Screen>
  );
}

export default function Report({ navigation, route }) {
  const [sent, setSent] = useState(null);
  if (sent) return <Thanks author={sent.author} onDone={navigation.goBack} />;
  return <ReportForm target={route.params} onSent={setSent} />;
}
