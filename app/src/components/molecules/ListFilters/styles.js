import { defineStyles } from "../../../theme";

export default defineStyles(({ iconScale, scale }) => ({
  filters: { gap: scale(6) },
  oneLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: scale(8) },
  searchRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: scale(8) },
  search: { flexGrow: 1, flexBasis: scale(130 * iconScale) },
  searchShare: { flexGrow: 1, flexShrink: 1, flexBasis: scale(300 * iconScale) },
  chipsShare: { flexGrow: 4, flexBasis: scale(200) },
}));
