import { View } from "react-native";
import { useTheme } from "../../../theme";
import Icon from "../../atoms/Icon/Icon";
import IconTile from "../../atoms/IconTile/IconTile";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/**
 * A row of a Group. Children go under the title and subtitle.
 * @param {string} icon - Drawn on a tinted tile; `leading` takes anything else. Large text takes the room of both
 * @param {string|number} value - A bold figure on the right; `trailing` takes anything else
 * @param {string|null} endIcon - A chevron by default, when the row can be pressed
 * @param {boolean} destructive
 */
export default function Row({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  endIcon = onPress && "chevron-forward",
  destructive,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  const { largeText } = useTheme();
  const picture = icon ? <IconTile icon={icon} tone={destructive ? "danger" : "info"} /> : leading;
  return (
    <Frame onPress={onPress} style={[styles.row, style]} {...props}>
      {!largeText && picture}
      <View style={styles.words}>
        <Text variant="strong" color={destructive ? "danger" : "text"}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {value !== undefined && <Text variant="heading">{value}</Text>}
      {trailing ? <View>{trailing}</View> : null}
      {endIcon ? <Icon grows name={endIcon} size={19} color="secondary" /> : null}
    </Frame>
  );
}
