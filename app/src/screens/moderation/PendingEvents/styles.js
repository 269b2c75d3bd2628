import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  facts: { gap: scale(5) },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: scale(6) },
  link: { justifyContent: "center", marginVertical: -scale(8) },
}));
