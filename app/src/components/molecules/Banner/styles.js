import { defineStyles } from "../../../theme";

export default defineStyles(({ largeText, scale }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: scale(8),
    paddingHorizontal: scale(12),
    borderRadius: scale(10),
  },
  words: { flex: 1, paddingVertical: scale(9) },
  withAction: { flexWrap: largeText ? "wrap" : "nowrap" },
  beforeAction: { minWidth: largeText ? "75%" : 0 },
  action: { maxWidth: largeText ? "100%" : "40%", marginLeft: "auto", alignItems: "center", justifyContent: "center" },
  actionLabel: { fontWeight: "700", textDecorationLine: "underline" },
  dismiss: { marginRight: -scale(12) },
}));
