import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: scale(12),
    paddingHorizontal: scale(16),
    paddingVertical: scale(10),
  },
  words: { flex: 1, gap: scale(2) },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: scale(6), rowGap: scale(3) },
  name: { flexShrink: 1 },
  pill: { alignSelf: "center", maxWidth: "100%" },
  energy: { alignItems: "flex-end" },
}));
