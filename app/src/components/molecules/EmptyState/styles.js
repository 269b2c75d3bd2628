import { defineStyles } from "../../../theme";

export default defineStyles(({ gutter, scale }) => ({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: scale(16),
    paddingHorizontal: gutter,
    paddingVertical: scale(28),
  },
  words: { width: "100%", maxWidth: scale(310), gap: scale(4) },
}));
