import { defineStyles } from "../../../theme";

export default defineStyles(({ cramped, gap, scale }) => ({
  shortcuts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", marginTop: cramped ? 0 : -gap },
  shortcut: { flexDirection: "row", alignItems: "center", gap: scale(6), paddingHorizontal: scale(4) },
  question: { marginBottom: gap },
}));
