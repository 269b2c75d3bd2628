import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, gap, gutter, largeText, scale, target, wide }) => {
  const arrow = { position: "absolute", top: "50%", marginTop: -target / 2, backgroundColor: colors.backdrop };
  return {
    sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: gutter },
    galleryCard: { ...card, flex: 1, overflow: "hidden" },
    sections: { gap, ...(wide && { flex: 1 }) },

    page: { flexGrow: 1 },
    slide: { aspectRatio: 4 / 3, overflow: "hidden" },
    // Blurring fades a picture's edges, so they are kept out of sight.
    backdrop: { position: "absolute", inset: -48, opacity: 0.4 },
    photo: { flex: 1, backgroundColor: "transparent" },
    previous: { ...arrow, left: scale(8) },
    next: { ...arrow, right: scale(8) },
    counter: { position: "absolute", right: gap, bottom: gap },
    darkroom: { flex: 1, backgroundColor: colors.darkroom },
    fill: { flex: 1 },
    close: { position: "absolute", right: 0, margin: gutter },

    headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: gutter },
    title: { flexGrow: 1, flexShrink: 1, flexBasis: largeText ? "100%" : "60%", minWidth: 0 },
    pills: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: scale(6) },
    facts: { gap: scale(6), paddingTop: gap, borderTopWidth: 1, borderTopColor: colors.divider },
    advice: { paddingHorizontal: scale(6), paddingTop: scale(4) },
  };
});
