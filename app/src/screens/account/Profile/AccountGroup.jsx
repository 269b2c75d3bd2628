import { formatPhone } from "../../../../../domain/account";
import { Group, Row } from "../../../components";
import { navigate } from "../../../utils/navigation";
import { useCampus } from "../../campus/store";

export default function AccountGroup({ user }) {
  const offersTexts = useCampus((state) => state.campus.smsSignIn);
  return (
    <Group title="Account" icon="person-outline">
      <Row
        icon="create-outline"
        title="Display name"
        subtitle={user.displayName}
        onPress={() => navigate("DisplayName")}
      />
      {offersTexts && (
        <Row
          icon="call-outline"
          title="Phone number"
          subtitle={user.phone ? formatPhone(user.phone) : "Get sign-in codes by text"}
          onPress={() => navigate("PhoneNumber")}
        />
      )}
      <Row icon="ban-outline" title="Blocked users" onPress={() => navigate("BlockedUsers")} />
    </Group>
  );
}
