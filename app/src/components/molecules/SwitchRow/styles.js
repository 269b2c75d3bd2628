import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, scale }) => ({
  track: { width: scale(46), padding: scale(3), borderRadius: 999, backgroundColor: colors.fieldOutline },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.action },
  thumb: { width: scale(22), height: scale(22), borderRadius: 999, backgroundColor: colors.card },
}));
