import { defineStyles } from "../../../theme";

export default defineStyles(({ content, gap, gutter }) => ({
  list: { ...content, flexGrow: 1, paddingTop: gap, paddingBottom: gutter },
  gap: { height: gap },
  row: { marginHorizontal: -gap / 2 },
  cell: { paddingHorizontal: gap / 2 },
  more: { padding: gutter },
}));
