import { defineStyles } from "../../../theme";

export default defineStyles(({ card, gap, scale }) => ({
  heading: { marginBottom: gap },
  result: { ...card, flexGrow: 1, flexDirection: "row", alignItems: "center", paddingRight: scale(4) },
  dish: { flex: 1, paddingRight: scale(4) },
}));
