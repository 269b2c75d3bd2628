import { Children } from "react";
import { View } from "react-native";
import Gradient from "../../atoms/Gradient/Gradient";
import Icon from "../../atoms/Icon/Icon";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

/** A card of rows with lines between them. With a `title` it gets the gradient band, with `note` on its right. */
export default function Group({ title, icon, note, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? (
        <Gradient style={styles.band}>
          {icon && <Icon grows name={icon} size={16} color="onBrand" />}
          <Text role="heading" aria-level={2} variant="label" color="onBrand" style={styles.title}>
            {title}
          </Text>
          {note ? (
            <Text variant="caption" color="onBrand">
              {note}
            </Text>
          ) : null}
        </Gradient>
      ) : null}
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}
