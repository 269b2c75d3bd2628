import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: scale(8),
    paddingHorizontal: scale(12),
    borderRadius: scale(10),
  },
  words: { flex: 1, paddingVertical: scale(9) },
  action: { maxWidth: "40%", alignItems: "center", justifyContent: "center" },
  actionLabel: { fontWeight: "700", textDecorationLine: "underline" },
  dismiss: { marginRight: -scale(12) },
}));
