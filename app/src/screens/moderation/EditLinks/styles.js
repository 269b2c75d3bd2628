import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  entry: { flexDirection: "row", alignItems: "center", paddingRight: scale(4) },
  row: { flex: 1, paddingRight: scale(4) },
}));
