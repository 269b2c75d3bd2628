import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, gap, largeText, radius, scale }) => ({
  goals: { flexDirection: "row", flexWrap: "wrap", gap: scale(6) },
  goal: {
    flexGrow: 1,
    flexBasis: largeText ? "40%" : "20%",
    alignItems: "center",
    gap: scale(2),
    paddingVertical: scale(8),
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedGoal: { borderColor: colors.action, backgroundColor: colors.tint },
  goalLabel: { fontSize: scale(12), fontWeight: "700" },
  terms: { gap: scale(3) },
  dish: { flexDirection: "row", alignItems: "center", paddingRight: scale(4) },
  keptDish: { backgroundColor: colors.tint },
  dishRow: { flex: 1, paddingRight: scale(4) },
  totals: { gap: scale(6) },
  total: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between" },
  footer: { gap },
}));
