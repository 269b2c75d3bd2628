import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Gradient from "../../atoms/Gradient/Gradient";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

/** `left` and `right` take IconButtons of the "header" variant. */
export default function Header({ title, left, right }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Gradient style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <View style={styles.row}>
        <View style={styles.side}>{left}</View>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          color="onBrand"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>{right}</View>
      </View>
    </Gradient>
  );
}
