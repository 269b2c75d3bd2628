import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: scale(12),
    paddingHorizontal: scale(16),
    paddingVertical: scale(11),
  },
  words: { flex: 1 },
}));
