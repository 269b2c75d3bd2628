import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, gap, gutter, scale }) => ({
  count: { marginTop: scale(4), marginBottom: gap },
  photo: { width: scale(66), height: scale(66), borderRadius: scale(10) },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: scale(8), rowGap: scale(2) },
  menu: { alignSelf: "center", marginRight: scale(4) },
  asking: { ...card, backgroundColor: colors.tint },
  question: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingLeft: gutter },
  questionText: { flexGrow: 1 },
}));
