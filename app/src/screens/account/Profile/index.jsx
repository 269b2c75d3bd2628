import { View } from "react-native";
import { Banner, Group, Row, Screen } from "../../../components";
import { refreshUser, useUser } from "../../../session";
import { navigate } from "../../../utils/navigation";
import { useRefresh } from "../../../utils/useRefresh";
import { writeToTeam } from "../writeToTeam";
import AccountGroup from "./AccountGroup";
import ActivityGroup from "./ActivityGroup";
import Identity from "./Identity";
import NotificationsGroup from "./NotificationsGroup";
import SignOutGroup from "./SignOutGroup";
import useStyles from "./styles";

const LinkCard = ({ screen, ...row }) => (
  <Group>
    <Row {...row} onPress={() => navigate(screen)} />
  </Group>
);

export default function Profile() {
  const styles = useStyles();
  const user = useUser();
  const status = useRefresh(refreshUser);

  return (
    <Screen title="Profile" status={status}>
      <Identity user={user} />
      {user?.banned && (
        <Banner
          tone="warning"
          title="Your account is suspended"
          message="You can still browse, but not post, sell or message."
          action={{ label: "Contact us", onPress: writeToTeam }}
        />
      )}
      <View style={styles.columns}>
        <View style={styles.column}>
          {user?.role === "moderator" && !user.banned && (
            <LinkCard
              screen="Moderation"
              icon="shield-checkmark-outline"
              title="Moderation"
              subtitle="Events, reports and announcements"
            />
          )}
          <ActivityGroup />
          {user && <NotificationsGroup />}
        </View>
        <View style={styles.column}>
          {user && <AccountGroup user={user} />}
          <LinkCard
            screen="About"
            icon="information-circle-outline"
            title="About"
            subtitle="Community rules, privacy and contact"
          />
          {user && <SignOutGroup />}
        </View>
      </View>
    </Screen>
  );
}
