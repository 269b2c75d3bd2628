import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, gutter, scale }) => ({
  bar: {
    alignItems: "center",
    paddingVertical: scale(6),
    paddingHorizontal: gutter,
    backgroundColor: colors.tones.warning.background,
  },
}));
