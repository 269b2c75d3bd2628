import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, fontScale, largeText, scale }) => ({
  field: { gap: scale(6) },
  openers: { flexDirection: "row", flexWrap: "wrap", gap: scale(8) },
  opener: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scale(130) * fontScale,
    justifyContent: "center",
    padding: scale(12),
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: scale(10),
  },
  faulty: { borderColor: colors.danger },
  keys: { ...card, flexDirection: "row", flexWrap: "wrap", padding: scale(4) },
  key: {
    flexGrow: 1,
    flexBasis: largeText ? "25%" : "16%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: scale(10),
  },
  chosenKey: { backgroundColor: colors.brandGradient[0] },
}));
