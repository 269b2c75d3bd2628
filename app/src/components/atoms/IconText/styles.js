import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  row: { flexDirection: "row", flexShrink: 1, gap: scale(6) },
  icon: { marginTop: scale(2) },
  text: { flexShrink: 1, minWidth: 0 },
}));
