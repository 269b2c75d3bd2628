import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, scale }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: gap, marginTop: scale(4) },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { alignItems: "flex-end", justifyContent: "center", marginVertical: -gap },
  actionLabel: { fontWeight: "700" },
}));
