import { defineStyles } from "../../../theme";

// Past this text size a title needs all the width there is: it drops its capitals and takes an empty side's room.
const CAPITALS_UP_TO = 1.2;

export default defineStyles(({ colors, content, fontScale, scale, sideways, target }) => {
  const tight = fontScale > CAPITALS_UP_TO;
  // Sides of equal width keep the title in the middle when one of them holds an action.
  const evenSides = sideways && !tight;
  return {
    row: {
      ...content,
      ...(tight && { paddingHorizontal: scale(6) }),
      flexDirection: "row",
      alignItems: "center",
      gap: scale(tight ? 2 : 8),
      minHeight: target + scale(10),
      paddingVertical: scale(sideways ? 4 : 8),
    },
    side: {
      minWidth: target,
      minHeight: target,
      flexDirection: "row",
      alignItems: "center",
      gap: scale(6),
      ...(evenSides && { flex: 1 }),
    },
    end: { justifyContent: "flex-end" },
    action: { flexShrink: 1, borderRadius: target / 2, overflow: "hidden", boxShadow: `0 0 0 1px ${colors.onBrand}` },
    emptySide: { minWidth: tight ? 0 : target },
    title: {
      ...(evenSides ? { flexShrink: 1 } : { flex: 1 }),
      minWidth: 0,
      textAlign: "center",
      ...(tight ? { letterSpacing: -0.5 } : { textTransform: "uppercase", letterSpacing: 0.6 }),
    },
  };
});
