import { Text as NativeText } from "react-native";
import { useTheme } from "../../../theme";
import useStyles from "./styles";

/**
 * @param {"display"|"title"|"heading"|"strong"|"body"|"caption"|"label"} variant
 * @param {string} color - A color role such as "secondary", "price" or "danger", or a color from the theme
 * @param {number} numberOfLines - At the usual text size. Larger text gets more lines, so that as many words show
 */
export default function Text({ variant = "body", color, centered, numberOfLines, style, ...props }) {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  const tint = color && { color: colors[color] ?? color };
  const lines = numberOfLines && Math.ceil(numberOfLines * fontScale);
  return (
    <NativeText numberOfLines={lines} style={[styles[variant], tint, centered && styles.centered, style]} {...props} />
  );
}
