import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, scale, target }) => ({
  target: { justifyContent: "center", paddingVertical: scale(3), borderRadius: target / 2 },
  drawing: { pointerEvents: "box-only" },
  chip: { borderRadius: 999, borderColor: colors.outline, backgroundColor: colors.card },
  selectedChip: { borderColor: colors.action, backgroundColor: colors.tint },
  icon: { marginLeft: scale(3), marginRight: -scale(3) },
  label: {
    marginVertical: scale(7),
    fontSize: scale(14),
    lineHeight: scale(19),
    fontWeight: "600",
    letterSpacing: 0,
    color: colors.title,
  },
  selectedLabel: { color: colors.action },
}));
