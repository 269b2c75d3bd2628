import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, largeText, scale }) => ({
  searchRow: { flexDirection: "row", flexWrap: largeText ? "wrap" : "nowrap", alignItems: "center", gap: scale(7) },
  search: largeText ? { width: "100%" } : { flex: 1 },
  shortcuts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", marginTop: -gap },
  shortcut: { flexDirection: "row", alignItems: "center", gap: scale(6), paddingHorizontal: scale(4) },
  question: { marginBottom: gap },
}));
