import { useNavigation } from "@react-navigation/native";
import { ActionMenu } from "../../../components";
import { blockUser, openReport } from "../../moderation/store";

export default function ThreadMenu({ thread }) {
  const navigation = useNavigation();
  const { otherUser } = thread;
  const report = () => openReport({ targetType: "user", targetId: otherUser.id, threadId: thread.id });

  async function block() {
    if (await blockUser(otherUser)) navigation.goBack();
  }

  return (
    <ActionMenu
      actions={[
        { label: `Report ${otherUser.displayName}`, icon: "flag-outline", onPress: report },
        { label: `Block ${otherUser.displayName}`, icon: "ban-outline", destructive: true, onPress: block },
      ]}
    />
  );
}
