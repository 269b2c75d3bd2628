import { View } from "react-native";
import { Avatar, Pill, Text } from "../../../components";
import { nameOf } from "../people";
import { useAge } from "../useAge";
import useStyles from "./styles";

/** Whose post is under review, `what` happened and `when`. */
export default function Byline({ person, what, when, children }) {
  const styles = useStyles();
  return (
    <View style={styles.byline}>
      <Avatar name={person?.displayName} size={36} />
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="strong" style={styles.fitted}>
            {nameOf(person)}
          </Text>
          {person?.banned && <Pill tone="danger" label="Banned" />}
        </View>
        <Text variant="caption">{`${what} · ${useAge(when)}`}</Text>
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}
