import Color from "color";
import { darkColors, lightColors } from "../../app/src/theme/colors";
import { createTheme } from "../../app/src/theme/createTheme";

const TEXT_ROLES = ["title", "text", "secondary", "action", "price", "danger"];

// axe cannot judge text on a gradient, so the palette itself is checked.
test.each(Object.entries({ light: lightColors, dark: darkColors }))(
  "%s text keeps a contrast of 4.5",
  (mode, colors) => {
    const pairs = [
      ...TEXT_ROLES.flatMap((role) => [colors.page, colors.card, colors.tint].map((ground) => [colors[role], ground])),
      ...Object.values(colors.tones).map(({ text, background }) => [text, background]),
      ...[...colors.brandGradient, colors.emergency].map((ground) => [colors.onBrand, ground]),
    ];
    expect(pairs.filter(([text, ground]) => Color(text).contrast(Color(ground)) < 4.5)).toEqual([]);
  },
);

test.each([
  ["a small phone", 320, 320, { hundred: 90, target: 44, columns: 1, contentWidth: 320 }],
  ["a phone on its side", 844, 390, { hundred: 100, target: 44, columns: 2, contentWidth: 776 }],
  ["a tablet", 820, 820, { hundred: 135, target: 59, columns: 2, contentWidth: 754 }],
  ["a laptop", 1366, 768, { hundred: 100, target: 44, columns: 2, contentWidth: 960 }],
])("sizes on %s", (device, width, shortSide, expected) => {
  const theme = createTheme({ dark: false, width, shortSide, fontScale: 1 });
  expect({ ...theme, hundred: theme.scale(100) }).toMatchObject(expected);
});
