import { View } from "react-native";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

/** A padded card for details and forms, with an optional title in small capitals. */
export default function SectionCard({ title, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? (
        <Text role="heading" aria-level={2} variant="label">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
