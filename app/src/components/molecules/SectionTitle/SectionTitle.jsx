import { View } from "react-native";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/**
 * @param {string} note - Quiet text on the right
 * @param {{label: string, onPress: Function}} action - A link on the right, such as "See all"
 */
export default function SectionTitle({ title, note, action, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" aria-level={2} variant="label" style={styles.title}>
        {title}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
      {action ? (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="caption" color="action" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}
