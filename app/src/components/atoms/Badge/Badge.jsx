import { View } from "react-native";
import Text from "../Text/Text";
import useStyles from "./styles";

/** A count of things that wait. It draws nothing for none. */
export default function Badge({ count, largestText, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text maxFontSizeMultiplier={largestText} style={styles.count}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
