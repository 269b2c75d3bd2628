import { View } from "react-native";
import { useTheme } from "../../../theme";
import { useOnline } from "../../../utils/connectivity";
import IconText from "../../atoms/IconText/IconText";
import useStyles from "./styles";

export default function OfflineBar() {
  const styles = useStyles();
  const { text } = useTheme().colors.tones.warning;
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <IconText icon="cloud-offline-outline" iconColor={text} color={text}>
        Offline – showing saved data
      </IconText>
    </View>
  );
}
