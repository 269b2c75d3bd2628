import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { LARGEST_CONTROL_TEXT, useTheme } from "../../../theme";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Spinner from "../Spinner/Spinner";
import Text from "../Text/Text";
import useStyles from "./styles";

const LABEL_COLORS = { primary: "onBrand", danger: "onBrand", secondary: "action", text: "action" };
const RIPPLE_ALPHA = "1f";

/**
 * @param {string} label
 * @param {"primary"|"secondary"|"danger"|"text"} variant
 * @param {string} color - A color role for a secondary or text button, such as "danger"
 * @param {string} icon - An Ionicon
 * @param {boolean} loading - Shows a spinner and takes no presses
 * @param {boolean} large
 */
export default function Button({
  label,
  variant = "primary",
  color,
  icon,
  loading,
  disabled,
  large,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const tint = useTheme().colors[color ?? LABEL_COLORS[variant]];

  // Paper's Button keeps its label to one line and would cut large text, so this draws on the ripple under it.
  return (
    <View style={[styles.frame, styles[variant], { borderColor: tint }, disabled && styles.disabled, style]}>
      {variant === "primary" && <Gradient style={styles.fill} />}
      <TouchableRipple
        borderless
        accessibilityRole="button"
        accessibilityLabel={label}
        disabled={disabled || loading}
        rippleColor={`${tint}${RIPPLE_ALPHA}`}
        onPress={() => onPress()}
        style={styles.button}
        {...props}
      >
        <View style={[styles.content, variant === "text" && styles.textContent, large && styles.largeContent]}>
          {loading && <Spinner aria-hidden color={tint} />}
          {icon && !loading && <Icon grows name={icon} size={large ? 24 : 19} color={tint} />}
          <Text
            centered
            color={tint}
            selectable={false}
            maxFontSizeMultiplier={LARGEST_CONTROL_TEXT}
            style={[styles.label, large && styles.largeLabel]}
          >
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}
