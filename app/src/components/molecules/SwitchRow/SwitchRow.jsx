import { View } from "react-native";
import Row from "../Row/Row";
import useStyles from "./styles";

/**
 * A Row that is a switch as a whole. The track is only a drawing: a real Switch inside would be a second, small control.
 * @param {boolean} value
 * @param {Function} onValueChange
 */
export default function SwitchRow({ value, onValueChange, ...row }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row
      role="switch"
      label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={Boolean(value)}
      trailing={track}
      endIcon={null}
      onPress={() => onValueChange(!value)}
      {...row}
    />
  );
}
