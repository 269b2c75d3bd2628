import { defineStyles } from "../../../theme";

export default defineStyles(({ gap }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignSelf: "stretch", gap },
  place: { flexGrow: 1, maxWidth: "100%" },
}));
