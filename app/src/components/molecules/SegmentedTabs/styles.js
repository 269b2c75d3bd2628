import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, scale }) => ({
  tabs: { ...card, flexDirection: "row", flexWrap: "wrap", borderRadius: scale(12) },
  tab: { flexGrow: 1, padding: scale(4), borderRadius: scale(12) },
  face: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: scale(8),
    borderRadius: scale(9),
  },
  selected: { backgroundColor: colors.tint },
}));
