import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, content, gutter }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { ...content, flexGrow: 1, paddingVertical: gutter },
}));
