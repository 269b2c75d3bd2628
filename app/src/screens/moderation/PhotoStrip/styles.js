import { defineStyles } from "../../../theme";

export default defineStyles(({ radius, scale }) => ({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: scale(8) },
  thumbnail: { width: scale(88), height: scale(88), borderRadius: scale(10) },
  whole: { width: "100%", aspectRatio: 1, borderRadius: radius },
}));
