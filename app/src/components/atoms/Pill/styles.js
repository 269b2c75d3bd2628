import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: scale(4),
    maxWidth: "100%",
    paddingHorizontal: scale(8),
    paddingVertical: scale(2),
    borderRadius: scale(10),
  },
  label: { flexShrink: 1, fontSize: scale(12), lineHeight: scale(16), fontWeight: "700" },
}));
