import { Children } from "react";
import { View } from "react-native";
import useStyles from "./styles";

/** Buttons side by side. They stack when their labels would not fit. */
export default function ButtonRow({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.place}>
          {button}
        </View>
      ))}
    </View>
  );
}
