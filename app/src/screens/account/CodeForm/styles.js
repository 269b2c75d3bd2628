import { defineStyles } from "../../../theme";

export default defineStyles(({ largeText, scale }) => ({
  digits: {
    fontSize: scale(largeText ? 18 : 24),
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
    letterSpacing: scale(largeText ? 2 : 8),
    textAlign: "center",
  },
}));
