import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, gap, scale }) => ({
  card: { ...card, flexGrow: 1, justifyContent: "flex-start", overflow: "hidden" },
  photo: { width: "100%", aspectRatio: 4 / 3, backgroundColor: colors.divider },
  faded: { opacity: 0.5 },
  mark: { position: "absolute", top: scale(8), left: scale(8) },
  course: { position: "absolute", bottom: scale(8), left: scale(8) },
  words: { flexGrow: 1, gap: scale(2), padding: scale(10) },
  price: { fontSize: scale(18) },
  facts: { marginTop: "auto" },
  warning: { marginBottom: gap },
  blankRows: { gap },
  blankRow: { flexDirection: "row", gap },
  blankLine: { height: scale(12), marginVertical: scale(6), borderRadius: scale(6), backgroundColor: colors.divider },
}));
