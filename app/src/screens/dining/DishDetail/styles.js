import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, gap, scale, wide }) => ({
  columns: { flexDirection: wide ? "row" : "column", gap },
  column: { gap, ...(wide && { flex: 1 }) },
  facts: { gap: scale(3) },
  headline: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: scale(6) },
  beside: { flexShrink: 1 },

  heavy: { fontWeight: "800" },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap, paddingVertical: scale(4) },
  ruled: { borderTopWidth: 1, borderTopColor: colors.fieldOutline },
  overRule: { borderBottomWidth: scale(4), borderBottomColor: colors.text },
  overThickRule: { borderBottomWidth: scale(9), borderBottomColor: colors.text },
  columnHeading: { textAlign: "right", paddingVertical: scale(4) },
}));
