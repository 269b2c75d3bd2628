import { View } from "react-native";
import { useTheme } from "../../../theme";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import useStyles from "./styles";

/** @param {"brand"|"info"|"success"|"warning"|"danger"|"neutral"|"live"|"solid"} tone */
export default function Pill({ label, tone = "brand", icon, style }) {
  const styles = useStyles();
  const { background, text } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {icon && <Icon grows name={icon} size={12} color={text} />}
      <Text color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
