import { Modal, ScrollView, View } from "react-native";
import { useQuestion } from "../../../utils/confirm";
import { useReducedMotion } from "../../../utils/useReducedMotion";
import Button from "../../atoms/Button/Button";
import Gradient from "../../atoms/Gradient/Gradient";
import IconTile from "../../atoms/IconTile/IconTile";
import Text from "../../atoms/Text/Text";
import ButtonRow from "../ButtonRow/ButtonRow";
import useStyles from "./styles";

/** Draws the question that `confirm()` is asking. */
export default function ConfirmDialog() {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const question = useQuestion();
  if (!question) return null;
  const { title, message, confirmLabel = "OK", cancelLabel = "Cancel", destructive, answer } = question;
  const icon = question.icon ?? (destructive ? "warning-outline" : "help-outline");

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      animationType={reducedMotion ? "none" : "fade"}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.backdrop}>
        <View style={styles.card}>
          {destructive ? <View style={[styles.strip, styles.dangerStrip]} /> : <Gradient accent style={styles.strip} />}
          <ScrollView contentContainerStyle={styles.content}>
            <IconTile round icon={icon} size={64} tone={destructive ? "danger" : "brand"} />
            <Text centered role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message ? (
              <Text centered color="secondary">
                {message}
              </Text>
            ) : null}
            <ButtonRow style={styles.buttons}>
              <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
              <Button variant={destructive ? "danger" : "primary"} label={confirmLabel} onPress={() => answer(true)} />
            </ButtonRow>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
