import { defineStyles } from "../../../theme";

export default defineStyles(({ content, contentWidth, gap, gutter }) => ({
  page: { flexGrow: 1 },
  hero: { width: "100%", maxWidth: contentWidth, alignSelf: "center" },
  column: { ...content, flexGrow: 1, paddingVertical: gutter, gap },
}));
