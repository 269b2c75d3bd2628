import { Children } from "react";
import { View } from "react-native";
import { useTheme } from "../../../theme";
import useStyles from "./styles";

/** Cards in one column on a phone and two on a wide screen, unless `columns` says otherwise. */
export default function CardGrid({ columns, children }) {
  const styles = useStyles();
  const theme = useTheme();
  const width = `${100 / (columns ?? theme.columns)}%`;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((card) => (
        <View key={card.key} style={[styles.cell, { width }]}>
          {card}
        </View>
      ))}
    </View>
  );
}
