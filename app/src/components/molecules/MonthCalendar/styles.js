import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, iconScale, scale }) => ({
  card: { ...card, overflow: "hidden", paddingBottom: scale(4) },
  band: { flexDirection: "row", alignItems: "center" },
  share: { flex: 1 },
  weekdays: { flexDirection: "row", paddingTop: scale(8) },
  grid: { paddingLeft: 0, paddingRight: 0 },
  // Seven days of 44 pt do not fit a 320 pt phone.
  day: { minWidth: 0, alignSelf: "stretch", alignItems: "center", justifyContent: "center", gap: scale(2) },
  circle: {
    width: scale(32 * iconScale),
    minHeight: scale(32 * iconScale),
    borderRadius: scale(16),
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  today: { backgroundColor: colors.tint },
  selection: { position: "absolute", inset: 0 },
  dot: { width: scale(5), height: scale(5), borderRadius: scale(3) },
  marked: { backgroundColor: colors.action },
}));
