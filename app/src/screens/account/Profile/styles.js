import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, scale, wide }) => ({
  columns: { flexDirection: wide ? "row" : "column", gap },
  column: { gap, ...(wide && { flex: 1 }) },
  identity: { flexDirection: "row", alignItems: "center", gap: scale(14) },
  words: { flex: 1, gap: scale(2) },
  role: { alignSelf: "flex-start", marginTop: scale(2) },
}));
