import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, dark, gutter, largeText, scale, sideways }) => ({
  layer: {
    position: "absolute",
    top: 0,
    left: gutter,
    right: gutter,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  toast: {
    ...(!largeText && { flexDirection: "row", alignItems: "center", gap: gutter }),
    maxWidth: "100%",
    marginBottom: scale(sideways ? 68 : 136),
    paddingHorizontal: scale(16),
    borderRadius: scale(12),
    backgroundColor: dark ? colors.outline : colors.tones.solid.background,
    boxShadow: "0 4px 14px rgba(0, 0, 0, 0.3)",
  },
  passive: { pointerEvents: "none" },
  message: { flexShrink: 1, paddingVertical: scale(12) },
  action: { alignItems: "center", justifyContent: "center" },
  actionLabel: { color: colors.accentGradient[1] },
}));
