import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button, EmptyState, Header, Text } from "../../../components";
import { dial } from "../../../utils/dialer";
import { clearSavedData } from "../../../utils/storage";
import { EMERGENCY_NUMBER } from "../emergency";
import useStyles from "./styles";

/** Takes the app's place when drawing fails. It reads no store and needs no navigator, since either may be the cause. */
export default function Crash({ resetErrorBoundary }) {
  const styles = useStyles();
  const restart = () => resetErrorBoundary();
  return (
    <SafeAreaView role="main" edges={["bottom"]} style={styles.screen}>
      <Header title="Belltower" />
      <ScrollView contentContainerStyle={styles.content}>
        <Button
          large
          variant="danger"
          icon="call"
          label={`Call ${EMERGENCY_NUMBER}`}
          onPress={() => dial(EMERGENCY_NUMBER)}
        />
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Belltower ran into a problem. You can still make an emergency call."
          action={{ label: "Try again", variant: "primary", icon: "refresh", onPress: restart }}
        />
        <Button variant="text" label="Clear saved data" onPress={() => clearSavedData().then(restart)} />
        <Text centered variant="caption">
          Use this if it keeps happening. Drafts, favorites and allergens to avoid are cleared too.
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}
