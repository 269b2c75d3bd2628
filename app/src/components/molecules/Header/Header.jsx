import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LARGEST_CONTROL_TEXT, useTheme } from "../../../theme";
import Gradient from "../../atoms/Gradient/Gradient";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

/** `left` and `right` take IconButtons of the "header" variant, and `action` a Button. */
export default function Header({ title, left, right, action }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Text adds lines as it grows, and a long name must not take more than two.
  const lines = useTheme().fontScale > 1 ? 1 : 2;
  return (
    <Gradient style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <View style={styles.row}>
        <View style={styles.side}>{left}</View>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          color="onBrand"
          numberOfLines={lines}
          maxFontSizeMultiplier={LARGEST_CONTROL_TEXT}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.end, !right && styles.emptySide]}>
          {action ? <View style={styles.action}>{action}</View> : null}
          {right}
        </View>
      </View>
    </Gradient>
  );
}
