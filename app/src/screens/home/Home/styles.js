import { defineStyles } from "../../../theme";

// Room around a strip's cards, whose shadows its edges would cut.
const SHADOW = 8;

export default defineStyles(({ card, colors, contentWidth, gap, gutter, largeText, scale, wide }) => ({
  section: { gap },
  strip: { flexGrow: 0, marginHorizontal: -gutter, marginVertical: -SHADOW },
  stripLine: { paddingLeft: gutter, paddingRight: gutter - gap, paddingVertical: SHADOW },
  peeking: { width: contentWidth - 2 * gutter - scale(28), marginRight: gap },

  feature: { ...card, overflow: "hidden" },
  featureBody: wide ? { flexDirection: "row", alignItems: "center" } : { flexGrow: 1 },
  featurePicture: { width: wide ? "50%" : "100%", aspectRatio: 2 },
  featureWords: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    gap: scale(4),
    padding: scale(12),
    ...(wide && { paddingRight: scale(50) }),
  },
  featureFacts: { flexDirection: wide || largeText ? "column" : "row", columnGap: gap, rowGap: scale(4) },
  featureTime: { flexShrink: 0 },
  featurePills: { position: "absolute", top: gap, left: gap, flexDirection: "row", gap: scale(5) },
  featureSave: { position: "absolute", top: scale(6), right: scale(6), backgroundColor: colors.card },

  tile: {
    ...card,
    flexDirection: "row",
    alignItems: "center",
    gap,
    width: scale(largeText ? 300 : 236),
    marginRight: gap,
    padding: scale(8),
  },
  tilePicture: { width: scale(42), borderRadius: scale(8) },
  tileWords: { flex: 1 },
}));
