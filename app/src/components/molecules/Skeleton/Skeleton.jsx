import { View } from "react-native";
import useStyles from "./styles";

/** The outline of a few cards, shown while there is nothing saved to draw. */
export default function Skeleton({ rows = 4 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.card, { opacity: 1 - row / (rows + 1) }]}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            {["85%", "55%", "40%"].map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
