import { View } from "react-native";
import { SectionTitle } from "../../../components";
import useStyles from "./styles";

/** Other props go to the SectionTitle. */
export default function Section({ children, ...heading }) {
  const styles = useStyles();
  return (
    <View role="region" aria-label={heading.title} style={styles.section}>
      <SectionTitle {...heading} />
      {children}
    </View>
  );
}
