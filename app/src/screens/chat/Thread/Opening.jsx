import { View } from "react-native";
import { Chip, ChipRow, EmptyState } from "../../../components";
import { sendMessage } from "../delivery";
import useStyles from "./styles";

const OPENERS = ["Is this still available?", "When could I pick it up?"];

/** What a buyer sees before the first message. */
export default function Opening({ thread }) {
  const styles = useStyles();
  return (
    <View style={styles.opening}>
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title="Say hello"
        message="Meet somewhere public on campus, and see the item before you pay."
      />
      <ChipRow wrap label="Suggested messages" style={styles.openers}>
        {OPENERS.map((text) => (
          <Chip
            key={text}
            label={text}
            accessibilityHint="Sends this message"
            onPress={() => sendMessage(thread.id, text)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
