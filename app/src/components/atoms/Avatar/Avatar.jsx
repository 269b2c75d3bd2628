import { useTheme } from "../../../theme";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";

function initialsOf(name) {
  const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map((word) => [...word][0].toUpperCase()).join("");
}

/** A person's initials on the gradient; without a name, a silhouette. */
export default function Avatar({ name, size = 40 }) {
  const side = useTheme().scale(size);
  const circle = { width: side, height: side, borderRadius: side / 2, alignItems: "center", justifyContent: "center" };
  return (
    <Gradient aria-hidden style={circle}>
      {name ? (
        <Text
          variant="heading"
          color="onBrand"
          allowFontScaling={false}
          style={{ fontSize: side * 0.38, lineHeight: side }}
        >
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon name="person-outline" size={size / 2} color="onBrand" />
      )}
    </Gradient>
  );
}
