import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, scale }) => ({
  card: { ...card, overflow: "hidden" },
  band: {
    flexDirection: "row",
    alignItems: "center",
    gap: scale(7),
    paddingHorizontal: scale(16),
    paddingVertical: scale(8),
  },
  title: { flex: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
