import { darkColors, lightColors } from "./colors";

const DESIGN_WIDTH = 390;
const TABLET_FROM = 600;
// A laptop, or a tablet on its side, is short of height: enlarged bars and buttons would leave little between them.
const LAPTOP_FROM = 1100;
// Told by width alone, since in a browser the keyboard changes the height.
const SIDEWAYS_FROM = 1.4;
const WIDEST_CONTENT = 960;
const SMALLEST_TARGET = 44;
const LARGE_TEXT_FROM = 1.4;
const LARGEST_ICON = 1.4;
// Below 0.9, captions on a 320 pt phone become too small to read.
const SCALE_LIMITS = { least: 0.9, most: 1.35 };

/**
 * Colors and sizes for one window.
 * @param {boolean} dark
 * @param {number} width - Of the window
 * @param {number} shortSide - Of the display, so that a phone on its side is not scaled like a tablet
 * @param {number} fontScale - The reader's text size, 1 by default
 */
export function createTheme({ dark, width, shortSide, fontScale }) {
  const colors = dark ? darkColors : lightColors;
  const ratio = width >= LAPTOP_FROM ? 1 : Math.min(width, shortSide) / DESIGN_WIDTH;
  const factor = Math.min(Math.max(ratio, SCALE_LIMITS.least), SCALE_LIMITS.most);
  const scale = (size) => Math.round(size * factor);
  const wide = width >= TABLET_FROM;
  const sideways = shortSide < TABLET_FROM && width >= shortSide * SIDEWAYS_FROM;
  const largeText = fontScale >= LARGE_TEXT_FROM;
  const contentWidth = wide ? Math.min(Math.round(width * 0.92), WIDEST_CONTENT) : width;
  const gutter = scale(14);
  const radius = scale(14);

  return {
    dark,
    colors,
    scale,
    wide,
    shortSide,
    sideways,
    // Fixed bars would leave little of a list in view.
    cramped: sideways || largeText,
    fontScale,
    largeText,
    iconScale: Math.min(Math.max(fontScale, 1), LARGEST_ICON),
    columns: wide && !largeText ? 2 : 1,
    contentWidth,
    gutter,
    gap: scale(10),
    radius,
    target: Math.max(SMALLEST_TARGET, scale(SMALLEST_TARGET)),
    // Safari zooms in on a field whose text is smaller than 16.
    fieldFontSize: Math.max(16, scale(15)),
    content: { width: "100%", maxWidth: contentWidth, alignSelf: "center", paddingHorizontal: gutter },
    card: { backgroundColor: colors.card, borderRadius: radius, boxShadow: "0 2px 6px rgba(0, 0, 0, 0.08)" },
  };
}
