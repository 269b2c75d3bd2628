import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, radius, scale }) => ({
  evidence: { gap: scale(8), padding: scale(12), borderRadius: scale(10), backgroundColor: colors.page },
  fromReported: { alignItems: "flex-start", gap: scale(2) },
  fromReporter: { alignItems: "flex-end", gap: scale(2) },
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: scale(12),
    paddingVertical: scale(7),
    borderRadius: radius,
    backgroundColor: colors.card,
  },
  reportersBubble: { backgroundColor: colors.tint },
  complaint: { gap: scale(4) },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: scale(8) },
}));
