import { View } from "react-native";
import { useTheme } from "../../../theme";
import { useReadAloud } from "../../../utils/useReadAloud";
import Icon from "../../atoms/Icon/Icon";
import IconButton from "../../atoms/IconButton/IconButton";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

const ICONS = { warning: "warning-outline", danger: "alert-circle-outline", success: "checkmark-circle-outline" };

/**
 * A tinted notice. It draws nothing without a title or a message, so it can always hold a form's error.
 * @param {"info"|"brand"|"success"|"warning"|"danger"|"neutral"} tone - "danger" is read out as it appears
 * @param {{label: string, onPress: Function}} action
 * @param {Function} onDismiss - Adds a close button
 */
export default function Banner({ tone = "info", icon, title, message, action, onDismiss, style }) {
  const styles = useStyles();
  const { background, text } = useTheme().colors.tones[tone];
  useReadAloud(tone === "danger" && (message || title));
  if (!title && !message) return null;
  const announced = tone === "danger" && { role: "alert", "aria-live": "polite" };

  return (
    <View {...announced} style={[styles.banner, action && styles.withAction, { backgroundColor: background }, style]}>
      <Icon grows name={icon ?? ICONS[tone] ?? "information-circle-outline"} size={18} color={text} />
      <View style={[styles.words, action && styles.beforeAction]}>
        {title ? (
          <Text variant="strong" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={text}>
            {message}
          </Text>
        ) : null}
      </View>
      {action ? (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="caption" color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" size={18} color={text} onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  );
}
