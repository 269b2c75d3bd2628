import { View } from "react-native";
import IconButton from "../../atoms/IconButton/IconButton";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

export default function SheetHeading({ title, onClose }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="secondary" onPress={() => onClose()} />
    </View>
  );
}
