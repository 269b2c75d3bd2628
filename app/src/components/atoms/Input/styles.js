import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, fieldFontSize, scale }) => ({
  field: { gap: scale(6) },
  heading: { flexDirection: "row", gap: scale(8) },
  label: { flex: 1 },
  input: { fontSize: fieldFontSize, backgroundColor: colors.card },
  multiline: { minHeight: scale(112), paddingTop: scale(12), paddingBottom: scale(12) },
  outline: { borderRadius: scale(10) },
}));
