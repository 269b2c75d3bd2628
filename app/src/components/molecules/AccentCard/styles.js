import { defineStyles } from "../../../theme";

export default defineStyles(({ card, radius, scale }) => ({
  card: { ...card, flexDirection: "row", overflow: "hidden" },
  bar: { width: scale(5) },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: scale(11),
    padding: scale(11),
    borderTopRightRadius: radius,
    borderBottomRightRadius: radius,
  },
  lines: { flex: 1, gap: scale(4) },
}));
