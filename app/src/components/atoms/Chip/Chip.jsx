import { Platform, View } from "react-native";
import { Chip as PaperChip } from "react-native-paper";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import useStyles from "./styles";

const SELECTED_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/**
 * Paper draws the chip. Our own target takes the press, since Paper's is under 44 pt and has no state on the web.
 * @param {string} label
 * @param {boolean} selected - Leave it out for a chip that acts instead of toggling
 * @param {string} icon - An Ionicon; a selected chip without one shows a check mark
 */
export default function Chip({ label, accessibilityLabel = label, selected, icon, style, ...props }) {
  const styles = useStyles();
  const iconName = icon ?? (selected ? "checkmark" : undefined);
  const drawIcon = () => <Icon name={iconName} size={16} color={selected ? "action" : "title"} />;

  return (
    <Touchable label={accessibilityLabel} {...{ [SELECTED_STATE]: selected }} style={[styles.target, style]} {...props}>
      <View aria-hidden style={styles.drawing}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          icon={iconName && drawIcon}
          style={[styles.chip, selected && styles.selectedChip]}
          textStyle={[styles.label, selected && styles.selectedLabel]}
        >
          {label}
        </PaperChip>
      </View>
    </Touchable>
  );
}
