import { Platform, Pressable } from "react-native";
import useStyles from "./styles";

const SPACE_ROLES = Platform.OS === "web" ? ["switch", "tab", "checkbox", "radio"] : [];

/**
 * Anything that can be tapped: at least 44 pt each way, and dimmed while pressed.
 * @param {string} label - For screen readers, where the text inside does not say enough
 */
export default function Touchable({ label, role = "button", disabled, style, ...props }) {
  const styles = useStyles();

  // In a browser, Space presses only buttons by itself; switches and tabs are expected to answer to it too.
  function pressWithSpace(event) {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    props.onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={SPACE_ROLES.includes(role) ? pressWithSpace : undefined}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}
