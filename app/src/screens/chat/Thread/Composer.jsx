import { useRef, useState } from "react";
import { Platform, TextInput, View } from "react-native";
import { MESSAGE_MAX_LENGTH } from "../../../../../domain/chat";
import { FieldError, IconButton } from "../../../components";
import { useTheme } from "../../../theme";
import { useOnline } from "../../../utils/connectivity";
import { sendMessage } from "../delivery";
import { setDraft, useChat } from "../store";
import useStyles from "./styles";

export default function Composer({ threadId }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const online = useOnline();
  const field = useRef(null);
  const [focused, setFocused] = useState(false);
  const draft = useChat((chat) => chat.drafts[threadId] ?? "");
  const body = draft.trim();
  const excess = [...body].length - MESSAGE_MAX_LENGTH;
  const sendable = body !== "" && excess <= 0;

  function send() {
    if (sendable && sendMessage(threadId, body)) setDraft(threadId, "");
    field.current.focus();
  }

  // In a browser Enter sends and Shift+Enter starts a line. On a phone the return key only starts a line.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <FieldError
        message={excess > 0 && `A message can have ${MESSAGE_MAX_LENGTH} characters. Remove ${excess} to send it.`}
      />
      <View style={styles.composer}>
        <TextInput
          ref={field}
          multiline
          aria-label="Message"
          placeholder={online ? "Write a message" : "Reconnect to send messages"}
          placeholderTextColor={colors.secondary}
          value={draft}
          onChangeText={(text) => setDraft(threadId, text)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.field, focused && styles.focusedField]}
          {...(Platform.OS === "web" && { rows: 1, enterKeyHint: "send", onKeyPress: sendOnEnter })}
        />
        <IconButton
          icon="send"
          label="Send"
          size={19}
          disabled={!sendable}
          onPress={send}
          {...(sendable && online ? { variant: "filled" } : { color: "text", style: styles.idleSend })}
        />
      </View>
    </>
  );
}
