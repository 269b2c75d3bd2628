import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, gap, scale }) => ({
  goal: { gap: scale(3) },
  dish: { flexDirection: "row", alignItems: "center", paddingRight: scale(4) },
  keptDish: { backgroundColor: colors.tint },
  dishRow: { flex: 1, paddingRight: scale(4) },
  totals: { gap: scale(6) },
  total: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between" },
  footer: { gap },
}));
