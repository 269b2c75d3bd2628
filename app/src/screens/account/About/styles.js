import { defineStyles } from "../../../theme";

export default defineStyles(({ radius, scale }) => ({
  brand: { flexDirection: "row", alignItems: "center", gap: scale(14) },
  icon: { padding: scale(6), borderRadius: radius },
  mark: { width: scale(48), height: scale(48) },
  words: { flex: 1 },
}));
