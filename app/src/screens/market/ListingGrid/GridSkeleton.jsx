import { View } from "react-native";
import useStyles from "./styles";

export default function GridSkeleton({ columns }) {
  const styles = useStyles();
  const cards = Array.from({ length: columns }, (_, column) => (
    <View key={column} style={styles.card}>
      <View style={styles.photo} />
      <View style={styles.words}>
        <View style={[styles.blankLine, { width: "35%" }]} />
        <View style={styles.blankLine} />
      </View>
    </View>
  ));

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.blankRows}>
      {[1, 0.6, 0.3].map((opacity) => (
        <View key={opacity} style={[styles.blankRow, { opacity }]}>
          {cards}
        </View>
      ))}
    </View>
  );
}
