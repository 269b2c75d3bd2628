import { memo } from "react";
import { Platform, View } from "react-native";
import { Chip as PaperChip } from "react-native-paper";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import useStyles from "./styles";

const SELECTED_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

// Paper works out a chip's colors at every render, which a row of chips cannot afford at every tap.
const Drawing = memo(function Drawing({ label, selected, icon }) {
  const styles = useStyles();
  const iconName = icon ?? (selected ? "checkmark" : undefined);
  const drawIcon = () => (
    <Icon grows name={iconName} size={16} color={selected ? "action" : "title"} style={styles.icon} />
  );

  return (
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
  );
});

/**
 * Paper draws the chip. Our own target takes the press, since Paper's is under 44 pt and has no state on the web.
 * @param {string} label
 * @param {boolean} selected - Leave it out for a chip that acts instead of toggling
 * @param {string} icon - An Ionicon; a selected chip without one shows a check mark
 */
export default function Chip({ label, accessibilityLabel = label, selected, icon, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={accessibilityLabel} {...{ [SELECTED_STATE]: selected }} style={[styles.target, style]} {...props}>
      <Drawing label={label} selected={selected} icon={icon} />
    </Touchable>
  );
}
