import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, gap, scale }) => ({
  macros: { gap: scale(8) },
  bar: { flexDirection: "row", gap: 2, height: scale(10), borderRadius: scale(5), overflow: "hidden" },
  emptyBar: { backgroundColor: colors.divider },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: gap },
  entry: { flexDirection: "row", alignItems: "center", gap: scale(5) },
  dot: { width: scale(8), height: scale(8), borderRadius: scale(4) },
}));
