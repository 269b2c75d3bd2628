import { ScrollView, View } from "react-native";
import { useTheme } from "../../../theme";
import useStyles from "./styles";

/**
 * Chips in a line that scrolls out to the screen's edges.
 * @param {string} label - Names the group for screen readers
 * @param {boolean} wrap - Several lines instead, for forms and sheets. Wide screens wrap too, for want of a swipe, but
 *   a phone on its side lacks the height
 * @param {boolean} inset - Scrolls within its own box, for a line that it shares
 */
export default function ChipRow({ label, wrap, inset, style, children }) {
  const styles = useStyles();
  const { wide, sideways } = useTheme();
  const group = { role: "group", "aria-label": label };
  if (wrap || (wide && !sideways))
    return (
      <View {...group} style={[styles.wrapped, style]}>
        {children}
      </View>
    );
  return (
    <ScrollView
      {...group}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, !inset && styles.toEdges, style]}
      contentContainerStyle={[styles.line, !inset && styles.gutters]}
    >
      {children}
    </ScrollView>
  );
}
