import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, fieldFontSize, scale, target }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: scale(12),
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: scale(12),
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target,
    paddingHorizontal: scale(8),
    fontSize: fieldFontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
