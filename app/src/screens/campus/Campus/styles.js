import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, scale, wide }) => ({
  groups: { gap, ...(wide && { flexDirection: "row", alignItems: "flex-start" }) },
  group: wide ? { flex: 1 } : {},
  note: { alignSelf: "center", flexShrink: 0, marginTop: scale(2) },
}));
