import { View } from "react-native";
import Gradient from "../../atoms/Gradient/Gradient";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/**
 * A list card with the gradient bar.
 * @param {ReactNode} leading - A picture or an avatar before the children
 * @param {ReactNode} trailing - A control of its own, such as Save, kept outside the card's button
 * @param {string} label - For screen readers
 */
export default function AccentCard({ leading, trailing, label, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.card, style]} {...props}>
      <Gradient accent vertical style={styles.bar} />
      <Body style={styles.body} {...(onPress && { label, onPress })}>
        {leading}
        <View style={styles.lines}>{children}</View>
      </Body>
      {trailing}
    </View>
  );
}
