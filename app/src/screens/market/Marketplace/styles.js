import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, scale }) => ({
  searchRow: { flexDirection: "row", alignItems: "center", gap: scale(7) },
  search: { flex: 1 },
  shortcuts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", marginTop: -gap },
  shortcut: { flexDirection: "row", alignItems: "center", gap: scale(6), paddingHorizontal: scale(4) },
  question: { marginBottom: gap },
}));
