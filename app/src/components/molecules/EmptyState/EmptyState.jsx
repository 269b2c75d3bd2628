import { View } from "react-native";
import Button from "../../atoms/Button/Button";
import IconTile from "../../atoms/IconTile/IconTile";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

/**
 * @param {string} icon - An outline Ionicon
 * @param {string} title
 * @param {string} message - One sentence
 * @param {{label: string, onPress: Function}} action - Props for the Button that helps
 */
export default function EmptyState({ icon, title, message, action, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      <IconTile round icon={icon} tone="brand" size={84} />
      <View style={styles.words}>
        {title ? (
          <Text centered variant="title">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text centered color="secondary">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <Button variant="secondary" {...action} /> : null}
    </View>
  );
}
