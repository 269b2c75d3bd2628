import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, scale }) => ({
  badge: { minWidth: scale(19), paddingHorizontal: scale(5), borderRadius: 999, backgroundColor: colors.emergency },
  count: { fontSize: scale(12), lineHeight: scale(19), fontWeight: "700", textAlign: "center", color: colors.onBrand },
}));
