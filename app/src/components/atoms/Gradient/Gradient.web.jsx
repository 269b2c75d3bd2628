import { View } from "react-native";
import { useTheme } from "../../../theme";

/** On the web expo-linear-gradient measures each gradient and draws it again, which only a slanted one needs. */
export default function Gradient({ accent, vertical, style, ...props }) {
  const { colors } = useTheme();
  const stops = accent ? colors.accentGradient : colors.brandGradient;
  const backgroundImage = `linear-gradient(to ${vertical ? "bottom" : "right"}, ${stops.join()})`;
  return <View style={[style, { backgroundImage }]} {...props} />;
}
