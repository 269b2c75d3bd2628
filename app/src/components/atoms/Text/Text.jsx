import { Text as NativeText } from "react-native";
import { useTheme } from "../../../theme";
import useStyles from "./styles";

/**
 * @param {"display"|"title"|"heading"|"strong"|"body"|"caption"|"label"} variant
 * @param {string} color - A color role such as "secondary", "price" or "danger", or a color from the theme
 */
export default function Text({ variant = "body", color, centered, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = color && { color: colors[color] ?? color };
  return <NativeText style={[styles[variant], tint, centered && styles.centered, style]} {...props} />;
}
