import { View } from "react-native";
import { useTheme } from "../../../theme";
import Gradient from "../../atoms/Gradient/Gradient";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/**
 * A list card with the gradient bar.
 * @param {ReactNode} leading - A picture or an avatar before the children. Large text takes its room
 * @param {ReactNode} trailing - A control of its own, such as Save, kept outside the card's button
 * @param {string} label - For screen readers
 */
export default function AccentCard({ leading, trailing, label, onPress, style, children, ...props }) {
  const styles = useStyles();
  const { largeText } = useTheme();
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.card, style]} {...props}>
      <Gradient accent vertical style={styles.bar} />
      <Body style={styles.body} {...(onPress && { label, onPress })}>
        {!largeText && leading}
        <View style={styles.lines}>{children}</View>
      </Body>
      {trailing}
    </View>
  );
}
