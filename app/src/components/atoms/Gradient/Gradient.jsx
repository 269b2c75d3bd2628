import { LinearGradient } from "expo-linear-gradient";
import { useTheme } from "../../../theme";

const ACROSS = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

/**
 * @param {boolean} accent - The pale gradient, for decoration. White text needs the default, deeper one
 * @param {boolean} vertical
 */
export default function Gradient({ accent, vertical, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={accent ? colors.accentGradient : colors.brandGradient}
      {...(!vertical && ACROSS)}
      {...props}
    />
  );
}
