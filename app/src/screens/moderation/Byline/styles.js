import { defineStyles } from "../../../theme";

export default defineStyles(({ gap }) => ({
  byline: { flexDirection: "row", alignItems: "center", gap },
  words: { flex: 1 },
  name: { flexDirection: "row", flexWrap: "wrap", columnGap: gap },
  fitted: { maxWidth: "100%" },
  action: { marginHorizontal: -gap },
}));
