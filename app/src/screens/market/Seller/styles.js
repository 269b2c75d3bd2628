import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, gutter, scale }) => ({
  introduction: { flexDirection: "row", alignItems: "center", gap: gutter, marginBottom: gap },
  // Tall enough for the lines that arrive later, so that the grid does not jump.
  words: { flex: 1, justifyContent: "center", minHeight: scale(74), gap: scale(3) },
  counts: { flexDirection: "row", flexWrap: "wrap", gap: scale(6), marginTop: scale(2) },
}));
