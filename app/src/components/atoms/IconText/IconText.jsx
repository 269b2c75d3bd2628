import { View } from "react-native";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import useStyles from "./styles";

/** A small icon and a line of text, such as a time or a place on a card. Other props go to the Text. */
export default function IconText({ icon, iconColor, variant = "caption", style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={variant === "caption" ? 14 : 18} color={iconColor} style={styles.icon} />
      <Text variant={variant} style={styles.text} {...props} />
    </View>
  );
}
