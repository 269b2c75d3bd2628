import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, largeText, scale }) => ({
  photo: { width: scale(60), height: scale(60), marginRight: scale(4), borderRadius: scale(11) },
  avatar: {
    position: "absolute",
    right: scale(-3),
    bottom: scale(-6),
    padding: 2,
    borderRadius: 999,
    backgroundColor: colors.card,
  },
  line: { flexDirection: "row", alignItems: "center", gap: scale(8), minHeight: scale(20) },
  heading: largeText ? {} : { flexDirection: "row", alignItems: "center", gap: scale(8) },
  name: { flexGrow: 1, flexShrink: 1 },
  subject: { flexShrink: 1, fontWeight: "600" },
  preview: { flex: 1, fontSize: scale(14), lineHeight: scale(20), color: colors.secondary },
  unread: { fontWeight: "600", color: colors.text },
  unsent: { color: colors.danger },
}));
