import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, scale }) => ({
  searchRow: { flexDirection: "row", gap: scale(8) },
  search: { flex: 1 },
  header: { gap: scale(8), paddingBottom: scale(6) },
  picks: { marginTop: -gap },
}));
