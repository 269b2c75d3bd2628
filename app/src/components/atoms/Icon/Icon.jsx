import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { View } from "react-native";
import { useTheme } from "../../../theme";
import { useIconFont } from "./iconFont";

/**
 * A decorative Ionicon; whatever holds it carries the label. Its box is fixed, so nothing moves when the font arrives.
 * @param {number} size - On a 390 pt phone
 * @param {string} color - A color role, or a color from the theme
 * @param {boolean} grows - With the reader's text size
 */
function Icon({ name, size = 20, color = "action", grows, style }) {
  const { colors, iconScale, scale } = useTheme();
  const fontLoaded = useIconFont();
  const side = scale(grows ? size * iconScale : size);
  return (
    <View aria-hidden style={[{ width: side, height: side, alignItems: "center", justifyContent: "center" }, style]}>
      {fontLoaded && <Ionicons name={name} size={side} color={colors[color] ?? color} />}
    </View>
  );
}

export default memo(Icon);
