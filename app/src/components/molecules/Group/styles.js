import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, largeText, scale }) => ({
  card: { ...card, overflow: "hidden" },
  band: {
    flexDirection: "row",
    flexWrap: largeText ? "wrap" : "nowrap",
    alignItems: "center",
    columnGap: scale(7),
    paddingHorizontal: scale(16),
    paddingVertical: scale(8),
  },
  title: { flex: 1, ...(largeText && { minWidth: "70%" }) },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
