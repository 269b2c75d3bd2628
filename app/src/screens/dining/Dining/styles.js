import { defineStyles } from "../../../theme";

export default defineStyles(({ card, gap, gutter, largeText, radius, scale, sideways }) => {
  // A phone on its side sets the controls two to a line, or no dish would show.
  const paired = sideways && !largeText;
  const share = (flex) => paired && { flexGrow: flex, flexShrink: 1, flexBasis: 0 };
  return {
    content: { paddingTop: gap },
    pair: paired ? { flexDirection: "row", alignItems: "center", gap: gutter } : { gap },
    meals: { ...share(2) },
    hallBar: { flexDirection: "row", alignItems: "center", gap, ...share(2) },
    hall: { flex: 1, justifyContent: "center", paddingLeft: scale(2) },
    hallHeading: { flexDirection: "row", alignItems: "center", gap: scale(4) },
    hallName: { flexShrink: 1 },

    // The scroller reaches past its place on every side, or it would clip the cards' shadows.
    dateScroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter, marginVertical: -scale(8), ...share(3) },
    dates: { flexGrow: 1, gap: scale(5), paddingHorizontal: gutter, paddingVertical: scale(8) },
    date: {
      ...card,
      flexGrow: 1,
      flexBasis: largeText ? "auto" : 0,
      alignItems: "center",
      paddingVertical: scale(6),
      paddingHorizontal: scale(3),
    },
    selectedDate: { position: "absolute", inset: 0, borderRadius: radius },
    weekday: { fontSize: scale(12) },
    chips: { marginVertical: -scale(4), ...share(3) },

    columns: { flexDirection: "row", gap },
    column: { flex: 1, gap },
  };
});
