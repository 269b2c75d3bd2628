import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, largeText, scale, target }) => ({
  frame: {
    minHeight: target + 2,
    borderRadius: scale(12),
    overflow: "hidden",
    maxWidth: "100%",
    justifyContent: "center",
  },
  secondary: { borderWidth: 1, backgroundColor: colors.card },
  danger: { backgroundColor: colors.emergency },
  disabled: { opacity: 0.45 },
  fill: { position: "absolute", inset: 0 },
  button: { borderRadius: scale(12) },
  content: {
    minHeight: target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: scale(8),
    paddingVertical: scale(6),
    paddingHorizontal: scale(largeText ? 10 : 20),
  },
  textContent: { paddingHorizontal: scale(10) },
  largeContent: { minHeight: scale(64) },
  label: { flexShrink: 1, fontSize: scale(15), lineHeight: scale(20), fontWeight: "700" },
  largeLabel: { fontSize: scale(21), lineHeight: scale(28) },
}));
