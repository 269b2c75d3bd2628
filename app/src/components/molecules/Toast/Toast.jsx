import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast, useToast } from "../../../utils/toast";
import Text from "../../atoms/Text/Text";
import TopLayer from "../../atoms/TopLayer/TopLayer";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/** Draws what `toast()` was given, clear of the tab bar, a footer and the keyboard. */
export default function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const shown = useToast();

  function act() {
    dismissToast();
    shown.action.onPress();
  }

  return (
    <TopLayer>
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { bottom }]}>
        {shown && (
          <View testID="toast" style={[styles.toast, !shown.action && styles.passive]}>
            <Text color="onBrand" style={styles.message}>
              {shown.message}
            </Text>
            {shown.action && (
              <Touchable onPress={act} style={styles.action}>
                <Text variant="heading" style={styles.actionLabel}>
                  {shown.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </KeyboardAvoidingView>
    </TopLayer>
  );
}
