import { IconButton } from "../../components";
import { useChat } from "../../screens/chat/store";
import { requireAccount, useUser } from "../../session";
import { navigate } from "../../utils/navigation";

export function MessagesButton() {
  const unread = useChat((chat) => chat.unreadCount);
  return (
    <IconButton
      variant="header"
      icon="chatbubbles-outline"
      label={unread ? `Messages, ${unread} unread` : "Messages"}
      badge={unread}
      onPress={() => requireAccount(() => navigate("Threads"), "Sign in to see your messages.")}
    />
  );
}

export function ProfileButton() {
  const icon = useUser() ? "person" : "person-outline";
  return <IconButton variant="header" icon={icon} label="Profile" onPress={() => navigate("Profile")} />;
}
