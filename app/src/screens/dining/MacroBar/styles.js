import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, scale, wide }) => ({
  macros: { gap: scale(8) },
  bar: { flexDirection: "row", gap: 2, height: scale(10), borderRadius: scale(5), overflow: "hidden" },
  emptyBar: { backgroundColor: colors.divider },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: scale(4) },
  entry: { flexDirection: "row", alignItems: "center", gap: scale(5) },
  amount: wide ? { fontSize: scale(12) } : {},
  dot: { width: scale(8), height: scale(8), borderRadius: scale(4) },
}));
