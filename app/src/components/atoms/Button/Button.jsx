import { View } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { useTheme } from "../../../theme";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Spinner from "../Spinner/Spinner";
import useStyles from "./styles";

const LABEL_COLORS = { primary: "onBrand", danger: "onBrand", secondary: "action", text: "action" };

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
  const drawIcon = () =>
    loading ? <Spinner aria-hidden color={tint} /> : <Icon name={icon} size={large ? 24 : 19} color={tint} />;

  return (
    <View style={[styles.frame, styles[variant], { borderColor: tint }, disabled && styles.disabled, style]}>
      {variant === "primary" && <Gradient style={styles.fill} />}
      <PaperButton
        mode="contained"
        compact={variant === "text"}
        accessibilityLabel={label}
        // Paper keeps a label to one line, so past this size the longer ones would be cut.
        maxFontSizeMultiplier={1.6}
        icon={icon || loading ? drawIcon : undefined}
        disabled={disabled || loading}
        textColor={tint}
        onPress={() => onPress()}
        style={styles.button}
        contentStyle={[styles.content, variant === "text" && styles.textContent, large && styles.largeContent]}
        labelStyle={[styles.label, large && styles.largeLabel, { color: tint }]}
        {...props}
      >
        {label}
      </PaperButton>
    </View>
  );
}
