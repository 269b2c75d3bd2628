import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, radius, scale }) => ({
  picture: { aspectRatio: 16 / 9 },
  opening: { flexDirection: "row", gap },
  sidePicture: { width: "48%", borderRadius: radius },
  summary: { flex: 1 },
  fact: { flexDirection: "row", alignItems: "center", gap: scale(12) },
  factWords: { flex: 1 },
}));
