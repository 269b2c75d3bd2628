import CommunitySlider from "@react-native-community/slider";
import { Platform, View } from "react-native";
import { useTheme } from "../../../theme";
import Text from "../Text/Text";
import useStyles from "./styles";

const STEPS_BY_KEY = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity, End: Infinity };

/**
 * @param {string} label
 * @param {string} valueText - The value in words, shown beside the label and read out
 * @param {{min: number, max: number, step: number}} scale
 * @param {number} lowest - Where the thumb stops, when that is short of the scale's end; likewise `highest`
 * @param {boolean} isFloor - Colors the track above the thumb, since that is the part chosen
 */
export default function Slider({
  label,
  value,
  valueText,
  scale,
  lowest = scale.min,
  highest = scale.max,
  isFloor,
  onChange,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const change = (wanted) => onChange(Math.min(Math.max(wanted, lowest), highest));

  function stepByKey(event) {
    if (!(event.key in STEPS_BY_KEY)) return;
    event.preventDefault();
    change(value + STEPS_BY_KEY[event.key] * scale.step);
  }

  // The library's web slider has neither a value for screen readers nor keys.
  const web = Platform.OS === "web" && {
    tabIndex: 0,
    onKeyDown: stepByKey,
    "aria-valuemin": lowest,
    "aria-valuemax": highest,
    "aria-valuenow": value,
  };

  return (
    <View>
      <View aria-hidden style={styles.words}>
        <Text color="secondary">{label}</Text>
        <Text variant="heading">{valueText}</Text>
      </View>
      <CommunitySlider
        accessibilityLabel={label}
        aria-valuetext={valueText}
        {...web}
        tapToSeek
        value={value}
        minimumValue={scale.min}
        maximumValue={scale.max}
        step={scale.step}
        // The library refuses limits that leave the thumb no room.
        {...(lowest < highest ? { lowerLimit: lowest, upperLimit: highest } : { disabled: true })}
        onValueChange={change}
        minimumTrackTintColor={isFloor ? colors.outline : colors.action}
        maximumTrackTintColor={isFloor ? colors.action : colors.outline}
        thumbTintColor={colors.action}
        style={styles.slider}
      />
    </View>
  );
}
