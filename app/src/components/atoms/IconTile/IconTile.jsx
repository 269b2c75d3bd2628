import { View } from "react-native";
import { useTheme } from "../../../theme";
import Icon from "../Icon/Icon";

/** An icon on a tinted square or, with `round`, a circle. `tone` is as for Pill. */
export default function IconTile({ icon, tone = "info", size = 34, round }) {
  const { colors, scale } = useTheme();
  const { background, text } = colors.tones[tone];
  const side = scale(size);
  const shape = { width: side, height: side, borderRadius: side / (round ? 2 : 4), backgroundColor: background };
  return (
    <View style={[shape, { alignItems: "center", justifyContent: "center" }]}>
      <Icon name={icon} size={size * 0.55} color={text} />
    </View>
  );
}
