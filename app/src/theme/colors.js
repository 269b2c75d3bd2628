import { palette } from "./palette";

const { white, sky, blue, indigo, gray, night, green, amber, red } = palette;

const constant = {
  onBrand: white,
  onBrandTint: "rgba(255, 255, 255, 0.2)",
  emergency: red[700],
  backdrop: "rgba(0, 0, 0, 0.55)",
  darkroom: night[950],
  accentGradient: [indigo[400], sky[300]],
  chart: [indigo[500], sky[400], amber[400]],
};

const solidTones = {
  live: { background: red[700], text: white },
  solid: { background: indigo[950], text: white },
};

export const lightColors = {
  ...constant,
  brandGradient: [indigo[500], sky[600]],
  page: gray[100],
  card: white,
  tint: sky[100],
  divider: gray[200],
  outline: indigo[200],
  fieldOutline: gray[400],
  title: indigo[800],
  text: gray[800],
  secondary: gray[500],
  action: blue[600],
  price: green[700],
  danger: red[700],
  tones: {
    ...solidTones,
    brand: { background: indigo[50], text: indigo[600] },
    info: { background: blue[100], text: blue[600] },
    success: { background: green[100], text: green[800] },
    warning: { background: amber[100], text: amber[800] },
    danger: { background: red[50], text: red[800] },
    neutral: { background: gray[200], text: gray[600] },
  },
};

export const darkColors = {
  ...constant,
  brandGradient: [indigo[700], sky[800]],
  page: night[950],
  card: night[900],
  tint: blue[900],
  divider: night[700],
  outline: night[600],
  fieldOutline: night[500],
  title: indigo[100],
  text: night[100],
  secondary: night[300],
  action: blue[300],
  price: green[300],
  danger: red[300],
  tones: {
    ...solidTones,
    brand: { background: indigo[900], text: indigo[300] },
    info: { background: blue[900], text: blue[300] },
    success: { background: green[950], text: green[300] },
    warning: { background: amber[950], text: amber[200] },
    danger: { background: red[950], text: red[300] },
    neutral: { background: night[700], text: night[100] },
  },
};
