import { defineStyles } from "../../../theme";

export const WIDEST_SHEET = 640;

export default defineStyles(({ colors, dark, gap, gutter, scale }) => ({
  screens: { flex: 1 },
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  // Shadows cannot set cards apart in the dark, so there the sheet takes the page's color.
  surface: {
    borderTopLeftRadius: scale(22),
    borderTopRightRadius: scale(22),
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: dark ? colors.page : colors.card,
  },
  panel: { width: "100%", maxWidth: WIDEST_SHEET, maxHeight: "92%", marginTop: "auto", alignSelf: "center" },
  grip: { paddingTop: gap, touchAction: "none" },
  handle: { width: scale(40), height: 4, borderRadius: 2, alignSelf: "center", backgroundColor: colors.outline },
  heading: { flexDirection: "row", alignItems: "center", paddingLeft: gutter, paddingRight: scale(4) },
  title: { flex: 1 },
  content: { gap, paddingHorizontal: gutter, paddingTop: scale(4), paddingBottom: gutter },
}));
