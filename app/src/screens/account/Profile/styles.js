import { defineStyles } from "../../../theme";

export default defineStyles(({ columns, gap, largeText, scale }) => ({
  columns: { flexDirection: columns > 1 ? "row" : "column", gap },
  column: { gap, ...(columns > 1 && { flex: 1 }) },
  identity: { ...(!largeText && { flexDirection: "row", alignItems: "center" }), gap: scale(14) },
  words: { flexShrink: 1, gap: scale(2) },
  role: { alignSelf: "flex-start", marginTop: scale(2) },
}));
