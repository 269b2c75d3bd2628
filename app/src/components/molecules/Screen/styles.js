import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, content, gap, scale, sideways }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  // On a phone on its side, or with very large text, a toolbar scrolls rather than crowd out the content.
  toolbarRoom: { flexGrow: 0, flexShrink: 0, maxHeight: "50%" },
  toolbar: { ...content, paddingTop: scale(sideways ? 6 : 12), paddingBottom: scale(2), gap: scale(6) },
  skip: { ...card, position: "absolute", top: scale(8), zIndex: 1, alignSelf: "center", padding: scale(12) },
  offScreen: { top: -scale(200) },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  footerContent: { ...content, paddingVertical: sideways ? scale(4) : gap, gap: scale(8) },
}));
