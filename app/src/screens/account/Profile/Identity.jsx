import { View } from "react-native";
import { Avatar, Button, Pill, SectionCard, Text } from "../../../components";
import { requireAccount } from "../../../session";
import useStyles from "./styles";

export default function Identity({ user }) {
  const styles = useStyles();
  return (
    <SectionCard>
      <View style={styles.identity}>
        <Avatar name={user?.displayName} size={60} />
        <View style={styles.words}>
          <Text variant="title">{user?.displayName ?? "You’re browsing as a guest"}</Text>
          <Text variant="caption">
            {user?.email ?? "Sign in with your campus email to save events, sell things and message sellers."}
          </Text>
          {user?.role === "moderator" && <Pill icon="shield-checkmark" label="Moderator" style={styles.role} />}
        </View>
      </View>
      {!user && <Button label="Sign in" icon="log-in-outline" onPress={() => requireAccount()} />}
    </SectionCard>
  );
}
