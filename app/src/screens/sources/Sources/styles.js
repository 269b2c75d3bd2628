import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, gap, scale }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -gap / 2 },
  // Two columns wherever each can keep its five counts on one line.
  cell: { flexBasis: scale(340), flexGrow: 1, flexShrink: 1, padding: gap / 2 },
  stack: { gap },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap },
  names: { flex: 1, minWidth: scale(110) },
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: scale(4),
    paddingVertical: scale(8),
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  count: { flexGrow: 1, alignItems: "center" },
  countLabel: { fontSize: scale(12) },
  // The button fills a line only when it has had to wrap onto its own.
  times: { flexGrow: 1000, flexShrink: 1, gap: scale(3) },
  run: { flexGrow: 1 },
}));
