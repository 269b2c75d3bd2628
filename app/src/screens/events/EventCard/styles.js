import { defineStyles } from "../../../theme";

export default defineStyles(({ columns, gap, scale, target }) => ({
  card: { flexGrow: 1 },
  thumbnail: { width: columns > 1 ? 76 : scale(76), aspectRatio: 1, borderRadius: scale(10) },
  title: { marginRight: target - scale(14) },
  canceled: { textDecorationLine: "line-through" },
  save: { position: "absolute", top: 0, right: 0 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: scale(5) },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: gap, marginHorizontal: -gap / 2 },
  cell: { paddingHorizontal: gap / 2 },
}));
