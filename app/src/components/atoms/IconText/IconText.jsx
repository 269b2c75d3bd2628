import { View } from "react-native";
import { useTheme } from "../../../theme";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import useStyles from "./styles";

/** A small icon and a line of text, such as a time or a place on a card. Other props go to the Text. */
export default function IconText({ icon, iconColor, variant = "caption", style, ...props }) {
  const styles = useStyles();
  const size = (variant === "caption" ? 14 : 18) * useTheme().fontScale;
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={size} color={iconColor} style={styles.icon} />
      <Text variant={variant} style={styles.text} {...props} />
    </View>
  );
}
