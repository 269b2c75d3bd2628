import { Group, SwitchRow } from "../../../components";
import { useMessageMail } from "../../chat/store";
import { useReminderSetting } from "../../events/store";

export default function NotificationsGroup() {
  const reminders = useReminderSetting();
  const messageMail = useMessageMail();
  return (
    <Group title="Notifications" icon="notifications-outline">
      {reminders.available && (
        <SwitchRow
          icon="alarm-outline"
          title="Event reminders"
          subtitle="One hour before a saved event"
          value={reminders.enabled}
          onValueChange={reminders.setEnabled}
        />
      )}
      <SwitchRow
        icon="mail-unread-outline"
        title="Unread message emails"
        subtitle="When a message waits 10 minutes"
        disabled={messageMail.enabled === null}
        value={messageMail.enabled}
        onValueChange={messageMail.setEnabled}
      />
    </Group>
  );
}
