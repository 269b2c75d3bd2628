import { defineStyles } from "../../../theme";

export default defineStyles(({ scale, wide }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: scale(8),
    paddingHorizontal: scale(16),
    paddingVertical: scale(10),
  },
  words: { flex: 1, gap: scale(2) },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: scale(6), rowGap: scale(3) },
  name: { flexShrink: 1 },
  pill: { alignSelf: "center", maxWidth: "100%" },
  // Half a tablet is narrower, for its larger type, than a phone.
  note: wide ? { fontSize: scale(12) } : {},
  energy: { alignItems: "flex-end" },
}));
