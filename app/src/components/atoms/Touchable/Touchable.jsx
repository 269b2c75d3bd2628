import { Pressable } from "react-native";
import useStyles from "./styles";

/**
 * Anything that can be tapped: at least 44 pt each way, and dimmed while pressed.
 * @param {string} label - For screen readers, where the text inside does not say enough
 */
export default function Touchable({ label, role = "button", disabled, style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}
