import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, gap, scale }) => ({
  rows: { gap },
  card: { ...card, flexDirection: "row", alignItems: "center", gap: scale(12), padding: scale(12) },
  picture: { width: scale(66), height: scale(66), borderRadius: scale(10), backgroundColor: colors.divider },
  lines: { flex: 1, gap },
  line: { height: scale(11), borderRadius: scale(6), backgroundColor: colors.divider },
}));
