import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, iconScale, scale }) => ({
  badge: {
    minWidth: scale(19 * iconScale),
    minHeight: scale(19),
    justifyContent: "center",
    paddingHorizontal: scale(5),
    borderRadius: 999,
    backgroundColor: colors.emergency,
  },
  count: { fontSize: scale(12), lineHeight: scale(15), fontWeight: "700", textAlign: "center", color: colors.onBrand },
}));
