import { defineStyles } from "../../../theme";

export default defineStyles(({ gutter, radius, scale, wide }) => ({
  picture: wide
    ? { aspectRatio: 2, marginTop: gutter, marginHorizontal: gutter, borderRadius: radius }
    : { aspectRatio: 16 / 9 },
  fact: { flexDirection: "row", alignItems: "center", gap: scale(12) },
  factWords: { flex: 1 },
}));
