import { Children } from "react";
import { View } from "react-native";
import useStyles from "./styles";

/** Cards in one column on a phone and two on a wide screen. */
export default function CardGrid({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((card) => (
        <View key={card.key} style={styles.cell}>
          {card}
        </View>
      ))}
    </View>
  );
}
