import { defineStyles } from "../../../theme";

export default defineStyles(({ gutter, scale }) => ({
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: scale(7) },
  scroller: { flexGrow: 0, flexShrink: 0 },
  toEdges: { marginHorizontal: -gutter },
  line: { gap: scale(7) },
  gutters: { paddingHorizontal: gutter },
}));
