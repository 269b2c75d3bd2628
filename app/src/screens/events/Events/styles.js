import { defineStyles } from "../../../theme";

export default defineStyles(({ contentWidth, gap, gutter, scale }) => ({
  pane: { flex: 1 },
  sideBySide: { flexDirection: "row", width: "100%", maxWidth: contentWidth, alignSelf: "center" },
  month: { paddingVertical: gap, paddingLeft: gutter },
  header: { gap: scale(8), paddingBottom: scale(6) },
  picks: { marginTop: -gap },
}));
