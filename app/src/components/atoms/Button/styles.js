import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, scale, target }) => ({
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
  button: { borderRadius: scale(12), backgroundColor: "transparent" },
  content: { minHeight: target },
  textContent: { paddingHorizontal: scale(4) },
  largeContent: { minHeight: scale(64) },
  label: { fontSize: scale(15), lineHeight: scale(20), fontWeight: "700", letterSpacing: 0 },
  largeLabel: { fontSize: scale(21), lineHeight: scale(28) },
}));
