import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, scale }) => {
  const type = (size, line, fontWeight, color) => ({
    fontSize: scale(size),
    lineHeight: scale(line),
    fontWeight,
    color,
  });
  return {
    display: type(27, 34, "700", colors.title),
    title: type(19, 25, "700", colors.title),
    heading: type(16, 21, "700", colors.title),
    strong: type(15, 20, "600", colors.text),
    body: type(15, 22, "400", colors.text),
    caption: type(13, 18, "400", colors.secondary),
    label: { ...type(13, 18, "700", colors.title), letterSpacing: 0.5, textTransform: "uppercase" },
    centered: { textAlign: "center" },
  };
});
