import { defineStyles } from "../../../theme";

export default defineStyles(({ gap }) => ({
  byline: { flexDirection: "row", alignItems: "center", gap },
  words: { flex: 1 },
  pill: { alignSelf: "center" },
}));
