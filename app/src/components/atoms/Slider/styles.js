import { defineStyles } from "../../../theme";

export default defineStyles(({ target }) => ({
  words: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between" },
  slider: { height: target },
}));
