import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, largeText, scale, wide }) => {
  const inset = scale(4);
  const radius = scale(10);
  const phoneCell = largeText ? "50%" : "33.33%";
  return {
    field: { gap: scale(8) },
    heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -inset },
    cell: { width: wide ? "25%" : phoneCell, padding: inset },
    whole: { width: "100%", padding: inset },
    square: { width: "100%", aspectRatio: 1 },
    landscape: { width: wide ? "50%" : "100%", aspectRatio: 16 / 9 },
    add: {
      alignItems: "center",
      justifyContent: "center",
      gap: scale(2),
      borderWidth: 1.5,
      borderStyle: "dashed",
      borderColor: colors.action,
      borderRadius: radius,
      backgroundColor: colors.tint,
    },
    firstAdd: { minHeight: scale(104) },
    tile: { borderRadius: radius, overflow: "hidden" },
    fill: { position: "absolute", inset: 0 },
    veil: { justifyContent: "center", padding: scale(14), backgroundColor: colors.backdrop },
    track: { borderRadius: radius, overflow: "hidden", backgroundColor: colors.onBrandTint },
    sent: { minWidth: scale(6), height: scale(6), backgroundColor: colors.onBrand },
    tag: { position: "absolute", left: scale(6), bottom: scale(6) },
    corner: { position: "absolute", padding: inset },
    remove: { top: 0, right: 0, alignItems: "flex-end" },
    move: { bottom: 0, left: 0, justifyContent: "flex-end" },
  };
});
