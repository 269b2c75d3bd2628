import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, gap, scale }) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: scale(20),
    backgroundColor: colors.backdrop,
  },
  card: { ...card, width: "100%", maxWidth: scale(350), maxHeight: "85%", borderRadius: scale(18), overflow: "hidden" },
  strip: { height: scale(6) },
  dangerStrip: { backgroundColor: colors.emergency },
  content: { alignItems: "center", gap, padding: scale(18) },
  buttons: { marginTop: gap },
}));
