import { memo } from "react";
import { View } from "react-native";
import { Button, FieldError, Gradient, Text } from "../../../components";
import { discardMessage, retryMessage } from "../delivery";
import useStyles from "./styles";

const RECEIPTS = { sending: "Sending…", sent: "Sent" };

function Unsent({ message, canSend }) {
  const styles = useStyles();
  return (
    <>
      <FieldError
        message={canSend && message.problem ? `Not sent. ${message.problem}` : "Not sent"}
        style={styles.receipt}
      />
      <View style={styles.unsentActions}>
        <Button variant="text" color="secondary" label="Discard" onPress={() => discardMessage(message)} />
        {canSend && <Button variant="text" icon="refresh" label="Retry" onPress={() => retryMessage(message)} />}
      </View>
    </>
  );
}

/**
 * @param {string} mark - The day and time, where they are shown above it
 * @param {boolean} continues - Follows another message from the same person
 * @param {"sending"|"sent"|"unsent"} state
 */
export default memo(function Bubble({ message, own, mark, continues, state, senderName, canSend }) {
  const styles = useStyles();
  const unsent = state === "unsent";
  const Shape = own && !unsent ? Gradient : View;

  return (
    <View style={[styles.row, own && styles.ownRow, continues && styles.continuedRow]}>
      {mark && (
        <Text centered variant="caption" style={styles.mark}>
          {mark}
        </Text>
      )}
      <Shape accessible style={[styles.bubble, unsent && styles.unsentBubble]}>
        <Text style={styles.spokenOnly}>{own ? "You said" : `${senderName} said`}</Text>
        <Text selectable testID="message" color={Shape === Gradient ? "onBrand" : "text"}>
          {message.body}
        </Text>
      </Shape>
      {unsent && <Unsent message={message} canSend={canSend} />}
      {state in RECEIPTS && (
        <Text variant="caption" style={styles.receipt}>
          {RECEIPTS[state]}
        </Text>
      )}
    </View>
  );
});
