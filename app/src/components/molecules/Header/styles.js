import { defineStyles } from "../../../theme";

export default defineStyles(({ content, scale, target }) => ({
  row: { ...content, flexDirection: "row", alignItems: "center", gap: scale(8), paddingVertical: scale(8) },
  side: { minWidth: target, minHeight: target, flexDirection: "row", gap: scale(6) },
  title: { flex: 1, minWidth: 0, textAlign: "center", textTransform: "uppercase", letterSpacing: 0.6 },
}));
